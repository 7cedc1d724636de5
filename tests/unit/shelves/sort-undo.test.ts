import { deleteBooks, saveBookMove, saveCurrentPage } from '@/state/book-actions';
import { deleteShelf, saveShelfSort, undoShelfSort } from '@/state/shelf-actions';
import { createBooks, createLoadedStore, getShelfTitles, TWO_SHELVES } from '../../support/library';

/** Sorts C, A, B on the first shelf by title. X is on the second shelf. */
async function createSortedStore() {
  const { store, services } = await createLoadedStore({
    shelves: TWO_SHELVES,
    books: [...createBooks(['C', 'A', 'B']), ...createBooks(['X'], { shelfId: 'shelf-2' })],
  });
  const previousBookIds = await saveShelfSort(store, 'shelf-1', 'title');

  async function undoSort() {
    await undoShelfSort(store, 'shelf-1', previousBookIds);
    return store.getState().library;
  }
  return { store, services, undoSort };
}

test('sorting a sorted shelf resolves null and writes nothing', async () => {
  const { store, services } = await createSortedStore();
  services.storage.writtenKeys = [];

  expect(await saveShelfSort(store, 'shelf-1', 'title')).toBeNull();
  expect(services.storage.writtenKeys).toEqual([]);
});

test('undo restores the previous order', async () => {
  const { undoSort } = await createSortedStore();

  expect(getShelfTitles(await undoSort())).toEqual(['C', 'A', 'B']);
});

test('undo leaves no gap for a book deleted after the sort', async () => {
  const { store, undoSort } = await createSortedStore();
  await deleteBooks(store, ['A', 'X']);

  expect((await undoSort()).books).toMatchObject([
    { title: 'C', position: 0 },
    { title: 'B', position: 1 },
  ]);
});

test('undo does not bring back a book moved to another shelf', async () => {
  const { store, undoSort } = await createSortedStore();
  await saveBookMove(store, ['A'], { shelfId: 'shelf-2', index: 0 });

  const library = await undoSort();

  expect(getShelfTitles(library)).toEqual(['C', 'B']);
  expect(getShelfTitles(library, 'shelf-2')).toEqual(['A', 'X']);
});

test('undo keeps the position of a book that arrived after the sort', async () => {
  const { store, undoSort } = await createSortedStore();
  await saveBookMove(store, ['X'], { shelfId: 'shelf-1', index: 1 });

  expect(getShelfTitles(await undoSort())).toEqual(['C', 'X', 'A', 'B']);
});

test('undo keeps an edit made after the sort', async () => {
  const { store, undoSort } = await createSortedStore();
  await saveCurrentPage(store, 'C', 40);

  expect((await undoSort()).books[0]).toMatchObject({ title: 'C', position: 0, currentPage: 40 });
});

test('undo changes nothing after the shelf was deleted', async () => {
  const { store, undoSort } = await createSortedStore();
  await deleteShelf(store, 'shelf-1', 'shelf-2');

  expect(getShelfTitles(await undoSort(), 'shelf-2')).toEqual(['X', 'A', 'B', 'C']);
});
