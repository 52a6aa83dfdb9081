export type TextDirection = 'ltr' | 'rtl';

const ISOLATE_INITIATORS = { ltr: '\u2066', rtl: '\u2067' };
const ISOLATE_TERMINATOR = '\u2069';
const ISOLATED_RUN = /[\u2066-\u2068][^\u2066-\u2069]*\u2069/g;

const ARABIC_LETTER = /[\u0620-\u064A\u066E-\u06D3\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/;
const LATIN_LETTER = /[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F]/;
const ARABIC_RUN = /([\u0600-\u06FF\u0750-\u077F]+(?: +[\u0600-\u06FF\u0750-\u077F]+)*)/;

/** Text such as `1,200.50` or `5:00`, which is displayed the same in either direction. */
const PLAIN_NUMBER = /^[\d.,:]*$/;

export function hasArabicLetters(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

export function hasLatinLetters(text: string): boolean {
  return LATIN_LETTER.test(text);
}

/** The direction of the first letter of `text`. Text with no letter, such as `18 / 20`, is LTR. */
export function getTextDirection(text: string): TextDirection {
  // Isolated runs are skipped, as in rule P2 of the Unicode bidirectional algorithm.
  const letter = findFirstLetter(text.replace(ISOLATED_RUN, '')) ?? findFirstLetter(text);
  return letter && hasArabicLetters(letter) ? 'rtl' : 'ltr';
}

/** Keeps the word order of `text` when its direction differs from `contextDirection`. */
export function isolateText(text: string, contextDirection: TextDirection): string {
  // A line break terminates an isolate, so each line needs its own.
  return text
    .split('\n')
    .map((line) => isolateLine(line, contextDirection))
    .join('\n');
}

/** Splits `text` so that the runs at odd indexes are Arabic. */
export function splitArabicRuns(text: string): string[] {
  return text.split(ARABIC_RUN);
}

function findFirstLetter(text: string): string | undefined {
  return [...text].find((character) => hasArabicLetters(character) || hasLatinLetters(character));
}

function isolateLine(line: string, contextDirection: TextDirection): string {
  const direction = getTextDirection(line);
  if (direction === contextDirection || PLAIN_NUMBER.test(line)) return line;
  return `${ISOLATE_INITIATORS[direction]}${line}${ISOLATE_TERMINATOR}`;
}
