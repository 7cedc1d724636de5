import { getSpineWidth } from '@/logic/spine/dimensions';
import { MIN_THICKNESS, type SpineBook } from '@/schemas/book';
import {
  getExportScale,
  getMinShelfWidth,
  MAX_ROWS_PER_PAGE,
  MAX_SHELF_WIDTH,
} from './export-frame';
import {
  getRowWidth,
  hasOrnamentSpace,
  ORNAMENT_WIDTH,
  ROW_INSET,
  wrapBooks,
  type Row,
} from './row-layout';

const MAX_PRESERVED_ROW_COUNT = 3;
/** Replaces a `screenWidth` whose rows are too wide for a portrait image, such as a tablet's. */
const PHONE_WIDTH = 390;
/** A shelf may grow by this many points over its width on screen to hold the ornament. */
const ORNAMENT_ALLOWANCE = ORNAMENT_WIDTH / 2;
/** Spine widths are multiples of this, so a smaller step would move no row break. */
const WIDTH_STEP = 4;
const MAX_BOOKS_PER_ROW = Math.ceil(MAX_SHELF_WIDTH / getSpineWidth(MIN_THICKNESS));

/** Each group starts a new row. */
type BookGroups = readonly (readonly SpineBook[])[];

interface ExportRow {
  books: SpineBook[];
  hasOrnament: boolean;
}

/** One image. Its rows are centred in it. */
export interface ExportPage {
  rows: ExportRow[];
  /** In points, before `scale`. */
  shelfWidth: number;
  /** Pixels of the image per point. */
  scale: number;
}

interface PageGrid {
  shelfWidth: number;
  rowCount: number;
}

const DENSEST_GRID: PageGrid = { shelfWidth: MAX_SHELF_WIDTH, rowCount: MAX_ROWS_PER_PAGE };

function getGridScale({ shelfWidth, rowCount }: PageGrid): number {
  return getExportScale(shelfWidth, rowCount);
}

function findOrnamentRow(rows: Row<SpineBook>[], shelfWidth: number): Row<SpineBook> | undefined {
  return rows.findLast(({ usedWidth }) => hasOrnamentSpace(usedWidth, getRowWidth(shelfWidth)));
}

function createPage(rows: Row<SpineBook>[], grid: PageGrid): ExportPage {
  const ornamentRow = findOrnamentRow(rows, grid.shelfWidth);
  return {
    rows: rows.map((row) => ({
      books: row.items.map(({ item }) => item),
      hasOrnament: row === ornamentRow,
    })),
    shelfWidth: grid.shelfWidth,
    scale: getGridScale(grid),
  };
}

/** Sizes the shelf to the longest of `rows`, which enlarges short rows. */
function fitGridToRows(rows: Row<SpineBook>[], shelfWidth: number): PageGrid {
  const ornamentRow = findOrnamentRow(rows, shelfWidth + ORNAMENT_ALLOWANCE);
  const requiredWidths = rows.map(
    (row) => row.usedWidth + (row === ornamentRow ? ORNAMENT_WIDTH : 0) + 2 * ROW_INSET,
  );
  return {
    shelfWidth: Math.max(getMinShelfWidth(rows.length), ...requiredWidths),
    rowCount: rows.length,
  };
}

/** Returns the rows of all pages. The bottom row of each page leaves space for the ornament. */
function wrapIntoGrid(groups: BookGroups, { shelfWidth, rowCount }: PageGrid): Row<SpineBook>[] {
  const rows: Row<SpineBook>[] = [];
  for (const books of groups) {
    let startIndex = 0;
    while (startIndex < books.length) {
      const isBottomRow = (rows.length + 1) % rowCount === 0;
      const rowWidth = getRowWidth(shelfWidth) - (isBottomRow ? ORNAMENT_WIDTH : 0);
      const [row] = wrapBooks(books.slice(startIndex, startIndex + MAX_BOOKS_PER_ROW), rowWidth);
      rows.push(row);
      startIndex += row.items.length;
    }
  }
  return rows;
}

function countPages(groups: BookGroups, grid: PageGrid): number {
  return Math.ceil(wrapIntoGrid(groups, grid).length / grid.rowCount);
}

/**
 * Returns the grid with the largest scale that holds `groups` in `pageCount` pages. Among equal
 * scales the narrowest wins, because it fills its rows most evenly.
 */
function findLargestGrid(groups: BookGroups, pageCount: number): PageGrid {
  let bestGrid = DENSEST_GRID;
  for (let rowCount = MAX_ROWS_PER_PAGE; rowCount >= MAX_PRESERVED_ROW_COUNT; rowCount--) {
    const minShelfWidth = getMinShelfWidth(rowCount);
    for (let shelfWidth = MAX_SHELF_WIDTH; shelfWidth >= minShelfWidth; shelfWidth -= WIDTH_STEP) {
      const grid = { shelfWidth, rowCount };
      if (countPages(groups, grid) > pageCount) break;
      if (getGridScale(grid) >= getGridScale(bestGrid)) bestGrid = grid;
    }
  }
  return bestGrid;
}

/** Uses as few pages as possible, all at one scale. */
function rewrapIntoPages(groups: BookGroups): ExportPage[] {
  const pageCount = countPages(groups, DENSEST_GRID);
  const grid = findLargestGrid(groups, pageCount);
  const rows = wrapIntoGrid(groups, grid);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    createPage(rows.slice(pageIndex * grid.rowCount, (pageIndex + 1) * grid.rowCount), grid),
  );
}

/** Keeps the shelves apart if one page can hold them that way, and otherwise joins them. */
function groupBooks(shelves: BookGroups): BookGroups {
  return countPages(shelves, DENSEST_GRID) > 1
    ? [shelves.flat()]
    : shelves.filter((books) => books.length > 0);
}

/**
 * Lays out the books of `shelves`, in order, as images. Up to three rows keep the breaks that they
 * have at `screenWidth`; more are re-wrapped. No books give no pages.
 */
export function computeExportPages(shelves: BookGroups, screenWidth: number): ExportPage[] {
  const groups = groupBooks(shelves);
  if (groups.length === 0) return [];
  const shelfWidth = screenWidth <= MAX_SHELF_WIDTH ? screenWidth : PHONE_WIDTH;
  const rows = groups.flatMap((books) => wrapBooks(books, getRowWidth(shelfWidth)));
  return rows.length <= MAX_PRESERVED_ROW_COUNT
    ? [createPage(rows, fitGridToRows(rows, shelfWidth))]
    : rewrapIntoPages(groups);
}
