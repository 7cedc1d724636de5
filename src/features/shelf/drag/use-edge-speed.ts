import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getAutoScrollSpeed } from '@/logic/layout/auto-scroll';
import type { DragValues } from './drag-values';

/** A book lifted inside an edge zone scrolls only after it moves this far towards that edge. */
const MIN_TRAVEL = 8;

/** Returns the auto-scroll speed for a book that is held near the viewport's top or bottom. */
export function useEdgeSpeed(
  { origin, translation }: DragValues,
  viewportHeight: number,
): DerivedValue<number> {
  return useDerivedValue(() => {
    const dragOrigin = origin.get();
    if (dragOrigin === null) return 0;
    const speed = getAutoScrollSpeed(dragOrigin.viewportY + translation.get().y, viewportHeight);
    return Math.sign(speed) * translation.get().y < MIN_TRAVEL ? 0 : speed;
  });
}
