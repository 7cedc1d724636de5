/** The moves that replace dragging, with the text that readers see. */
export const BOOK_MOVE_LABELS = {
  left: 'Move left',
  right: 'Move right',
  start: 'Move to the start',
  end: 'Move to the end',
  shelf: 'Move to another shelf',
} as const;

export type BookMove = keyof typeof BOOK_MOVE_LABELS;

export function getAvailableMoves(
  position: number,
  shelfBookCount: number,
  shelfCount: number,
): BookMove[] {
  const moves: BookMove[] = [];
  if (position > 0) moves.push('left');
  if (position < shelfBookCount - 1) moves.push('right');
  if (position > 1) moves.push('start');
  if (position < shelfBookCount - 2) moves.push('end');
  if (shelfCount > 1) moves.push('shelf');
  return moves;
}

/** Returns the target index of `move`; `Infinity` is the end of the shelf. */
export function getMoveIndex(position: number, move: BookMove): number {
  return {
    left: Math.max(0, position - 1),
    right: position + 1,
    start: 0,
    end: Infinity,
    shelf: Infinity,
  }[move];
}
