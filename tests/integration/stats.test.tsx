import { act, fireEvent, screen } from '@testing-library/react-native';
import { createBook, createDevice, NOW, type DeviceOptions } from '../support/library';
import { lapseSubscription, queryPaywall } from '../support/purchases';
import {
  emitLifecycleState,
  getSpine,
  launchApp,
  openMenuItem,
  pressButton,
  renderApp,
} from '../support/render-app';
import { createSessionAt, READER_DEVICE } from '../support/sessions';

const SESSIONS = [
  createSessionAt('2026-11-20T20:00', { activeSeconds: 3600, endPage: 50 }),
  createSessionAt('2027-01-02T20:00', { activeSeconds: 1500, endPage: 18 }),
  createSessionAt('2027-01-07T20:00', { activeSeconds: 2520, endPage: 31 }),
];
const TIME_UNTIL_MONDAY_MS = Date.parse('2027-01-11T00:00') - NOW;

async function renderStats(options?: DeviceOptions) {
  const services = await renderApp({ ...READER_DEVICE, sessions: SESSIONS, ...options });
  await openMenuItem('Stats');
  return services;
}

test('Stats shows the totals of the week, the month and all time', async () => {
  await renderStats();

  expect(screen.getByLabelText('This week: 42 minutes, 31 pages')).toBeOnTheScreen();
  expect(screen.getByLabelText('This month: 67 minutes, 49 pages')).toBeOnTheScreen();
  expect(screen.getByLabelText('All time: 127 minutes, 99 pages')).toBeOnTheScreen();
});

test('finished books are counted without any session', async () => {
  await renderStats({ sessions: [], books: [createBook({ currentPage: 300, finishedAt: 1000 })] });

  expect(screen.getByLabelText('Books finished: 1')).toBeOnTheScreen();
});

test('"No sessions yet" leads back to the shelf', async () => {
  await renderStats({ sessions: [] });
  expect(screen.getByRole('heading', { name: 'No sessions yet' })).toBeOnTheScreen();

  await pressButton('Choose a book');

  expect(getSpine('Moon Harbor')).toBeOnTheScreen();
});

test('Stats shows no empty state before the log is loaded', async () => {
  const services = await createDevice({ ...READER_DEVICE, sessions: SESSIONS });
  // The log loads once the splash screen has faded.
  services.splashScreen.hide = () => new Promise(() => undefined);
  await launchApp(services);

  await openMenuItem('Stats');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No sessions yet')).not.toBeOnTheScreen();
});

test('a screen reader’s decrement selects the previous day of the chart', async () => {
  await renderStats();
  const chart = screen.getByRole('adjustable', { name: 'Minutes per day' });
  expect(chart).toHaveAccessibilityValue({ text: 'Thursday 7 January, 42 minutes, 31 pages' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(screen.getByText('Wed 6 Jan · 0 min · 0 pages')).toBeOnTheScreen();
});

test('the list gives the chart’s days with reading as text, latest first', async () => {
  await renderStats();

  await pressButton('Show as a list');

  expect(screen.getAllByLabelText(/^\w+day \d/).map((row) => row.props['aria-label'])).toEqual([
    'Thursday 7 January, 42 minutes, 31 pages',
    'Saturday 2 January, 25 minutes, 18 pages',
  ]);
});

test('the week restarts on a return to the foreground on Monday', async () => {
  const services = await renderStats();

  services.clock.advanceClock(TIME_UNTIL_MONDAY_MS);
  await emitLifecycleState(services, 'active');

  expect(screen.getByLabelText('This week: 0 minutes, 0 pages')).toBeOnTheScreen();
});

test('the week restarts when Monday begins while Stats is open', async () => {
  const services = await renderStats();

  services.clock.advanceClock(TIME_UNTIL_MONDAY_MS);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByLabelText('This week: 0 minutes, 0 pages')).toBeOnTheScreen();
});

describe('after a lapse', () => {
  test('the menu opens the Paywall in place of Stats', async () => {
    await renderStats({ tier: 'free' });

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('open Stats hide their figures', async () => {
    await lapseSubscription(await renderStats());

    expect(screen.getByRole('heading', { name: 'Stats need Spinery Plus' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^This week/)).not.toBeOnTheScreen();
  });

  test('open Stats lead to the Paywall', async () => {
    await lapseSubscription(await renderStats());

    await pressButton('Get Spinery Plus');

    expect(queryPaywall()).toBeOnTheScreen();
  });
});
