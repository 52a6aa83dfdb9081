// File names hold at most 255 bytes, and a character takes up to 4 in UTF-8.
const MAX_NAME_LENGTH = 60;
const RESERVED_CHARACTERS = /[/\\:*?"<>|\s]+/g;
const BIDI_CONTROLS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Converts `name`, which may hold a teacher's text such as "2027/15", to a valid PNG file name. */
export function buildImageFileName(name: string): string {
  const validName = name.replace(BIDI_CONTROLS, '').replace(RESERVED_CHARACTERS, ' ');
  return `${[...validName].slice(0, MAX_NAME_LENGTH).join('').trim()}.png`;
}
