import { ROW_HEIGHT } from './row-layout';

/** Distances from the top of the bookcase, in points. */
export interface VerticalRange {
  top: number;
  bottom: number;
}

/** Rows within this distance of the viewport are mounted, at least as placeholders. */
export const PLACEHOLDER_OVERSCAN = 3 * ROW_HEIGHT;
/** Rows within this distance of the viewport get their real spines. */
export const SPINE_OVERSCAN = ROW_HEIGHT / 2;

/** Returns what the viewport can show while `firstVisibleIndex` holds, extended by `overscan`. */
export function getViewportRange(
  firstVisibleIndex: number,
  viewportHeight: number,
  overscan: number,
): VerticalRange {
  const top = firstVisibleIndex * ROW_HEIGHT;
  return { top: top - overscan, bottom: top + ROW_HEIGHT + viewportHeight + overscan };
}

export function isRowInRange(rowTop: number, { top, bottom }: VerticalRange): boolean {
  return rowTop + ROW_HEIGHT > top && rowTop < bottom;
}

export function containsRange(outer: VerticalRange, inner: VerticalRange): boolean {
  return outer.top <= inner.top && outer.bottom >= inner.bottom;
}

/** Extends `range` by a row on each side, within `target`. A disjoint range restarts in its middle. */
export function growRange(range: VerticalRange, target: VerticalRange): VerticalRange {
  if (range.bottom < target.top || range.top > target.bottom) {
    const middle = (target.top + target.bottom) / 2;
    return { top: middle, bottom: middle };
  }
  return {
    top: Math.max(target.top, range.top - ROW_HEIGHT),
    bottom: Math.min(target.bottom, range.bottom + ROW_HEIGHT),
  };
}
