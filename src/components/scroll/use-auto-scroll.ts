import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useFrameCallback,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TrackedScroll } from './use-tracked-scroll';

/** Limits the jump after a dropped frame. */
const MAX_FRAME_SECONDS = 0.05;

interface AutoScrollOptions {
  isDragging: boolean;
  /** Points per second, negative upwards. */
  speed: DerivedValue<number>;
  maxOffset: number;
}

/** Scrolls at `speed`, on the UI thread, while `isDragging` is true. */
export function useAutoScroll(
  { scrollViewRef, scrollOffset }: TrackedScroll,
  { isDragging, speed, maxOffset }: AutoScrollOptions,
): void {
  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const frameSeconds = Math.min((timeSincePreviousFrame ?? 0) / 1000, MAX_FRAME_SECONDS);
    const offset = scrollOffset.get();
    // The reader may already have scrolled past `maxOffset`, to a footer.
    const nextOffset = clamp(offset + speed.get() * frameSeconds, 0, Math.max(offset, maxOffset));
    if (nextOffset === offset) return;
    scrollOffset.set(nextOffset);
    scrollTo(scrollViewRef, 0, nextOffset, false);
  }, false);

  // Most of a drag is away from the edges, where the callback would wake every frame for nothing.
  useAnimatedReaction(
    () => isDragging && speed.get() !== 0,
    (isScrolling, wasScrolling) => {
      if (isScrolling !== wasScrolling) scheduleOnRN(setActive, isScrolling);
    },
  );
}
