import { parseWholeNumber } from '@/logic/text';

export const ESTIMATED_PAGE_COUNT = 300;

const UNIT_PATTERN = / ?(pages?|pgs?|pp?)\.?$/i;
const EXPONENT_PATTERN = /^\d([.,]\d+)?e\+?\d{1,2}$/i;
const ZERO_FRACTION_PATTERN = /[.,]00?$/;
const THOUSANDS_SEPARATOR_PATTERN = /[.'’]/g;

function parseSpreadsheetNumber(text: string): number | null {
  if (EXPONENT_PATTERN.test(text)) return Number(text.replace(',', '.'));
  // A page count has no fraction, so a point before three digits separates thousands.
  return parseWholeNumber(
    text.replace(ZERO_FRACTION_PATTERN, '').replace(THOUSANDS_SEPARATOR_PATTERN, ','),
  );
}

/** Parses a positive integer such as "720,0", "1.225" or "320 pages"; null for other text. */
export function parsePageCountCell(text: string): number | null {
  const value = parseSpreadsheetNumber(text.replace(UNIT_PATTERN, ''));
  return value !== null && Number.isInteger(value) && value > 0 ? value : null;
}
