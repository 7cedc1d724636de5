import { needsDurationConfirmation } from '@/logic/sessions/open-session';
import { computeReadingStats, getFinishedBooks } from '@/logic/stats/reading-stats';
import { saveCurrentPage, savePageCount } from '@/state/book-actions';
import {
  discardSession,
  pauseSession,
  resumeSession,
  saveSession,
  startSession,
  stopSession,
} from '@/state/session-actions';
import { MINUTE_MS } from '../../support/durations';
import { createBook, createLoadedStore, NOW, type DeviceOptions } from '../../support/library';
import { BOOK_ID, createPausedSession, READER_DEVICE } from '../../support/sessions';

async function runSession(durationMs: number, options?: DeviceOptions) {
  const { store, services } = await createLoadedStore({ ...READER_DEVICE, ...options });
  await startSession(store, BOOK_ID);
  services.clock.advanceClock(durationMs);
  return { store, clock: services.clock };
}

function loadPausedSession(options?: DeviceOptions) {
  return createLoadedStore({ ...READER_DEVICE, sessions: [createPausedSession()], ...options });
}

describe('startSession', () => {
  test('starts running from the current page', async () => {
    const { store } = await runSession(0);

    expect(store.getState().library.sessions).toMatchObject([
      { state: 'running', startedAt: NOW, localDate: '2027-01-08', startPage: 40, endPage: null },
    ]);
  });

  test('rejects on the free tier', async () => {
    const { store } = await createLoadedStore({ ...READER_DEVICE, tier: 'free' });

    await expect(startSession(store, BOOK_ID)).rejects.toMatchObject({ feature: 'sessions' });
  });

  test('called twice at once creates one session', async () => {
    const { store } = await createLoadedStore(READER_DEVICE);

    await Promise.all([startSession(store, BOOK_ID), startSession(store, BOOK_ID)]);

    expect(store.getState().library.sessions).toHaveLength(1);
  });

  test('rejects while another book has a paused session', async () => {
    const { store } = await loadPausedSession({
      books: [createBook(), createBook({ title: 'Emma' })],
    });

    await expect(startSession(store, 'Emma')).rejects.toThrow(
      'bookId "Moon Harbor" has an open session',
    );
  });

  test('ignores an open session whose book is missing', async () => {
    const { store } = await runSession(0, {
      sessions: [createPausedSession({ bookId: 'missing' })],
    });

    expect(store.getState().library.sessions[1]).toMatchObject({ state: 'running' });
  });

  test('restarts a finished book and keeps finishedAt', async () => {
    const { store } = await runSession(0, {
      books: [createBook({ currentPage: 300, finishedAt: 1000 })],
    });

    expect(store.getState().library).toMatchObject({
      books: [{ currentPage: 0, finishedAt: 1000 }],
      sessions: [{ startPage: 0 }],
    });
  });
});

describe('activeSeconds', () => {
  test('comes from timestamps', async () => {
    const { store } = await runSession(10 * MINUTE_MS);

    await pauseSession(store);

    expect(store.getState().library.sessions).toMatchObject([{ activeSeconds: 600 }]);
  });

  test('excludes paused time', async () => {
    const { store, clock } = await runSession(2 * MINUTE_MS);

    await pauseSession(store);
    clock.advanceClock(MINUTE_MS);
    await resumeSession(store);
    clock.advanceClock(2 * MINUTE_MS);
    await stopSession(store);

    expect(store.getState().library.sessions).toMatchObject([{ activeSeconds: 240 }]);
  });

  test('is unchanged by resuming a running session', async () => {
    const { store } = await runSession(2 * MINUTE_MS);

    await resumeSession(store);
    await pauseSession(store);

    expect(store.getState().library.sessions).toMatchObject([{ activeSeconds: 120 }]);
  });

  test('is not reduced by a clock that is set back', async () => {
    const { store, services } = await loadPausedSession();
    await resumeSession(store);

    services.clock.advanceClock(-3 * MINUTE_MS);
    await pauseSession(store);

    expect(store.getState().library.sessions).toMatchObject([{ activeSeconds: 600 }]);
  });
});

test.each([
  [59_999, 'discarded'],
  [60_000, 'paused'],
])('stopSession after %i ms leaves the session %s', async (durationMs, expectedState) => {
  const { store } = await runSession(durationMs);

  await stopSession(store);

  expect(store.getState().library.sessions).toMatchObject([{ state: expectedState }]);
});

