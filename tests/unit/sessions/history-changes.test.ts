import { getBookSessions } from '@/logic/sessions/history';
import {
  appendPastSession,
  applySessionDetails,
  describeSessionRemoval,
  removeSession,
} from '@/logic/sessions/history-changes';
import type { Book } from '@/schemas/book';
import { addPastSession, deleteSession, editSession } from '@/state/session-actions';
import { createBook, createLibrary, createLoadedStore, NOW } from '../../support/library';
import { BOOK_ID, createPausedSession, createSessionAt } from '../../support/sessions';

const EARLIER = createSessionAt('2027-01-05T21:00', { startPage: 0, endPage: 20 });
const LATEST = createSessionAt('2027-01-07T21:00', {
  startPage: 25,
  endPage: 40,
  activeSeconds: 659,
});
const LATEST_DETAILS = {
  id: LATEST.id,
  bookId: BOOK_ID,
  localDate: '2027-01-07',
  minutes: 10,
  startPage: 25,
  endPage: 40,
};
const NEW_DETAILS = { ...LATEST_DETAILS, id: 'new', minutes: 30, startPage: 40, endPage: 60 };

function createLog(bookFields: Partial<Book> = {}, sessions = [EARLIER, LATEST]) {
  return createLibrary({ books: [createBook({ currentPage: 40, ...bookFields })], sessions });
}

describe('appendPastSession', () => {
  test('stores a saved session without a measured end', () => {
    const { sessions } = appendPastSession(createLog(), NEW_DETAILS, NOW);

    expect(sessions[2]).toMatchObject({
      state: 'saved',
      localDate: '2027-01-07',
      activeSeconds: 1800,
      endedAt: null,
    });
  });

  test.each([
    ['as the latest session', {}, 60],
    ['before the latest session', { localDate: '2027-01-06' }, 40],
    ['as the latest, on earlier pages', { localDate: '2027-01-08', startPage: 5, endPage: 9 }, 40],
  ])('%s leaves the expected currentPage', (_title, changes, expectedPage) => {
    const { books } = appendPastSession(createLog(), { ...NEW_DETAILS, ...changes }, NOW);

    expect(books).toMatchObject([{ currentPage: expectedPage }]);
  });

  test('leaves currentPage while the book has an open session', () => {
    const { books } = appendPastSession(createLog({}, [createPausedSession()]), NEW_DETAILS, NOW);

    expect(books).toMatchObject([{ currentPage: 40 }]);
  });

  test('orders the session before one of the same date on later pages', () => {
    const details = { ...NEW_DETAILS, startPage: 20, endPage: 25 };

    const { sessions } = appendPastSession(createLog(), details, NOW);

    expect(getBookSessions(sessions, BOOK_ID).map(({ endPage }) => endPage)).toEqual([40, 25, 20]);
  });

  test('finishes the book on the date of the session', () => {
    const { books } = appendPastSession(createLog(), { ...NEW_DETAILS, endPage: 300 }, NOW);

    expect(new Date(books[0].finishedAt).toDateString()).toBe('Thu Jan 07 2027');
  });

  test('rejects an endPage above pageCount', () => {
    expect(() => appendPastSession(createLog(), { ...NEW_DETAILS, endPage: 301 }, NOW)).toThrow(
      'endPage 301 exceeds maxPage 300',
    );
  });
});

describe('applySessionDetails', () => {
  test.each([
    { currentPage: 40, endPage: 55, expectedPage: 55 },
    { currentPage: 40, endPage: 30, expectedPage: 30 },
    { currentPage: 200, endPage: 55, expectedPage: 200 },
    { currentPage: 0, endPage: 40, expectedPage: 0 },
  ])(
    'endPage $endPage for the latest session takes currentPage $currentPage to $expectedPage',
    ({ currentPage, endPage, expectedPage }) => {
      const log = createLog({ currentPage });

      const { books } = applySessionDetails(log, { ...LATEST_DETAILS, endPage }, NOW);

      expect(books).toMatchObject([{ currentPage: expectedPage }]);
    },
  );

  test('leaves currentPage for an earlier session', () => {
    const details = { ...LATEST_DETAILS, id: EARLIER.id, localDate: '2027-01-05', endPage: 90 };

    expect(applySessionDetails(createLog(), details, NOW).books).toMatchObject([
      { currentPage: 40 },
    ]);
  });

  test.each([
    [10, 659],
    [11, 660],
  ])('with %i minutes for a session of 659 s stores %i s', (minutes, expectedSeconds) => {
    const { sessions } = applySessionDetails(createLog(), { ...LATEST_DETAILS, minutes }, NOW);

    expect(sessions[1]).toEqual({ ...LATEST, activeSeconds: expectedSeconds });
  });

  test('reorders the history for a changed date', () => {
    const details = { ...LATEST_DETAILS, localDate: '2026-12-31' };

    const { sessions } = applySessionDetails(createLog(), details, NOW);

    expect(getBookSessions(sessions, BOOK_ID).map(({ localDate }) => localDate)).toEqual([
      '2027-01-05',
      '2026-12-31',
    ]);
  });

  test('limits currentPage to a pageCount that is now below the session’s pages', () => {
    const log = createLog({ pageCount: 30, currentPage: 30 });

    const { books } = applySessionDetails(log, { ...LATEST_DETAILS, endPage: 35 }, NOW);

    expect(books).toMatchObject([{ currentPage: 30 }]);
  });
});

describe('removeSession', () => {
  test.each([
    ['the latest session returns to its startPage', LATEST, 40, 25],
    ['the latest session leaves a page set manually', LATEST, 200, 200],
    ['an earlier session leaves currentPage', EARLIER, 20, 20],
  ])('of %s', (_title, session, currentPage, expectedPage) => {
    const { books } = removeSession(createLog({ currentPage }), session.id, NOW);

    expect(books).toMatchObject([{ currentPage: expectedPage }]);
  });

  test('of the session that finished the book clears finishedAt', () => {
    const { books } = removeSession(createLog({ pageCount: 40, finishedAt: NOW }), LATEST.id, NOW);

    expect(books).toMatchObject([{ finishedAt: null }]);
  });

  test('is described with the page that the book returns to', () => {
    expect(describeSessionRemoval(createLog(), LATEST)).toBe(
      'Its minutes and pages leave your stats, and the book goes back to page 25. This can’t be undone.',
    );
  });
});

test('addPastSession called twice with one id adds one session', async () => {
  const { store } = await createLoadedStore({ ...createLog(), tier: 'plus' });

  await Promise.all([addPastSession(store, NEW_DETAILS), addPastSession(store, NEW_DETAILS)]);

  expect(store.getState().library.sessions).toHaveLength(3);
});

describe('after a lapse', () => {
  test('addPastSession rejects', async () => {
    const { store } = await createLoadedStore(createLog());

    await expect(addPastSession(store, NEW_DETAILS)).rejects.toMatchObject({ feature: 'sessions' });
  });

  test('editSession stores the changed minutes', async () => {
    const { store } = await createLoadedStore(createLog());

    await editSession(store, { ...LATEST_DETAILS, minutes: 20 });

    expect(store.getState().library.sessions[1].activeSeconds).toBe(1200);
  });

  test('deleteSession removes the session', async () => {
    const { store } = await createLoadedStore(createLog());

    await deleteSession(store, LATEST.id);

    expect(store.getState().library.sessions).toEqual([EARLIER]);
  });
});
