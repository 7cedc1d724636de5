import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getAutoScrollSpeed } from '@/logic/layout/auto-scroll';
import type { DragValues } from './drag-values';

/** Returns the auto-scroll speed for a book that is held near the viewport's top or bottom. */
export function useEdgeSpeed(
  { origin, translation }: DragValues,
  viewportHeight: number,
): DerivedValue<number> {
  return useDerivedValue(() => {
    const dragOrigin = origin.get();
    if (dragOrigin === null) return 0;
    return getAutoScrollSpeed(dragOrigin.viewportY, translation.get().y, viewportHeight);
  });
}
