import { useCallback } from 'react';
import { describeShelfMove, getShelfMoveIndex, type ShelfMove } from '@/logic/shelf-moves';
import type { Shelf } from '@/schemas/shelf';
import { useLibraryStore } from '@/state/app-context';
import { saveShelfMove } from '@/state/shelf-actions';
import { useRunAction } from '@/state/use-run-action';
import { useShowToast } from '@/state/use-show-toast';

/** Returns a function that reorders a shelf without a drag and reports its new position. */
export function useMoveShelf(): (shelf: Shelf, move: ShelfMove) => Promise<void> {
  const store = useLibraryStore();
  const runAction = useRunAction();
  const showToast = useShowToast();

  return useCallback(
    async (shelf, move) => {
      const targetIndex = getShelfMoveIndex(shelf.order, move);
      if (await runAction(() => saveShelfMove(store, shelf.id, targetIndex))) {
        showToast({ message: describeShelfMove(store.getState().library.shelves, shelf.id) });
      }
    },
    [store, runAction, showToast],
  );
}
