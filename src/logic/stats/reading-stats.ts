import { getYearMonth } from '@/logic/calendar';
import { addLocalDays, getWeekStartDate, type LocalDate } from '@/logic/local-date';
import { getWholeMinutes } from '@/logic/sessions/duration';
import {
  isSavedSession,
  sumActiveSeconds,
  sumPagesRead,
  type SavedSession,
} from '@/logic/sessions/history';
import type { Book } from '@/schemas/book';
import type { ReadingSession } from '@/schemas/session';

const CHART_DAY_COUNT = 30;

export interface ReadingTotals {
  minutes: number;
  pages: number;
}

export interface DayTotals extends ReadingTotals {
  localDate: LocalDate;
}

export interface ReadingStats {
  sessionCount: number;
  week: ReadingTotals;
  month: ReadingTotals;
  allTime: ReadingTotals;
  /** Today and the 29 days before, oldest first. */
  days: DayTotals[];
}

/** Minutes are rounded down once, after the seconds have been added. */
function computeTotals(sessions: readonly SavedSession[]): ReadingTotals {
  return { minutes: getWholeMinutes(sumActiveSeconds(sessions)), pages: sumPagesRead(sessions) };
}

function filterByDateRange(
  sessions: readonly ReadingSession[],
  firstDate: LocalDate,
  lastDate: LocalDate,
): SavedSession[] {
  return sessions
    .filter(({ localDate }) => localDate >= firstDate && localDate <= lastDate)
    .filter(isSavedSession);
}

export function computeWeekTotals(
  sessions: readonly ReadingSession[],
  today: LocalDate,
): ReadingTotals {
  const monday = getWeekStartDate(today);
  return computeTotals(filterByDateRange(sessions, monday, addLocalDays(monday, 6)));
}

function computeDayTotals(sessions: readonly SavedSession[], today: LocalDate): DayTotals[] {
  const firstDate = addLocalDays(today, 1 - CHART_DAY_COUNT);
  const recentSessions = filterByDateRange(sessions, firstDate, today);
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const localDate = addLocalDays(firstDate, index);
    return { localDate, ...computeTotals(filterByDateRange(recentSessions, localDate, localDate)) };
  });
}

export function computeReadingStats(
  sessions: readonly ReadingSession[],
  today: LocalDate,
): ReadingStats {
  const savedSessions = sessions.filter(isSavedSession);
  const yearMonth = getYearMonth(today);
  return {
    sessionCount: savedSessions.length,
    week: computeWeekTotals(savedSessions, today),
    month: computeTotals(savedSessions.filter(({ localDate }) => localDate.startsWith(yearMonth))),
    allTime: computeTotals(savedSessions),
    days: computeDayTotals(savedSessions, today),
  };
}

/** Returns each book that was ever finished, including one being read again, latest first. */
export function getFinishedBooks(books: readonly Book[]): Book[] {
  return books
    .filter((book) => book.finishedAt !== null)
    .sort((first, second) => (second.finishedAt ?? 0) - (first.finishedAt ?? 0));
}
