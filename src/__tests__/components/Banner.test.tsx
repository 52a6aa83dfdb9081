import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../components/Banner';

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

it('announces an error to VoiceOver', () => {
  render(<Banner tone="danger" message="No connection" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('No connection');
});

it('does not interrupt VoiceOver for a warning', () => {
  render(<Banner tone="warning" message="Last updated 8:52 AM" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
