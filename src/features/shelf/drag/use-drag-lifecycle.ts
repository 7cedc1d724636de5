import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeMove } from '@/logic/book-labels';
import type { ShelfPosition } from '@/logic/book-order';
import { findRecord } from '@/logic/records';
import type { Book } from '@/schemas/book';
import { useLibraryStore, useServices } from '@/state/app-context';
import { saveBookMove } from '@/state/book-actions';
import { useRunAction } from '@/state/use-run-action';
import type { DragValues } from './drag-values';

export interface DragLifecycle {
  /** The dragged book, from its lift until it has landed and its move is written. */
  liftedBook: Book | undefined;
  handleLift(bookId: string): void;
  handleDrop(bookId: string, target: ShelfPosition): void;
  handleLanding(): void;
}

/** The JavaScript-thread half of a drag. A change of `rowWidth` cancels the drag. */
export function useDragLifecycle(
  { origin, displacements, liftFraction }: DragValues,
  rowWidth: number,
): DragLifecycle {
  const { feedback, lifecycle } = useServices();
  const store = useLibraryStore();
  const runAction = useRunAction();
  const [liftedBook, setLiftedBook] = useState<Book>();
  const pendingWriteRef = useRef<Promise<void>>(Promise.resolve());

  const endDrag = useCallback(() => setLiftedBook(undefined), []);

  // This runs after the spines have received their stored positions, so none moves twice.
  useEffect(() => {
    if (liftedBook !== undefined) return;
    origin.set(null);
    displacements.set({});
    liftFraction.set(0);
  }, [liftedBook, origin, displacements, liftFraction]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(endDrag);
    return () => {
      unsubscribe();
      endDrag();
    };
  }, [lifecycle, endDrag, rowWidth]);

  const handleLift = useCallback(
    (bookId: string) => {
      const { books, settings } = store.getState().library;
      if (settings.hapticsOn) feedback.triggerHapticTick();
      if (settings.soundOn) feedback.playClick();
      setLiftedBook(findRecord(books, bookId));
    },
    [store, feedback],
  );

  const handleDrop = useCallback(
    (bookId: string, target: ShelfPosition) => {
      void runAction(async () => {
        pendingWriteRef.current = saveBookMove(store, [bookId], target);
        await pendingWriteRef.current;
        AccessibilityInfo.announceForAccessibility(describeMove(store.getState().library, bookId));
      });
    },
    [store, runAction],
  );

  // After a failed write the stored positions are unchanged, so ending the drag returns the book.
  const handleLanding = useCallback(
    () => void pendingWriteRef.current.then(endDrag, endDrag),
    [endDrag],
  );

  return { liftedBook, handleLift, handleDrop, handleLanding };
}
