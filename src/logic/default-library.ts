import type { Library } from '@/schemas/library';
import { DEFAULT_THEME_ID, type Settings } from '@/schemas/settings';
import type { Shelf } from '@/schemas/shelf';
import { moveBooks } from './book-order';

export const DEFAULT_SETTINGS: Settings = {
  themeId: DEFAULT_THEME_ID,
  soundOn: true,
  hapticsOn: true,
  entitlementCache: false,
  entitlementCheckedAt: null,
};

/** The value of each table when it is not stored. */
export const EMPTY_TABLES: Library = {
  books: [],
  shelves: [],
  sessions: [],
  quotes: [],
  settings: DEFAULT_SETTINGS,
  checkpoint: null,
};

export function createFirstShelf(id: string, now: number): Shelf {
  return { id, name: 'My shelf', order: 0, createdAt: now };
}

/**
 * Gives a library without shelves `firstShelf` and puts all its books there. That is the state of
 * a new install, and of a library whose shelves table was reset.
 */
export function ensureShelfExists(library: Library, firstShelf: Shelf): Library {
  if (library.shelves.length > 0) return library;
  const bookIds = [...library.books]
    .sort(
      (first, second) =>
        first.shelfId.localeCompare(second.shelfId) || first.position - second.position,
    )
    .map((book) => book.id);
  return moveBooks({ ...library, shelves: [firstShelf] }, bookIds, {
    shelfId: firstShelf.id,
    index: 0,
  });
}
