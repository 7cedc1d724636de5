import { formatCount, formatInteger } from '@/logic/format';
import { MAX_AUTHOR_LENGTH, MAX_PAGE_COUNT, MAX_TITLE_LENGTH } from '@/schemas/book';
import { cleanCellText, truncateText } from './cell-text';
import type { ImportPreview } from './import-preview';
import { ESTIMATED_PAGE_COUNT } from './page-counts';
import type { BookRow, SkippedRow, SkipReason } from './parse-row';

const MAX_EXCERPT_LENGTH = 80;

const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  'no-title': 'No title',
  'extra-cells':
    'More values than columns. Put quotation marks around text with a comma or semicolon in it.',
  'repeated-header': 'Repeats the column names',
  total: 'A total, not a book',
};

export type NoticeKind =
  | 'existing'
  | 'repeated'
  | 'skipped'
  | 'missing-pages'
  | 'excess-pages'
  | 'invalid-date'
  | 'truncated';

export interface NoticeItem {
  rowNumber: number;
  title: string;
  /** Can be empty. */
  detail: string;
}

/** The rows that are left out, or changed, for one reason. */
export interface ImportNotice {
  kind: NoticeKind;
  label: string;
  description: string;
  items: readonly NoticeItem[];
}

function quoteCell(text: string): string {
  return `“${truncateText(text, MAX_EXCERPT_LENGTH)}”`;
}

function createItems<Row extends BookRow>(
  rows: readonly Row[],
  getDetail: (row: Row) => string = (row) => row.author,
): NoticeItem[] {
  return rows
    .map((row) => ({ rowNumber: row.rowNumber, title: row.title, detail: getDetail(row) }))
    .sort((first, second) => first.rowNumber - second.rowNumber);
}

function createSkippedItem({ rowNumber, cells, reason }: SkippedRow): NoticeItem {
  const content = cleanCellText(cells.filter((cell) => cell.trim() !== '').join(' · '));
  return {
    rowNumber,
    title: truncateText(content, MAX_EXCERPT_LENGTH),
    detail: SKIP_REASON_TEXTS[reason],
  };
}

function getOmissionNotices({
  existingRows,
  repeatedRows,
  skippedRows,
}: ImportPreview): ImportNotice[] {
  return [
    {
      kind: 'existing',
      label: `${formatInteger(existingRows.length)} already on your shelves`,
      description:
        existingRows.length === 1 ? 'It won’t be added twice' : 'They won’t be added twice',
      items: createItems(existingRows),
    },
    {
      kind: 'repeated',
      label: `${formatInteger(repeatedRows.length)} repeated in the file`,
      description: 'Each book is added only once',
      items: createItems(
        repeatedRows,
        (row) => `Same title and author as row ${formatInteger(row.keptRowNumber)}`,
      ),
    },
    {
      kind: 'skipped',
      label: `${formatCount(skippedRows.length, 'row')} skipped`,
      description: 'You can fix the file and import it again',
      items: skippedRows.map(createSkippedItem),
    },
  ];
}

function getAdjustmentNotices(rows: readonly BookRow[]): ImportNotice[] {
  const missingPageRows = rows.filter((row) => row.pageCount === null);
  const excessPageRows = rows.filter((row) => (row.pageCount ?? 0) > MAX_PAGE_COUNT);
  const invalidDateRows = rows.filter((row) => row.invalidDateTexts.length > 0);
  const truncatedRows = rows.filter((row) => row.isTruncated);
  const maxPagesText = formatCount(MAX_PAGE_COUNT, 'page');
  return [
    {
      kind: 'missing-pages',
      label: `${formatInteger(missingPageRows.length)} without a page count`,
      description: `Added as ${ESTIMATED_PAGE_COUNT} pages, yours to correct`,
      items: createItems(missingPageRows, (row) =>
        row.pageCountText === '' ? row.author : `The file says ${quoteCell(row.pageCountText)}`,
      ),
    },
    {
      kind: 'excess-pages',
      label: `${formatInteger(excessPageRows.length)} over ${maxPagesText}`,
      description: `Added as ${maxPagesText}, marked as an estimate`,
      items: createItems(excessPageRows, (row) => `The file says ${quoteCell(row.pageCountText)}`),
    },
    {
      kind: 'invalid-date',
      label: `${formatInteger(invalidDateRows.length)} with an unreadable date`,
      description: 'The date added is used, or else today',
      items: createItems(
        invalidDateRows,
        (row) => `The file says ${row.invalidDateTexts.map(quoteCell).join(' and ')}`,
      ),
    },
    {
      kind: 'truncated',
      label: `${formatInteger(truncatedRows.length)} shortened to fit`,
      description: `Titles keep ${MAX_TITLE_LENGTH} characters, authors ${MAX_AUTHOR_LENGTH}`,
      items: createItems(truncatedRows),
    },
  ];
}

/** Lists the rows of `preview` that are left out, and those of `includedRows` that are changed. */
export function getImportNotices(
  preview: ImportPreview,
  includedRows: readonly BookRow[],
): ImportNotice[] {
  return [...getOmissionNotices(preview), ...getAdjustmentNotices(includedRows)].filter(
    (notice) => notice.items.length > 0,
  );
}
