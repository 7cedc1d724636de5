import { addShelf, deleteShelf, renameShelf, saveShelfMove } from '@/state/shelf-actions';
import { DAY_MS } from '../../support/durations';
import {
  createBooks,
  createLoadedStore,
  createShelf,
  getShelfTitles,
  NOW,
  readStoredLibrary,
  TWO_SHELVES,
} from '../../support/library';

const THREE_SHELVES = [...TWO_SHELVES, createShelf({ id: 'shelf-3', name: 'Book club' })];
const NEW_SHELF = { id: 'new-shelf', name: 'Poetry' };
const books = [...createBooks(['A', 'B']), ...createBooks(['C', 'D'], { shelfId: 'shelf-2' })];

describe('addShelf', () => {
  test('appends the shelf on Plus', async () => {
    const { store, services } = await createLoadedStore({ tier: 'plus' });

    await addShelf(store, NEW_SHELF);

    expect((await readStoredLibrary(services)).shelves).toMatchObject([
      { name: 'My shelf', order: 0 },
      { id: 'new-shelf', name: 'Poetry', order: 1, createdAt: NOW },
    ]);
  });

  test('adds one shelf when called twice with the same id', async () => {
    const { store } = await createLoadedStore({ tier: 'plus' });

    await Promise.all([addShelf(store, NEW_SHELF), addShelf(store, NEW_SHELF)]);

    expect(store.getState().library.shelves).toHaveLength(2);
  });

  test('rejects on the free tier and writes nothing', async () => {
    const { store, services } = await createLoadedStore({ tier: 'free' });

    await expect(addShelf(store, NEW_SHELF)).rejects.toMatchObject({ feature: 'shelves' });
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('rejects when the entitlement cache expired after launch', async () => {
    const { store, services } = await createLoadedStore({ tier: 'plus', shelves: TWO_SHELVES });
    services.clock.advanceClock(8 * DAY_MS);

    await expect(addShelf(store, NEW_SHELF)).rejects.toMatchObject({ feature: 'shelves' });
  });
});

describe.each(['plus', 'free'] as const)('with several shelves on tier %s', (tier) => {
  const createStore = () => createLoadedStore({ tier, shelves: THREE_SHELVES, books });

  test('renameShelf changes only the name', async () => {
    const { store, services } = await createStore();

    await renameShelf(store, { id: 'shelf-2', name: 'Someday' });

    expect((await readStoredLibrary(services)).shelves[1]).toEqual({
      ...TWO_SHELVES[1],
      name: 'Someday',
    });
  });

  test('saveShelfMove stores the shelves sorted, with order 0..count−1', async () => {
    const { store, services } = await createStore();

    await saveShelfMove(store, 'shelf-3', 0);

    expect((await readStoredLibrary(services)).shelves).toMatchObject([
      { name: 'Book club', order: 0 },
      { name: 'Favourites', order: 1 },
      { name: 'Up next', order: 2 },
    ]);
  });

  test('deleteShelf of [C, D] into [A, B] gives A, B, C, D at positions 0–3', async () => {
    const { store, services } = await createStore();

    await deleteShelf(store, 'shelf-2', 'shelf-1');

    expect((await readStoredLibrary(services)).books).toMatchObject([
      { title: 'A', shelfId: 'shelf-1', position: 0 },
      { title: 'B', shelfId: 'shelf-1', position: 1 },
      { title: 'C', shelfId: 'shelf-1', position: 2 },
      { title: 'D', shelfId: 'shelf-1', position: 3 },
    ]);
  });
});

describe('deleteShelf', () => {
  const createStore = () => createLoadedStore({ shelves: THREE_SHELVES, books });

  test('renumbers the remaining shelves', async () => {
    const { store } = await createStore();

    await deleteShelf(store, 'shelf-1', 'shelf-3');

    expect(store.getState().library.shelves).toMatchObject([
      { name: 'Up next', order: 0 },
      { name: 'Book club', order: 1 },
    ]);
  });

  test('writes the books and the shelves in one transaction', async () => {
    const { store, services } = await createStore();

    await deleteShelf(store, 'shelf-2', 'shelf-1');

    expect(services.storage.writtenKeys).toEqual([['books', 'shelves']]);
  });

  test('needs no destination for an empty shelf, and writes no book', async () => {
    const { store, services } = await createStore();

    await deleteShelf(store, 'shelf-3', null);

    expect(services.storage.writtenKeys).toEqual([['shelves']]);
  });

  test.each([
    [null, 'destinationId must be another shelf'],
    ['shelf-2', 'destinationId must be another shelf'],
    ['unknown-shelf', 'no record has id "unknown-shelf"'],
  ])('rejects destinationId %p for a shelf with books', async (destinationId, expectedMessage) => {
    const { store } = await createStore();

    await expect(deleteShelf(store, 'shelf-2', destinationId)).rejects.toThrow(expectedMessage);
    expect(getShelfTitles(store.getState().library, 'shelf-2')).toEqual(['C', 'D']);
  });

  test('rejects the last shelf', async () => {
    const { store } = await createLoadedStore({ tier: 'plus' });

    await expect(deleteShelf(store, 'shelf-1', null)).rejects.toThrow(
      'shelfId "shelf-1" is the only shelf',
    );
  });
});
