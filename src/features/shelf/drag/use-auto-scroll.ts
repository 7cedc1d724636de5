import { useEffect } from 'react';
import { clamp, scrollTo, useFrameCallback } from 'react-native-reanimated';
import type { BookcaseScroll } from '@/features/shelf/use-bookcase-scroll';
import { getAutoScrollSpeed } from '@/logic/layout/auto-scroll';
import type { DragValues } from './drag-values';

/** A book lifted inside an edge zone scrolls only after it moves this far towards that edge. */
const MIN_TRAVEL = 8;
const NOMINAL_FRAME_MS = 16;
/** Limits the jump after a dropped frame. */
const MAX_FRAME_MS = 50;

interface AutoScrollOptions {
  values: DragValues;
  scroll: BookcaseScroll;
  isDragging: boolean;
  viewportHeight: number;
  contentHeight: number;
}

/** Scrolls the bookcase while a book is held near its top or bottom edge. */
export function useAutoScroll({
  values: { origin, translation },
  scroll: { scrollViewRef, scrollOffset },
  isDragging,
  viewportHeight,
  contentHeight,
}: AutoScrollOptions): void {
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const dragOrigin = origin.get();
    if (dragOrigin === null) return;
    const speed = getAutoScrollSpeed(dragOrigin.viewportY + translation.get().y, viewportHeight);
    if (Math.sign(speed) * translation.get().y < MIN_TRAVEL) return;

    const frameMs = Math.min(timeSincePreviousFrame ?? NOMINAL_FRAME_MS, MAX_FRAME_MS);
    const offset = clamp(
      scrollOffset.get() + (speed * frameMs) / 1000,
      0,
      Math.max(0, contentHeight - viewportHeight),
    );
    scrollOffset.set(offset);
    scrollTo(scrollViewRef, 0, offset, false);
  }, false);

  useEffect(() => {
    frameCallback.setActive(isDragging);
  }, [frameCallback, isDragging]);
}
