import fc from 'fast-check';
import { groupBooksByShelf } from '@/logic/book-order';
import { computeBookcaseLayout, sliceLayout } from '@/logic/layout/bookcase-layout';
import { createDragArea, findSpineAt } from '@/logic/layout/drag-area';
import { computeDisplacements, computeDropSlots, findDropTarget } from '@/logic/layout/drop-target';
import {
  createBook,
  createBooks,
  createLibrary,
  createNumberedBooks,
  TWO_SHELVES,
} from '../../support/library';

/** Rows hold five books of the default thickness, and have tops 0, 196, 392 and so on. */
function createArea(shelfBooks, { top = 0, bottom = Infinity } = {}) {
  const { shelves, books } = createLibrary({ shelves: TWO_SHELVES, books: shelfBooks });
  const layout = computeBookcaseLayout(groupBooksByShelf(shelves, books), 100, 0);
  return createDragArea(sliceLayout(layout, { top, bottom }), 100);
}

function findTarget(area, lifted, point) {
  return findDropTarget(computeDropSlots(area, lifted), point, lifted);
}

const area = createArea(createBooks(['A', 'B', 'C', 'D', 'E', 'F', 'G']));
const [spineA, , spineC, , , , spineG] = area.shelves[0].spines;

test.each([
  ['inside a spine', 45, 100, 'C'],
  ['just beside the last spine', 50, 300, 'G'],
  ['on empty board', 90, 300, undefined],
])('findSpineAt resolves a touch %s', (_description, x, y, expectedBookId) => {
  expect(findSpineAt(area, x, y)?.bookId).toBe(expectedBookId);
});

test('a lifted book that has not moved targets its own position', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 1, maxLength: 30 }),
    (thicknesses) => {
      const randomArea = createArea(
        thicknesses.map((thickness, index) => createBook({ id: `book-${index}`, thickness })),
      );
      const { spines } = randomArea.shelves[0];
      expect(spines.map((spine) => findTarget(randomArea, spine, spine).index)).toEqual(
        spines.map((spine) => spine.index),
      );
    },
  );

  fc.assert(property, { seed: 20270108, numRuns: 300 });
});

test.each([
  [51, 2],
  [53, 3],
])('with hysteresis, a book moved from x 40 to x %i targets index %i', (x, expectedIndex) => {
  expect(findTarget(area, spineC, { x, y: 0 }).index).toBe(expectedIndex);
});

test('a point right of the last book targets the end of the shelf', () => {
  expect(findTarget(area, spineA, { x: 80, y: 196 })).toMatchObject({
    shelfId: 'shelf-1',
    index: 6,
  });
});

test('a point below every row targets the last shelf', () => {
  expect(findTarget(area, spineA, { x: 80, y: 2000 })).toMatchObject({
    shelfId: 'shelf-2',
    index: 0,
  });
});

test('a target index counts the books above the mounted rows, except the lifted one', () => {
  const books = createNumberedBooks(100);
  const firstSpine = createArea(books).shelves[0].spines[0];
  const scrolledArea = createArea(books, { top: 9 * 196, bottom: 13 * 196 });

  expect(findTarget(scrolledArea, firstSpine, { x: 20, y: 10 * 196 }).index).toBe(50);
});

test('making room pushes the last book of a row to the next row', () => {
  expect(computeDisplacements(area, spineG, { shelfId: 'shelf-1', index: 4 })).toEqual({
    G: { x: 80, y: 0 },
    E: { x: 0, y: 196 },
    F: { x: 20, y: 196 },
  });
});

test('the source shelf closes the gap while the target is another shelf', () => {
  expect(computeDisplacements(area, spineC, { shelfId: 'shelf-2', index: 0 }).D).toEqual({
    x: 40,
    y: 0,
  });
});

test('a full last row is compressed instead of growing during a drag', () => {
  const fullArea = createArea([
    ...createNumberedBooks(5),
    createBook({ title: 'X', shelfId: 'shelf-2' }),
  ]);

  const displacements = computeDisplacements(fullArea, fullArea.shelves[1].spines[0], {
    shelfId: 'shelf-1',
    index: 5,
  });

  expect(displacements.X).toEqual({ x: expect.closeTo(83.33), y: 0 });
});
