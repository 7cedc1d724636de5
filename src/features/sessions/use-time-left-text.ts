import { formatMinutes } from '@/logic/sessions/duration';
import { estimateMinutesLeft } from '@/logic/sessions/history';
import type { Book } from '@/schemas/book';
import { useBookSessions } from './session-hooks';

/** Returns undefined while there is no estimate. */
export function useTimeLeftText(book: Book | undefined): string | undefined {
  const bookSessions = useBookSessions(book?.id);
  const minutesLeft = book === undefined ? null : estimateMinutesLeft(book, bookSessions);
  return minutesLeft === null ? undefined : `About ${formatMinutes(minutesLeft)} left at your pace`;
}
