import { useEffect, useMemo } from 'react';
import {
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useAutoScroll } from '@/components/scroll/use-auto-scroll';
import { useTrackedScroll, type TrackedScroll } from '@/components/scroll/use-tracked-scroll';
import { getAutoScrollSpeed } from '@/logic/layout/auto-scroll';
import { moveItem } from '@/logic/shelf-moves';
import { useTable } from '@/state/library-hooks';
import { useLiftedShelf, type LiftedShelf } from './use-lifted-shelf';

/** The state at the moment that a card was lifted. */
interface DragOrigin {
  shelfId: string;
  cardTop: number;
  /** The finger's distance from the top of the window, and from the top of the viewport. */
  absoluteY: number;
  viewportY: number;
  scrollOffset: number;
}

export interface ShelfReorder extends LiftedShelf {
  slotHeight: number;
  scroll: TrackedScroll;
  /** Null unless a finger holds a card. */
  origin: SharedValue<DragOrigin | null>;
  /** The finger's movement on the screen since the lift. */
  translationY: SharedValue<number>;
  /** The top of the held card in the list; null unless a finger holds one. */
  heldCardTop: DerivedValue<number | null>;
  /** The shelf ids in the order that a drop would store; null displays the stored order. */
  previewIds: SharedValue<string[] | null>;
}

/** The drag state of the shelf list. It lives on the UI thread, so a moving finger renders nothing. */
export function useShelfReorder(slotHeight: number, viewportHeight: number): ShelfReorder {
  const shelves = useTable('shelves');
  const shelfIds = useMemo(() => shelves.map((shelf) => shelf.id), [shelves]);
  const listHeight = shelves.length * slotHeight;
  const origin = useSharedValue<DragOrigin | null>(null);
  const translationY = useSharedValue(0);
  const previewIds = useSharedValue<string[] | null>(null);
  const liftedShelf = useLiftedShelf(viewportHeight);
  const isDragging = liftedShelf.liftedShelfId !== null;

  const autoScrollSpeed = useDerivedValue(() => {
    const start = origin.get();
    if (start === null) return 0;
    return getAutoScrollSpeed(start.viewportY, translationY.get(), viewportHeight);
  });
  const maxAutoScrollOffset = listHeight - viewportHeight;
  const scroll = useTrackedScroll(slotHeight);
  useAutoScroll(scroll, { isDragging, speed: autoScrollSpeed, maxOffset: maxAutoScrollOffset });
  const { scrollOffset } = scroll;

  const heldCardTop = useDerivedValue(() => {
    const start = origin.get();
    if (start === null) return null;
    const scrollDistance = scrollOffset.get() - start.scrollOffset;
    return clamp(start.cardTop + translationY.get() + scrollDistance, 0, listHeight - slotHeight);
  });

  useAnimatedReaction(
    () => {
      const top = heldCardTop.get();
      return top === null ? null : Math.round(top / slotHeight);
    },
    (targetIndex, previousIndex) => {
      const start = origin.get();
      if (start === null || targetIndex === null || targetIndex === previousIndex) return;
      previewIds.set(moveItem(shelfIds, start.shelfId, targetIndex));
    },
  );

  // This runs after the cards have received their stored order, so none moves twice.
  useEffect(() => {
    if (isDragging) return;
    origin.set(null);
    previewIds.set(null);
  }, [isDragging, shelfIds, origin, previewIds]);

  return { ...liftedShelf, slotHeight, scroll, origin, translationY, heldCardTop, previewIds };
}
