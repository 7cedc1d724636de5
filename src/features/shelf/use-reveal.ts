import { useEffect, useEffectEvent, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { TrackedScroll } from '@/components/scroll/use-tracked-scroll';
import { findBookRow, type BookcaseLayout } from '@/logic/layout/bookcase-layout';
import { ROW_HEIGHT } from '@/logic/layout/row-layout';
import { useInterfaceState, useInterfaceStore } from '@/state/app-context';
import type { RevealRequest } from '@/state/interface-store';
import { REVEAL_DURATION_MS } from './RevealEffect';

/** Scrolls to the book of the current `RevealRequest`, and returns the request until its effect ends. */
export function useReveal(
  layout: BookcaseLayout,
  { scrollViewRef, scrollOffset }: TrackedScroll,
  viewportHeight: number,
): RevealRequest | null {
  const interfaceStore = useInterfaceStore();
  const isMotionReduced = useReducedMotion();
  const request = useInterfaceState((state) => state.reveal);
  const rowTop = useMemo(
    () => (request === null ? undefined : findBookRow(layout, request.bookId)?.top),
    [layout, request],
  );

  const scrollToRow = useEffectEvent((top: number) => {
    const currentOffset = scrollOffset.get();
    if (top >= currentOffset && top + ROW_HEIGHT <= currentOffset + viewportHeight) return;
    const y = Math.max(0, top - (viewportHeight - ROW_HEIGHT) / 2);
    // A long animated scroll would mount every row on the way.
    const animated = !isMotionReduced && Math.abs(y - currentOffset) < viewportHeight;
    scrollViewRef.current?.scrollTo({ y, animated });
  });

  useEffect(() => {
    if (rowTop === undefined) return;
    // A row added in this render is not in the native scroll view until the next frame.
    const frameId = requestAnimationFrame(() => scrollToRow(rowTop));
    const timeoutId = setTimeout(
      () => interfaceStore.setState({ reveal: null }),
      REVEAL_DURATION_MS,
    );
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timeoutId);
    };
  }, [request, rowTop, interfaceStore]);

  return request;
}
