import { getShelfBooks } from '@/logic/book-order';
import { findRecord } from '@/logic/records';
import {
  appendShelf,
  applyShelfName,
  moveShelf,
  removeShelf,
  type ShelfDetails,
} from '@/logic/shelf-changes';
import { restoreShelfOrder, sortShelf, type SortCriterion } from '@/logic/sorting/shelf-sort';
import { assertPlusFeature } from '@/logic/tier-limits';
import type { LibraryStore } from './library-store';

/** Does nothing when a shelf already has `details.id`, so a repeated Save adds one shelf. */
export function addShelf(store: LibraryStore, details: ShelfDetails): Promise<void> {
  return store.commit((library, { now, tier }) => {
    if (findRecord(library.shelves, details.id) !== undefined) return library;
    assertPlusFeature(tier, 'shelves');
    return appendShelf(library, details, now);
  });
}

export function renameShelf(store: LibraryStore, details: ShelfDetails): Promise<void> {
  return store.commit((library) => applyShelfName(library, details));
}

export function saveShelfMove(
  store: LibraryStore,
  shelfId: string,
  targetIndex: number,
): Promise<void> {
  return store.commit((library) => moveShelf(library, shelfId, targetIndex));
}

export function deleteShelf(
  store: LibraryStore,
  shelfId: string,
  destinationId: string | null,
): Promise<void> {
  return store.commit((library) => removeShelf(library, shelfId, destinationId));
}

/** Resolves the shelf's book ids in their previous order, or null when no book moved. */
export async function saveShelfSort(
  store: LibraryStore,
  shelfId: string,
  criterion: SortCriterion,
): Promise<string[] | null> {
  let previousBookIds: string[] | null = null;
  await store.commit((library) => {
    const sortedLibrary = sortShelf(library, shelfId, criterion);
    if (sortedLibrary !== library) {
      previousBookIds = getShelfBooks(library.books, shelfId).map((book) => book.id);
    }
    return sortedLibrary;
  });
  return previousBookIds;
}

export function undoShelfSort(
  store: LibraryStore,
  shelfId: string,
  previousBookIds: readonly string[],
): Promise<void> {
  return store.commit((library) => restoreShelfOrder(library, shelfId, previousBookIds));
}
