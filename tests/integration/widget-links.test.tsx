import { screen } from '@testing-library/react-native';
import { createBooks, createDevice, type DeviceOptions } from '../support/library';
import { queryPaywall } from '../support/purchases';
import {
  emitUrl,
  fillField,
  getSpine,
  launchApp,
  openBook,
  pressButton,
} from '../support/render-app';
import { createPausedSession } from '../support/sessions';

const BOOK_URL = 'spinery://book/Moon%20Harbor';
const SHELF_URLS = ['spinery://shelf', 'spinery://book/deleted', 'spinery://book/%E0%A4%A'];
const DEVICE: DeviceOptions = { tier: 'plus', books: createBooks(['Moon Harbor', 'Emma']) };

async function launchWithUrl(initialUrl: string | null, options?: DeviceOptions) {
  const services = await createDevice({ ...DEVICE, ...options });
  services.links.initialUrl = initialUrl;
  await launchApp(services);
  return services;
}

async function expectBookDetailAboveShelf() {
  expect(screen.getByRole('heading', { name: 'Moon Harbor' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(getSpine('Emma')).toBeOnTheScreen();
}

describe('from a cold start', () => {
  test('a book link opens Book Detail above the shelf', async () => {
    await launchWithUrl(BOOK_URL);

    await expectBookDetailAboveShelf();
  });

  test.each(SHELF_URLS)('%s opens the shelf', async (url) => {
    await launchWithUrl(url);

    expect(getSpine('Emma')).toBeOnTheScreen();
  });

  test('the upgrade link opens the Paywall', async () => {
    await launchWithUrl('spinery://upgrade', { tier: 'free' });

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('the upgrade link opens the shelf on Plus', async () => {
    await launchWithUrl('spinery://upgrade');

    expect(getSpine('Emma')).toBeOnTheScreen();
  });

  test.each([0, 500])(
    'a link resolved after %i ms opens under a recovered session',
    async (delayMs) => {
      const services = await createDevice({ ...DEVICE, sessions: [createPausedSession()] });
      services.splashScreen.hide = () => new Promise((resolve) => setTimeout(resolve, 200));
      services.links.getInitialUrl = () =>
        new Promise((resolve) => setTimeout(resolve, delayMs, BOOK_URL));
      await launchApp(services);

      await pressButton('Minimise');

      await expectBookDetailAboveShelf();
    },
  );
});

describe('from a warm start', () => {
  test.each(['Emma', 'Moon Harbor'])('a book link replaces the detail of %s', async (title) => {
    const services = await launchWithUrl(null);
    await openBook(title);

    await emitUrl(services, BOOK_URL);

    await expectBookDetailAboveShelf();
  });

  test.each(SHELF_URLS)('%s returns to the shelf', async (url) => {
    const services = await launchWithUrl(BOOK_URL);

    await emitUrl(services, url);

    expect(getSpine('Emma')).toBeOnTheScreen();
  });

  test('the upgrade link opens the Paywall', async () => {
    const services = await launchWithUrl(null, { tier: 'free' });

    await emitUrl(services, 'spinery://upgrade');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test.each(['Menu', 'Add'])('a book link closes the unchanged sheet of %s', async (button) => {
    const services = await launchWithUrl(null);
    await pressButton(button);

    await emitUrl(services, BOOK_URL);

    await expectBookDetailAboveShelf();
  });

  test('a link leaves an open confirmation unanswered', async () => {
    const services = await launchWithUrl(BOOK_URL);
    await pressButton('Delete');

    await emitUrl(services, 'spinery://shelf');

    expect(screen.getByRole('button', { name: 'Delete book' })).toBeOnTheScreen();
  });
});

describe('over a changed form', () => {
  async function renderChangedForm() {
    const services = await launchWithUrl(null);
    await pressButton('Add');
    fillField('Title', 'Villette');
    return services;
  }

  test('Keep editing cancels the link', async () => {
    await emitUrl(await renderChangedForm(), BOOK_URL);

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Villette');
  });

  test('Discard follows the link', async () => {
    await emitUrl(await renderChangedForm(), BOOK_URL);

    await pressButton('Discard');

    await expectBookDetailAboveShelf();
  });

  test('a link asks to discard also while the form’s picker is open', async () => {
    const services = await renderChangedForm();
    await pressButton('Shelf: My shelf');

    await emitUrl(services, BOOK_URL);

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});
