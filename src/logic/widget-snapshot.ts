import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import type { WidgetSnapshot } from '@/schemas/widget-snapshot';
import { getReadingStatus } from './book-progress';
import { getLocalDate, getWeekEndTime } from './local-date';
import { isSavedSession } from './sessions/history';
import { findOpenSession } from './sessions/open-session';
import { getInkColor } from './spine/colors';
import { computeWeekTotals } from './stats/reading-stats';
import { hasPlusFeatures, type Tier } from './tier-limits';

type ReadingLog = Pick<Library, 'books' | 'sessions'>;

interface SnapshotInput extends ReadingLog {
  tier: Tier;
  theme: Record<
    'screenColor' | 'textColor' | 'mutedTextColor' | 'accentColor' | 'borderColor',
    string
  >;
  now: number;
}

/** Of items with equal times, returns the last. */
function findLatest<Item>(
  items: readonly Item[],
  getTime: (item: Item) => number,
): Item | undefined {
  if (items.length === 0) return undefined;
  return items.reduce((latest, item) => (getTime(item) >= getTime(latest) ? item : latest));
}

/** A book whose page was only set manually has no reading time, so it ranks after any with a session. */
function findLastReadBook({ books, sessions }: ReadingLog): Book | undefined {
  const unfinishedBooks = books.filter((book) => getReadingStatus(book) !== 'finished');
  const booksById = new Map(unfinishedBooks.map((book) => [book.id, book]));
  const latestSession = findLatest(
    sessions.filter((session) => isSavedSession(session) && booksById.has(session.bookId)),
    (session) => session.startedAt,
  );
  if (latestSession !== undefined) return booksById.get(latestSession.bookId);
  const startedBooks = unfinishedBooks.filter((book) => book.currentPage > 0);
  return findLatest(startedBooks, (book) => book.updatedAt);
}

function createWidgetBook(log: ReadingLog): WidgetSnapshot['book'] {
  const book = findOpenSession(log)?.book ?? findLastReadBook(log);
  if (book === undefined) return null;
  const { id, title, author, currentPage, pageCount, spineColor } = book;
  const inkColor = getInkColor(spineColor);
  return { id, title, author, currentPage, pageCount, spineColor, inkColor };
}

/** On the free tier the snapshot holds nothing from the library. */
export function createWidgetSnapshot({ tier, theme, now, ...log }: SnapshotInput): WidgetSnapshot {
  const isEntitled = hasPlusFeatures(tier);
  const today = getLocalDate(now);
  return {
    isEntitled,
    book: isEntitled ? createWidgetBook(log) : null,
    weekMinutes: isEntitled ? computeWeekTotals(log.sessions, today).minutes : 0,
    weekEndsAt: getWeekEndTime(today),
    colors: {
      background: theme.screenColor,
      text: theme.textColor,
      mutedText: theme.mutedTextColor,
      accent: theme.accentColor,
      track: theme.borderColor,
    },
  };
}
