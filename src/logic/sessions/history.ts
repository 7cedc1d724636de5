import { format } from 'date-fns/format';
import { formatCount, formatInteger } from '@/logic/format';
import { formatRelativeDate, getLocalDate, type LocalDate } from '@/logic/local-date';
import type { Book } from '@/schemas/book';
import type { ReadingSession } from '@/schemas/session';
import { formatMinutes, getWholeMinutes } from './duration';

const MIN_PACE_PAGE_COUNT = 10;
const LONG_ESTIMATE_STEP_MINUTES = 5;

/** `endedAt` is null when the reader chose the date; `startedAt` then only orders the session. */
export type SavedSession = ReadingSession & { state: 'saved'; endPage: number };

export function isSavedSession(session: ReadingSession): session is SavedSession {
  return session.state === 'saved' && session.endPage !== null;
}

/** Returns the saved sessions of `bookId`, latest first; of equal start times, the last added. */
export function getBookSessions(
  sessions: readonly ReadingSession[],
  bookId: string,
): SavedSession[] {
  return sessions
    .filter((session) => session.bookId === bookId)
    .filter(isSavedSession)
    .reverse()
    .sort((first, second) => second.startedAt - first.startedAt);
}

export function sumActiveSeconds(sessions: readonly SavedSession[]): number {
  return sessions.reduce((total, session) => total + session.activeSeconds, 0);
}

export function sumPagesRead(sessions: readonly SavedSession[]): number {
  return sessions.reduce((total, session) => total + session.endPage - session.startPage, 0);
}

/** Returns null for a finished book, and until `bookSessions` cover enough pages to give a pace. */
export function estimateMinutesLeft(
  book: Book,
  bookSessions: readonly SavedSession[],
): number | null {
  const pagesRead = sumPagesRead(bookSessions);
  const pagesLeft = book.pageCount - book.currentPage;
  if (pagesRead < MIN_PACE_PAGE_COUNT || pagesLeft <= 0) return null;
  const minutes = (pagesLeft * sumActiveSeconds(bookSessions)) / pagesRead / 60;
  const stepMinutes = minutes > 60 ? LONG_ESTIMATE_STEP_MINUTES : 1;
  return Math.max(1, Math.round(minutes / stepMinutes) * stepMinutes);
}

/**
 * Returns, for example, "Yesterday, 21:40". The time is omitted when it was not measured, or when
 * it falls on another date in the current time zone.
 */
export function describeSessionStart(session: SavedSession, today: LocalDate): string {
  const date = formatRelativeDate(session.localDate, today);
  const hasTime = session.endedAt !== null && getLocalDate(session.startedAt) === session.localDate;
  return hasTime ? `${date}, ${format(session.startedAt, 'HH:mm')}` : date;
}

export function describeSessionPages({ startPage, endPage }: SavedSession): string {
  if (startPage === endPage) return `Stayed on page ${formatInteger(endPage)}`;
  return `Pages ${formatInteger(startPage)}–${formatInteger(endPage)}`;
}

/** Returns, for example, "7 sessions · 4 h 47 min · 212 pages". */
export function describeSessionTotals(sessions: readonly SavedSession[]): string {
  return [
    formatCount(sessions.length, 'session'),
    formatMinutes(getWholeMinutes(sumActiveSeconds(sessions))),
    formatCount(sumPagesRead(sessions), 'page'),
  ].join(' · ');
}
