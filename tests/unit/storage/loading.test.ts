import { addBook } from '@/state/book-actions';
import { createLibraryStore } from '@/state/library-store';
import {
  createBook,
  createBooks,
  createDevice,
  createQuote,
  getShelfTitles,
  loadStore,
  readStoredLibrary,
  TWO_SHELVES,
} from '../../support/library';

const quotes = [createQuote({ id: 'quote-1', bookId: 'A' })];

async function loadWithStoredValue(key, value) {
  const services = await createDevice({
    shelves: TWO_SHELVES,
    books: [...createBooks(['A', 'B']), ...createBooks(['C'], { shelfId: 'shelf-2' })],
    quotes,
  });
  await services.storage.setMany({ [key]: value });
  return { services, store: await loadStore(services) };
}

test('a fresh install loads one empty shelf', async () => {
  expect(await readStoredLibrary(await createDevice())).toMatchObject({
    books: [],
    shelves: [{ name: 'My shelf', order: 0 }],
  });
});

test.each([
  ['truncated JSON', '{"version":1,"rec', 'invalid'],
  ['an empty string', '', 'invalid'],
  ['an invalid record', '{"version":1,"overflowKeyCount":0,"records":[{"id":"A"}]}', 'invalid'],
  ['a missing overflow key', '{"version":1,"overflowKeyCount":1,"records":[]}', 'invalid'],
  ['format version 2', '{"version":2}', 'newer-version'],
])('a table with %s is reported, not loaded as empty', async (_description, value, reason) => {
  const { store } = await loadWithStoredValue('books', value);

  expect(store.getState()).toMatchObject({
    isShelfLoaded: false,
    readErrors: [{ tableName: 'books', reason }],
  });
});

test('a rejected read is reported as unreadable', async () => {
  const services = await createDevice({});
  services.storage.shouldFailReads = true;

  expect((await loadStore(services)).getState().readErrors[0].reason).toBe('unreadable');
});

test('commit is refused while a table cannot be loaded', async () => {
  const { store } = await loadWithStoredValue('quotes', 'damaged');

  await expect(addBook(store, createBook())).rejects.toThrow('cannot load table "quotes": invalid');
});

test('resetTable empties only the damaged table', async () => {
  const { services, store } = await loadWithStoredValue('books', 'damaged');

  await store.resetTable('books');

  expect(await readStoredLibrary(services)).toMatchObject({
    books: [],
    shelves: TWO_SHELVES,
    quotes,
  });
});

test('resetTable leaves a table that loads untouched', async () => {
  const { services, store } = await loadWithStoredValue('books', 'damaged');
  services.storage.writtenKeys = [];

  await store.resetTable('quotes');

  expect(services.storage.writtenKeys).toEqual([]);
});

test('resetting the shelves keeps every book, in order, on one shelf', async () => {
  const { store } = await loadWithStoredValue('shelves', 'damaged');

  await store.resetTable('shelves');

  const { library } = store.getState();
  expect(getShelfTitles(library, library.shelves[0].id)).toEqual(['A', 'B', 'C']);
});

test('a commit before the reading log has loaded keeps the log', async () => {
  const services = await createDevice({ books: createBooks(['A']), quotes });
  const store = createLibraryStore(services);
  await store.loadShelf();

  await addBook(store, createBook());

  expect((await readStoredLibrary(services)).quotes).toEqual(quotes);
});
