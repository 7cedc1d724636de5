import { countCodePoints } from '@/schemas/fields';
import { formatInteger } from './format';

/** Code points of the digit zero on Arabic, Persian, Devanagari and full-width keypads. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];

function convertDigitToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + 10);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Parses a non-negative integer with optional thousands separators; null for other input. */
export function parseWholeNumber(input: string): number | null {
  const text = input.trim().replace(/\D/g, convertDigitToAscii);
  if (!/^(\d+|\d{1,3}([,\s]\d{3})+)$/.test(text)) return null;
  return Number(text.replace(/\D/g, ''));
}

/** Like `parseWholeNumber`, but also null for a value outside 1 to `maxValue`. */
export function parsePositiveInteger(input: string, maxValue: number): number | null {
  const value = parseWholeNumber(input);
  return value !== null && value >= 1 && value <= maxValue ? value : null;
}

/** Trims `text` and replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the form of `text` for comparisons that ignore case, accents and apostrophe style. */
export function normalizeForSearch(text: string): string {
  return collapseWhitespace(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

export function includesEveryWord(text: string, words: readonly string[]): boolean {
  return words.every((word) => text.includes(word));
}

/** Returns the message for `text` above `maxLength` code points, and otherwise undefined. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const length = countCodePoints(text);
  if (length <= maxLength) return undefined;
  return `Use ${formatInteger(maxLength)} characters or fewer. This has ${formatInteger(length)}.`;
}
