import type { ReadingStatus } from '@/logic/book-progress';
import { normalizeForSearch } from '@/logic/text';
import { MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH, type Book } from '@/schemas/book';
import { cleanCellText, truncateText } from './cell-text';
import type { Field } from './columns';
import { parseDateCell, type ImportedDate } from './dates';
import { parsePageCountCell } from './page-counts';
import { hasContent, type TableHeader, type TableRow } from './parse-table';
import { resolveStatus, type ImportStatus } from './statuses';

const TOTAL_PATTERN = /^(grand |sub)?totals?( pages| books)?:?$/i;
/** A rule or code fence, as around a table that was pasted from a note. */
const RULE_PATTERN = /^([-=_]{3,}|```\w*)$/;

export type SkipReason = 'no-title' | 'extra-cells' | 'repeated-header' | 'total';

export interface SkippedRow extends TableRow {
  kind: 'skipped';
  reason: SkipReason;
}

export interface BookRow {
  kind: 'book';
  rowNumber: number;
  bookId: string;
  title: string;
  author: string;
  /** True when the title or the author exceeded its length limit. */
  isTruncated: boolean;
  duplicateKey: string;
  /** Null when it is missing or invalid. It can exceed `MAX_PAGE_COUNT`. */
  pageCount: number | null;
  pageCountText: string;
  status: ImportStatus;
  readingStatus: ReadingStatus;
  dateRead: ImportedDate | null;
  dateAdded: ImportedDate | null;
  invalidDateTexts: readonly string[];
}

export type ParsedRow = BookRow | SkippedRow;

/** Books with equal keys are duplicates. */
export function getDuplicateKey({ title, author }: Pick<Book, 'title' | 'author'>): string {
  return `${normalizeForSearch(title)}\n${normalizeForSearch(author)}`;
}

export function getCellText(row: TableRow, header: TableHeader, field: Field): string {
  const index = header.columnIndexes.get(field);
  return index === undefined ? '' : cleanCellText(row.cells[index] ?? '');
}

function isRepeatedHeader(row: TableRow, header: TableHeader): boolean {
  return header.cells.every((name, index) => name.trim() === row.cells[index]?.trim());
}

export function parseRow(row: TableRow, header: TableHeader, bookId: string): ParsedRow {
  const getText = (field: Field): string => getCellText(row, header, field);
  const skipRow = (reason: SkipReason): SkippedRow => ({ ...row, kind: 'skipped', reason });

  const fullTitle = getText('title');
  const fullAuthor = getText('author');
  // An unquoted delimiter in a text moves every later cell into the wrong column.
  if (hasContent(row.cells.slice(header.cells.length))) return skipRow('extra-cells');
  if (isRepeatedHeader(row, header)) return skipRow('repeated-header');
  if (fullTitle === '') return skipRow('no-title');
  if (fullAuthor === '' && RULE_PATTERN.test(fullTitle)) return skipRow('no-title');
  if (fullAuthor === '' && TOTAL_PATTERN.test(fullTitle)) return skipRow('total');

  const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
  const author = truncateText(fullAuthor, MAX_AUTHOR_LENGTH);
  const pageCountText = getText('pageCount');
  const readMarkText = getText('readMark');
  const dateReadText = getText('dateRead');
  const dateAddedText = getText('dateAdded');
  const readMarkDate = parseDateCell(readMarkText);
  const dateRead = parseDateCell(dateReadText) ?? readMarkDate;
  const dateAdded = parseDateCell(dateAddedText);
  return {
    kind: 'book',
    rowNumber: row.rowNumber,
    bookId,
    title,
    author,
    isTruncated: title !== fullTitle || author !== fullAuthor,
    duplicateKey: getDuplicateKey({ title, author }),
    pageCount: parsePageCountCell(pageCountText),
    pageCountText,
    ...resolveStatus(
      getText('status'),
      readMarkDate === null ? readMarkText : '',
      dateRead !== null,
    ),
    dateRead,
    dateAdded,
    invalidDateTexts: [
      dateRead === null ? dateReadText : '',
      dateAdded === null ? dateAddedText : '',
    ].filter((text) => text !== ''),
  };
}
