import fc from 'fast-check';
import {
  appendBook,
  applyBookDetails,
  describeBookRemoval,
  removeBooks,
  updateBook,
} from '@/logic/book-changes';
import { getShelfBooks, moveBooks } from '@/logic/book-order';
import { setCurrentPage } from '@/logic/book-progress';
import { addBook } from '@/state/book-actions';
import {
  createBook,
  createBooks,
  createLibrary,
  createLoadedStore,
  createQuote,
  createSession,
  getShelfTitles,
  NOW,
  TWO_SHELVES,
} from '../../support/library';

const library = createLibrary({
  shelves: TWO_SHELVES,
  books: [...createBooks(['A', 'B', 'C']), ...createBooks(['D'], { shelfId: 'shelf-2' })],
  sessions: [
    ...['1', '2', '3'].map((id) => createSession({ id, bookId: 'A' })),
    createSession({ id: '4', bookId: 'B', state: 'running' }),
  ],
  quotes: ['1', '2'].map((id) => createQuote({ id, bookId: 'A' })),
  checkpoint: { sessionId: '4', checkpointAt: NOW },
});

test('removeBooks removes the sessions and quotes of those books only', () => {
  expect(removeBooks(library, ['A'])).toMatchObject({
    sessions: [{ id: '4' }],
    quotes: [],
    checkpoint: { sessionId: '4' },
  });
});

test('removeBooks clears the checkpoint of a removed open session', () => {
  expect(removeBooks(library, ['B']).checkpoint).toBeNull();
});

test.each([
  ['A', 'This also deletes 3 sessions and 2 quotes. It can’t be undone.'],
  ['B', 'This also deletes 1 session, including the session in progress. It can’t be undone.'],
  ['C', 'This can’t be undone.'],
])('describeBookRemoval names what is deleted with book %s', (bookId, expectedText) => {
  expect(describeBookRemoval(library, [bookId])).toBe(expectedText);
});

test('applyBookDetails moves a book to the end of a different shelf', () => {
  const changedLibrary = applyBookDetails(
    library,
    createBook({ title: 'A', shelfId: 'shelf-2' }),
    NOW,
  );

  expect(getShelfTitles(changedLibrary, 'shelf-2')).toEqual(['D', 'A']);
});

test.each([
  ['a second finish restores the first', 2000, 1000],
  ['the only finish clears finishedAt', 1000, null],
])('correcting %s', (_description, finishedAt, expectedFinishedAt) => {
  const finishedLibrary = createLibrary({
    books: [createBook({ id: 'A', currentPage: 300, finishedAt })],
    sessions: [createSession({ id: '1', bookId: 'A', endPage: 300, endedAt: 1000 })],
  });

  const { books } = updateBook(finishedLibrary, 'A', (book) => setCurrentPage(book, 20, NOW));

  expect(books[0].finishedAt).toBe(expectedFinishedAt);
});

test('moveBooks rejects an unknown shelf', () => {
  expect(() => moveBooks(library, ['A'], { shelfId: 'missing', index: 0 })).toThrow(
    'no record has id "missing"',
  );
});

test('addBook allows a duplicate title', async () => {
  const { store } = await createLoadedStore({ books: createBooks(['A']) });

  await addBook(store, createBook({ id: 'second', title: 'A' }));

  expect(getShelfTitles(store.getState().library)).toEqual(['A', 'A']);
});

const operationArbitrary = fc.record({
  kind: fc.constantFrom('add', 'add', 'move', 'move', 'delete'),
  shelfId: fc.constantFrom('shelf-1', 'shelf-2'),
  bookIndex: fc.nat(),
  index: fc.nat(12),
});

test('any sequence of add, move and delete keeps positions contiguous and loses no book', () => {
  const property = fc.property(
    fc.array(operationArbitrary, { maxLength: 60, size: 'max' }),
    (operations) => {
      let actual = createLibrary({ shelves: TWO_SHELVES });
      const expectedIds = { 'shelf-1': [], 'shelf-2': [] };

      operations.forEach(({ kind, shelfId, bookIndex, index }, step) => {
        const book = actual.books[bookIndex % actual.books.length];
        if (kind === 'add' || book === undefined) {
          actual = appendBook(actual, createBook({ id: `book-${step}`, shelfId }), NOW);
          expectedIds[shelfId].push(`book-${step}`);
          return;
        }
        expectedIds[book.shelfId] = expectedIds[book.shelfId].filter((id) => id !== book.id);
        if (kind === 'move') expectedIds[shelfId].splice(index, 0, book.id);
        actual =
          kind === 'move'
            ? moveBooks(actual, [book.id], { shelfId, index })
            : removeBooks(actual, [book.id]);
      });

      for (const [shelfId, ids] of Object.entries(expectedIds)) {
        expect(getShelfBooks(actual.books, shelfId)).toMatchObject(
          ids.map((id, position) => ({ id, position })),
        );
      }
    },
  );

  fc.assert(property, { seed: 20270108, numRuns: 300 });
});
