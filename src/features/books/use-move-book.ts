import { useCallback } from 'react';
import { describeMove } from '@/logic/book-labels';
import { getMoveIndex, type BookMove } from '@/logic/book-moves';
import { getRecord } from '@/logic/records';
import { useLibraryStore } from '@/state/app-context';
import { saveBookMove } from '@/state/book-actions';
import { useRunAction } from '@/state/use-run-action';
import { useShelfPicker } from '@/state/use-shelf-picker';
import { useShowToast } from '@/state/use-show-toast';

/** Returns a function that moves a book without a drag and reports its new position. */
export function useMoveBook(): (bookId: string, move: BookMove) => Promise<void> {
  const store = useLibraryStore();
  const pickShelf = useShelfPicker();
  const runAction = useRunAction();
  const showToast = useShowToast();

  return useCallback(
    async (bookId, move) => {
      const book = getRecord(store.getState().library.books, bookId);
      const shelfId =
        move === 'shelf'
          ? (await pickShelf({ title: 'Move to', excludedShelfId: book.shelfId }))?.id
          : book.shelfId;
      if (shelfId === undefined) return;
      const target = { shelfId, index: getMoveIndex(book.position, move) };
      if (await runAction(() => saveBookMove(store, [bookId], target))) {
        showToast({ message: describeMove(store.getState().library, bookId) });
      }
    },
    [store, pickShelf, runAction, showToast],
  );
}
