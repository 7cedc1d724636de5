import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import type { ReadingSession } from '@/schemas/session';
import { createLibrary, createQuote, createSession, createShelf } from './records';
import { SAMPLE_BOOKS } from './sample-books';

const PAGES_PER_MINUTE = 0.74;

/** Each book's sessions, as the minutes read on consecutive days from `daysAgo`. */
const READING_LOG = [
  { bookId: 'Persuasion', daysAgo: 44, minutes: [55, 40, 62, 0, 75, 48, 52, 40] },
  { bookId: 'The Great Gatsby', daysAgo: 33, minutes: [46, 50, 0, 44, 22, 35, 0, 48] },
  {
    bookId: 'Frankenstein',
    daysAgo: 25,
    minutes: [30, 12, 0, 26, 41, 58, 33, 0, 18, 24, 62, 55, 27],
  },
  { bookId: 'Middlemarch', daysAgo: 11, minutes: [20, 28] },
  { bookId: 'Jane Eyre', daysAgo: 8, minutes: [48, 40, 44, 0, 52, 36, 25, 42] },
];

const QUOTES = [
  { bookId: 'Jane Eyre', page: 204, text: 'I would always rather be happy than dignified.' },
  { bookId: 'Moby-Dick', page: 61, text: 'It is not down in any map; true places never are.' },
  {
    bookId: 'Middlemarch',
    page: 734,
    text: 'What do we live for, if it is not to make life less difficult to each other?',
  },
  { bookId: 'Persuasion', page: 222, text: 'You pierce my soul. I am half agony, half hope.' },
  { bookId: 'Frankenstein', page: 172, text: 'Beware; for I am fearless, and therefore powerful.' },
];

function createBookSessions(book: Book, now: number): ReadingSession[] {
  const { daysAgo = 0, minutes = [] } = READING_LOG.find(({ bookId }) => bookId === book.id) ?? {};
  let endPage = 0;
  return minutes.flatMap((minuteCount, dayIndex) => {
    if (minuteCount === 0) return [];
    const startPage = endPage;
    endPage = Math.min(book.pageCount, startPage + Math.round(minuteCount * PAGES_PER_MINUTE));
    const startedAt = set(subDays(now, daysAgo - dayIndex), {
      hours: 21,
      minutes: minuteCount % 60,
    }).getTime();
    return createSession({
      id: `${book.id}-${dayIndex}`,
      bookId: book.id,
      startedAt,
      activeSeconds: minuteCount * 60,
      startPage,
      endPage,
    });
  });
}

function applyProgress(book: Book, sessions: readonly ReadingSession[]): Book {
  const lastSession = sessions.findLast((session) => session.bookId === book.id);
  const currentPage = lastSession?.endPage ?? 0;
  return {
    ...book,
    currentPage,
    finishedAt: currentPage === book.pageCount ? (lastSession?.endedAt ?? null) : null,
  };
}

export function createSampleLibrary(now: number): Library {
  const sessions = SAMPLE_BOOKS.flatMap((book) => createBookSessions(book, now));
  return createLibrary({
    shelves: ['Favourites', 'Up next', 'Book club'].map((name, index) =>
      createShelf({ id: `shelf-${index + 1}`, name, createdAt: now }),
    ),
    books: SAMPLE_BOOKS.map((book) => applyProgress(book, sessions)),
    sessions,
    quotes: QUOTES.map((quote, index) =>
      createQuote({ ...quote, id: `quote-${index}`, createdAt: subDays(now, index + 1).getTime() }),
    ),
  });
}
