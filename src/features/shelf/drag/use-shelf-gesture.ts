import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TrackedScroll } from '@/components/scroll/use-tracked-scroll';
import { findSpineAt, type DragArea, type DragSpine } from '@/logic/layout/drag-area';
import { isSamePosition } from '@/logic/layout/drop-target';
import { ROW_INSET } from '@/logic/layout/row-layout';
import { LONG_PRESS_MS } from '@/theme/motion';
import { landLiftedSpine, moveLiftedSpine, startDrag } from './drag-transitions';
import type { DragValues } from './drag-values';
import type { DragLifecycle } from './use-drag-lifecycle';

const MAX_TAP_DISTANCE = 10;
/** A touch this soon after a momentum scroll event stops the scroll and opens no book. */
const SCROLL_STOP_MS = 80;

interface ShelfGestureOptions {
  values: DragValues;
  area: DerivedValue<DragArea>;
  scroll: TrackedScroll;
  lifecycle: DragLifecycle;
  onOpenBook(bookId: string): void;
}

/** One gesture for all shelves: a tap opens the nearest book, and a long press drags it. */
export function useShelfGesture({
  values,
  area,
  scroll: { scrollOffset, momentumAt },
  lifecycle: { liftedBook, handleLift, handleDrop, handleLanding },
  onOpenBook,
}: ShelfGestureOptions): ComposedGesture {
  const isBookLifted = liftedBook !== undefined;
  // A finger drifts during a long press, often by more than the width of a spine.
  const touchedSpine = useSharedValue<DragSpine | null>(null);

  const drag = usePanGesture({
    testID: 'shelf-drag',
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onBegin: ({ x, y }) => touchedSpine.set(findSpineAt(area.get(), x - ROW_INSET, y)),
    onActivate: ({ y, absoluteX, absoluteY }) => {
      const spine = touchedSpine.get();
      if (spine === null || isBookLifted) return;
      startDrag(values, {
        spine,
        absoluteX,
        absoluteY,
        viewportY: y - scrollOffset.get(),
        scrollOffset: scrollOffset.get(),
      });
      scheduleOnRN(handleLift, spine.bookId);
    },
    onUpdate: (event) => {
      const origin = values.origin.get();
      if (origin !== null) moveLiftedSpine(values, origin, event);
    },
    onDeactivate: ({ canceled }) => {
      const spine = values.origin.get()?.spine;
      if (spine === undefined) return;
      const target = values.target.get();
      const isMoved = !canceled && target !== null && !isSamePosition(target, spine);
      if (isMoved)
        scheduleOnRN(handleDrop, spine.bookId, { shelfId: target.shelfId, index: target.index });
      else values.displacements.set({});

      const { x, y } = values.displacements.get()[spine.bookId] ?? spine;
      landLiftedSpine(values, { x, y: y - scrollOffset.get() }, () => {
        'worklet';
        scheduleOnRN(handleLanding);
      });
    },
  });

  const tap = useTapGesture({
    testID: 'shelf-tap',
    maxDistance: MAX_TAP_DISTANCE,
    // The shelf headers' buttons are inside the detector, to be in screen-reader order with the spines.
    cancelsJSResponder: false,
    onBegin: ({ x, y }) => {
      if (Date.now() - momentumAt.get() < SCROLL_STOP_MS) return;
      values.pressedBookId.set(findSpineAt(area.get(), x - ROW_INSET, y)?.bookId ?? null);
    },
    onActivate: () => {
      const bookId = values.pressedBookId.get();
      if (bookId !== null) scheduleOnRN(onOpenBook, bookId);
    },
    onFinalize: () => values.pressedBookId.set(null),
  });

  return useCompetingGestures(drag, tap);
}
