import fc from 'fast-check';
import { removeBooks } from '@/logic/book-changes';
import { addBook, deleteBooks, saveCurrentPage } from '@/state/book-actions';
import {
  createBook,
  createBooks,
  createLoadedStore,
  createQuote,
  createSession,
  getShelfTitles,
  readStoredLibrary,
} from '../../support/library';

const books = createBooks(['A', 'B']);
const sessions = [createSession({ id: 'session-1', bookId: 'A' })];

/** Each quote is about 3 KB of UTF-8. They alternate between books A and B. */
function createLongQuotes(quoteCount) {
  return Array.from({ length: quoteCount }, (_, index) =>
    createQuote({ id: `quote-${index}`, bookId: 'AB'[index % 2], text: '書'.repeat(1000) }),
  );
}

async function getQuoteKeys(storage) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith('quotes'));
}

/** Makes the next call of `method` reject, either before or after it takes effect. */
function injectFailure(storage, method, isApplied) {
  const implementation = storage[method].bind(storage);
  return jest.spyOn(storage, method).mockImplementationOnce(async (argument) => {
    if (isApplied) await implementation(argument);
    throw new Error(`injected failure in ${method}`);
  });
}

test('a change to several tables is one setMany', async () => {
  const { services, store } = await createLoadedStore({ books, sessions });

  await deleteBooks(store, ['A']);

  expect(services.storage.writtenKeys).toEqual([['books', 'sessions']]);
});

test('a table that is replaced by an equal one is not written', async () => {
  const { services, store } = await createLoadedStore({ books });

  await store.commit((library) => ({ ...library, settings: { ...library.settings } }));

  expect(services.storage.writtenKeys).toEqual([]);
});

test('concurrent commits are applied in order', async () => {
  const { services, store } = await createLoadedStore({});

  await Promise.all(books.map((book) => addBook(store, book)));

  expect((await readStoredLibrary(services)).books).toMatchObject([
    { id: 'A', position: 0 },
    { id: 'B', position: 1 },
  ]);
});

test('a failed write publishes nothing', async () => {
  const { services, store } = await createLoadedStore({ books });
  services.storage.shouldFailWrites = true;

  await Promise.allSettled([deleteBooks(store, ['A'])]);

  expect(getShelfTitles(store.getState().library)).toEqual(['A', 'B']);
});

test('an invalid record is never written', async () => {
  const { services, store } = await createLoadedStore({});

  await Promise.allSettled([addBook(store, createBook({ pageCount: 5001 }))]);

  expect(services.storage.writtenKeys).toEqual([]);
});

test.each([
  [200, 'fulfilled'],
  [201, 'rejected'],
])('the write of a title of %i emoji is %s', async (emojiCount, expectedStatus) => {
  const { store } = await createLoadedStore({});

  const [result] = await Promise.allSettled([
    addBook(store, createBook({ title: '📚'.repeat(emojiCount) })),
  ]);

  expect(result.status).toBe(expectedStatus);
});

test.each([
  [300, ['quotes']],
  [700, ['quotes', 'quotes.1', 'quotes.2']],
])('%i long quotes are stored in %j', async (quoteCount, expectedKeys) => {
  const { services } = await createLoadedStore({ books, quotes: createLongQuotes(quoteCount) });

  expect(await getQuoteKeys(services.storage)).toEqual(expectedKeys);
});

test('no stored value exceeds 1 MB of UTF-8', async () => {
  const {
    services: { storage },
  } = await createLoadedStore({ books, quotes: createLongQuotes(700) });

  const values = Object.values(await storage.getMany(await storage.getAllKeys()));

  expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(1024 * 1024);
});

test('appending to a large table rewrites only its last key', async () => {
  const { services, store } = await createLoadedStore({ books });
  await store.commit((library) => ({ ...library, quotes: createLongQuotes(700) }));

  await store.commit((library) => ({
    ...library,
    quotes: [...library.quotes, createQuote({ id: 'new', bookId: 'A' })],
  }));

  expect(services.storage.writtenKeys.at(-1)).toEqual(['quotes.2']);
});

test('editing one record of a large table rewrites only its key', async () => {
  const { services, store } = await createLoadedStore({ books, quotes: createLongQuotes(700) });

  await store.commit((library) => ({
    ...library,
    quotes: library.quotes.with(400, { ...library.quotes[400], page: 7 }),
  }));

  expect(services.storage.writtenKeys).toEqual([['quotes.1']]);
});

test('any sequence of edits to a large table is read back as it was published', async () => {
  const spliceArbitrary = fc.record({
    start: fc.constantFrom(0, 1, 299, 300, 600, Infinity),
    deleteCount: fc.constantFrom(0, 1, 300, Infinity),
    insertCount: fc.constantFrom(0, 1, 300),
  });
  const property = fc.asyncProperty(
    fc.array(spliceArbitrary, { maxLength: 4 }),
    async (splices) => {
      const { services, store } = await createLoadedStore({ books, quotes: createLongQuotes(600) });

      for (const { start, deleteCount, insertCount } of splices) {
        await store.commit((library) => ({
          ...library,
          quotes: library.quotes.toSpliced(start, deleteCount, ...createLongQuotes(insertCount)),
        }));
      }

      expect(await readStoredLibrary(services)).toEqual(store.getState().library);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 60 });
});

test('a table that shrinks loses its overflow keys', async () => {
  const { services, store } = await createLoadedStore({ books, quotes: createLongQuotes(700) });

  await deleteBooks(store, ['A', 'B']);

  expect(await getQuoteKeys(services.storage)).toEqual(['quotes']);
});

test('the write after an applied but rejected transaction restores the published state', async () => {
  const { services, store } = await createLoadedStore({ books, sessions });
  injectFailure(services.storage, 'setMany', true);
  await Promise.allSettled([deleteBooks(store, ['A'])]);

  await saveCurrentPage(store, 'B', 10);

  expect(await readStoredLibrary(services)).toEqual(store.getState().library);
});

test('a write that fails at any point leaves the old state or the new one', async () => {
  const failureArbitrary = fc.record({
    quoteCount: fc.constantFrom(0, 3, 400, 700),
    bookIds: fc.subarray(['A', 'B'], { minLength: 1 }),
    method: fc.constantFrom('getAllKeys', 'setMany', 'removeMany'),
    isApplied: fc.boolean(),
  });
  const property = fc.asyncProperty(
    failureArbitrary,
    async ({ quoteCount, bookIds, method, isApplied }) => {
      const { services, store } = await createLoadedStore({
        books,
        sessions,
        quotes: createLongQuotes(quoteCount),
      });
      const oldLibrary = store.getState().library;
      const failure = injectFailure(services.storage, method, isApplied);

      await Promise.allSettled([deleteBooks(store, bookIds)]);
      failure.mockRestore();

      expect([oldLibrary, removeBooks(oldLibrary, bookIds)]).toContainEqual(
        await readStoredLibrary(services),
      );
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 60 });
});
