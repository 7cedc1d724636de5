import { getScaleMaximum, getSelectedDay } from '@/logic/stats/chart';
import { computeReadingStats, getFinishedBooks } from '@/logic/stats/reading-stats';
import { createBook } from '../../support/library';
import { createPausedSession, createSessionAt } from '../../support/sessions';

/** A Friday. */
const TODAY = '2027-01-08';

test('the week starts on Monday and the month on its first day', () => {
  const sessions = ['2026-12-31', '2027-01-01', '2027-01-03', '2027-01-04', TODAY].map((date) =>
    createSessionAt(`${date}T08:00`, { startPage: 40, endPage: 47 }),
  );

  expect(computeReadingStats(sessions, TODAY)).toMatchObject({
    week: { minutes: 20, pages: 14 },
    month: { minutes: 40, pages: 28 },
    allTime: { minutes: 50, pages: 35 },
  });
});

test('seven sessions of 1,799 seconds are 209 minutes', () => {
  const sessions = Array(7).fill(createSessionAt(`${TODAY}T08:00`, { activeSeconds: 1799 }));

  expect(computeReadingStats(sessions, TODAY).allTime.minutes).toBe(209);
});

test('open and discarded sessions do not count', () => {
  const sessions = [
    createSessionAt(`${TODAY}T08:00`, { state: 'discarded' }),
    createPausedSession(),
  ];

  expect(computeReadingStats(sessions, TODAY)).toMatchObject({
    sessionCount: 0,
    allTime: { minutes: 0, pages: 0 },
  });
});

test('days are today and the 29 days before', () => {
  const sessions = ['2026-12-09T08:00', '2026-12-10T08:00', `${TODAY}T08:00`, `${TODAY}T09:00`].map(
    (localTime) => createSessionAt(localTime),
  );

  const { days } = computeReadingStats(sessions, TODAY);

  expect(days).toHaveLength(30);
  expect([days[0], days[1], days[29]]).toEqual([
    { localDate: '2026-12-10', minutes: 10, pages: 10 },
    { localDate: '2026-12-11', minutes: 0, pages: 0 },
    { localDate: '2027-01-08', minutes: 20, pages: 20 },
  ]);
});

test('getFinishedBooks returns every book ever finished, latest first', () => {
  const books = [
    createBook({ title: 'Restarted', currentPage: 12, finishedAt: 1000 }),
    createBook({ title: 'Unfinished', currentPage: 299 }),
    createBook({ title: 'Finished', currentPage: 300, finishedAt: 2000 }),
  ];

  expect(getFinishedBooks(books).map((book) => book.title)).toEqual(['Finished', 'Restarted']);
});

test.each([
  [0, 10],
  [60, 60],
  [61, 80],
  [121, 180],
])('getScaleMaximum for a longest day of %i minutes is %i', (minutes, expectedMaximum) => {
  expect(getScaleMaximum([{ localDate: TODAY, minutes, pages: 0 }])).toBe(expectedMaximum);
});

test.each([
  ['the selected date', '2027-01-05', '2026-12-25', '2026-12-25'],
  ['the last day with reading by default', '2027-01-05', undefined, '2027-01-05'],
  ['today when no day has reading', '2026-01-05', undefined, TODAY],
])('getSelectedDay returns %s', (_title, sessionDate, selectedDate, expectedDate) => {
  const { days } = computeReadingStats([createSessionAt(`${sessionDate}T08:00`)], TODAY);

  expect(getSelectedDay(days, selectedDate).localDate).toBe(expectedDate);
});
