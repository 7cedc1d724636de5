import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import { countShelfBooks } from './book-order';
import { formatInteger } from './format';
import { getRecord } from './records';

/** Returns, for example, "3 of 21 on Favourites". */
export function describePosition(book: Book, shelfName: string, shelfBookCount: number): string {
  return `${formatInteger(book.position + 1)} of ${formatInteger(shelfBookCount)} on ${shelfName}`;
}

export function describeSpine(book: Book, shelfName: string, shelfBookCount: number): string {
  const byline = book.author === '' ? '' : `, by ${book.author}`;
  return `${book.title}${byline}, ${describePosition(book, shelfName, shelfBookCount)}`;
}

export function describeMove({ books, shelves }: Library, bookId: string): string {
  const book = getRecord(books, bookId);
  const shelfBookCount = countShelfBooks(books, book.shelfId);
  return `Moved to ${describePosition(book, getRecord(shelves, book.shelfId).name, shelfBookCount)}`;
}
