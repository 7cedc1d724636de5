import { getSpineWidth } from '@/logic/spine/dimensions';
import type { SpineBook } from '@/schemas/book';

/** Geometry of one row, in points from its top left corner. */
export const ROW_HEIGHT = 196;
export const ROW_BASELINE = 164;
export const ROW_INSET = 16;
export const ORNAMENT_WIDTH = 96;

export interface PositionedItem<Item> {
  item: Item;
  /** Index in the list that was wrapped. */
  index: number;
  /** Distance from the row's first spine. */
  x: number;
  width: number;
}

export interface Row<Item> {
  items: PositionedItem<Item>[];
  usedWidth: number;
}

/** Returns the width that spines may fill on a shelf that is `shelfWidth` wide. */
export function getRowWidth(shelfWidth: number): number {
  return shelfWidth - 2 * ROW_INSET;
}

/** Fills rows of `rowWidth` from left to right. No items give one empty row. */
export function wrapItems<Item>(
  items: readonly Item[],
  rowWidth: number,
  getWidth: (item: Item) => number,
): [Row<Item>, ...Row<Item>[]] {
  'worklet';
  let row: Row<Item> = { items: [], usedWidth: 0 };
  const rows: [Row<Item>, ...Row<Item>[]] = [row];
  items.forEach((item, index) => {
    const width = getWidth(item);
    if (row.usedWidth > 0 && row.usedWidth + width > rowWidth) {
      row = { items: [], usedWidth: 0 };
      rows.push(row);
    }
    row.items.push({ item, index, x: row.usedWidth, width });
    row.usedWidth += width;
  });
  return rows;
}

export function wrapBooks<Book extends SpineBook>(
  books: readonly Book[],
  rowWidth: number,
): [Row<Book>, ...Row<Book>[]] {
  return wrapItems(books, rowWidth, (book) => getSpineWidth(book.thickness));
}

/** Returns the leading `books` that fit in one row, without laying out the rest. */
export function getFirstRowBooks<Book extends SpineBook>(
  books: readonly Book[],
  rowWidth: number,
): Book[] {
  const maxBookCount = Math.ceil(rowWidth / getSpineWidth(1));
  return wrapBooks(books.slice(0, maxBookCount), rowWidth)[0].items.map(({ item }) => item);
}

export function hasOrnamentSpace(usedWidth: number, rowWidth: number): boolean {
  'worklet';
  return rowWidth - usedWidth >= ORNAMENT_WIDTH;
}
