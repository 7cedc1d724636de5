import { collapseWhitespace, normalizeForSearch } from '@/logic/text';
import { countCodePoints } from '@/schemas/fields';

/** Returns `cell` as one trimmed line in NFC, without control characters. */
export function cleanCellText(cell: string): string {
  return collapseWhitespace(cell.replace(/\p{Cc}/gu, ' ')).normalize('NFC');
}

/** Returns the comparison form of a column name or a status: "Date_Read:" → "dateread". */
export function normalizeKeyword(text: string): string {
  return normalizeForSearch(text.normalize('NFKC')).replace(/[\s_.:?*#'–-]/g, '');
}

/** Limits `text` to `maxLength` code points, of which the last is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) return text;
  const codePoints = Array.from(text.slice(0, 2 * maxLength)).slice(0, maxLength - 1);
  return `${codePoints.join('').trimEnd()}…`;
}
