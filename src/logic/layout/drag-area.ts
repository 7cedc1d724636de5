import type { ShelfPosition } from '@/logic/book-order';
import { SPINE_HEIGHTS } from '@/logic/spine/dimensions';
import type { ShelfLayout } from './bookcase-layout';
import { ROW_BASELINE, ROW_HEIGHT } from './row-layout';

/** A touch this far beside a row's first or last spine still selects it. */
const HIT_SLOP = 16;
/** The space above the tallest spine, into which a shelf header's button extends. */
const TOP_CLEARANCE = ROW_BASELINE - SPINE_HEIGHTS.tall;

/** `x` is the spine's distance from the start of its row, and `y` is the row's top. */
export interface SpinePoint {
  x: number;
  y: number;
}

export interface SpineSlot extends ShelfPosition, SpinePoint {}

export interface DragSpine extends SpineSlot {
  bookId: string;
  width: number;
}

export interface DragShelf {
  shelfId: string;
  rowTops: number[];
  spines: DragSpine[];
}

/**
 * The rows near the viewport as plain numbers, copied to the UI thread. A drag reads nothing else,
 * so its cost does not depend on the size of the library.
 */
export interface DragArea {
  rowWidth: number;
  shelves: DragShelf[];
}

export function createDragArea(mountedShelves: readonly ShelfLayout[], rowWidth: number): DragArea {
  const shelves = mountedShelves
    .filter(({ rows }) => rows.length > 0)
    .map(({ shelf, rows }) => ({
      shelfId: shelf.id,
      rowTops: rows.map((row) => row.top),
      spines: rows.flatMap((row) =>
        row.items.map(({ item, index, x, width }) => ({
          bookId: item.id,
          shelfId: shelf.id,
          index,
          x,
          y: row.top,
          width,
        })),
      ),
    }));
  return { rowWidth, shelves };
}

/** Returns the spine nearest to a touch, in the touched row and within `HIT_SLOP`. */
export function findSpineAt(area: DragArea, x: number, y: number): DragSpine | null {
  'worklet';
  let nearestSpine: DragSpine | null = null;
  let nearestDistance = HIT_SLOP;
  for (const shelf of area.shelves) {
    for (const spine of shelf.spines) {
      const distance = Math.max(spine.x - x, x - (spine.x + spine.width));
      if (y >= spine.y + TOP_CLEARANCE && y < spine.y + ROW_HEIGHT && distance < nearestDistance) {
        nearestSpine = spine;
        nearestDistance = distance;
      }
    }
  }
  return nearestSpine;
}
