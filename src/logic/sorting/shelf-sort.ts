import { applyShelfOrder, getShelfBooks } from '@/logic/book-order';
import { SPINE_HEIGHTS } from '@/logic/spine/dimensions';
import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import { getColorKey } from './color-key';
import { sortByKey, type SortKey } from './sort-by-key';
import { getAuthorKey, getSeriesKey, getTitleKey } from './text-keys';

export type SortCriterion = 'title' | 'author' | 'color' | 'height' | 'dateAdded';

const KEY_GETTERS: Record<SortCriterion, (book: Book) => SortKey> = {
  title: ({ title }) => [getTitleKey(title)],
  author: ({ author, title }) => [
    author === '' ? 1 : 0,
    ...getAuthorKey(author),
    getSeriesKey(title),
  ],
  color: ({ spineColor, height }) => [...getColorKey(spineColor), -SPINE_HEIGHTS[height]],
  height: ({ height }) => [-SPINE_HEIGHTS[height]],
  dateAdded: ({ createdAt }) => [-createdAt],
};

/** Returns `library` itself when `orderedBooks` is the shelf's current order. */
function reorderShelf(library: Library, shelfId: string, orderedBooks: readonly Book[]): Library {
  if (orderedBooks.every((book, index) => book.position === index)) return library;
  return { ...library, books: applyShelfOrder(library.books, shelfId, orderedBooks) };
}

/** Books that `criterion` ranks equally keep their order. Returns `library` itself if none moves. */
export function sortShelf(library: Library, shelfId: string, criterion: SortCriterion): Library {
  const sortedBooks = sortByKey(getShelfBooks(library.books, shelfId), KEY_GETTERS[criterion]);
  return reorderShelf(library, shelfId, sortedBooks);
}

/**
 * Puts those of `bookIds` that are still on the shelf back in that order. A book that is not in
 * `bookIds` arrived later, and keeps its position.
 */
export function restoreShelfOrder(
  library: Library,
  shelfId: string,
  bookIds: readonly string[],
): Library {
  const shelfBooks = getShelfBooks(library.books, shelfId);
  const booksById = new Map(shelfBooks.map((book) => [book.id, book]));
  const restoredBooks = bookIds.flatMap((id) => booksById.get(id) ?? []);
  const restoredIds = new Set(bookIds);
  for (const book of shelfBooks) {
    if (!restoredIds.has(book.id)) restoredBooks.splice(book.position, 0, book);
  }
  return reorderShelf(library, shelfId, restoredBooks);
}
