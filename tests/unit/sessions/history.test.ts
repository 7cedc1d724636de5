import {
  describeSessionPages,
  describeSessionStart,
  estimateMinutesLeft,
  getBookSessions,
} from '@/logic/sessions/history';
import { createBook } from '../../support/library';
import { BOOK_ID, createPausedSession, createSessionAt } from '../../support/sessions';

test('getBookSessions returns only the book’s saved sessions, latest first', () => {
  const sessions = [
    createSessionAt('2027-01-05T08:00'),
    createSessionAt('2027-01-07T08:00'),
    createSessionAt('2027-01-02T08:00'),
    createSessionAt('2027-01-06T08:00', { bookId: 'Emma' }),
    createSessionAt('2027-01-06T09:00', { state: 'discarded' }),
    createPausedSession(),
  ];

  expect(getBookSessions(sessions, BOOK_ID).map(({ localDate }) => localDate)).toEqual([
    '2027-01-07',
    '2027-01-05',
    '2027-01-02',
  ]);
});

test.each([
  { currentPage: 40, pagesRead: 9, expectedMinutes: null },
  { currentPage: 40, pagesRead: 10, expectedMinutes: 260 },
  { currentPage: 42, pagesRead: 10, expectedMinutes: 260 },
  { currentPage: 258, pagesRead: 10, expectedMinutes: 42 },
  { currentPage: 299, pagesRead: 100, expectedMinutes: 1 },
  { currentPage: 300, pagesRead: 10, expectedMinutes: null },
])(
  'estimateMinutesLeft on page $currentPage of 300 after $pagesRead pages in 10 minutes is $expectedMinutes',
  ({ currentPage, pagesRead, expectedMinutes }) => {
    const sessions = [createSessionAt('2027-01-07T08:00', { endPage: pagesRead })];

    expect(estimateMinutesLeft(createBook({ currentPage }), sessions)).toBe(expectedMinutes);
  },
);

test.each([
  ['2027-01-08T07:05', 'Today, 07:05'],
  ['2027-01-07T21:40', 'Yesterday, 21:40'],
  ['2027-01-02T07:55', 'Saturday, 07:55'],
  ['2027-01-01T07:55', '1 Jan, 07:55'],
  ['2026-12-31T07:55', '31 Dec 2026, 07:55'],
])('describeSessionStart for %s is "%s"', (localTime, expectedText) => {
  expect(describeSessionStart(createSessionAt(localTime), '2027-01-08')).toBe(expectedText);
});

test('describeSessionStart omits the time of a session added manually', () => {
  const session = createSessionAt('2027-01-07T23:59', { endedAt: null });

  expect(describeSessionStart(session, '2027-01-08')).toBe('Yesterday');
});

test.each([
  [981, 1012, 'Pages 981–1,012'],
  [40, 40, 'Stayed on page 40'],
])('describeSessionPages from %i to %i is "%s"', (startPage, endPage, expectedText) => {
  const session = createSessionAt('2027-01-07T08:00', { startPage, endPage });

  expect(describeSessionPages(session)).toBe(expectedText);
});
