import { useCallback, useState } from 'react';
import { useBackOverride } from '@/components/use-back-override';
import type { Book } from '@/schemas/book';

export interface BookSelection {
  /** Null outside selection mode. It may contain books that the filter hides. */
  selectedIds: ReadonlySet<string> | null;
  startSelection(): void;
  endSelection(): void;
  /** Also starts selection mode. It is referentially stable. */
  toggleBook(bookId: string): void;
  selectBooks(books: readonly Book[]): void;
  deselectAll(): void;
}

/** In selection mode, the system's back button and gesture end the mode and keep the screen. */
export function useBookSelection(): BookSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = (): void => setSelectedIds(null);
  const deselectAll = (): void => setSelectedIds(new Set());

  useBackOverride(endSelection, { isEnabled: selectedIds !== null });

  const toggleBook = useCallback((bookId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(bookId)) nextIds.delete(bookId);
      else nextIds.add(bookId);
      return nextIds;
    });
  }, []);

  function selectBooks(books: readonly Book[]): void {
    setSelectedIds(new Set([...(selectedIds ?? []), ...books.map((book) => book.id)]));
  }

  return {
    selectedIds,
    startSelection: deselectAll,
    endSelection,
    toggleBook,
    selectBooks,
    deselectAll,
  };
}
