import { useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface TrackedScroll {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollHandler: ScrollHandlerProcessed;
  scrollOffset: SharedValue<number>;
  /** The last time at which the content moved by momentum. */
  momentumAt: SharedValue<number>;
  /** The number of whole rows in `scrollOffset`, as React state. */
  firstVisibleIndex: number;
}

/** Follows a scroll view on the UI thread, and renders once per `rowHeight` points scrolled. */
export function useTrackedScroll(rowHeight: number): TrackedScroll {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const hasMomentum = useSharedValue(false);
  const momentumAt = useSharedValue(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);

  const scrollHandler = useAnimatedScrollHandler({
    onScroll: (event) => {
      scrollOffset.set(event.contentOffset.y);
      if (hasMomentum.get()) momentumAt.set(Date.now());
    },
    onMomentumBegin: () => hasMomentum.set(true),
    onMomentumEnd: () => hasMomentum.set(false),
  });

  useAnimatedReaction(
    () => Math.max(0, Math.floor(scrollOffset.get() / rowHeight)),
    (index, previousIndex) => {
      if (index !== (previousIndex ?? 0)) scheduleOnRN(setFirstVisibleIndex, index);
    },
  );

  return { scrollViewRef, scrollHandler, scrollOffset, momentumAt, firstVisibleIndex };
}
