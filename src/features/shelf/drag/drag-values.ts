import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { DragSpine, SpinePoint, SpineSlot } from '@/logic/layout/drag-area';
import type { Displacements } from '@/logic/layout/drop-target';

/** The finger and the scroll position at the moment that `spine` was lifted. */
export interface DragOrigin {
  spine: DragSpine;
  absoluteX: number;
  absoluteY: number;
  /** The finger's distance from the top of the viewport. */
  viewportY: number;
  scrollOffset: number;
}

/** The state of a drag. It lives on the UI thread, so changing it renders nothing. */
export interface DragValues {
  /** Null unless a finger holds a book. */
  origin: SharedValue<DragOrigin | null>;
  /** The finger's movement on the screen since the lift. */
  translation: SharedValue<SpinePoint>;
  target: SharedValue<SpineSlot | null>;
  displacements: SharedValue<Displacements>;
  /** The position of the lifted spine, with `y` relative to the viewport. */
  liftedX: SharedValue<number>;
  liftedY: SharedValue<number>;
  /** 0 on the shelf and 1 when fully lifted. */
  liftFraction: SharedValue<number>;
  tiltDegrees: SharedValue<number>;
  /** The book under a finger that has not lifted it yet. */
  pressedBookId: SharedValue<string | null>;
}

export function useDragValues(): DragValues {
  const origin = useSharedValue<DragOrigin | null>(null);
  const translation = useSharedValue({ x: 0, y: 0 });
  const target = useSharedValue<SpineSlot | null>(null);
  const displacements = useSharedValue<Displacements>({});
  const liftedX = useSharedValue(0);
  const liftedY = useSharedValue(0);
  const liftFraction = useSharedValue(0);
  const tiltDegrees = useSharedValue(0);
  const pressedBookId = useSharedValue<string | null>(null);
  return useMemo(
    () => ({
      origin,
      translation,
      target,
      displacements,
      liftedX,
      liftedY,
      liftFraction,
      tiltDegrees,
      pressedBookId,
    }),
    [
      origin,
      translation,
      target,
      displacements,
      liftedX,
      liftedY,
      liftFraction,
      tiltDegrees,
      pressedBookId,
    ],
  );
}
