import { formatCount } from './format';
import { parseWholeNumber } from './text';

export type ParsedPage = { page: number; error?: undefined } | { page?: undefined; error: string };

/** Parses a typed page from 0 to `pageCount`. `error` is text for the reader. */
export function parsePage(text: string, pageCount: number): ParsedPage {
  const page = parseWholeNumber(text);
  if (page === null) return { error: 'Enter the page as a whole number.' };
  if (page > pageCount) return { error: `This book has ${formatCount(pageCount, 'page')}.` };
  return { page };
}
