import { i18n } from '../../i18n';
import { createValueFormatters } from '../../utils/createValueFormatters';

const english = createValueFormatters('ltr', i18n.getFixedT('en'));
const arabic = createValueFormatters('rtl', i18n.getFixedT('ar'));

it.each([
  ['200', '200.00'],
  ['49.7', '49.70'],
  ['1234567.89', '1,234,567.89'],
  ['-100.00', '-100.00'],
  ['-1000.00', '-1,000.00'],
  ['9007199254740993.01', '9,007,199,254,740,993.01'],
])('formats the amount %s as %s', (amount, expected) => {
  expect(english.formatAmount(amount)).toBe(expected);
});

it('keeps the minus sign before a negative amount in Arabic', () => {
  expect(arabic.formatAmount('-100.00')).toBe('\u2066-100.00\u2069');
});

it('translates a known currency', () => {
  expect(arabic.formatMoney('200.00', 'EGP')).toBe('200.00 ج.م');
});

it('shows the code of an unknown currency', () => {
  expect(arabic.formatCurrency('CHF')).toBe('CHF');
});

it.each([
  [null, '—'],
  [0, '0%'],
  [75, '75%'],
])('formats the percentage %s as %s', (percentage, expected) => {
  expect(english.formatPercentage(percentage)).toBe(expected);
});

it('writes a score as words in Arabic', () => {
  expect(arabic.formatScore(39.5, 50)).toBe('39.5 من 50');
});

it.each([
  ['+201112345678', '+20\u00A0111\u00A0234\u00A05678'],
  ['+966512345678', '+966512345678'],
])('formats the phone %s as %s', (phone, expected) => {
  expect(english.formatPhone(phone)).toBe(expected);
});

it.each([
  [[], ''],
  [['4'], '4'],
  [['4', '7'], '4 and 7'],
  [['1', '4', '7'], '1, 4 and 7'],
])('formats the list %j as "%s"', (items, expected) => {
  expect(english.formatList(items)).toBe(expected);
});

it('omits empty details', () => {
  expect(english.joinDetails(['Maths', null, '', 'Group A'])).toBe('Maths · Group A');
});
