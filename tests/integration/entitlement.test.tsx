import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@/logic/default-library';
import { WEEK_MS } from '../support/durations';
import { createBooks, createDevice, TWO_SHELVES } from '../support/library';
import { lapseSubscription, queryPaywall } from '../support/purchases';
import {
  advanceTimers,
  emitLifecycleState,
  getSpine,
  launchApp,
  openMenuItem,
  pressButton,
} from '../support/render-app';

const PLUS_CAPTION = '2 books';
const FREE_CAPTION = '2 of 25 books';

/** Launches a device whose cache says Plus, `cacheAgeMs` after its last successful check. */
async function launchCachedPlus(storeBehavior = {}, cacheAgeMs = 0) {
  const services = await createDevice({
    tier: 'plus',
    shelves: TWO_SHELVES,
    books: [...createBooks(['A']), ...createBooks(['B'], { shelfId: 'shelf-2' })],
    settings: { ...DEFAULT_SETTINGS, themeId: 'midnight' },
  });
  Object.assign(services.purchases, storeBehavior);
  services.clock.advanceClock(cacheAgeMs);
  await launchApp(services);
  return services;
}

describe('the entitlement check', () => {
  test('the shelf opens from the cache while the store has not answered', async () => {
    await launchCachedPlus({ isEntitled: false, responseDelayMs: 60_000 });

    expect(screen.getByText(PLUS_CAPTION)).toBeOnTheScreen();
  });

  test('a lapse is detected at launch', async () => {
    await launchCachedPlus({ isEntitled: false });

    expect(screen.getByText(FREE_CAPTION)).toBeOnTheScreen();
  });

  test('a lapse is detected on foreground', async () => {
    const services = await launchCachedPlus();
    await lapseSubscription(services);

    expect(screen.getByText(FREE_CAPTION)).toBeOnTheScreen();
  });
});

describe('the cache', () => {
  test('offline at exactly 7 days the tier is Plus', async () => {
    await launchCachedPlus({ isOffline: true }, WEEK_MS);

    expect(screen.getByText(PLUS_CAPTION)).toBeOnTheScreen();
  });

  test('offline one second later the tier is free, with an explanation', async () => {
    await launchCachedPlus({ isOffline: true }, WEEK_MS + 1000);

    expect(screen.getByText(FREE_CAPTION)).toBeOnTheScreen();
    expect(screen.getByRole('status')).toHaveTextContent('Connect to confirm your purchase');
  });

  test('the toast is not repeated on the next foreground', async () => {
    const services = await launchCachedPlus({ isOffline: true }, 2 * WEEK_MS);
    await advanceTimers(4000);

    await emitLifecycleState(services, 'active');

    expect(screen.queryByRole('status')).toBeNull();
  });

  test.each(['Settings', 'Upgrade'])('%s explains an expired cache', async (menuItem) => {
    await launchCachedPlus({ isOffline: true }, 2 * WEEK_MS);
    await advanceTimers(4000);

    await openMenuItem(menuItem);

    expect(screen.getByText('Connect to confirm your purchase')).toBeOnTheScreen();
  });

  test('the Paywall dismisses the toast', async () => {
    await launchCachedPlus({ isOffline: true }, 2 * WEEK_MS);

    await openMenuItem('Upgrade');

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('a cache that expires while the app is open locks Stats', async () => {
    const { clock } = await launchCachedPlus({ isOffline: true }, WEEK_MS);
    clock.advanceClock(1000);

    await openMenuItem('Stats');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('online, an expired cache is renewed without a toast', async () => {
    await launchCachedPlus({}, 2 * WEEK_MS);

    expect(screen.getByText(PLUS_CAPTION)).toBeOnTheScreen();
    expect(screen.queryByRole('status')).toBeNull();
  });
});

describe('after a lapse', () => {
  test('books on an extra shelf remain visible', async () => {
    await launchCachedPlus({ isEntitled: false });

    expect(getSpine('B')).toHaveAccessibleName('B, 1 of 1 on Up next');
  });

  test('a locked theme is displayed as Light Walnut', async () => {
    await launchCachedPlus({ isEntitled: false });

    await pressButton('Themes');

    expect(screen.getByRole('radio', { name: 'Light Walnut' })).toBeChecked();
  });

  test('a renewal restores the stored theme', async () => {
    const services = await launchCachedPlus({ isEntitled: false });
    await pressButton('Themes');
    services.purchases.isEntitled = true;

    await emitLifecycleState(services, 'active');

    expect(screen.getByRole('radio', { name: 'Midnight' })).toBeChecked();
  });

  test('Stats opens the Paywall', async () => {
    await launchCachedPlus({ isEntitled: false });

    await openMenuItem('Stats');

    expect(screen.getByRole('heading', { name: 'See your reading add up' })).toBeOnTheScreen();
  });

  test('a purchase from Stats continues to Stats', async () => {
    await launchCachedPlus({ isEntitled: false });
    await openMenuItem('Stats');

    await pressButton(/^Buy/);

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});
