import { describeBookRemoval } from '@/logic/book-changes';
import { formatCount } from '@/logic/format';
import type { Book } from '@/schemas/book';
import { useLibraryStore } from './app-context';
import { deleteBooks } from './book-actions';
import { useDialogs } from './use-dialogs';
import { useRunAction } from './use-run-action';

/** Returns a function that deletes books after a confirmation, and resolves whether it did. */
export function useDeleteBooks(): (books: readonly Book[]) => Promise<boolean> {
  const store = useLibraryStore();
  const { askConfirmation } = useDialogs();
  const runAction = useRunAction();

  return async (books) => {
    const bookIds = books.map((book) => book.id);
    const onlyBook = books.length === 1 ? books[0] : undefined;
    // The confirmation counts sessions and quotes, which may still be loading.
    await store.loadAll();
    const isConfirmed = await askConfirmation({
      title: `Delete ${onlyBook ? `“${onlyBook.title}”` : formatCount(books.length, 'book')}?`,
      message: describeBookRemoval(store.getState().library, bookIds),
      confirmLabel: onlyBook ? 'Delete book' : 'Delete books',
      isDestructive: true,
    });
    return isConfirmed && runAction(() => deleteBooks(store, bookIds));
  };
}
