import {
  useAnimatedReaction,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { DragArea } from '@/logic/layout/drag-area';
import {
  computeDisplacements,
  computeDropSlots,
  findDropTarget,
  isSamePosition,
} from '@/logic/layout/drop-target';
import type { DragValues } from './drag-values';

/** Keeps `target` under the lifted spine, and `displacements` making room there. */
export function useReflow(
  { origin, translation, target, displacements }: DragValues,
  area: DerivedValue<DragArea>,
  scrollOffset: SharedValue<number>,
): void {
  const slots = useDerivedValue(() => {
    const spine = origin.get()?.spine;
    return spine === undefined ? [] : computeDropSlots(area.get(), spine);
  });

  useAnimatedReaction(
    () => {
      const dragOrigin = origin.get();
      const currentTarget = target.get();
      if (dragOrigin === null || currentTarget === null) return null;
      const point = {
        x: dragOrigin.spine.x + translation.get().x,
        y: dragOrigin.spine.y + translation.get().y + scrollOffset.get() - dragOrigin.scrollOffset,
      };
      const nextTarget = findDropTarget(slots.get(), point, currentTarget);
      return isSamePosition(nextTarget, currentTarget) ? null : nextTarget;
    },
    (changedTarget) => {
      if (changedTarget !== null) target.set(changedTarget);
    },
  );

  useAnimatedReaction(
    () => {
      const spine = origin.get()?.spine;
      const currentTarget = target.get();
      return spine === undefined || currentTarget === null
        ? null
        : computeDisplacements(area.get(), spine, currentTarget);
    },
    (nextDisplacements) => {
      if (nextDisplacements !== null) displacements.set(nextDisplacements);
    },
  );
}
