import { i18n, resources } from '../../i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(message = '') {
  return [...new Set(message.match(/{{(?!count)\w+/g))].sort();
}

const english = new Map(flattenMessages(resources.en.translation));
const arabic = new Map(flattenMessages(resources.ar.translation));
const baseKeys = [...new Set([...english.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))];

function getExpectedKeys(pluralForms: string[]) {
  return baseKeys
    .flatMap((key) => (english.has(key) ? key : pluralForms.map((form) => `${key}_${form}`)))
    .sort();
}

afterEach(() => i18n.changeLanguage('en'));

it('has both forms of each English plural', () => {
  expect([...english.keys()].sort()).toEqual(getExpectedKeys(['one', 'other']));
});

it('has each English key in Arabic, with all six forms of a plural', () => {
  const expectedKeys = getExpectedKeys(['zero', 'one', 'two', 'few', 'many', 'other']);

  expect([...arabic.keys()].sort()).toEqual(expectedKeys);
});

it('uses the same placeholders in both languages', () => {
  const mismatchedKeys = [...english.keys()].filter(
    (key) => getPlaceholders(english.get(key)).join() !== getPlaceholders(arabic.get(key)).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

it('uses Western digits in Arabic', () => {
  expect([...arabic.values()].filter((message) => /[٠-٩]/.test(message))).toEqual([]);
});

it.each([
  [1, 'دقيقة واحدة'],
  [2, 'دقيقتان'],
  [5, '5 دقائق'],
  [11, '11 دقيقة'],
])('selects the Arabic plural form for %i', async (count, expected) => {
  await i18n.changeLanguage('ar');

  expect(i18n.t('common.minutes', { count })).toBe(expected);
});

it('isolates a Latin value in an Arabic sentence', async () => {
  await i18n.changeLanguage('ar');

  expect(i18n.t('fees.receiptNumber', { number: 'A-12' })).toBe('رقم \u2066A-12\u2069');
});

it('does not escape HTML characters in a value', () => {
  expect(i18n.t('fees.receiptNumber', { number: 'A/1 & <2>' })).toBe('No. A/1 & <2>');
});
