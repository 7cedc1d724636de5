import type { Book } from '@/schemas/book';
import { getDefaultThickness } from './spine/dimensions';

export type ReadingStatus = 'unread' | 'reading' | 'finished';

/** A book that is being read again is `reading`, although it keeps its `finishedAt`. */
export function getReadingStatus(book: Book): ReadingStatus {
  if (book.currentPage >= book.pageCount) return 'finished';
  return book.currentPage > 0 || book.finishedAt !== null ? 'reading' : 'unread';
}

/** Rounds down, so that only a finished book reaches 100. */
export function getProgressPercent(book: Pick<Book, 'currentPage' | 'pageCount'>): number {
  return Math.floor((book.currentPage * 100) / book.pageCount);
}

/** Reaching the last page sets `finishedAt`; leaving it is a correction and clears `finishedAt`. */
function applyProgress(book: Book, currentPage: number, pageCount: number, now: number): Book {
  const wasFinished = getReadingStatus(book) === 'finished';
  const isFinished = currentPage === pageCount;
  const updatedBook = { ...book, currentPage, pageCount, updatedAt: now };
  if (isFinished === wasFinished) return updatedBook;
  return { ...updatedBook, finishedAt: isFinished ? now : null };
}

export function setCurrentPage(book: Book, currentPage: number, now: number): Book {
  if (currentPage > book.pageCount) {
    throw new RangeError(`currentPage ${currentPage} exceeds pageCount ${book.pageCount}`);
  }
  return applyProgress(book, currentPage, book.pageCount, now);
}

/** True for an imported, finished book: its `currentPage` is only the estimated page count. */
function isCurrentPageEstimated(book: Book): boolean {
  return book.isPageCountEstimated && getReadingStatus(book) === 'finished';
}

/** Returns whether changing the page count to `pageCount` lowers a page that the reader recorded. */
export function isBelowRecordedPage(book: Book, pageCount: number): boolean {
  return pageCount < book.currentPage && !isCurrentPageEstimated(book);
}

/** Sets the real page count, which replaces an estimate. */
export function setPageCount(book: Book, pageCount: number, now: number): Book {
  const currentPage = isCurrentPageEstimated(book)
    ? pageCount
    : Math.min(book.currentPage, pageCount);
  return { ...applyProgress(book, currentPage, pageCount, now), isPageCountEstimated: false };
}

/** Like `setPageCount`, but a thickness that came from the estimate follows the real count. */
export function replaceEstimatedPageCount(book: Book, pageCount: number, now: number): Book {
  const isThicknessDerived = book.thickness === getDefaultThickness(book.pageCount);
  const thickness = isThicknessDerived ? getDefaultThickness(pageCount) : book.thickness;
  return { ...setPageCount(book, pageCount, now), thickness };
}

/** Returns to page 0 and keeps `finishedAt`. */
export function restartBook(book: Book, now: number): Book {
  return { ...book, currentPage: 0, updatedAt: now };
}
