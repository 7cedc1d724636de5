import { formatCount } from '@/logic/format';
import type { Book } from '@/schemas/book';
import type { Shelf } from '@/schemas/shelf';
import { useLibraryStore } from '@/state/app-context';
import { saveBookMove } from '@/state/book-actions';
import { useAddShelf } from '@/state/use-add-shelf';
import { useDialogs } from '@/state/use-dialogs';
import { useRunAction } from '@/state/use-run-action';
import { useShelfPicker } from '@/state/use-shelf-picker';
import { useShowToast } from '@/state/use-show-toast';

/**
 * Returns a function that appends books to a shelf of the reader's choice, and resolves whether it
 * moved any. A book that is already on that shelf keeps its position.
 */
export function useMoveBooks(): (books: readonly Book[]) => Promise<boolean> {
  const store = useLibraryStore();
  const { askConfirmation } = useDialogs();
  const addShelf = useAddShelf();
  const pickShelf = useShelfPicker();
  const runAction = useRunAction();
  const showToast = useShowToast();

  async function chooseDestination(bookCount: number): Promise<Shelf | null> {
    if (store.getState().library.shelves.length > 1) {
      return pickShelf({ title: `Move ${formatCount(bookCount, 'book')} to` });
    }
    const shouldAddShelf = await askConfirmation({
      title: 'Move to a new shelf?',
      message: 'You have only one shelf so far.',
      confirmLabel: 'Add shelf',
    });
    return shouldAddShelf ? addShelf() : null;
  }

  return async (books) => {
    const shelf = await chooseDestination(books.length);
    if (shelf === null) return false;
    const bookIds = books.filter((book) => book.shelfId !== shelf.id).map((book) => book.id);
    if (bookIds.length === 0) {
      showToast({ message: `Already on ${shelf.name}` });
      return false;
    }
    const target = { shelfId: shelf.id, index: Infinity };
    if (!(await runAction(() => saveBookMove(store, bookIds, target)))) return false;
    showToast({ message: `Moved ${formatCount(bookIds.length, 'book')} to ${shelf.name}` });
    return true;
  };
}
