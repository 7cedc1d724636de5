import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PurchaseFake } from '../../dev/purchase-fake';
import { createBook, createNumberedBooks, readStoredLibrary } from '../support/library';
import {
  advanceTimers,
  emitLifecycleState,
  fillField,
  openBook,
  openMenuItem,
  pressButton,
  pressElement,
  renderApp,
} from '../support/render-app';

async function openPaywall(storeBehavior: Partial<PurchaseFake> = {}) {
  const services = await renderApp({ books: [createBook()] });
  Object.assign(services.purchases, storeBehavior);
  await openMenuItem('Upgrade');
  return services;
}

function getBuyButton() {
  return screen.getByRole('button', { name: /^Buy/ });
}

describe('the free book limit', () => {
  async function saveTwentySixthBook() {
    const services = await renderApp({ books: createNumberedBooks(25) });
    await pressButton('Add');
    fillField('Title', 'Moon Harbor');
    fillField('Pages', '320');
    await pressButton('Save');
    return services;
  }

  test('acceptance 2: the 26th book opens the Paywall and is not saved', async () => {
    const services = await saveTwentySixthBook();

    expect(screen.getByRole('heading', { name: 'Room for every book' })).toBeOnTheScreen();
    expect((await readStoredLibrary(services)).books).toHaveLength(25);
  });

  test.each(['Close', 'Buy yearly · £17.99'])('"%s" returns to the filled form', async (label) => {
    await saveTwentySixthBook();

    await pressButton(label);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Moon Harbor');
  });

  test('the 26th book can be saved after a purchase', async () => {
    await saveTwentySixthBook();
    await pressButton(/^Buy/);

    await pressButton('Save');

    expect(screen.getByText('26 books')).toBeOnTheScreen();
  });
});

describe('prices', () => {
  test('the three plans show the store’s prices', async () => {
    await openPaywall();

    expect(screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel)).toEqual([
      'Monthly, £2.99, Renews every month',
      'Yearly, £17.99, Renews every year',
      'Lifetime, £39.99, Pay once',
    ]);
  });

  test('every plan is busy and Buy is disabled until the products arrive', async () => {
    await openPaywall({ responseDelayMs: 3000 });

    expect(screen.getAllByRole('radio', { busy: true })).toHaveLength(3);
    expect(getBuyButton()).toBeDisabled();
  });

  test('products that arrive after 9.9 seconds enable Buy', async () => {
    await openPaywall({ responseDelayMs: 9900 });

    await advanceTimers(11_000);

    expect(getBuyButton()).toBeEnabled();
  });

  test('products that arrive after 10.2 seconds have timed out', async () => {
    await openPaywall({ responseDelayMs: 10_200 });

    await advanceTimers(11_000);

    expect(screen.getByRole('alert')).toHaveTextContent('Store unavailable, try again');
  });

  test('acceptance 12: the offline Paywall shows "Store unavailable, try again"', async () => {
    await openPaywall({ isOffline: true });

    expect(screen.getByRole('alert')).toHaveTextContent('Store unavailable, try again');
  });

  test('acceptance 12: the shelf works after the offline Paywall', async () => {
    await openPaywall({ isOffline: true });

    await pressButton('Close');
    await openBook('Moon Harbor');

    expect(screen.getByRole('heading', { name: 'Moon Harbor' })).toBeOnTheScreen();
  });

  test('"Try again" loads the prices once the store is reachable', async () => {
    const { purchases } = await openPaywall({ isOffline: true });
    purchases.isOffline = false;

    await pressButton('Try again');

    expect(getBuyButton()).toHaveAccessibleName('Buy yearly · £17.99');
  });
});

describe('Buy', () => {
  test.each([
    ['Monthly', 'app.spinery.plus.monthly'],
    ['Yearly', 'app.spinery.plus.yearly'],
    ['Lifetime', 'app.spinery.plus.lifetime'],
  ])('the %s plan purchases %s', async (planName, expectedProductId) => {
    const { purchases } = await openPaywall();
    const purchaseSpy = jest.spyOn(purchases, 'purchase');

    await pressElement('radio', new RegExp(`^${planName},`));
    await pressButton(/^Buy/);

    expect(purchaseSpy.mock.calls).toEqual([[expectedProductId]]);
  });

  test('a double tap starts one purchase', async () => {
    const { purchases } = await openPaywall();
    const purchaseSpy = jest.spyOn(purchases, 'purchase');

    act(() => {
      fireEvent.press(getBuyButton());
      fireEvent.press(getBuyButton());
    });
    await advanceTimers();

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('a purchase is confirmed with a toast', async () => {
    await openPaywall();

    await pressButton(/^Buy/);

    expect(screen.getByRole('status')).toHaveTextContent('Welcome to Spinery Plus');
  });

  test('a purchase that completes after Close does not close another screen', async () => {
    const { purchases } = await openPaywall();
    purchases.responseDelayMs = 5000;
    await pressButton(/^Buy/);
    await pressButton('Close');
    await openMenuItem('Settings');

    await advanceTimers(5000);

    expect(screen.getByText('Every feature is unlocked')).toBeOnTheScreen();
  });

  test('a cancelled purchase stays on the Paywall without a message', async () => {
    await openPaywall({ purchaseResult: 'cancelled' });

    await pressButton(/^Buy/);

    expect(getBuyButton()).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    [{ shouldRefuse: true }, 'The purchase didn’t go through'],
    [{ purchaseResult: 'pending' }, 'Waiting for approval'],
  ] as const)('a store with %j shows "%s"', async (storeBehavior, expectedMessage) => {
    await openPaywall(storeBehavior);

    await pressButton(/^Buy/);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('an approved pending purchase unlocks on the next foreground', async () => {
    const services = await openPaywall({ purchaseResult: 'pending' });
    await pressButton(/^Buy/);
    services.purchases.isEntitled = true;

    await emitLifecycleState(services, 'active');

    expect(screen.getByRole('heading', { name: 'Everything is unlocked' })).toBeOnTheScreen();
  });

  test('a pending purchase unlocks when it is approved with the Paywall open', async () => {
    const services = await openPaywall({ purchaseResult: 'pending' });
    await pressButton(/^Buy/);
    services.purchases.isEntitled = true;

    await advanceTimers(3000);

    expect(screen.getByRole('heading', { name: 'Everything is unlocked' })).toBeOnTheScreen();
  });

  test('a purchase that cannot be stored says how to recover it', async () => {
    const { storage } = await openPaywall();
    storage.shouldFailWrites = true;

    await pressButton(/^Buy/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Free up some space, then restore it/);
  });

  test('an owner whom the launch check missed is offered Continue instead of Buy', async () => {
    await openPaywall({ isEntitled: true });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });
});

describe('Restore', () => {
  test('an account without purchases shows "No purchases found"', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent('No purchases found');
  });

  test('an owned product returns to the shelf without the free limit', async () => {
    const { purchases } = await openPaywall();
    purchases.isEntitled = true;

    await pressButton('Restore');

    expect(screen.getByText('1 book')).toBeOnTheScreen();
  });
});

test.each([
  ['Monthly', 'Renews until you cancel in your store account.'],
  ['Lifetime', 'One payment. Nothing renews.'],
])('the %s plan states "%s"', async (planName, expectedTerms) => {
  await openPaywall();

  await pressElement('radio', new RegExp(`^${planName},`));

  expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
});

test.each([
  ['Terms', 'Terms of Use'],
  ['Privacy', 'Privacy'],
])('%s opens inside the app', async (label, expectedHeading) => {
  await openPaywall();

  await pressButton(label);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
