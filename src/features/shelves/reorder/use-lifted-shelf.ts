import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeShelfMove } from '@/logic/shelf-moves';
import { useLibraryStore, useServices } from '@/state/app-context';
import { saveShelfMove } from '@/state/shelf-actions';
import { useRunAction } from '@/state/use-run-action';

export interface LiftedShelf {
  /** Set from the lift until the move is written or the drag is cancelled. */
  liftedShelfId: string | null;
  liftShelf(shelfId: string): void;
  dropShelf(shelfId: string, targetIndex: number): void;
  endDrag(): void;
}

/** The JavaScript-thread half of a drag. A lifecycle event or a new `viewportHeight` cancels it. */
export function useLiftedShelf(viewportHeight: number): LiftedShelf {
  const { feedback, lifecycle } = useServices();
  const store = useLibraryStore();
  const runAction = useRunAction();
  const [liftedShelfId, setLiftedShelfId] = useState<string | null>(null);
  const endDrag = useCallback(() => setLiftedShelfId(null), []);

  useEffect(() => lifecycle.subscribe(endDrag), [lifecycle, endDrag]);
  useEffect(() => endDrag, [endDrag, viewportHeight]);

  function liftShelf(shelfId: string): void {
    if (store.getState().library.settings.hapticsOn) feedback.triggerHapticTick();
    setLiftedShelfId(shelfId);
  }

  function dropShelf(shelfId: string, targetIndex: number): void {
    void runAction(async () => {
      // After a failed write the stored order is unchanged, so ending the drag returns the card.
      await saveShelfMove(store, shelfId, targetIndex).finally(endDrag);
      const { shelves } = store.getState().library;
      AccessibilityInfo.announceForAccessibility(describeShelfMove(shelves, shelfId));
    });
  }

  return { liftedShelfId, liftShelf, dropShelf, endDrag };
}
