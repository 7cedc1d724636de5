import type { ShelfPosition } from '@/logic/book-order';
import type { DragArea, DragShelf, DragSpine, SpinePoint, SpineSlot } from './drag-area';
import { wrapItems, type Row } from './row-layout';

/** Another slot must be nearer by this many points to replace the current target. */
const HORIZONTAL_HYSTERESIS = 4;
const VERTICAL_HYSTERESIS = 24;
/** Makes the nearest row win, whatever the horizontal distance. */
const VERTICAL_WEIGHT = 1000;

export function isSamePosition(first: ShelfPosition, second: ShelfPosition): boolean {
  'worklet';
  return first.shelfId === second.shelfId && first.index === second.index;
}

function wrapSpines(spines: DragSpine[], rowWidth: number): Row<DragSpine>[] {
  'worklet';
  return wrapItems(spines, rowWidth, (spine) => spine.width);
}

function getOtherSpines(shelf: DragShelf, lifted: DragSpine): DragSpine[] {
  'worklet';
  return shelf.spines.filter((spine) => spine.bookId !== lifted.bookId);
}

/** Returns how many books of `shelf`, other than `lifted`, precede its mounted rows. */
function countPrecedingBooks(shelf: DragShelf, lifted: DragSpine): number {
  'worklet';
  const firstIndex = shelf.spines[0]?.index ?? 0;
  return lifted.shelfId === shelf.shelfId && lifted.index < firstIndex
    ? firstIndex - 1
    : firstIndex;
}

function computeShelfSlots(shelf: DragShelf, lifted: DragSpine, rowWidth: number): SpineSlot[] {
  'worklet';
  const { shelfId, rowTops } = shelf;
  const firstIndex = countPrecedingBooks(shelf, lifted);
  const maxX = rowWidth - lifted.width;
  const slots = [{ shelfId, index: firstIndex, x: 0, y: rowTops[0] ?? 0 }];
  wrapSpines(getOtherSpines(shelf, lifted), rowWidth).forEach((row, rowIndex) => {
    const y = rowTops[rowIndex] ?? 0;
    const nextRowTop = rowTops[rowIndex + 1];
    for (const previous of row.items) {
      const index = firstIndex + previous.index + 1;
      const x = previous.x + previous.width;
      if (x <= maxX) slots.push({ shelfId, index, x, y });
      else if (nextRowTop !== undefined) slots.push({ shelfId, index, x: 0, y: nextRowTop });
      // The last row is full: halving the overhang keeps the slot within a finger's reach.
      else slots.push({ shelfId, index, x: (x + maxX) / 2, y });
    }
  });
  return slots;
}

/** Returns, for each mounted index, where `lifted` would stand if it were dropped there. */
export function computeDropSlots(area: DragArea, lifted: DragSpine): SpineSlot[] {
  'worklet';
  return area.shelves.flatMap((shelf) => computeShelfSlots(shelf, lifted, area.rowWidth));
}

/** Returns the slot nearest to `point`; of slots at the same point, the last. */
export function findDropTarget(
  slots: readonly SpineSlot[],
  point: SpinePoint,
  currentTarget: SpineSlot,
): SpineSlot {
  'worklet';
  let target = currentTarget;
  let targetDistance = Infinity;
  for (const slot of slots) {
    const verticalDistance =
      Math.abs(slot.y - point.y) - (slot.y === currentTarget.y ? VERTICAL_HYSTERESIS : 0);
    const horizontalDistance =
      Math.abs(slot.x - point.x) -
      (isSamePosition(slot, currentTarget) ? HORIZONTAL_HYSTERESIS : 0);
    const distance = verticalDistance * VERTICAL_WEIGHT + horizontalDistance;
    if (distance <= targetDistance) {
      target = slot;
      targetDistance = distance;
    }
  }
  return target;
}

/** Temporary spine positions by book id. A spine without an entry is at its stored position. */
export type Displacements = Record<string, SpinePoint>;

/**
 * Returns the positions of `lifted` and of the spines that make room for it at `target`. Boards do
 * not move during a drag, so spines that need a new row overlap in the last row until the drop.
 */
export function computeDisplacements(
  area: DragArea,
  lifted: DragSpine,
  target: ShelfPosition,
): Displacements {
  'worklet';
  const displacements: Displacements = {};
  for (const shelf of area.shelves) {
    const spines = getOtherSpines(shelf, lifted);
    if (shelf.shelfId === target.shelfId)
      spines.splice(target.index - countPrecedingBooks(shelf, lifted), 0, lifted);

    const lastRowIndex = shelf.rowTops.length - 1;
    const rows = wrapSpines(spines, area.rowWidth);
    const lastRowStart = rows[lastRowIndex]?.items[0]?.index ?? spines.length;
    const fittedRows = rows
      .slice(0, lastRowIndex)
      .concat(wrapSpines(spines.slice(lastRowStart), Infinity));

    fittedRows.forEach((row, rowIndex) => {
      const compression = Math.min(1, area.rowWidth / row.usedWidth);
      const y = shelf.rowTops[rowIndex] ?? 0;
      for (const { item: spine, x: uncompressedX } of row.items) {
        const x = uncompressedX * compression;
        if (spine === lifted || x !== spine.x || y !== spine.y)
          displacements[spine.bookId] = { x, y };
      }
    });
  }
  return displacements;
}

/** Returns the right edge of the last spine that stands in the row at `rowTop`. */
export function getDisplacedRowWidth(
  area: DragArea,
  displacements: Displacements,
  rowTop: number,
): number {
  'worklet';
  let usedWidth = 0;
  for (const shelf of area.shelves) {
    for (const spine of shelf.spines) {
      const point = displacements[spine.bookId] ?? spine;
      if (point.y === rowTop) usedWidth = Math.max(usedWidth, point.x + spine.width);
    }
  }
  return usedWidth;
}
