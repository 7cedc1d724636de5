import { groupBooksByShelf } from '@/logic/book-order';
import { TierLimitError } from '@/logic/tier-limits';
import { importBooks } from '@/state/import-actions';
import type { FakeServices } from '../../../dev/fakes/fake-services';
import { readDrafts } from '../../support/import';
import {
  createBooks,
  createLoadedStore,
  createNumberedBooks,
  createShelf,
  readStoredLibrary,
} from '../../support/library';

const FILE_TEXT = 'Title,Status\nEmma,read\nKim,to-read\nWalden,read';

/** Returns each shelf as "name: position title, …". */
async function readShelves(services: FakeServices) {
  const library = await readStoredLibrary(services);
  return groupBooksByShelf(library.shelves, library.books).map(
    ({ shelf, books }) =>
      `${shelf.name}: ${books.map((book) => `${book.position} ${book.title}`).join(', ')}`,
  );
}

test('on Plus each status becomes a shelf after the existing ones', async () => {
  const { store, services } = await createLoadedStore({ tier: 'plus', books: createBooks(['A']) });

  await importBooks(store, readDrafts(FILE_TEXT));

  expect(await readShelves(services)).toEqual([
    'My shelf: 0 A',
    'Read: 0 Emma, 1 Walden',
    'To read: 0 Kim',
  ]);
});

test('a shelf that has the name of a status receives its books', async () => {
  const { store, services } = await createLoadedStore({
    tier: 'plus',
    shelves: [createShelf({ name: 'TO READ' })],
    books: createBooks(['A']),
  });

  await importBooks(store, readDrafts(FILE_TEXT));

  expect(await readShelves(services)).toEqual(['TO READ: 0 A, 1 Kim', 'Read: 0 Emma, 1 Walden']);
});

test('the status shelves replace the empty default shelf of a new library', async () => {
  const { store, services } = await createLoadedStore({ tier: 'plus' });

  await importBooks(store, readDrafts(FILE_TEXT));

  expect(await readShelves(services)).toEqual(['Read: 0 Emma, 1 Walden', 'To read: 0 Kim']);
});

test('an empty shelf that the reader named is kept', async () => {
  const { store, services } = await createLoadedStore({
    tier: 'plus',
    shelves: [createShelf({ name: 'Poetry' })],
  });

  await importBooks(store, readDrafts('Title,Status\nEmma,read'));

  expect(await readShelves(services)).toEqual(['Poetry: ', 'Read: 0 Emma']);
});

test('books without a status go to the first shelf', async () => {
  const { store, services } = await createLoadedStore({ tier: 'plus' });

  await importBooks(store, readDrafts('Title,Status\nEmma,read\nKim,'));

  expect(await readShelves(services)).toEqual(['My shelf: 0 Kim', 'Read: 0 Emma']);
});

test('on the free tier every book goes to the end of the one shelf', async () => {
  const { store, services } = await createLoadedStore({ books: createBooks(['A']) });

  await importBooks(store, readDrafts(FILE_TEXT));

  expect(await readShelves(services)).toEqual(['My shelf: 0 A, 1 Emma, 2 Walden, 3 Kim']);
});

test('books and shelves are stored in one write, without sessions', async () => {
  const { store, services } = await createLoadedStore({ tier: 'plus' });

  await importBooks(store, readDrafts(FILE_TEXT));

  expect(services.storage.writtenKeys.map((keys) => keys.sort())).toEqual([['books', 'shelves']]);
});

test('of two concurrent imports of one file the second adds nothing', async () => {
  const { store } = await createLoadedStore({ tier: 'plus' });

  const results = await Promise.all([
    importBooks(store, readDrafts(FILE_TEXT)),
    importBooks(store, readDrafts(FILE_TEXT)),
  ]);

  expect(results.map((bookIds) => bookIds.length)).toEqual([3, 0]);
});

test('an import that would exceed the free limit adds nothing', async () => {
  const { store, services } = await createLoadedStore({ books: createNumberedBooks(23) });

  await expect(importBooks(store, readDrafts(FILE_TEXT))).rejects.toThrow(TierLimitError);

  expect(services.storage.writtenKeys).toEqual([]);
});

test('duplicates do not count towards the free limit', async () => {
  const { store } = await createLoadedStore({
    books: [...createNumberedBooks(22), ...createBooks(['Emma'])],
  });

  await importBooks(store, readDrafts(FILE_TEXT));

  expect(store.getState().library.books).toHaveLength(25);
});
