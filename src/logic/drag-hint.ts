import type { Library } from '@/schemas/library';

const HINT_PERIOD_MS = 24 * 60 * 60 * 1000;

/** True on a library's first day, while a shelf has several books and none has been rearranged. */
export function shouldShowDragHint(
  { books, shelves }: Pick<Library, 'books' | 'shelves'>,
  now: number,
): boolean {
  if (shelves.some((shelf) => now - shelf.createdAt > HINT_PERIOD_MS)) return false;
  const bookCounts = new Map<string, number>();
  for (const book of books) {
    if (book.position !== (bookCounts.get(book.shelfId) ?? 0)) return false;
    bookCounts.set(book.shelfId, book.position + 1);
  }
  return books.length > bookCounts.size;
}
