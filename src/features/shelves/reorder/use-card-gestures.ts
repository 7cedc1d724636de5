import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Shelf } from '@/schemas/shelf';
import { LONG_PRESS_MS } from '@/theme/motion';
import type { ShelfReorder } from './use-shelf-reorder';

/** Below the distance at which a scroll view takes the touch. */
const HANDLE_ACTIVATION_DISTANCE = 2;

interface CardGestures {
  /** Drags at once. */
  handleGesture: PanGesture;
  /** Drags after a long press, so that a swipe still scrolls the list. */
  cardGesture: PanGesture;
}

/** Both gestures must be attached to views that start at the top of the card. */
export function useCardGestures(
  { id: shelfId, order }: Shelf,
  reorder: ShelfReorder,
): CardGestures {
  const { origin, translationY, previewIds, liftShelf, dropShelf, endDrag } = reorder;
  const { scrollOffset } = reorder.scroll;
  const cardTop = order * reorder.slotHeight;

  function startDrag({ y, absoluteY }: { y: number; absoluteY: number }): void {
    'worklet';
    // Another card is held, or its move is still being written.
    if (origin.get() !== null || previewIds.get() !== null) return;
    const viewportY = cardTop + y - scrollOffset.get();
    translationY.set(0);
    origin.set({ shelfId, cardTop, absoluteY, viewportY, scrollOffset: scrollOffset.get() });
    scheduleOnRN(liftShelf, shelfId);
  }

  function moveCard({ absoluteY }: { absoluteY: number }): void {
    'worklet';
    const start = origin.get();
    if (start?.shelfId === shelfId) translationY.set(absoluteY - start.absoluteY);
  }

  function releaseCard({ canceled }: { canceled: boolean }): void {
    'worklet';
    if (origin.get()?.shelfId !== shelfId) return;
    const targetIndex = previewIds.get()?.indexOf(shelfId) ?? order;
    origin.set(null);
    if (canceled || targetIndex === order) {
      previewIds.set(null);
      scheduleOnRN(endDrag);
    } else {
      scheduleOnRN(dropShelf, shelfId, targetIndex);
    }
  }

  const handleGesture = usePanGesture({
    testID: `shelf-handle-${shelfId}`,
    minDistance: HANDLE_ACTIVATION_DISTANCE,
    onActivate: startDrag,
    onUpdate: moveCard,
    onDeactivate: releaseCard,
  });
  const cardGesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: startDrag,
    onUpdate: moveCard,
    onDeactivate: releaseCard,
  });
  return { handleGesture, cardGesture };
}
