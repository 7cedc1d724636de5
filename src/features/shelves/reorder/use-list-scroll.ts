import { useEffect, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Limits the jump after a dropped frame. */
const MAX_FRAME_SECONDS = 0.05;

interface ListScrollOptions {
  slotHeight: number;
  isDragging: boolean;
  /** Points per second, negative upwards. It applies while `isDragging` is true. */
  autoScrollSpeed: DerivedValue<number>;
  maxAutoScrollOffset: number;
}

export interface ListScroll {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollHandler: ScrollHandlerProcessed;
  scrollOffset: SharedValue<number>;
  firstVisibleIndex: number;
}

/** Tracks the scroll position of the shelf list, and scrolls the list during a drag. */
export function useListScroll({
  slotHeight,
  isDragging,
  autoScrollSpeed,
  maxAutoScrollOffset,
}: ListScrollOptions): ListScroll {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const scrollHandler = useAnimatedScrollHandler((event) =>
    scrollOffset.set(event.contentOffset.y),
  );

  useAnimatedReaction(
    () => Math.max(0, Math.floor(scrollOffset.get() / slotHeight)),
    (index, previousIndex) => {
      if (index !== (previousIndex ?? 0)) scheduleOnRN(setFirstVisibleIndex, index);
    },
  );

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const frameSeconds = Math.min((timeSincePreviousFrame ?? 0) / 1000, MAX_FRAME_SECONDS);
    const offset = scrollOffset.get();
    // The reader may have scrolled past `maxAutoScrollOffset`, to the list's footer.
    const maxOffset = Math.max(offset, maxAutoScrollOffset);
    const nextOffset = clamp(offset + autoScrollSpeed.get() * frameSeconds, 0, maxOffset);
    if (nextOffset === offset) return;
    scrollOffset.set(nextOffset);
    scrollTo(scrollViewRef, 0, nextOffset, false);
  }, false);

  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  return { scrollViewRef, scrollHandler, scrollOffset, firstVisibleIndex };
}
