import { PRODUCT_IDS } from '@/services/purchases';
import { checkEntitlement, purchaseProduct, restorePurchases } from '@/state/purchase-actions';
import { DAY_MS } from '../../support/durations';
import { createLoadedStore, NOW, readStoredLibrary } from '../../support/library';

describe('checkEntitlement', () => {
  test('a definite false ends Plus', async () => {
    const { services, store } = await createLoadedStore({ tier: 'plus' });
    services.purchases.isEntitled = false;

    await checkEntitlement(store, services.purchases);

    expect(store.getState().entitlementStatus).toBe('none');
  });

  test.each([
    [7, 'entitled'],
    [8, 'unconfirmed'],
  ])('offline after %d days the status is %s', async (dayCount, expectedStatus) => {
    const { services, store } = await createLoadedStore({ tier: 'plus' });
    services.purchases.isOffline = true;
    services.clock.advanceClock(dayCount * DAY_MS);

    await checkEntitlement(store, services.purchases);

    expect(store.getState().entitlementStatus).toBe(expectedStatus);
  });

  test('a successful check renews an expired cache', async () => {
    const { services, store } = await createLoadedStore({ tier: 'plus' });
    services.clock.advanceClock(30 * DAY_MS);

    await checkEntitlement(store, services.purchases);

    expect(store.getState().entitlementStatus).toBe('entitled');
  });

  test('a check on the free tier writes nothing', async () => {
    const { services, store } = await createLoadedStore({});

    await checkEntitlement(store, services.purchases);

    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('a check that started before a purchase does not undo it', async () => {
    const { services, store } = await createLoadedStore({});
    let resolveResponse;
    const response = new Promise<boolean>((resolve) => (resolveResponse = resolve));
    jest.spyOn(services.purchases, 'getEntitlement').mockReturnValue(response);
    const staleCheck = checkEntitlement(store, services.purchases);
    await purchaseProduct(store, services.purchases, PRODUCT_IDS.yearly);

    resolveResponse(false);
    await staleCheck;

    expect(store.getState().entitlementStatus).toBe('entitled');
  });
});

describe('purchaseProduct', () => {
  test('a purchase stores the cache and its timestamp', async () => {
    const { services, store } = await createLoadedStore({});

    await purchaseProduct(store, services.purchases, PRODUCT_IDS.monthly);

    expect((await readStoredLibrary(services)).settings).toMatchObject({
      entitlementCache: true,
      entitlementCheckedAt: NOW,
    });
  });

  test.each([
    ['cancelled', { purchaseResult: 'cancelled' }],
    ['pending', { purchaseResult: 'pending' }],
    ['refused', { shouldRefuse: true }],
  ])('a %s purchase writes nothing', async (expectedOutcome, behavior) => {
    const { services, store } = await createLoadedStore({});
    Object.assign(services.purchases, behavior);

    const outcome = await purchaseProduct(store, services.purchases, PRODUCT_IDS.yearly);

    expect(outcome).toBe(expectedOutcome);
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('a failed write is not reported as a refusal', async () => {
    const { services, store } = await createLoadedStore({});
    services.storage.shouldFailWrites = true;

    const outcome = await purchaseProduct(store, services.purchases, PRODUCT_IDS.yearly);

    expect(outcome).toBe('write-failed');
  });
});

describe('restorePurchases', () => {
  test.each([
    [{ isEntitled: true }, 'entitled'],
    [{ isEntitled: false }, 'not-entitled'],
    [{ isOffline: true }, 'unavailable'],
  ])('a store account with %j gives the outcome %s', async (behavior, expectedOutcome) => {
    const { services, store } = await createLoadedStore({});
    Object.assign(services.purchases, behavior);

    expect(await restorePurchases(store, services.purchases)).toBe(expectedOutcome);
  });

  test('an offline restore keeps Plus', async () => {
    const { services, store } = await createLoadedStore({ tier: 'plus' });
    services.purchases.isOffline = true;

    await restorePurchases(store, services.purchases);

    expect(store.getState().entitlementStatus).toBe('entitled');
  });
});
