import { DEFAULT_SETTINGS } from '@/logic/default-library';
import { describeLibraryReset, isResetConfirmed } from '@/logic/library-reset';
import { deleteAllData } from '@/state/settings-actions';
import {
  createBooks,
  createLibrary,
  createLoadedStore,
  createQuote,
  createSession,
  NOW,
  readStoredLibrary,
  TWO_SHELVES,
} from '../../support/library';

const TABLES = {
  shelves: TWO_SHELVES,
  books: createBooks(['A', 'B']),
  sessions: [
    createSession({ id: 'open', bookId: 'A', state: 'paused', endedAt: null, endPage: null }),
  ],
  quotes: [createQuote({ id: 'quote-1', bookId: 'A' })],
  checkpoint: { sessionId: 'open', checkpointAt: NOW },
};

describe('deleteAllData', () => {
  test('leaves one empty shelf and no open session', async () => {
    const { services, store } = await createLoadedStore(TABLES);

    await deleteAllData(store);

    expect(await readStoredLibrary(services)).toMatchObject({
      shelves: [{ name: 'My shelf', order: 0 }],
      books: [],
      sessions: [],
      quotes: [],
      checkpoint: null,
    });
  });

  test('resets every setting except the two entitlement fields', async () => {
    const { services, store } = await createLoadedStore({
      tier: 'plus',
      settings: { ...DEFAULT_SETTINGS, themeId: 'midnight', soundOn: false, hapticsOn: false },
    });
    services.clock.advanceClock(60_000);

    await deleteAllData(store);

    expect((await readStoredLibrary(services)).settings).toEqual({
      themeId: 'light-walnut',
      soundOn: true,
      hapticsOn: true,
      entitlementCache: true,
      entitlementCheckedAt: NOW,
    });
  });

  test('removes overflow keys', async () => {
    const quotes = Array.from({ length: 1100 }, (_, index) =>
      createQuote({ id: `quote-${index}`, bookId: 'A', text: 'x'.repeat(1000) }),
    );
    const { services, store } = await createLoadedStore({ ...TABLES, quotes });
    expect(await services.storage.getAllKeys()).toContain('quotes.1');

    await deleteAllData(store);

    expect(await services.storage.getAllKeys()).not.toContain('quotes.1');
  });

  test('writes in one transaction', async () => {
    const { services, store } = await createLoadedStore(TABLES);

    await deleteAllData(store);

    expect(services.storage.writtenKeys).toHaveLength(1);
  });
});

test.each([
  ['DELETE', true],
  ['DELETE ', true],
  ['delete', false],
  ['DELET', false],
  ['DELETE ALL', false],
  ['', false],
])('isResetConfirmed(%j) is %s', (input, expectedResult) => {
  expect(isResetConfirmed(input)).toBe(expectedResult);
});

describe('describeLibraryReset', () => {
  test('counts books, sessions and quotes', () => {
    expect(describeLibraryReset(createLibrary(TABLES))).toBe(
      'This deletes 2 books, 1 session, 1 quote, your shelves and your settings. It can’t be undone.',
    );
  });

  test('omits empty tables', () => {
    expect(describeLibraryReset(createLibrary())).toBe(
      'This deletes your shelves and your settings. It can’t be undone.',
    );
  });
});
