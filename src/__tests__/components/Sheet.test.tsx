import { render, screen } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren } from 'react';
import { Text, View } from 'react-native';

import { Sheet } from '../../components/Sheet';

// Like the library, this nests the content in views of its own, inside `containerComponent`.
function MockBottomSheetModal({
  containerComponent: Container,
  children,
}: PropsWithChildren<{ containerComponent: ComponentType<PropsWithChildren> }>) {
  return (
    <Container>
      <View>{children}</View>
    </Container>
  );
}

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('../support/bottomSheetMock'),
  BottomSheetModal: MockBottomSheetModal,
}));

it('hides the screen behind it from VoiceOver', () => {
  render(
    <View>
      <Text>Screen content</Text>
      <Sheet isOpen onClose={jest.fn()} />
    </View>,
  );

  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});
