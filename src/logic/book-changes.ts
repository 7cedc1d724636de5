import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import { countShelfBooks, moveBooks, renumberSourceShelves } from './book-order';
import { setPageCount } from './book-progress';
import { formatCount } from './format';
import { getRecord, removeRecords, replaceRecord } from './records';

/** The fields that the reader sets in the book form. */
export type BookDetails = Pick<
  Book,
  'id' | 'title' | 'author' | 'pageCount' | 'spineColor' | 'height' | 'thickness' | 'shelfId'
>;

export function appendBook(library: Library, details: BookDetails, now: number): Library {
  const shelf = getRecord(library.shelves, details.shelfId);
  const book: Book = {
    ...details,
    isPageCountEstimated: false,
    position: countShelfBooks(library.books, shelf.id),
    currentPage: 0,
    finishedAt: null,
    createdAt: now,
    updatedAt: now,
  };
  return { ...library, books: [...library.books, book] };
}

/** Returns when a session last reached the final page of `book` before `finishedAt`. */
function findEarlierFinish({ sessions }: Library, book: Book, finishedAt: number): number | null {
  const finishTimes = sessions
    .filter(({ bookId, endPage }) => bookId === book.id && endPage === book.pageCount)
    .map(({ startedAt, endedAt }) => endedAt ?? startedAt)
    .filter((time) => time < finishedAt);
  return finishTimes.length === 0 ? null : Math.max(...finishTimes);
}

/** If `update` takes back the finish of a second reading, the book keeps its earlier finish. */
export function updateBook(
  library: Library,
  bookId: string,
  update: (book: Book) => Book,
): Library {
  const previousBook = getRecord(library.books, bookId);
  let book = update(previousBook);
  if (book.finishedAt === null && previousBook.finishedAt !== null) {
    book = { ...book, finishedAt: findEarlierFinish(library, book, previousBook.finishedAt) };
  }
  return { ...library, books: replaceRecord(library.books, book) };
}

/** A changed `shelfId` moves the book to the end of that shelf. */
export function applyBookDetails(library: Library, details: BookDetails, now: number): Library {
  const { pageCount, shelfId, ...spineFields } = details;
  const updatedLibrary = updateBook(library, details.id, (book) => ({
    ...(pageCount === book.pageCount ? book : setPageCount(book, pageCount, now)),
    ...spineFields,
    updatedAt: now,
  }));
  if (shelfId === getRecord(library.books, details.id).shelfId) return updatedLibrary;
  return moveBooks(updatedLibrary, [details.id], { shelfId, index: Infinity });
}

/** Removes the books `bookIds` with their sessions, quotes and checkpoint. */
export function removeBooks(library: Library, bookIds: readonly string[]): Library {
  const removedIds = new Set(bookIds);
  const removedBooks = library.books.filter((book) => removedIds.has(book.id));
  const books = removeRecords(library.books, (book) => removedIds.has(book.id));
  const sessions = removeRecords(library.sessions, (session) => removedIds.has(session.bookId));
  const hasCheckpointSession = sessions.some(
    (session) => session.id === library.checkpoint?.sessionId,
  );
  return {
    ...library,
    books: renumberSourceShelves(books, removedBooks),
    sessions,
    quotes: removeRecords(library.quotes, (quote) => removedIds.has(quote.bookId)),
    checkpoint: hasCheckpointSession ? library.checkpoint : null,
  };
}

/** Returns the confirmation text that names what `removeBooks` deletes besides the books. */
export function describeBookRemoval(library: Library, bookIds: readonly string[]): string {
  const removedIds = new Set(bookIds);
  const sessions = library.sessions.filter(
    (session) => removedIds.has(session.bookId) && session.state !== 'discarded',
  );
  const quotes = library.quotes.filter((quote) => removedIds.has(quote.bookId));
  const counts = [
    ...(sessions.length > 0 ? [formatCount(sessions.length, 'session')] : []),
    ...(quotes.length > 0 ? [formatCount(quotes.length, 'quote')] : []),
  ];
  if (counts.length === 0) return 'This can’t be undone.';
  const hasOpenSession = sessions.some((session) => session.state !== 'saved');
  const openSessionNote = hasOpenSession ? ', including the session in progress' : '';
  return `This also deletes ${counts.join(' and ')}${openSessionNote}. It can’t be undone.`;
}
