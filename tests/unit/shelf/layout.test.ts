import fc from 'fast-check';
import { groupBooksByShelf } from '@/logic/book-order';
import { getAutoScrollSpeed } from '@/logic/layout/auto-scroll';
import {
  computeBookcaseLayout,
  findShelfInView,
  sliceLayout,
} from '@/logic/layout/bookcase-layout';
import { getRowWidth, wrapBooks } from '@/logic/layout/row-layout';
import { getSpineWidth } from '@/logic/spine/dimensions';
import { createBook, createLibrary, createNumberedBooks, TWO_SHELVES } from '../../support/library';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };
const booksArbitrary = fc
  .array(fc.integer({ min: 1, max: 10 }), { maxLength: 120, size: 'max' })
  .map((thicknesses) =>
    thicknesses.map((thickness, index) => createBook({ id: `book-${index}`, thickness })),
  );
const rowWidthArbitrary = fc.integer({ min: 48, max: 1200 });

// The first shelf has three rows of 17, 17 and 6 books; the second is empty.
const { shelves, books } = createLibrary({ shelves: TWO_SHELVES, books: createNumberedBooks(40) });
const layout = computeBookcaseLayout(groupBooksByShelf(shelves, books), 358, 34);

test.each([
  [1, 12],
  [3, 20],
  [10, 48],
])('thickness %i is %i points wide', (thickness, expectedWidth) => {
  expect(getSpineWidth(thickness)).toBe(expectedWidth);
});

test('a row is the screen width minus 32 points', () => {
  expect(getRowWidth(390)).toBe(358);
});

test('a book that exactly fills a row stays in it', () => {
  expect(wrapBooks(createNumberedBooks(4), 60).map((row) => row.items.length)).toEqual([3, 1]);
});

test('no row exceeds its width', () => {
  const property = fc.property(booksArbitrary, rowWidthArbitrary, (shelfBooks, rowWidth) => {
    const spines = wrapBooks(shelfBooks, rowWidth).flatMap((row) => row.items);
    expect(spines.filter(({ item, x }) => x + getSpineWidth(item.thickness) > rowWidth)).toEqual(
      [],
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('wrapping keeps every book, in order', () => {
  const property = fc.property(booksArbitrary, rowWidthArbitrary, (shelfBooks, rowWidth) => {
    expect(
      wrapBooks(shelfBooks, rowWidth).flatMap((row) => row.items.map(({ item }) => item)),
    ).toEqual(shelfBooks);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('computeBookcaseLayout stacks rows under headers and gives an empty shelf one row', () => {
  expect(layout.shelves.map(({ rows }) => rows.map((row) => row.top))).toEqual([
    [34, 230, 426],
    [656],
  ]);
});

test('sliceLayout keeps only the rows that intersect the range', () => {
  expect(
    sliceLayout(layout, { top: 230, bottom: 427 }).map(({ rows }) => rows.map((row) => row.top)),
  ).toEqual([[230, 426]]);
});

test.each([
  [0, 'Favourites'],
  [600, 'Up next'],
])('findShelfInView at offset %i is %s', (scrollOffset, expectedName) => {
  expect(findShelfInView(layout, scrollOffset)?.name).toBe(expectedName);
});

test.each([
  [-20, -1100],
  [36, -275],
  [350, 0],
  [664, 275],
  [700, 1100],
])('a finger at y %i of 700 scrolls at %i points per second', (fingerY, expectedSpeed) => {
  expect(getAutoScrollSpeed(350, fingerY - 350, 700)).toBe(expectedSpeed);
});

test('a drag that starts inside an edge zone does not scroll until it moves', () => {
  expect(getAutoScrollSpeed(690, 0, 700)).toBe(0);
});
