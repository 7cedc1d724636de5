/** @jest-environment ./tests/support/time-zone-environment.ts */
import { createMonthGrid } from '@/logic/calendar';
import { addLocalDays, getLocalDate, getWeekEndTime } from '@/logic/local-date';
import { describeSessionStart } from '@/logic/sessions/history';
import {
  completeOpenSession,
  createOpenSession,
  stopOpenSession,
} from '@/logic/sessions/open-session';
import { computeReadingStats } from '@/logic/stats/reading-stats';
import { createBook, createLibrary } from '../../support/library';
import { BOOK_ID } from '../../support/sessions';

/** Times without an offset are in the current time zone. */
function recordSession(startTime: string, endTime: string) {
  const library = createLibrary({ books: [createBook()] });
  const started = createOpenSession(library, { id: 'a', bookId: BOOK_ID }, Date.parse(startTime));
  const stopped = stopOpenSession(started, Date.parse(endTime));
  const result = { endPage: 10, minutes: stopped.sessions[0].activeSeconds / 60 };
  return completeOpenSession(stopped, result, Date.parse(endTime)).sessions[0];
}

function computeStatsAt(session, time: string) {
  return computeReadingStats([session], getLocalDate(Date.parse(time)));
}

describe.each([
  ['America/New_York', '2027-01-11T05:00Z'],
  ['Europe/Berlin', '2027-01-10T23:00Z'],
  ['America/Sao_Paulo', '2027-01-11T03:00Z'],
  ['Asia/Tokyo', '2027-01-10T15:00Z'],
])('in %s', (timeZone, expectedWeekEnd) => {
  beforeEach(() => setTimeZone(timeZone));

  test('the week ends at local midnight before Monday', () => {
    expect(getWeekEndTime('2027-01-10')).toBe(Date.parse(expectedWeekEnd));
  });

  test('23:40 to 00:20 is 40 minutes on the first day', () => {
    const session = recordSession('2027-01-07T23:40', '2027-01-08T00:20');

    expect(computeStatsAt(session, '2027-01-08T00:30').days.slice(-2)).toMatchObject([
      { localDate: '2027-01-07', minutes: 40 },
      { localDate: '2027-01-08', minutes: 0 },
    ]);
  });

  test.each([
    ['2027-01-31T23:59', 30],
    ['2027-02-01T00:00', 0],
  ])('at %s, Sunday 31 January gives the week and the month %i minutes', (time, minutes) => {
    const session = recordSession('2027-01-31T22:00', '2027-01-31T22:30');

    expect(computeStatsAt(session, time)).toMatchObject({ week: { minutes }, month: { minutes } });
  });
});

// São Paulo last observed daylight saving in 2018–2019, and changed its clocks at midnight.
describe.each([
  ['America/New_York', '2027-03-14', '2027-02-19', '2027-03-20', '2027-03-15T04:00Z', 300],
  ['America/New_York', '2027-11-07', '2027-10-12', '2027-11-10', '2027-11-08T05:00Z', 420],
  ['Europe/Berlin', '2027-03-28', '2027-03-02', '2027-03-31', '2027-03-28T22:00Z', 300],
  ['Europe/Berlin', '2027-10-31', '2027-10-07', '2027-11-05', '2027-10-31T23:00Z', 420],
  ['America/Sao_Paulo', '2018-11-04', '2018-10-12', '2018-11-10', '2018-11-05T02:00Z', 300],
  ['America/Sao_Paulo', '2019-02-17', '2019-01-22', '2019-02-20', '2019-02-18T03:00Z', 420],
])(
  'across the clock change in %s on %s',
  (timeZone, changeDate, expectedFirstDate, today, expectedWeekEnd, expectedMinutes) => {
    beforeEach(() => setTimeZone(timeZone));

    test('the chart has 30 distinct days', () => {
      const dates = computeReadingStats([], today).days.map((day) => day.localDate);

      expect([new Set(dates).size, dates[0], dates[29]]).toEqual([30, expectedFirstDate, today]);
    });

    test('the week ends at local midnight', () => {
      expect(getWeekEndTime(changeDate)).toBe(Date.parse(expectedWeekEnd));
    });

    test('a session from 22:00 to 04:00 counts the elapsed time', () => {
      const session = recordSession(`${addLocalDays(changeDate, -1)}T22:00`, `${changeDate}T04:00`);

      expect(computeReadingStats([session], today).allTime.minutes).toBe(expectedMinutes);
    });

    test('the calendar shows the date once, as a Sunday', () => {
      const weeks = createMonthGrid(changeDate).filter((week) => week.includes(changeDate));

      expect(weeks.map((week) => week.indexOf(changeDate))).toEqual([6]);
    });
  },
);

describe('after a flight from New York to Tokyo', () => {
  function recordSessionBeforeFlight() {
    setTimeZone('America/New_York');
    const session = recordSession('2027-01-31T22:00', '2027-01-31T22:30');
    setTimeZone('Asia/Tokyo');
    return session;
  }

  test('Sunday 31 January 22:00 stays on 31 January', () => {
    const stats = computeStatsAt(recordSessionBeforeFlight(), '2027-02-02T09:00');

    expect(stats.days[27]).toEqual({ localDate: '2027-01-31', minutes: 30, pages: 10 });
    expect(stats).toMatchObject({ week: { minutes: 0 }, month: { minutes: 0 } });
  });

  test('the history omits a time of day that belongs to another date', () => {
    expect(describeSessionStart(recordSessionBeforeFlight(), '2027-02-02')).toBe('Sunday');
  });
});
