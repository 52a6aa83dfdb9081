import { i18n } from '../../i18n';
import { createDateFormatters } from '../../utils/createDateFormatters';

const english = createDateFormatters('en', i18n.getFixedT('en'));
const arabic = createDateFormatters('ar', i18n.getFixedT('ar'));

it('writes an Arabic month with Western digits', () => {
  expect(arabic.formatMonth('2026-12')).toBe('ديسمبر 2026');
});

it('keeps an Arabic time and its period on one line', () => {
  expect(arabic.formatTime('22:00')).toBe('10:00\u00A0م');
});

it('gives an Arabic weekday its article in a date', () => {
  expect(arabic.formatDate('2027-01-12', 'weekdayDayMonth')).toBe('الثلاثاء 12 يناير');
});

it.each([
  ['2027-01-09', '2027-01-15', '9 – 15 January'],
  ['2026-12-26', '2027-01-01', '26 Dec – 1 Jan'],
])('formats the dates %s to %s as %s', (startDate, endDate, expected) => {
  expect(english.formatDateRange(startDate, endDate)).toBe(expected);
});

it.each([
  ['17:00', '18:30', '5:00 – 6:30 PM'],
  ['11:00', '12:30', '11:00 AM – 12:30 PM'],
])('formats the times %s to %s as %s', (startTime, endTime, expected) => {
  expect(english.formatTimeRange(startTime, endTime)).toBe(expected);
});

it.each([
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-09', 'Saturday'],
  ['2027-01-18', '18 Jan'],
])('names %s "%s" on 11 January', (date, expected) => {
  expect(english.formatRelativeDay(date, '2027-01-11')).toBe(expected);
});

it.each([
  ['2027-01-31T22:30:00Z', '1 Feb 2027, 12:30 AM'],
  ['2027-04-23T14:00:00Z', '23 Apr 2027, 4:00 PM'],
  ['2027-04-30T13:00:00Z', '30 Apr 2027, 4:00 PM'],
])('shows %s in Cairo as %s', (instant, expected) => {
  expect(english.formatInstant(instant, 'Africa/Cairo', 'full')).toBe(expected);
});
