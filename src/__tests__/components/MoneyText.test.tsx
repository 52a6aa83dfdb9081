import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MoneyText } from '../../components/MoneyText';

function renderInWidth(amount: string, width: number, fontScale = 1) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<MoneyText amount={amount} currency="EGP" />);
  fireEvent(screen.getByLabelText(/EGP$/), 'layout', { nativeEvent: { layout: { width } } });
}

it('keeps the font size of an amount that fits', () => {
  renderInWidth('200.00', 133);

  expect(screen.getByText('200.00')).toHaveStyle({ fontSize: 24 });
});

it('reduces the font size of an amount that is wider than its parent', () => {
  renderInWidth('1159750.50', 133);

  expect(screen.getByText('1,159,750.50')).toHaveStyle({ fontSize: 17 });
});

it('follows the text size of the device', () => {
  renderInWidth('200.00', 311, 1.5);

  expect(screen.getByText('200.00')).toHaveStyle({ fontSize: 36 });
});
