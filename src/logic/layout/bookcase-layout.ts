import type { ShelfContents } from '@/logic/book-order';
import type { Book } from '@/schemas/book';
import type { Shelf } from '@/schemas/shelf';
import { ROW_HEIGHT, wrapBooks, type Row } from './row-layout';
import { isRowInRange, type VerticalRange } from './vertical-range';

export interface RowLayout extends Row<Book> {
  top: number;
}

export interface ShelfLayout {
  shelf: Shelf;
  bookCount: number;
  /** The top of the shelf's header. */
  top: number;
  bottom: number;
  rows: RowLayout[];
}

export interface BookcaseLayout {
  shelves: ShelfLayout[];
  height: number;
}

/** Stacks the shelves, each as a header above its wrapped rows. */
export function computeBookcaseLayout(
  contents: readonly ShelfContents[],
  rowWidth: number,
  headerHeight: number,
): BookcaseLayout {
  let height = 0;
  const shelves = contents.map(({ shelf, books }) => {
    const top = height;
    const rows = wrapBooks(books, rowWidth).map((row, rowIndex) => ({
      ...row,
      top: top + headerHeight + rowIndex * ROW_HEIGHT,
    }));
    height += headerHeight + rows.length * ROW_HEIGHT;
    return { shelf, bookCount: books.length, top, bottom: height, rows };
  });
  return { shelves, height };
}

/** Returns the shelves, with only those rows, that intersect `range`. */
export function sliceLayout(layout: BookcaseLayout, range: VerticalRange): ShelfLayout[] {
  return layout.shelves
    .filter((shelf) => shelf.bottom > range.top && shelf.top < range.bottom)
    .map((shelf) => ({
      ...shelf,
      rows: shelf.rows.filter((row) => isRowInRange(row.top, range)),
    }));
}

/** Returns the first shelf that shows at least half a row below `scrollOffset`. */
export function findShelfInView(layout: BookcaseLayout, scrollOffset: number): Shelf | undefined {
  return layout.shelves.find(({ bottom }) => bottom - scrollOffset >= ROW_HEIGHT / 2)?.shelf;
}

export function findBookRow(layout: BookcaseLayout, bookId: string): RowLayout | undefined {
  return layout.shelves
    .flatMap(({ rows }) => rows)
    .find(({ items }) => items.some(({ item }) => item.id === bookId));
}
