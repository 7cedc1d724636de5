import type { Shelf } from '@/schemas/shelf';
import { formatCount, formatInteger } from './format';
import { getRecord } from './records';

/** The moves that replace dragging a shelf, with the text that readers see. */
export const SHELF_MOVE_LABELS = {
  up: 'Move up',
  down: 'Move down',
  top: 'Move to the top',
  bottom: 'Move to the bottom',
} as const;

export type ShelfMove = keyof typeof SHELF_MOVE_LABELS;

/** Omits `top` and `bottom` where they equal `up` and `down`. */
export function getAvailableShelfMoves(order: number, shelfCount: number): ShelfMove[] {
  const moves: ShelfMove[] = [];
  if (order > 0) moves.push('up');
  if (order < shelfCount - 1) moves.push('down');
  if (order > 1) moves.push('top');
  if (order < shelfCount - 2) moves.push('bottom');
  return moves;
}

/** Returns the target index of `move`; `Infinity` is the last index. */
export function getShelfMoveIndex(order: number, move: ShelfMove): number {
  return { up: Math.max(0, order - 1), down: order + 1, top: 0, bottom: Infinity }[move];
}

export function moveItem<Item>(items: readonly Item[], item: Item, targetIndex: number): Item[] {
  'worklet';
  const reorderedItems = items.filter((otherItem) => otherItem !== item);
  reorderedItems.splice(targetIndex, 0, item);
  return reorderedItems;
}

function describeOrder(shelf: Shelf, shelfCount: number): string {
  return `shelf ${formatInteger(shelf.order + 1)} of ${formatInteger(shelfCount)}`;
}

/** Returns, for example, "Up next, 8 books, shelf 2 of 3". */
export function describeShelf(shelf: Shelf, bookCount: number, shelfCount: number): string {
  return `${shelf.name}, ${formatCount(bookCount, 'book')}, ${describeOrder(shelf, shelfCount)}`;
}

export function describeShelfMove(shelves: readonly Shelf[], shelfId: string): string {
  const shelf = getRecord(shelves, shelfId);
  return `${shelf.name} is now ${describeOrder(shelf, shelves.length)}`;
}
