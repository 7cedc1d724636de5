import { getProgressPercent, getReadingStatus } from '@/logic/book-progress';
import type { Book } from '@/schemas/book';

/** Returns, for example, "Jane Eyre, by Charlotte Brontë, Favourites, 39% read". */
export function describeBookRow(book: Book, shelfName: string): string {
  const status = getReadingStatus(book);
  const statusText = status === 'reading' ? `${getProgressPercent(book)}% read` : status;
  const byline = book.author === '' ? [] : [`by ${book.author}`];
  return [book.title, ...byline, shelfName, statusText].join(', ');
}
