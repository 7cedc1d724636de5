import { updateBook } from '@/logic/book-changes';
import { getReadingStatus, restartBook, setCurrentPage } from '@/logic/book-progress';
import { getLocalDate } from '@/logic/local-date';
import { findRecord, getRecord, replaceRecord } from '@/logic/records';
import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import type { ReadingSession } from '@/schemas/session';
import { applyMinutes } from './duration';
import { getCheckpointTime, pauseTimer, resumeTimer } from './timer';

const MIN_SESSION_SECONDS = 60;
const MAX_UNCONFIRMED_SECONDS = 3 * 60 * 60;

/** The one running or paused session, with its book. */
export interface OpenSession {
  session: ReadingSession;
  book: Book;
}

/** The values that the reader confirms at the end of a session. */
export interface SessionResult {
  endPage: number;
  minutes: number;
}

/** Ignores a session whose book is missing, as after a reset of the books table. */
export function findOpenSession({
  books,
  sessions,
}: Pick<Library, 'books' | 'sessions'>): OpenSession | undefined {
  const session = sessions.findLast(({ state }) => state === 'running' || state === 'paused');
  const book = session && findRecord(books, session.bookId);
  return session && book && { session, book };
}

/** Also clears the checkpoint, which is valid for one running interval only. */
export function replaceOpenSession(library: Library, session: ReadingSession): Library {
  return { ...library, sessions: replaceRecord(library.sessions, session), checkpoint: null };
}

/** A finished book restarts from page 0. Does nothing when `bookId` already has the open session. */
export function createOpenSession(
  library: Library,
  { id, bookId }: Pick<ReadingSession, 'id' | 'bookId'>,
  now: number,
): Library {
  const openBookId = findOpenSession(library)?.book.id;
  if (openBookId === bookId) return library;
  if (openBookId !== undefined) throw new Error(`bookId "${openBookId}" has an open session`);

  const isFinished = getReadingStatus(getRecord(library.books, bookId)) === 'finished';
  const { books } = isFinished
    ? updateBook(library, bookId, (book) => restartBook(book, now))
    : library;
  const session: ReadingSession = {
    id,
    bookId,
    startedAt: now,
    localDate: getLocalDate(now),
    resumedAt: now,
    endedAt: null,
    activeSeconds: 0,
    startPage: getRecord(books, bookId).currentPage,
    endPage: null,
    state: 'running',
  };
  return { ...library, books, sessions: [...library.sessions, session] };
}

/** If the clock was set back past the checkpoint, the session keeps its time up to the checkpoint. */
export function pauseOpenSession(library: Library, now: number): Library {
  const session = findOpenSession(library)?.session;
  if (session?.state !== 'running') return library;
  const pausedAt = Math.max(now, getCheckpointTime(session, library.checkpoint));
  return replaceOpenSession(library, pauseTimer(session, pausedAt));
}

export function resumeOpenSession(library: Library, now: number): Library {
  const session = findOpenSession(library)?.session;
  if (session?.state !== 'paused') return library;
  return replaceOpenSession(library, resumeTimer(session, now));
}

export function discardOpenSession(library: Library, now: number): Library {
  const session = findOpenSession(library)?.session;
  if (session === undefined) return library;
  return replaceOpenSession(library, {
    ...pauseTimer(session, now),
    state: 'discarded',
    endedAt: now,
  });
}

/** The first step of End: pauses the open session, or discards it when it is too short to save. */
export function stopOpenSession(library: Library, now: number): Library {
  const pausedLibrary = pauseOpenSession(library, now);
  const session = findOpenSession(pausedLibrary)?.session;
  const isTooShort = session !== undefined && session.activeSeconds < MIN_SESSION_SECONDS;
  return isTooShort ? discardOpenSession(pausedLibrary, now) : pausedLibrary;
}

/** Lowering the book's current page or page count during a session lowers its start page too. */
export function getStartPage({ session, book }: OpenSession): number {
  return Math.min(session.startPage, book.currentPage);
}

/** Returns whether the timer ran for so long that the reader may have forgotten it. */
export function needsDurationConfirmation(pausedSession: ReadingSession): boolean {
  return pausedSession.activeSeconds > MAX_UNCONFIRMED_SECONDS;
}

export function assertPageRange(startPage: number, endPage: number, maxPage: number): void {
  if (endPage < startPage) {
    throw new RangeError(`endPage ${endPage} is below startPage ${startPage}`);
  }
  if (endPage > maxPage) throw new RangeError(`endPage ${endPage} exceeds maxPage ${maxPage}`);
}

/** The second step of End: saves the stopped session and moves its book to `endPage`. */
export function completeOpenSession(
  library: Library,
  { endPage, minutes }: SessionResult,
  now: number,
): Library {
  const openSession = findOpenSession(library);
  if (openSession === undefined) return library;
  const { session, book } = openSession;
  const startPage = getStartPage(openSession);
  assertPageRange(startPage, endPage, book.pageCount);

  const savedLibrary = replaceOpenSession(library, {
    ...session,
    state: 'saved',
    resumedAt: null,
    endedAt: now,
    activeSeconds: applyMinutes(session.activeSeconds, minutes),
    startPage,
    endPage,
  });
  return updateBook(savedLibrary, book.id, () => setCurrentPage(book, endPage, now));
}
