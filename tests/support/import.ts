import { createBookDrafts } from '@/logic/import/book-drafts';
import { createImportPreview, getNewRows } from '@/logic/import/import-preview';
import { ImportError } from '@/logic/import/import-error';
import { parseRow } from '@/logic/import/parse-row';
import { parseTable } from '@/logic/import/parse-table';
import type { Book } from '@/schemas/book';
import { createId } from '@/state/create-id';
import { NOW } from './library';

export function readPreview(text: string, libraryBooks: readonly Book[] = []) {
  const { header, rows } = parseTable(text);
  const parsedRows = rows.map((row) => parseRow(row, header, createId()));
  return createImportPreview(header, parsedRows, libraryBooks);
}

export function readDrafts(text: string) {
  const preview = readPreview(text);
  return createBookDrafts(getNewRows(preview), { dateOrder: preview.dateOrder, now: NOW });
}

export function readBooks(text: string) {
  return readDrafts(text).map((draft) => draft.book);
}

/** Returns the failure of the `ImportError` that `action` throws, or null when it succeeds. */
export function getImportFailure(action: () => unknown) {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof ImportError) return error.failure;
    throw error;
  }
}

/** Returns a file of books titled "Novel 1" to "Novel `rowCount`". */
export function createNumberedFile(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Novel ${index + 1},320`);
  return ['Title,Pages', ...rows].join('\n');
}

/** Returns the timestamp of local noon; `month` starts at 1. */
export function getNoon(year: number, month: number, day: number) {
  return new Date(year, month - 1, day, 12).getTime();
}
