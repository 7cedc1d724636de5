import { createWidgetSnapshot } from '@/logic/widget-snapshot';
import { THEME_IDS } from '@/schemas/settings';
import { widgetSnapshotSchema } from '@/schemas/widget-snapshot';
import { THEME_PALETTES } from '@/theme/theme-palettes';
import { createBook, NOW } from '../../support/library';
import { createPausedSession, createSessionAt } from '../../support/sessions';

const INPUT = {
  books: [
    createBook({ author: 'Ada Lindqvist', currentPage: 40 }),
    createBook({ title: 'Emma', currentPage: 10, updatedAt: NOW }),
    createBook({ title: 'Kim', currentPage: 300, finishedAt: NOW, updatedAt: NOW }),
  ],
  sessions: [createSessionAt('2027-01-05T08:00', { activeSeconds: 210 * 60 })],
  tier: 'plus',
  theme: THEME_PALETTES['light-walnut'],
  now: NOW,
} as const;

test('the snapshot holds the book, the week and the theme’s colours', () => {
  expect(createWidgetSnapshot(INPUT)).toEqual({
    isEntitled: true,
    book: {
      id: 'Moon Harbor',
      title: 'Moon Harbor',
      author: 'Ada Lindqvist',
      currentPage: 40,
      pageCount: 300,
      spineColor: '#1E2F52',
      inkColor: '#EBCB84',
    },
    weekMinutes: 210,
    weekEndsAt: Date.parse('2027-01-11T00:00'),
    colors: {
      background: '#F7F0E5',
      text: '#33241A',
      mutedText: '#6B5644',
      accent: '#9A4A22',
      track: '#E4D7C3',
    },
  });
});

test.each(THEME_IDS)('the snapshot for theme %s satisfies widgetSnapshotSchema', (themeId) => {
  const snapshot = createWidgetSnapshot({ ...INPUT, theme: THEME_PALETTES[themeId] });

  expect(widgetSnapshotSchema.parse(snapshot)).toEqual(snapshot);
});

test('the free tier’s snapshot holds no book and no minutes', () => {
  expect(createWidgetSnapshot({ ...INPUT, tier: 'free' })).toMatchObject({
    isEntitled: false,
    book: null,
    weekMinutes: 0,
  });
});

test.each([
  ['2027-01-10T23:59', 210],
  ['2027-01-11T00:00', 0],
])('weekMinutes at %s is %i', (localTime, expectedMinutes) => {
  const snapshot = createWidgetSnapshot({ ...INPUT, now: Date.parse(localTime) });

  expect(snapshot.weekMinutes).toBe(expectedMinutes);
});

describe('the current book', () => {
  test.each([
    ['an older open session', createPausedSession({ bookId: 'Emma', startedAt: 0 }), 'Emma'],
    ['a later session', createSessionAt('2027-01-06T08:00', { bookId: 'Emma' }), 'Emma'],
    ['an earlier session', createSessionAt('2027-01-04T08:00', { bookId: 'Emma' }), 'Moon Harbor'],
    ['a finished book', createSessionAt('2027-01-06T08:00', { bookId: 'Kim' }), 'Moon Harbor'],
    ['a missing book', createPausedSession({ bookId: 'missing' }), 'Moon Harbor'],
    [
      'a discarded session',
      createPausedSession({ bookId: 'Emma', state: 'discarded' }),
      'Moon Harbor',
    ],
  ])('with %s in the log', (_title, session, expectedId) => {
    const snapshot = createWidgetSnapshot({ ...INPUT, sessions: [...INPUT.sessions, session] });

    expect(snapshot.book?.id).toBe(expectedId);
  });

  test('without sessions is the last updated book in progress', () => {
    expect(createWidgetSnapshot({ ...INPUT, sessions: [] }).book?.id).toBe('Emma');
  });

  test('is null when every book is unread or finished', () => {
    const books = [createBook({ currentPage: 300 }), createBook({ title: 'Emma' })];

    expect(createWidgetSnapshot({ ...INPUT, books }).book).toBeNull();
  });
});
