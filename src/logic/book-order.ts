import type { Book } from '@/schemas/book';
import type { Library } from '@/schemas/library';
import type { Shelf } from '@/schemas/shelf';
import { getRecord } from './records';

export interface ShelfContents {
  shelf: Shelf;
  /** Sorted by `position`. */
  books: readonly Book[];
}

export interface ShelfPosition {
  shelfId: string;
  index: number;
}

function comparePositions(first: Book, second: Book): number {
  return first.position - second.position;
}

/** Returns the books of `shelfId`, sorted by `position`. */
export function getShelfBooks(books: readonly Book[], shelfId: string): Book[] {
  return books.filter((book) => book.shelfId === shelfId).sort(comparePositions);
}

export function countShelfBooks(books: readonly Book[], shelfId: string): number {
  return books.filter((book) => book.shelfId === shelfId).length;
}

export function groupBooksByShelf(
  shelves: readonly Shelf[],
  books: readonly Book[],
): ShelfContents[] {
  const booksByShelfId = new Map<string, Book[]>(shelves.map((shelf) => [shelf.id, []]));
  for (const book of books) booksByShelfId.get(book.shelfId)?.push(book);
  return shelves.map((shelf) => ({
    shelf,
    books: (booksByShelfId.get(shelf.id) ?? []).sort(comparePositions),
  }));
}

/**
 * Puts `orderedBooks` on `shelfId` at positions 0..count−1. `orderedBooks` must include every book
 * that stays on the shelf. Books that do not move keep their object identity.
 */
export function applyShelfOrder(
  books: readonly Book[],
  shelfId: string,
  orderedBooks: readonly Pick<Book, 'id'>[],
): Book[] {
  const positionsById = new Map(orderedBooks.map((book, position) => [book.id, position]));
  return books.map((book) => {
    const position = positionsById.get(book.id);
    if (position === undefined || (book.shelfId === shelfId && book.position === position))
      return book;
    return { ...book, shelfId, position };
  });
}

/** Closes the gaps that `removedBooks` left in the positions of their former shelves. */
export function renumberSourceShelves(
  books: readonly Book[],
  removedBooks: readonly Book[],
): readonly Book[] {
  let renumberedBooks = books;
  for (const shelfId of new Set(removedBooks.map((book) => book.shelfId))) {
    renumberedBooks = applyShelfOrder(
      renumberedBooks,
      shelfId,
      getShelfBooks(renumberedBooks, shelfId),
    );
  }
  return renumberedBooks;
}

/**
 * Inserts the books `bookIds`, in that order, at `target`. `target.index` counts the shelf's other
 * books; an index past the end appends.
 */
export function moveBooks(
  library: Library,
  bookIds: readonly string[],
  target: ShelfPosition,
): Library {
  const shelf = getRecord(library.shelves, target.shelfId);
  const movedIds = new Set(bookIds);
  const movedBooksById = new Map(
    library.books.filter((book) => movedIds.has(book.id)).map((book) => [book.id, book]),
  );
  const movedBooks = [...movedIds].flatMap((id) => movedBooksById.get(id) ?? []);
  const otherBooks = getShelfBooks(library.books, shelf.id).filter(
    (book) => !movedIds.has(book.id),
  );
  const orderedBooks = [
    ...otherBooks.slice(0, target.index),
    ...movedBooks,
    ...otherBooks.slice(target.index),
  ];
  const books = applyShelfOrder(library.books, shelf.id, orderedBooks);
  const booksFromOtherShelves = movedBooks.filter((book) => book.shelfId !== shelf.id);
  return { ...library, books: renumberSourceShelves(books, booksFromOtherShelves) };
}
