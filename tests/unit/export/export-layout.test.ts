import { computeExportPages, type ExportPage } from '@/logic/layout/export-layout';
import { createBooks, createNumberedBooks } from '../../support/library';

// A numbered book is 20 points wide, so a row of this screen holds 17.
const SCREEN_WIDTH = 390;

function computeShelfPages(bookCount: number, screenWidth = SCREEN_WIDTH) {
  return computeExportPages([createNumberedBooks(bookCount)], screenWidth);
}

function getRowLengths(page: ExportPage) {
  return page.rows.map((row) => row.books.length);
}

function countBooks(page: ExportPage) {
  return page.rows.flatMap((row) => row.books).length;
}

test('shelves without books give no pages', () => {
  expect(computeExportPages([[], []], SCREEN_WIDTH)).toEqual([]);
});

test.each([
  [320, [14, 14, 12]],
  [390, [17, 17, 6]],
  [430, [19, 19, 2]],
])('three rows keep the row breaks of a %d-point screen', (screenWidth, expectedLengths) => {
  expect(computeShelfPages(40, screenWidth).map(getRowLengths)).toEqual([expectedLengths]);
});

test('a tablet gets the row breaks of a phone', () => {
  expect(computeShelfPages(40, 820).map(getRowLengths)).toEqual([[17, 17, 6]]);
});

test.each([
  [17, 2.73],
  [5, 4.46],
  [1, 5],
])('a single row of %d books is enlarged to %d pixels per point', (bookCount, expectedScale) => {
  expect(computeShelfPages(bookCount)[0].scale).toBeCloseTo(expectedScale);
});

test('a fourth row of one book is re-wrapped into three rows', () => {
  expect(computeShelfPages(52).map(getRowLengths)).toEqual([[19, 19, 14]]);
});

test('130 books fill five rows of one page', () => {
  expect(computeShelfPages(130).map(getRowLengths)).toEqual([[27, 27, 27, 27, 22]]);
});

test('one book too many for a page gives two pages of similar size', () => {
  expect(computeShelfPages(151).map(countBooks)).toEqual([76, 75]);
});

test('600 books fill four pages', () => {
  expect(computeShelfPages(600).map(countBooks)).toEqual([150, 150, 150, 150]);
});

test('each shelf starts a new row when one page holds them all', () => {
  const shelves = [['A', 'B'], ['C'], ['D'], ['E']].map((titles) => createBooks(titles));

  expect(computeExportPages(shelves, SCREEN_WIDTH).map(getRowLengths)).toEqual([[2, 1, 1, 1]]);
});

test('an empty shelf takes no row', () => {
  const shelves = [createBooks(['A']), [], createBooks(['B'])];

  expect(computeExportPages(shelves, SCREEN_WIDTH).map(getRowLengths)).toEqual([[1, 1]]);
});

test('more shelves than a page has rows are laid out as one shelf', () => {
  const shelves = createNumberedBooks(6).map((book) => [book]);

  expect(computeExportPages(shelves, SCREEN_WIDTH)).toEqual(computeShelfPages(6));
});

test('the ornament is on the last row that has space for it', () => {
  const [page] = computeExportPages([createBooks(['A']), createNumberedBooks(17)], SCREEN_WIDTH);

  expect(page.rows.map((row) => row.hasOrnament)).toEqual([true, false]);
});

test('full rows have no ornament', () => {
  expect(computeShelfPages(34)[0].rows.map((row) => row.hasOrnament)).toEqual([false, false]);
});

test('each of several pages has the ornament on its bottom row', () => {
  const ornamentRowIndexes = computeShelfPages(600).map((page) =>
    page.rows.findIndex((row) => row.hasOrnament),
  );

  expect(ornamentRowIndexes).toEqual([4, 4, 4, 4]);
});
