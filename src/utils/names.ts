import { hasArabicLetters } from './bidi';

const HONORIFIC = /^(mr|mrs|ms|miss|dr|prof|sheikh|أ|د|م|(ال)?(أستاذ|دكتور|شيخ)ة?|مستر|مس)[./]?$/i;

/** Words that form one given name with the next word, as in عبد الله. */
const COMPOUND_PREFIX = /^(عبد|أبو|ابو|abd|abdel|abdul|abu)$/i;

function splitName(name: string): string[] {
  const words = name.trim().split(/\s+/);
  return words.length > 1 && HONORIFIC.test(words[0] ?? '') ? words.slice(1) : words;
}

export function getFirstName(name: string): string {
  const words = splitName(name);
  return words.slice(0, COMPOUND_PREFIX.test(words[0] ?? '') ? 2 : 1).join(' ');
}

/** Two initials for a Latin name. An Arabic name has one, because two letters would join. */
export function getInitials(name: string): string {
  const [first = '', ...others] = splitName(name).map((word) => [...word][0] ?? '');
  return hasArabicLetters(first) ? first : `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
