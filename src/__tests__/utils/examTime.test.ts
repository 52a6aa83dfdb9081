import { formatCountdown, getAvailableMinutes } from '../../utils/examTime';
import { getInstant, START_TIME } from '../support/examFactories';

it.each([
  [0, '00:00'],
  [462, '07:42'],
  [3599, '59:59'],
  [5400, '1:30:00'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

it.each([
  [300, 30],
  [5, 5],
  [4.9, 5],
  [0.2, 1],
  [0, 0],
  [-10, 0],
])('a 30-minute exam that closes in %d minutes offers %d', (minutesUntilClose, expected) => {
  const exam = { durationMin: 30, closesAt: getInstant(minutesUntilClose) };

  expect(getAvailableMinutes(exam, START_TIME)).toBe(expected);
});
