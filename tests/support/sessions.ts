import type { ReadingSession } from '@/schemas/session';
import { MINUTE_MS } from './durations';
import { createBook, createSession, NOW, type DeviceOptions } from './library';

export const BOOK_ID = 'Moon Harbor';

/** A Plus reader on page 40 of the 300 pages of "Moon Harbor". */
export const READER_DEVICE: DeviceOptions = {
  tier: 'plus',
  books: [createBook({ currentPage: 40 })],
};

/** Returns a saved session that started at `localTime`, such as "2027-01-07T21:40", which is its id. */
export function createSessionAt(localTime: string, fields: Partial<ReadingSession> = {}) {
  const startedAt = new Date(localTime).getTime();
  return createSession({ id: localTime, bookId: BOOK_ID, startedAt, ...fields });
}

/** Returns a session that started on page 40 and is paused after 10 minutes. */
export function createPausedSession(fields: Partial<ReadingSession> = {}) {
  return createSession({
    id: 'open',
    bookId: BOOK_ID,
    state: 'paused',
    startedAt: NOW - 10 * MINUTE_MS,
    endedAt: null,
    startPage: 40,
    endPage: null,
    ...fields,
  });
}