test('discardSession leaves the current page', async () => {
  const { store } = await runSession(10 * MINUTE_MS);

  await discardSession(store);

  expect(store.getState().library).toMatchObject({
    books: [{ currentPage: 40 }],
    sessions: [{ state: 'discarded' }],
  });
});

test.each([
  [10_800, false],
  [10_801, true],
])('needsDurationConfirmation for %i seconds is %s', (activeSeconds, expected) => {
  expect(needsDurationConfirmation(createPausedSession({ activeSeconds }))).toBe(expected);
});

describe('saveSession', () => {
  test.each([
    [40, null],
    [70, null],
    [300, NOW],
  ])('sets currentPage to endPage %i and finishedAt to %s', async (endPage, finishedAt) => {
    const { store } = await loadPausedSession();

    await saveSession(store, { endPage, minutes: 10 });

    expect(store.getState().library).toMatchObject({
      books: [{ currentPage: endPage, finishedAt }],
      sessions: [{ state: 'saved', startPage: 40, endPage, endedAt: NOW }],
    });
  });

  test.each([
    [39, 'endPage 39 is below startPage 40'],
    [301, 'endPage 301 exceeds maxPage 300'],
  ])('rejects endPage %i', async (endPage, expectedMessage) => {
    const { store } = await loadPausedSession();

    await expect(saveSession(store, { endPage, minutes: 10 })).rejects.toThrow(expectedMessage);
  });

  test('called twice writes the book and the session in one transaction', async () => {
    const { store, services } = await loadPausedSession();
    const result = { endPage: 70, minutes: 10 };

    await Promise.all([saveSession(store, result), saveSession(store, result)]);

    expect(services.storage.writtenKeys).toEqual([['books', 'sessions']]);
  });

  test.each([
    [300, 18_059],
    [45, 2700],
  ])('with %i minutes for a timer of 18,059 s stores %i s', async (minutes, activeSeconds) => {
    const { store } = await loadPausedSession({
      sessions: [createPausedSession({ activeSeconds: 18_059 })],
    });

    await saveSession(store, { endPage: 70, minutes });

    expect(store.getState().library.sessions).toMatchObject([{ activeSeconds }]);
  });

  test.each([
    ['currentPage raised to 60', saveCurrentPage, 60, 40],
    ['currentPage lowered to 20', saveCurrentPage, 20, 20],
    ['pageCount lowered to 30', savePageCount, 30, 30],
  ])('after %s during the session', async (_title, saveBookChange, page, expectedStartPage) => {
    const { store } = await loadPausedSession();
    await saveBookChange(store, BOOK_ID, page);

    await saveSession(store, { endPage: page, minutes: 10 });

    expect(store.getState().library.sessions).toMatchObject([{ startPage: expectedStartPage }]);
  });

  test('works after a lapse', async () => {
    const { store } = await loadPausedSession({ tier: 'free' });

    await saveSession(store, { endPage: 70, minutes: 10 });

    expect(store.getState().library.sessions).toMatchObject([{ state: 'saved' }]);
  });
});

describe('pages read', () => {
  async function readToPage(store, endPage: number) {
    await startSession(store, BOOK_ID);
    await pauseSession(store);
    await saveSession(store, { endPage, minutes: 10 });
  }

  test('exclude a page set manually', async () => {
    const { store } = await createLoadedStore(READER_DEVICE);

    await saveCurrentPage(store, BOOK_ID, 200);
    await readToPage(store, 230);

    const { sessions } = store.getState().library;
    expect(computeReadingStats(sessions, '2027-01-08').allTime.pages).toBe(30);
  });

  test('double for a book finished twice', async () => {
    const { store } = await createLoadedStore({ tier: 'plus', books: [createBook()] });

    await readToPage(store, 300);
    await readToPage(store, 300);

    const { sessions } = store.getState().library;
    expect(computeReadingStats(sessions, '2027-01-08').allTime.pages).toBe(600);
  });

  test('twice to the last page count as one finished book', async () => {
    const { store } = await createLoadedStore({ tier: 'plus', books: [createBook()] });

    await readToPage(store, 300);
    await readToPage(store, 300);

    expect(getFinishedBooks(store.getState().library.books)).toHaveLength(1);
  });
});
