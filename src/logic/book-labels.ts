import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import { countShelfBooks } from './book-order';
import { getProgressPercent, getReadingStatus } from './book-progress';
import { formatInteger } from './format';
import { getRecord } from './records';

/** Returns, for example, "3 of 21 on Favourites". */
export function describePosition(book: Book, shelfName: string, shelfBookCount: number): string {
  return `${formatInteger(book.position + 1)} of ${formatInteger(shelfBookCount)} on ${shelfName}`;
}

function describeTitleAndAuthor({ title, author }: Book): string {
  return author === '' ? title : `${title}, by ${author}`;
}

export function describeSpine(book: Book, shelfName: string, shelfBookCount: number): string {
  return `${describeTitleAndAuthor(book)}, ${describePosition(book, shelfName, shelfBookCount)}`;
}

/** Returns, for example, "Jane Eyre, by Charlotte Brontë, Favourites, 39% read". */
export function describeBookRow(book: Book, shelfName: string): string {
  const status = getReadingStatus(book);
  const statusText = status === 'reading' ? `${getProgressPercent(book)}% read` : status;
  return `${describeTitleAndAuthor(book)}, ${shelfName}, ${statusText}`;
}

export function describeMove({ books, shelves }: Library, bookId: string): string {
  const book = getRecord(books, bookId);
  const shelfBookCount = countShelfBooks(books, book.shelfId);
  return `Moved to ${describePosition(book, getRecord(shelves, book.shelfId).name, shelfBookCount)}`;
}
