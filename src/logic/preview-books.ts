import type { SpineBook } from '@/schemas/book';
import type { ShelfContents } from './book-order';
import { ILLUSTRATION_BOOKS } from './spine/illustration-books';

/** Returns the reader's books in shelf order, or `ILLUSTRATION_BOOKS` for an empty library. */
export function getPreviewBooks(shelfContents: readonly ShelfContents[]): readonly SpineBook[] {
  const books = shelfContents.flatMap((contents) => contents.books);
  return books.length > 0 ? books : ILLUSTRATION_BOOKS;
}
