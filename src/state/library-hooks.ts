import { useMemo } from 'react';
import { groupBooksByShelf, type ShelfContents } from '@/logic/book-order';
import { getTier } from '@/logic/entitlement';
import { findRecord } from '@/logic/records';
import { getDisplayedThemeId, type Tier } from '@/logic/tier-limits';
import type { Book } from '@/schemas/book';
import type { Library, TableName } from '@/schemas/library';
import type { ThemeId } from '@/schemas/settings';
import { useLibraryState } from './app-context';

export function useTable<Name extends TableName>(tableName: Name): Library[Name] {
  return useLibraryState((state) => state.library[tableName]);
}

export function useIsLogLoaded(): boolean {
  return useLibraryState((state) => state.isLogLoaded);
}

export function useTier(): Tier {
  return useLibraryState((state) => getTier(state.entitlementStatus));
}

export function useDisplayedThemeId(): ThemeId {
  const themeId = useLibraryState((state) => state.library.settings.themeId);
  return getDisplayedThemeId(useTier(), themeId);
}

/** Returns undefined for a deleted book. */
export function useBook(bookId: string | undefined): Book | undefined {
  const books = useTable('books');
  return useMemo(
    () => (bookId === undefined ? undefined : findRecord(books, bookId)),
    [books, bookId],
  );
}

export function useShelfContents(): readonly ShelfContents[] {
  const shelves = useTable('shelves');
  const books = useTable('books');
  return useMemo(() => groupBooksByShelf(shelves, books), [shelves, books]);
}
