import { clamp, withDelay, withSequence, withTiming } from 'react-native-reanimated';
import type { SpinePoint } from '@/logic/layout/drag-area';
import {
  BOUNCE_FALL_TIMING,
  BOUNCE_RISE_TIMING,
  SPINE_DROP_TIMING,
  SPINE_LIFT_TIMING,
  SPINE_SLIDE_TIMING,
} from '@/theme/motion';
import type { DragOrigin, DragValues } from './drag-values';

const BOUNCE_HEIGHT = 5;
const MAX_TILT_DEGREES = 4;
/** Horizontal finger speed, in points per second, that tilts the spine by one degree. */
const VELOCITY_PER_DEGREE = 120;
const TILT_SMOOTHING = 0.3;
/** Longer than the gap between the events of a moving finger, so only they update the tilt. */
const STRAIGHTEN_DELAY_MS = 80;

export function startDrag(values: DragValues, origin: DragOrigin): void {
  'worklet';
  values.translation.set({ x: 0, y: 0 });
  values.target.set(origin.spine);
  values.liftedX.set(origin.spine.x);
  values.liftedY.set(origin.spine.y - origin.scrollOffset);
  values.liftFraction.set(withTiming(1, SPINE_LIFT_TIMING));
  values.pressedBookId.set(null);
  values.origin.set(origin);
}

export function moveLiftedSpine(
  values: DragValues,
  origin: DragOrigin,
  finger: { absoluteX: number; absoluteY: number; velocityX: number },
): void {
  'worklet';
  const translation = {
    x: finger.absoluteX - origin.absoluteX,
    y: finger.absoluteY - origin.absoluteY,
  };
  values.translation.set(translation);
  values.liftedX.set(origin.spine.x + translation.x);
  values.liftedY.set(origin.spine.y - origin.scrollOffset + translation.y);

  const targetTilt = clamp(
    finger.velocityX / VELOCITY_PER_DEGREE,
    -MAX_TILT_DEGREES,
    MAX_TILT_DEGREES,
  );
  values.tiltDegrees.set(
    values.tiltDegrees.get() + (targetTilt - values.tiltDegrees.get()) * TILT_SMOOTHING,
  );
  // A resting finger sends no events, so the spine straightens unless another event arrives.
  values.tiltDegrees.set(withDelay(STRAIGHTEN_DELAY_MS, withTiming(0, SPINE_SLIDE_TIMING)));
}

/** Lands the lifted spine at `point`, with `y` relative to the viewport. `onLanded` is a worklet. */
export function landLiftedSpine(values: DragValues, point: SpinePoint, onLanded: () => void): void {
  'worklet';
  values.origin.set(null);
  values.liftFraction.set(withTiming(0, SPINE_DROP_TIMING));
  values.liftedX.set(withTiming(point.x, SPINE_DROP_TIMING));
  values.liftedY.set(
    withSequence(
      withTiming(point.y, SPINE_DROP_TIMING),
      withTiming(point.y - BOUNCE_HEIGHT, BOUNCE_RISE_TIMING),
      withTiming(point.y, BOUNCE_FALL_TIMING, onLanded),
    ),
  );
}
