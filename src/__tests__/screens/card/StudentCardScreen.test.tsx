import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { LinkedStudent } from '../../../api/types';
import { lightColors } from '../../../config/colors';
import { navigationRef } from '../../../navigation/navigationRef';
import { StudentCardScreen } from '../../../screens/card/StudentCardScreen';
import { createStudent } from '../../support/factories';
import { renderWithProviders } from '../../support/renderWithProviders';

const ATTENDANCE_CODE = '7K4M92QXT5WD';
const HIDDEN_ELEMENTS = { includeHiddenElements: true };

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () => 'dark',
}));

function renderCard(overrides?: Partial<LinkedStudent>) {
  const student = createStudent({ attendanceCode: ATTENDANCE_CODE, ...overrides });
  return renderWithProviders(<StudentCardScreen />, { role: 'student', students: [student] });
}

it('shows the name, the group, the teacher and the code', async () => {
  await renderCard();

  expect(screen.getByText('Omar Hassan')).toBeOnTheScreen();
  expect(screen.getByText('Maths · Group A')).toBeOnTheScreen();
  expect(screen.getByText('Mr Ahmed Samir')).toBeOnTheScreen();
  expect(screen.getByLabelText('Attendance QR code')).toBeOnTheScreen();
});

it('shows the photo once it is downloaded', async () => {
  await renderCard({ photoUrl: '/students/student-1/photo?v=1' });

  expect(await screen.findByTestId('avatar-photo', HIDDEN_ELEMENTS)).toBeOnTheScreen();
});

it('stays light in dark mode', async () => {
  await renderCard();

  expect(screen.getByText(ATTENDANCE_CODE)).toHaveStyle({ color: lightColors.text });
});

it('shows the code above the name with large text', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });

  await renderCard();

  expect(screen.getByTestId('student-card')).toHaveStyle({ flexDirection: 'column-reverse' });
});

describe('brightness', () => {
  it('is raised while the card is open', async () => {
    const { services } = await renderCard();

    expect(services.brightness.isRaised).toBe(true);
  });

  it('is restored on leaving the screen', async () => {
    const { services } = await renderCard();

    act(() => navigationRef.navigate('Settings'));

    expect(services.brightness.isRaised).toBe(false);
  });

  it('is restored on leaving the app', async () => {
    const { services } = await renderCard();

    await act(async () => services.appLifecycle.setForeground(false));

    expect(services.brightness.isRaised).toBe(false);
  });

  it('is raised again on returning to the app', async () => {
    const { services } = await renderCard();
    await act(async () => services.appLifecycle.setForeground(false));

    await act(async () => services.appLifecycle.setForeground(true));

    expect(services.brightness.isRaised).toBe(true);
  });

  it('is not raised on returning to the app on another screen', async () => {
    const { services } = await renderCard();
    act(() => navigationRef.navigate('Settings'));
    await act(async () => services.appLifecycle.setForeground(false));

    await act(async () => services.appLifecycle.setForeground(true));

    expect(services.brightness.isRaised).toBe(false);
  });
});
