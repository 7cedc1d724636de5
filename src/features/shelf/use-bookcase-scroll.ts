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
import { ROW_HEIGHT } from '@/logic/layout/row-layout';

export interface BookcaseScroll {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollHandler: ScrollHandlerProcessed;
  scrollOffset: SharedValue<number>;
  /** The last time at which the content moved by momentum. */
  momentumAt: SharedValue<number>;
  /** `scrollOffset` rounded down to a multiple of `ROW_HEIGHT`, as React state. */
  coarseOffset: number;
}

export function useBookcaseScroll(): BookcaseScroll {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const hasMomentum = useSharedValue(false);
  const momentumAt = useSharedValue(0);
  const [coarseOffset, setCoarseOffset] = useState(0);

  const scrollHandler = useAnimatedScrollHandler({
    onScroll: (event) => {
      scrollOffset.set(event.contentOffset.y);
      if (hasMomentum.get()) momentumAt.set(Date.now());
    },
    onMomentumBegin: () => hasMomentum.set(true),
    onMomentumEnd: () => hasMomentum.set(false),
  });

  useAnimatedReaction(
    () => Math.max(0, Math.floor(scrollOffset.get() / ROW_HEIGHT)) * ROW_HEIGHT,
    (offset, previousOffset) => {
      if (offset !== (previousOffset ?? 0)) scheduleOnRN(setCoarseOffset, offset);
    },
  );

  return { scrollViewRef, scrollHandler, scrollOffset, momentumAt, coarseOffset };
}
