import type { Library } from '@/schemas/library';
import { MAX_SHELF_NAME_LENGTH, type Shelf } from '@/schemas/shelf';
import { getShelfBooks, moveBooks } from './book-order';
import { getRecord, replaceRecord } from './records';
import { moveItem } from './shelf-moves';
import { getLengthError } from './text';

/** The fields that the shelf form sets. */
export type ShelfDetails = Pick<Shelf, 'id' | 'name'>;

/** Returns the form's message for an invalid `name`, which must already be trimmed. */
export function getShelfNameError(name: string): string | undefined {
  return name === '' ? 'Enter a name for the shelf.' : getLengthError(name, MAX_SHELF_NAME_LENGTH);
}

/** Sets each shelf's `order` to its index. Unchanged shelves keep their object identity. */
function renumberShelves(shelves: readonly Shelf[]): Shelf[] {
  return shelves.map((shelf, order) => (shelf.order === order ? shelf : { ...shelf, order }));
}

export function appendShelf(library: Library, details: ShelfDetails, now: number): Library {
  const shelf = { ...details, order: library.shelves.length, createdAt: now };
  return { ...library, shelves: [...library.shelves, shelf] };
}

export function applyShelfName(library: Library, { id, name }: ShelfDetails): Library {
  const shelf = getRecord(library.shelves, id);
  if (shelf.name === name) return library;
  return { ...library, shelves: replaceRecord(library.shelves, { ...shelf, name }) };
}

/** A `targetIndex` past the end makes the shelf the last one. */
export function moveShelf(library: Library, shelfId: string, targetIndex: number): Library {
  const shelf = getRecord(library.shelves, shelfId);
  return { ...library, shelves: renumberShelves(moveItem(library.shelves, shelf, targetIndex)) };
}

function transferBooks(library: Library, shelfId: string, destinationId: string | null): Library {
  const bookIds = getShelfBooks(library.books, shelfId).map((book) => book.id);
  if (bookIds.length === 0) return library;
  if (destinationId === null || destinationId === shelfId) {
    throw new Error(`shelfId "${shelfId}" has books, so destinationId must be another shelf`);
  }
  return moveBooks(library, bookIds, { shelfId: destinationId, index: Infinity });
}

/**
 * Removes a shelf and appends its books, in their order, to the shelf `destinationId`.
 * `destinationId` may be null only for an empty shelf.
 */
export function removeShelf(
  library: Library,
  shelfId: string,
  destinationId: string | null,
): Library {
  const shelves = library.shelves.filter((shelf) => shelf.id !== shelfId);
  if (shelves.length === 0) throw new Error(`shelfId "${shelfId}" is the only shelf`);
  return { ...transferBooks(library, shelfId, destinationId), shelves: renumberShelves(shelves) };
}
