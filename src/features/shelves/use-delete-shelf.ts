import { useCallback } from 'react';
import { countShelfBooks } from '@/logic/book-order';
import { formatCount } from '@/logic/format';
import type { Shelf } from '@/schemas/shelf';
import { useLibraryStore } from '@/state/app-context';
import { deleteShelf } from '@/state/shelf-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useRunAction } from '@/state/use-run-action';
import { useShelfPicker } from '@/state/use-shelf-picker';
import { useShowToast } from '@/state/use-show-toast';

/** Returns a function that asks where a shelf's books go, confirms, and deletes the shelf. */
export function useDeleteShelf(): (shelf: Shelf) => Promise<void> {
  const store = useLibraryStore();
  const { askConfirmation } = useDialogs();
  const pickShelf = useShelfPicker();
  const runAction = useRunAction();
  const showToast = useShowToast();

  return useCallback(
    async (shelf) => {
      async function confirmAndDelete(
        message: string,
        destinationId: string | null,
      ): Promise<void> {
        const isConfirmed = await askConfirmation({
          title: `Delete “${shelf.name}”?`,
          message,
          confirmLabel: 'Delete shelf',
          isDestructive: true,
        });
        if (isConfirmed && (await runAction(() => deleteShelf(store, shelf.id, destinationId)))) {
          showToast({ message: `Deleted ${shelf.name}` });
        }
      }

      const bookCount = countShelfBooks(store.getState().library.books, shelf.id);
      if (bookCount === 0) return confirmAndDelete('There are no books on it.', null);

      const bookCountText = formatCount(bookCount, 'book');
      const destination = await pickShelf({
        title: `Move ${bookCountText} to`,
        message: `Choose another shelf for what’s on “${shelf.name}” before you delete it.`,
        excludedShelfId: shelf.id,
      });
      if (destination === null) return;
      const message = `${bookCountText} will move to the end of “${destination.name}”.`;
      await confirmAndDelete(message, destination.id);
    },
    [store, askConfirmation, pickShelf, runAction, showToast],
  );
}
