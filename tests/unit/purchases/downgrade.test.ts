import { DEFAULT_SETTINGS } from '@/logic/default-library';
import { getRecord } from '@/logic/records';
import { TierLimitError } from '@/logic/tier-limits';
import { addBook, deleteBooks, editBook, saveBookMove } from '@/state/book-actions';
import { checkEntitlement } from '@/state/purchase-actions';
import { saveTheme } from '@/state/settings-actions';
import {
  createBook,
  createLoadedStore,
  createNumberedBooks,
  createQuote,
  createSession,
  getShelfTitles,
  readStoredLibrary,
  TWO_SHELVES,
} from '../../support/library';

async function createLapsedStore(bookCount = 600) {
  const { services, store } = await createLoadedStore({
    tier: 'plus',
    shelves: TWO_SHELVES,
    books: createNumberedBooks(bookCount),
    sessions: [createSession({ id: 'session-1', bookId: 'Book 1' })],
    quotes: [createQuote({ id: 'quote-1', bookId: 'Book 1' })],
    settings: { ...DEFAULT_SETTINGS, themeId: 'midnight' },
  });
  const libraryBeforeLapse = store.getState().library;
  services.purchases.isEntitled = false;
  await checkEntitlement(store, services.purchases);
  return { services, store, libraryBeforeLapse };
}

test('a lapse changes no stored value except entitlementCache', async () => {
  const { services, libraryBeforeLapse } = await createLapsedStore();

  expect(await readStoredLibrary(services)).toEqual({
    ...libraryBeforeLapse,
    settings: { ...libraryBeforeLapse.settings, entitlementCache: false },
  });
});

describe('after a lapse', () => {
  test('book 600 can be edited', async () => {
    const { store } = await createLapsedStore();
    const book = getRecord(store.getState().library.books, 'Book 600');

    await editBook(store, { ...book, title: 'Emma' });

    expect(getShelfTitles(store.getState().library)[599]).toBe('Emma');
  });

  test('a book can be moved to an extra shelf', async () => {
    const { store } = await createLapsedStore();

    await saveBookMove(store, ['Book 600'], { shelfId: 'shelf-2', index: 0 });

    expect(getShelfTitles(store.getState().library, 'shelf-2')).toEqual(['Book 600']);
  });

  test('a book can be deleted', async () => {
    const { store } = await createLapsedStore();

    await deleteBooks(store, ['Book 600']);

    expect(store.getState().library.books).toHaveLength(599);
  });

  test('a book beyond the free limit cannot be added', async () => {
    const { store } = await createLapsedStore();

    await expect(addBook(store, createBook())).rejects.toThrow(new TierLimitError('books'));
  });

  test('a book can be added once deletions leave fewer than 25', async () => {
    const { store } = await createLapsedStore(26);
    await deleteBooks(store, ['Book 25', 'Book 26']);

    await addBook(store, createBook());

    expect(store.getState().library.books).toHaveLength(25);
  });

  test('a Plus theme cannot be saved', async () => {
    const { store } = await createLapsedStore();

    await expect(saveTheme(store, 'seaside')).rejects.toThrow(new TierLimitError('themes'));
  });

  test('a free theme replaces the stored Plus theme', async () => {
    const { store } = await createLapsedStore();

    await saveTheme(store, 'cottage-green');

    expect(store.getState().library.settings.themeId).toBe('cottage-green');
  });
});
