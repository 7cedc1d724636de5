import { EMPTY_TABLES } from '@/logic/default-library';
import { getLocalDate } from '@/logic/local-date';
import { getDefaultThickness } from '@/logic/spine/dimensions';
import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import type { Quote } from '@/schemas/quote';
import type { ReadingSession } from '@/schemas/session';
import type { Shelf } from '@/schemas/shelf';

const CREATED_AT = Date.UTC(2026, 0, 1, 12);

export function createShelf(fields: Partial<Shelf> = {}): Shelf {
  return { id: 'shelf-1', name: 'My shelf', order: 0, createdAt: CREATED_AT, ...fields };
}

/** The id defaults to the title. */
export function createBook(fields: Partial<Book> = {}): Book {
  const { title = 'Moon Harbor', pageCount = 300 } = fields;
  return {
    id: title,
    title,
    author: '',
    pageCount,
    isPageCountEstimated: false,
    spineColor: '#1E2F52',
    height: 'medium',
    thickness: getDefaultThickness(pageCount),
    shelfId: 'shelf-1',
    position: 0,
    currentPage: 0,
    finishedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

/** Defaults to a saved session. */
export function createSession(
  fields: Partial<ReadingSession> & Pick<ReadingSession, 'id' | 'bookId'>,
): ReadingSession {
  const { startedAt = CREATED_AT, activeSeconds = 600 } = fields;
  return {
    startedAt,
    localDate: getLocalDate(startedAt),
    resumedAt: null,
    endedAt: startedAt + activeSeconds * 1000,
    activeSeconds,
    startPage: 0,
    endPage: 10,
    state: 'saved',
    ...fields,
  };
}

export function createQuote(fields: Partial<Quote> & Pick<Quote, 'id' | 'bookId'>): Quote {
  return { text: 'The tide came in.', page: null, createdAt: CREATED_AT, ...fields };
}

/** Numbers the shelves, and each shelf's books, in the order given. */
export function createLibrary({
  shelves = [createShelf()],
  books = [],
  ...tables
}: Partial<Library> = {}): Library {
  const bookCounts = new Map<string, number>();
  const positionedBooks = books.map((book) => {
    const position = bookCounts.get(book.shelfId) ?? 0;
    bookCounts.set(book.shelfId, position + 1);
    return { ...book, position };
  });
  return {
    ...EMPTY_TABLES,
    ...tables,
    shelves: shelves.map((shelf, order) => ({ ...shelf, order })),
    books: positionedBooks,
  };
}
