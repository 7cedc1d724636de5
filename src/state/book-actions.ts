import {
  appendBook,
  applyBookDetails,
  removeBooks,
  updateBook,
  type BookDetails,
} from '@/logic/book-changes';
import { moveBooks, type ShelfPosition } from '@/logic/book-order';
import { replaceEstimatedPageCount, restartBook, setCurrentPage } from '@/logic/book-progress';
import { findRecord } from '@/logic/records';
import { assertCanAddBooks } from '@/logic/tier-limits';
import type { LibraryStore } from './library-store';

/** Does nothing when a book already has `details.id`, so a repeated Save adds one book. */
export function addBook(store: LibraryStore, details: BookDetails): Promise<void> {
  return store.commit((library, { now, tier }) => {
    if (findRecord(library.books, details.id) !== undefined) return library;
    assertCanAddBooks(tier, library.books.length, 1);
    return appendBook(library, details, now);
  });
}

export function editBook(store: LibraryStore, details: BookDetails): Promise<void> {
  return store.commit((library, { now }) => applyBookDetails(library, details, now));
}

export function deleteBooks(store: LibraryStore, bookIds: readonly string[]): Promise<void> {
  return store.commit((library) => removeBooks(library, bookIds));
}

export function saveBookMove(
  store: LibraryStore,
  bookIds: readonly string[],
  target: ShelfPosition,
): Promise<void> {
  return store.commit((library) => moveBooks(library, bookIds, target));
}

export function saveCurrentPage(
  store: LibraryStore,
  bookId: string,
  currentPage: number,
): Promise<void> {
  return store.commit((library, { now }) =>
    updateBook(library, bookId, (book) => setCurrentPage(book, currentPage, now)),
  );
}

export function savePageCount(
  store: LibraryStore,
  bookId: string,
  pageCount: number,
): Promise<void> {
  return store.commit((library, { now }) =>
    updateBook(library, bookId, (book) => replaceEstimatedPageCount(book, pageCount, now)),
  );
}

export function saveBookRestart(store: LibraryStore, bookId: string): Promise<void> {
  return store.commit((library, { now }) =>
    updateBook(library, bookId, (book) => restartBook(book, now)),
  );
}
