import { addQuote, deleteQuote, editQuote } from '@/state/quote-actions';
import {
  createBook,
  createLoadedStore,
  createQuote,
  NOW,
  readStoredLibrary,
} from '../../support/library';

const books = [createBook({ title: 'Emma' })];
const fields = { id: 'quote-1', bookId: 'Emma', text: 'Badly done.', page: 12 };
const storedQuote = createQuote({ ...fields, createdAt: 5 });

test('addQuote stores the quote with the current time', async () => {
  const { services, store } = await createLoadedStore({ tier: 'plus', books });

  await addQuote(store, fields);

  expect((await readStoredLibrary(services)).quotes).toEqual([{ ...fields, createdAt: NOW }]);
});

test('addQuote called twice with one id stores one quote', async () => {
  const { store } = await createLoadedStore({ tier: 'plus', books });

  await Promise.all([addQuote(store, fields), addQuote(store, fields)]);

  expect(store.getState().library.quotes).toHaveLength(1);
});

test('addQuote rejects on the free tier', async () => {
  const { store } = await createLoadedStore({ tier: 'free', books });

  await expect(addQuote(store, fields)).rejects.toMatchObject({ feature: 'quotes' });
});

test('addQuote rejects an unknown bookId', async () => {
  const { store } = await createLoadedStore({ tier: 'plus' });

  await expect(addQuote(store, fields)).rejects.toThrow('no record has id "Emma"');
});

test('editQuote changes only the text and the page, also on the free tier', async () => {
  const { store } = await createLoadedStore({ tier: 'free', books, quotes: [storedQuote] });

  await editQuote(store, 'quote-1', { text: 'Well done.', page: null });

  expect(store.getState().library.quotes).toEqual([
    { id: 'quote-1', bookId: 'Emma', text: 'Well done.', page: null, createdAt: 5 },
  ]);
});

test('deleteQuote removes only that quote, also on the free tier', async () => {
  const otherQuote = createQuote({ id: 'quote-2', bookId: 'Emma' });
  const { store } = await createLoadedStore({
    tier: 'free',
    books,
    quotes: [storedQuote, otherQuote],
  });

  await deleteQuote(store, 'quote-1');

  expect(store.getState().library.quotes).toEqual([otherQuote]);
});
