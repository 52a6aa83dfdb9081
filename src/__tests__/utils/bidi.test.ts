import { getTextDirection, isolateText } from '../../utils/bidi';

it.each([
  ['Omar حسن', 'ltr'],
  ['1. ما قيمة x؟', 'rtl'],
  ['18 / 20', 'ltr'],
  ['\u2066Omar\u2069 في الحصة', 'rtl'],
])('finds that "%s" is %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

it('leaves text of the same direction unchanged', () => {
  expect(isolateText('عمر حسن', 'rtl')).toBe('عمر حسن');
});

it('isolates each line of the other direction', () => {
  expect(isolateText('Good.\nممتاز.', 'rtl')).toBe('\u2066Good.\u2069\nممتاز.');
});
