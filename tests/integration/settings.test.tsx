import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '@/logic/default-library';
import { version } from '../../package.json';
import {
  createBook,
  createNumberedBooks,
  createSession,
  NOW,
  readStoredLibrary,
  type DeviceOptions,
} from '../support/library';
import {
  fillField,
  openMenuItem,
  pressButton,
  pressButtonTwice,
  pressElement,
  renderApp,
} from '../support/render-app';

async function openSettings(options?: DeviceOptions) {
  const services = await renderApp(options);
  await openMenuItem('Settings');
  return services;
}

describe('the tier card', () => {
  test('shows a free reader how many of the 25 books are used', async () => {
    await openSettings({ books: createNumberedBooks(18) });

    expect(screen.getByText('18 of 25 books')).toBeOnTheScreen();
  });

  test('Upgrade opens the Paywall', async () => {
    await openSettings();

    await pressButton('Upgrade');

    expect(screen.getByRole('heading', { name: 'A library without limits' })).toBeOnTheScreen();
  });

  test('offers no Upgrade on Plus', async () => {
    await openSettings({ tier: 'plus' });

    expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
  });
});

describe('purchases', () => {
  test('acceptance 11: Restore Purchases after a reinstall unlocks the paid features', async () => {
    const { purchases } = await openSettings();
    // Set after the launch check, which would otherwise restore the purchase by itself.
    purchases.isEntitled = true;

    await pressButton('Restore Purchases');
    await pressButton('Back');
    await pressButton('Themes');
    await pressElement('radio', /^Midnight/);

    expect(screen.getByRole('radio', { name: 'Midnight' })).toBeChecked();
  });

  test.each([
    [{ isEntitled: true }, 'Spinery Plus restored'],
    [{ isEntitled: false }, 'No purchases found'],
    [{ isOffline: true }, 'Store unavailable, try again'],
  ])('Restore Purchases from a store with %j shows "%s"', async (behavior, expectedMessage) => {
    const { purchases } = await openSettings();
    Object.assign(purchases, behavior);

    await pressButton('Restore Purchases');

    expect(screen.getByRole('status')).toHaveTextContent(expectedMessage);
  });

  test('"Manage subscription" opens the store’s page', async () => {
    const { links } = await openSettings({ tier: 'plus' });

    await pressButton('Manage subscription');

    expect(links.subscriptionSettingsOpenCount).toBe(1);
  });

  test('"Manage subscription" reports a page that cannot be opened', async () => {
    const { links } = await openSettings({ tier: 'plus' });
    jest.spyOn(links, 'openSubscriptionSettings').mockRejectedValue(new Error('no URL handler'));

    await pressButton('Manage subscription');

    expect(screen.getByRole('status')).toHaveTextContent('Store unavailable, try again');
  });
});

describe('sound and haptics', () => {
  test.each([
    ['Sound', { soundOn: false, hapticsOn: true }],
    ['Haptics', { soundOn: true, hapticsOn: false }],
  ])('turning %s off stores %j', async (label, expectedSettings) => {
    const services = await openSettings();

    await pressElement('switch', label);

    expect((await readStoredLibrary(services)).settings).toMatchObject(expectedSettings);
  });

  test.each([
    ['Sound', { clickCount: 1, hapticTickCount: 0 }],
    ['Haptics', { clickCount: 0, hapticTickCount: 1 }],
  ])('turning %s on plays its effect once', async (label, expectedCounts) => {
    const { feedback } = await openSettings({
      settings: { ...DEFAULT_SETTINGS, soundOn: false, hapticsOn: false },
    });

    await pressElement('switch', label);

    expect(feedback).toMatchObject(expectedCounts);
  });
});

describe('Delete all data', () => {
  async function typeConfirmation(text = 'DELETE') {
    const services = await openSettings({
      tier: 'plus',
      books: [createBook({ currentPage: 10 })],
      sessions: [
        createSession({ id: 'session-1', bookId: 'Moon Harbor', startedAt: NOW - 600_000 }),
      ],
    });
    await pressButton('Delete all data');
    fillField('Type DELETE to confirm', text);
    return services;
  }

  test('is disabled until the whole word is typed', async () => {
    await typeConfirmation('DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('returns to the empty shelf', async () => {
    await typeConfirmation();

    await pressButton('Delete everything');

    expect(screen.getByText('Add your first book')).toBeOnTheScreen();
  });

  test('a double tap leaves one shelf', async () => {
    const services = await typeConfirmation();

    await pressButtonTwice('Delete everything');

    expect((await readStoredLibrary(services)).shelves).toHaveLength(1);
  });

  test('keeps Plus without a connection', async () => {
    const { purchases } = await typeConfirmation();
    purchases.isOffline = true;

    await pressButton('Delete everything');
    await openMenuItem('Settings');

    expect(screen.getByText('Every feature is unlocked')).toBeOnTheScreen();
  });

  test('clears the widget snapshot', async () => {
    const { widget } = await typeConfirmation();
    expect(widget.snapshot).toMatchObject({ book: { title: 'Moon Harbor' }, weekMinutes: 10 });

    await pressButton('Delete everything');

    expect(widget.snapshot).toMatchObject({ isEntitled: true, book: null, weekMinutes: 0 });
  });

  test('deletes temporary images', async () => {
    const { temporaryFiles } = await typeConfirmation();
    temporaryFiles.addFile('file:///cache/shelf.png');

    await pressButton('Delete everything');

    expect(temporaryFiles.uris).toEqual([]);
  });

  test('a failed write keeps the library and the sheet', async () => {
    const services = await typeConfirmation();
    services.storage.shouldFailWrites = true;

    await pressButton('Delete everything');
    await pressButton('Not now');

    expect(screen.getByRole('heading', { name: 'Delete all data?' })).toBeOnTheScreen();
    expect((await readStoredLibrary(services)).books).toHaveLength(1);
  });

  test('Close deletes nothing', async () => {
    const services = await typeConfirmation();

    await pressButton('Close');

    expect((await readStoredLibrary(services)).books).toHaveLength(1);
  });
});

test('"Import books" opens Import', async () => {
  await openSettings();

  await pressButton('Import books');

  expect(screen.getByRole('heading', { name: /^Import/ })).toBeOnTheScreen();
});

test('Privacy says that removing the app removes the library', async () => {
  await openSettings();

  await pressButton('Privacy');

  expect(screen.getByText(/Removing the app removes your library/)).toBeOnTheScreen();
});

test('Settings shows the version from package.json', async () => {
  await openSettings();

  expect(screen.getByText(`Spinery ${version}`)).toBeOnTheScreen();
});
