import { getCalendarWeeks } from '../../utils/calendar';

it('starts each week on Saturday', () => {
  const weekStarts = getCalendarWeeks('2027-01').map((dates) => dates[0]);

  expect(weekStarts).toEqual([
    '2026-12-26',
    '2027-01-02',
    '2027-01-09',
    '2027-01-16',
    '2027-01-23',
    '2027-01-30',
  ]);
});
