import { useEffect, useState } from 'react';
import { containsRange, growRange, type VerticalRange } from '@/logic/layout/vertical-range';

const SETTLE_DELAY_MS = 60;

/**
 * Follows `target` by one `growRange` step per render. A `target` that moves more than a step ahead
 * is followed only after it rests for `SETTLE_DELAY_MS`, so a fling leaves the thread free.
 */
export function useGrowingRange(target: VerticalRange): VerticalRange {
  const [{ range, followedTarget }, setState] = useState({ range: target, followedTarget: target });

  useEffect(() => {
    if (containsRange(range, target)) return;
    const nextRange = growRange(range, target);
    const shouldWait = target !== followedTarget && !containsRange(nextRange, target);
    const timeoutId = setTimeout(
      () => setState({ range: nextRange, followedTarget: target }),
      shouldWait ? SETTLE_DELAY_MS : 0,
    );
    return () => clearTimeout(timeoutId);
  }, [range, followedTarget, target]);

  return range;
}
