import { includesEveryWord, normalizeForSearch } from '@/logic/text';
import type { Book } from '@/schemas/book';
import { inferDateOrder, isAmbiguousDate, type DateOrder, type ImportedDate } from './dates';
import {
  getCellText,
  getDuplicateKey,
  type BookRow,
  type ParsedRow,
  type SkippedRow,
} from './parse-row';
import type { TableHeader } from './parse-table';
import { KNOWN_STATUSES, NO_STATUS, type ImportStatus } from './statuses';

/** Bounds the shelves that one import creates. Books of further statuses join `NO_STATUS`. */
const MAX_CUSTOM_STATUS_COUNT = 30;

export interface StatusGroup {
  status: ImportStatus;
  rows: BookRow[];
}

interface RepeatedRow extends BookRow {
  keptRowNumber: number;
}

/** Each row of the file is in exactly one of `groups`, `existingRows`, `repeatedRows` and `skippedRows`. */
export interface ImportPreview {
  /** The file's own names for the columns that were read. */
  columnNames: readonly string[];
  /** The size of the library that the file was compared with. */
  libraryBookCount: number;
  /** The new books. */
  groups: readonly StatusGroup[];
  existingRows: readonly BookRow[];
  repeatedRows: readonly RepeatedRow[];
  skippedRows: readonly SkippedRow[];
  /** Applies unless `ambiguousDate` is set. */
  dateOrder: DateOrder;
  /** A date to ask the reader about, when the file's dates do not determine their order. */
  ambiguousDate: ImportedDate | null;
}

/** Keeps the first row of each book, unless it is unread and a later one is not. */
function selectKeptRows(rows: readonly BookRow[]): Map<string, BookRow> {
  const keptRows = new Map<string, BookRow>();
  for (const row of rows) {
    const keptRow = keptRows.get(row.duplicateKey);
    const hasMoreProgress = keptRow?.readingStatus === 'unread' && row.readingStatus !== 'unread';
    if (keptRow === undefined || hasMoreProgress) keptRows.set(row.duplicateKey, row);
  }
  return keptRows;
}

function groupRowsByStatus(rows: readonly BookRow[]): StatusGroup[] {
  const groups = new Map<string, StatusGroup>(
    KNOWN_STATUSES.map((status) => [status.key, { status, rows: [] }]),
  );
  const otherGroup: StatusGroup = { status: NO_STATUS, rows: [] };
  const maxGroupCount = KNOWN_STATUSES.length + MAX_CUSTOM_STATUS_COUNT;
  for (const row of rows) {
    const { status } = row;
    if (status !== NO_STATUS && !groups.has(status.key) && groups.size < maxGroupCount) {
      groups.set(status.key, { status, rows: [] });
    }
    const group = groups.get(status.key) ?? otherGroup;
    group.rows.push(status === group.status ? row : { ...row, status: group.status });
  }
  return [...groups.values(), otherGroup].filter((group) => group.rows.length > 0);
}

function getDates(rows: readonly BookRow[]): ImportedDate[] {
  return rows.flatMap((row) => [row.dateRead, row.dateAdded]).filter((date) => date !== null);
}

export function createImportPreview(
  header: TableHeader,
  parsedRows: readonly ParsedRow[],
  libraryBooks: readonly Book[],
): ImportPreview {
  const bookRows = parsedRows.filter((row) => row.kind === 'book');
  const existingKeys = new Set(libraryBooks.map(getDuplicateKey));
  const keptRows = selectKeptRows(bookRows);
  const newRows: BookRow[] = [];
  const existingRows: BookRow[] = [];
  const repeatedRows: RepeatedRow[] = [];
  for (const row of bookRows) {
    const keptRow = keptRows.get(row.duplicateKey) ?? row;
    if (keptRow !== row) repeatedRows.push({ ...row, keptRowNumber: keptRow.rowNumber });
    else if (existingKeys.has(row.duplicateKey)) existingRows.push(row);
    else newRows.push(row);
  }

  const dateOrder = inferDateOrder(getDates(bookRows));
  return {
    columnNames: [...header.columnIndexes.keys()].map((field) =>
      getCellText(header, header, field),
    ),
    libraryBookCount: libraryBooks.length,
    groups: groupRowsByStatus(newRows),
    existingRows,
    repeatedRows,
    skippedRows: parsedRows.filter((row) => row.kind === 'skipped'),
    dateOrder: dateOrder ?? 'dayFirst',
    ambiguousDate: dateOrder === null ? (getDates(newRows).find(isAmbiguousDate) ?? null) : null,
  };
}

/** Returns the rows of the new books in shelf order, without the statuses in `excludedKeys`. */
export function getNewRows(
  preview: ImportPreview,
  excludedKeys: readonly string[] = [],
): BookRow[] {
  return preview.groups
    .filter((group) => !excludedKeys.includes(group.status.key))
    .flatMap((group) => group.rows);
}

/** Returns the rows whose title or author contains every word of `query`. */
export function filterRows(rows: readonly BookRow[], query: string): BookRow[] {
  const words = normalizeForSearch(query).split(' ');
  return rows.filter((row) => includesEveryWord(row.duplicateKey, words));
}
