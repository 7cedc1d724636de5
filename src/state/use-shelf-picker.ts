import { useCallback } from 'react';
import { groupBooksByShelf } from '@/logic/book-order';
import { formatCount } from '@/logic/format';
import type { Shelf } from '@/schemas/shelf';
import { useLibraryStore } from './app-context';
import { useDialogs } from './use-dialogs';

interface ShelfPickerOptions {
  title: string;
  message?: string;
  selectedShelfId?: string;
  excludedShelfId?: string;
}

/** Returns a function that asks the reader for a shelf; it resolves null when dismissed. */
export function useShelfPicker(): (options: ShelfPickerOptions) => Promise<Shelf | null> {
  const store = useLibraryStore();
  const { askChoice } = useDialogs();

  return useCallback(
    ({ selectedShelfId, excludedShelfId, ...text }) => {
      const { shelves, books } = store.getState().library;
      const options = groupBooksByShelf(shelves, books)
        .filter(({ shelf }) => shelf.id !== excludedShelfId)
        .map((contents) => ({
          value: contents.shelf,
          label: contents.shelf.name,
          description: formatCount(contents.books.length, 'book'),
          isSelected: contents.shelf.id === selectedShelfId,
        }));
      return askChoice({ ...text, options });
    },
    [store, askChoice],
  );
}
