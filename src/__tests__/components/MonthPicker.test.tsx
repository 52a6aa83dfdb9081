import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { MonthPicker } from '../../components/MonthPicker';
import { renderWithProviders } from '../support/renderWithProviders';

async function openCalendar(onChange: (month: string) => void) {
  await renderWithProviders(<MonthPicker month="2027-01" maxMonth="2027-01" onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'January 2027' }));
  // The calendar renders its months only once it has a size.
  const calendar = screen.UNSAFE_getByProps({ mode: 'single' });
  const sizedView = calendar.findAll(({ props }) => 'onLayout' in props)[0]!;
  fireEvent(sizedView, 'layout', { nativeEvent: { layout: { width: 350, height: 424 } } });
}

function getDay(year: number, monthIndex: number, day: number) {
  return screen.getByTestId(`react-native-paper-dates-day-${year}-${monthIndex}-${day}`);
}

it('selects the month of the pressed day', async () => {
  const onChange = jest.fn();
  await openCalendar(onChange);

  await userEvent.press(getDay(2026, 11, 31));

  expect(onChange).toHaveBeenCalledWith('2026-12');
});

it('disables the days after `maxMonth`', async () => {
  await openCalendar(jest.fn());

  expect(getDay(2027, 1, 1)).toBeDisabled();
});
