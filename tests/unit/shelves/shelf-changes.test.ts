import fc from 'fast-check';
import { groupBooksByShelf } from '@/logic/book-order';
import { appendShelf, getShelfNameError, moveShelf, removeShelf } from '@/logic/shelf-changes';
import { getAvailableShelfMoves, getShelfMoveIndex, moveItem } from '@/logic/shelf-moves';
import { createLibrary, createNumberedBooks, NOW } from '../../support/library';

test.each([
  ['', 'Enter a name for the shelf.'],
  ['x'.repeat(41), 'Use 40 characters or fewer. This has 41.'],
  ['x', undefined],
  ['📚'.repeat(40), undefined],
])('getShelfNameError(%p) is %p', (name, expectedError) => {
  expect(getShelfNameError(name)).toBe(expectedError);
});

test.each([
  [0, 1, []],
  [0, 2, ['down']],
  [1, 3, ['up', 'down']],
  [2, 3, ['up', 'top']],
  [2, 5, ['up', 'down', 'top', 'bottom']],
])('order %i among %i shelves has the moves %j', (order, shelfCount, expectedMoves) => {
  expect(getAvailableShelfMoves(order, shelfCount)).toEqual(expectedMoves);
});

test.each([
  ['up', 'acbde'],
  ['down', 'abdce'],
  ['top', 'cabde'],
  ['bottom', 'abdec'],
] as const)('move "%s" of c in abcde gives %s', (move, expectedOrder) => {
  expect(moveItem([...'abcde'], 'c', getShelfMoveIndex(2, move)).join('')).toBe(expectedOrder);
});

describe('after any sequence of shelf changes', () => {
  function applyChange(library, [kind, firstNumber, secondNumber], changeIndex) {
    const getShelfId = (value) => library.shelves[value % library.shelves.length].id;
    const [shelfId, otherShelfId] = [getShelfId(firstNumber), getShelfId(secondNumber)];
    if (kind === 'add') return appendShelf(library, { id: `new-${changeIndex}`, name: 'New' }, NOW);
    if (kind === 'move') return moveShelf(library, shelfId, secondNumber);
    return shelfId === otherShelfId ? library : removeShelf(library, shelfId, otherShelfId);
  }

  const changedLibrary = fc
    .array(fc.tuple(fc.constantFrom('add', 'move', 'remove'), fc.nat(9), fc.nat(9)))
    .map((changes) =>
      changes.reduce(applyChange, createLibrary({ books: createNumberedBooks(4) })),
    );

  test('each shelf’s order equals its index', () => {
    fc.assert(
      fc.property(changedLibrary, ({ shelves }) => {
        expect(shelves.map((shelf) => shelf.order)).toEqual([...shelves.keys()]);
      }),
      { seed: 1 },
    );
  });

  test('every book is on an existing shelf', () => {
    fc.assert(
      fc.property(changedLibrary, ({ shelves, books }) => {
        const contents = groupBooksByShelf(shelves, books);
        expect(contents.flatMap((shelfContents) => shelfContents.books)).toHaveLength(4);
      }),
      { seed: 1 },
    );
  });
});
