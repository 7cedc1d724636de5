import type { Library } from '@/schemas/library';
import type { Shelf } from '@/schemas/shelf';
import { DEFAULT_SETTINGS, EMPTY_TABLES } from './default-library';
import { formatCount } from './format';

export const RESET_CONFIRMATION_WORD = 'DELETE';

export function isResetConfirmed(input: string): boolean {
  return input.trim() === RESET_CONFIRMATION_WORD;
}

/** Returns the tables of a new install with the entitlement cache of `library`. */
export function resetLibrary(library: Library, firstShelf: Shelf): Library {
  const { entitlementCache, entitlementCheckedAt } = library.settings;
  return {
    ...EMPTY_TABLES,
    shelves: [firstShelf],
    settings: { ...DEFAULT_SETTINGS, entitlementCache, entitlementCheckedAt },
  };
}

/** Returns the confirmation text that names what `resetLibrary` deletes. */
export function describeLibraryReset({ books, sessions, quotes }: Library): string {
  const recordCounts = {
    book: books.length,
    session: sessions.filter((session) => session.state !== 'discarded').length,
    quote: quotes.length,
  };
  const countLabels = Object.entries(recordCounts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const deletedData = [...countLabels, 'your shelves and your settings'].join(', ');
  return `This deletes ${deletedData}. It can’t be undone.`;
}
