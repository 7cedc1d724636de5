import { selectBySeed } from '@/logic/hash';
import { suggestSpineColor } from '@/logic/spine/colors';
import { getDefaultThickness } from '@/logic/spine/dimensions';
import {
  BOOK_HEIGHTS,
  MAX_PAGE_COUNT,
  type Book,
  type BookHeight,
  type SpineBook,
} from '@/schemas/book';
import type { DateOrder } from './dates';
import { ESTIMATED_PAGE_COUNT } from './page-counts';
import type { BookRow } from './parse-row';
import type { ImportStatus } from './statuses';

/** How many preceding spines a new spine is compared with. */
const NEIGHBOR_COUNT = 4;
const MIN_TALL_PAGE_COUNT = 200;
const MAX_SHORT_PAGE_COUNT = 500;

/** A book that has no shelf yet. */
export interface ImportedBookDraft {
  book: Omit<Book, 'shelfId' | 'position'>;
  duplicateKey: string;
  status: ImportStatus;
}

export interface DraftOptions {
  dateOrder: DateOrder;
  now: number;
}

/** A slim book is never tall, a long one is never short, and three in a row never match. */
function suggestHeight(
  previousHeights: readonly BookHeight[],
  pageCount: number,
  seed: string,
): BookHeight {
  const candidates = BOOK_HEIGHTS.filter(
    (height) =>
      (height !== 'tall' || pageCount >= MIN_TALL_PAGE_COUNT) &&
      (height !== 'short' || pageCount <= MAX_SHORT_PAGE_COUNT) &&
      (height !== previousHeights.at(-1) || height !== previousHeights.at(-2)),
  );
  return selectBySeed(candidates, `height ${seed}`);
}

function getProgress(
  row: BookRow,
  pageCount: number,
  { dateOrder, now }: DraftOptions,
): Pick<Book, 'currentPage' | 'finishedAt'> {
  const readAt = row.dateRead?.timestamps[dateOrder] ?? null;
  switch (row.readingStatus) {
    case 'finished':
      return {
        currentPage: pageCount,
        finishedAt: readAt ?? row.dateAdded?.timestamps[dateOrder] ?? now,
      };
    case 'reading':
      // `getReadingStatus` needs a page above 0 and below the last. A date read is an earlier read.
      return { currentPage: Math.min(1, pageCount - 1), finishedAt: readAt };
    case 'unread':
      return { currentPage: 0, finishedAt: null };
  }
}

/** `previousDrafts` are the drafts of the preceding rows, in order. */
export function createBookDraft(
  row: BookRow,
  previousDrafts: readonly ImportedBookDraft[],
  options: DraftOptions,
): ImportedBookDraft {
  const { duplicateKey, status } = row;
  const neighbors = previousDrafts.slice(-NEIGHBOR_COUNT);
  const neighborColors = neighbors.map(({ book }) => book.spineColor);
  const neighborHeights = neighbors.map(({ book }) => book.height);
  const pageCount = Math.min(row.pageCount ?? ESTIMATED_PAGE_COUNT, MAX_PAGE_COUNT);
  const book = {
    id: row.bookId,
    title: row.title,
    author: row.author,
    pageCount,
    isPageCountEstimated: pageCount !== row.pageCount,
    spineColor: suggestSpineColor(neighborColors, duplicateKey),
    height: suggestHeight(neighborHeights, pageCount, duplicateKey),
    thickness: getDefaultThickness(pageCount),
    ...getProgress(row, pageCount, options),
    createdAt: row.dateAdded?.timestamps[options.dateOrder] ?? options.now,
    updatedAt: options.now,
  };
  return { book, duplicateKey, status };
}

export function createBookDrafts(
  rows: readonly BookRow[],
  options: DraftOptions,
): ImportedBookDraft[] {
  const drafts: ImportedBookDraft[] = [];
  for (const row of rows) drafts.push(createBookDraft(row, drafts, options));
  return drafts;
}

/** Returns the spines that `rows` get when they are saved. No spine depends on a date. */
export function createSpinePreviews(rows: readonly BookRow[]): SpineBook[] {
  return createBookDrafts(rows, { dateOrder: 'dayFirst', now: 0 }).map((draft) => draft.book);
}
