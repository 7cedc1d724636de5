import { endOfDay } from 'date-fns/endOfDay';
import { updateBook } from '@/logic/book-changes';
import { setCurrentPage } from '@/logic/book-progress';
import { formatInteger } from '@/logic/format';
import { parseLocalDate } from '@/logic/local-date';
import { getRecord, removeRecords, replaceRecord } from '@/logic/records';
import type { Library } from '@/schemas/library';
import type { ReadingSession } from '@/schemas/session';
import { applyMinutes } from './duration';
import { getBookSessions, isSavedSession, type SavedSession } from './history';
import { assertPageRange, findOpenSession } from './open-session';

/** The fields that the reader sets in the session form. */
export type SessionDetails = Pick<
  SavedSession,
  'id' | 'bookId' | 'localDate' | 'startPage' | 'endPage'
> & { minutes: number };

export function findSavedSession(
  sessions: readonly ReadingSession[],
  sessionId: string | undefined,
): SavedSession | undefined {
  const session = sessions.find(({ id }) => id === sessionId);
  return session && isSavedSession(session) ? session : undefined;
}

/** A book's open session is later than all its saved ones. */
function isLatestSession(library: Library, { id, bookId }: SavedSession): boolean {
  if (findOpenSession(library)?.book.id === bookId) return false;
  return getBookSessions(library.sessions, bookId)[0]?.id === id;
}

/** Orders a session without a time of day before that day's sessions on later pages, or else last. */
function inferStartTime(library: Library, details: SessionDetails, now: number): number {
  const nextSession = getBookSessions(library.sessions, details.bookId).findLast(
    ({ localDate, startPage }) => localDate === details.localDate && startPage >= details.endPage,
  );
  if (nextSession !== undefined) return nextSession.startedAt - 1;
  return Math.min(now, endOfDay(parseLocalDate(details.localDate)).getTime());
}

/** A book that `session` finishes is finished on the date of the session. */
function moveBookToEndPage(library: Library, session: SavedSession, now: number): Library {
  const readAt = session.endedAt ?? session.startedAt;
  return updateBook(library, session.bookId, (book) => ({
    ...setCurrentPage(book, Math.min(session.endPage, book.pageCount), readAt),
    updatedAt: now,
  }));
}

/** If the added session is the book's latest, it moves the book's progress, but only forwards. */
export function appendPastSession(library: Library, details: SessionDetails, now: number): Library {
  const { minutes, ...fields } = details;
  const book = getRecord(library.books, details.bookId);
  assertPageRange(details.startPage, details.endPage, book.pageCount);

  const session: SavedSession = {
    ...fields,
    state: 'saved',
    startedAt: inferStartTime(library, details, now),
    resumedAt: null,
    endedAt: null,
    activeSeconds: minutes * 60,
  };
  const nextLibrary = { ...library, sessions: [...library.sessions, session] };
  const shouldMoveBook =
    session.endPage > book.currentPage && isLatestSession(nextLibrary, session);
  return shouldMoveBook ? moveBookToEndPage(nextLibrary, session, now) : nextLibrary;
}

/**
 * A changed end page of the book's latest session moves the book's progress, unless that would
 * lower a page that the reader has set since.
 */
export function applySessionDetails(
  library: Library,
  details: SessionDetails,
  now: number,
): Library {
  const { minutes, ...fields } = details;
  const book = getRecord(library.books, details.bookId);
  const previous = getRecord(getBookSessions(library.sessions, book.id), details.id);
  assertPageRange(details.startPage, details.endPage, Math.max(book.pageCount, previous.endPage));

  const isDateChanged = details.localDate !== previous.localDate;
  const session: SavedSession = {
    ...previous,
    ...fields,
    ...(isDateChanged && { startedAt: inferStartTime(library, details, now), endedAt: null }),
    activeSeconds: applyMinutes(previous.activeSeconds, minutes),
  };
  const nextLibrary = { ...library, sessions: replaceRecord(library.sessions, session) };
  const shouldMoveBook =
    session.endPage !== previous.endPage &&
    (book.currentPage === previous.endPage || session.endPage > book.currentPage) &&
    isLatestSession(nextLibrary, session);
  return shouldMoveBook ? moveBookToEndPage(nextLibrary, session, now) : nextLibrary;
}

/** Returns the page that the book returns to when `session` is removed, or null if it stays. */
function getPageAfterRemoval(library: Library, session: SavedSession): number | null {
  const { currentPage } = getRecord(library.books, session.bookId);
  const hasSetCurrentPage = currentPage === session.endPage && session.startPage < currentPage;
  return hasSetCurrentPage && isLatestSession(library, session) ? session.startPage : null;
}

export function removeSession(library: Library, sessionId: string, now: number): Library {
  const session = findSavedSession(library.sessions, sessionId);
  if (session === undefined) return library;
  const page = getPageAfterRemoval(library, session);
  const sessions = removeRecords(library.sessions, ({ id }) => id === sessionId);
  const nextLibrary = { ...library, sessions };
  if (page === null) return nextLibrary;
  return updateBook(nextLibrary, session.bookId, (book) => setCurrentPage(book, page, now));
}

/** Returns the confirmation text that names what `removeSession` changes. */
export function describeSessionRemoval(library: Library, session: SavedSession): string {
  const page = getPageAfterRemoval(library, session);
  const pageNote = page === null ? '' : `, and the book goes back to page ${formatInteger(page)}`;
  return `Its minutes and pages leave your stats${pageNote}. This can’t be undone.`;
}
