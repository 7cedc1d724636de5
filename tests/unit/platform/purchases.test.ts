import { createPurchaseService } from '@/platform/purchases';
import type { Spec as BillingModule } from '@/platform/specs/NativeBilling';
import type { PurchaseService } from '@/services/purchases';

const MONTHLY_ID = 'app.spinery.plus.monthly';
const YEARLY_ID = 'app.spinery.plus.yearly';
const LIFETIME_ID = 'app.spinery.plus.lifetime';

function createService(overrides: Partial<BillingModule> = {}): PurchaseService {
  return createPurchaseService({
    isOnline: async () => true,
    getProducts: async () => [
      { id: LIFETIME_ID, displayPrice: '£39.99' },
      { id: MONTHLY_ID, displayPrice: '£2.99' },
      { id: YEARLY_ID, displayPrice: '£17.99' },
    ],
    purchase: async () => 'purchased',
    getOwnedProductIds: async () => [],
    syncPurchases: async () => undefined,
    ...overrides,
  });
}

function rejectWithStoreError(): Promise<never> {
  return Promise.reject(new Error('store error'));
}

describe('getProducts', () => {
  test('orders the products monthly, yearly, lifetime', async () => {
    await expect(createService().getProducts()).resolves.toEqual([
      { id: MONTHLY_ID, plan: 'monthly', displayPrice: '£2.99' },
      { id: YEARLY_ID, plan: 'yearly', displayPrice: '£17.99' },
      { id: LIFETIME_ID, plan: 'lifetime', displayPrice: '£39.99' },
    ]);
  });

  test('rejects offline although the store has cached prices', async () => {
    const service = createService({ isOnline: async () => false });

    await expect(service.getProducts()).rejects.toThrow('offline');
  });

  test('rejects with the id of a product that the store omits', async () => {
    const service = createService({
      getProducts: async () => [{ id: MONTHLY_ID, displayPrice: '£2.99' }],
    });

    await expect(service.getProducts()).rejects.toThrow(YEARLY_ID);
  });
});

describe('purchase', () => {
  test.each(['purchased', 'cancelled', 'pending'] as const)('resolves %s', async (result) => {
    const purchase = jest.fn().mockResolvedValue(result);

    await expect(createService({ purchase }).purchase(YEARLY_ID)).resolves.toBe(result);
    expect(purchase).toHaveBeenCalledWith(YEARLY_ID);
  });

  test('resolves purchased for an owned product without opening the store sheet', async () => {
    const purchase = jest.fn();
    const service = createService({ purchase, getOwnedProductIds: async () => [LIFETIME_ID] });

    await expect(service.purchase(LIFETIME_ID)).resolves.toBe('purchased');
    expect(purchase).not.toHaveBeenCalled();
  });

  test('rejects when the store refuses', async () => {
    const service = createService({ purchase: rejectWithStoreError });

    await expect(service.purchase(YEARLY_ID)).rejects.toThrow('store error');
  });

  test('rejects offline', async () => {
    const service = createService({ isOnline: async () => false });

    await expect(service.purchase(YEARLY_ID)).rejects.toThrow('offline');
  });
});

describe('restore', () => {
  test('resolves a product that appears only after the sync', async () => {
    const ownedIds: string[] = [];
    const service = createService({
      getOwnedProductIds: async () => [...ownedIds],
      async syncPurchases() {
        await Promise.resolve();
        ownedIds.push(LIFETIME_ID);
      },
    });

    await expect(service.restore()).resolves.toEqual([LIFETIME_ID]);
  });

  test('resolves an empty list when nothing is owned', async () => {
    await expect(createService().restore()).resolves.toEqual([]);
  });

  test('resolves an owned product although the sync fails', async () => {
    const service = createService({
      syncPurchases: rejectWithStoreError,
      getOwnedProductIds: async () => [YEARLY_ID],
    });

    await expect(service.restore()).resolves.toEqual([YEARLY_ID]);
  });

  test('rejects when the sync fails and nothing is cached', async () => {
    const service = createService({ syncPurchases: rejectWithStoreError });

    await expect(service.restore()).rejects.toThrow('store error');
  });

  test('rejects offline', async () => {
    const service = createService({ isOnline: async () => false });

    await expect(service.restore()).rejects.toThrow('offline');
  });
});

describe('getEntitlement', () => {
  test.each([MONTHLY_ID, YEARLY_ID, LIFETIME_ID])('resolves true for %s', async (productId) => {
    const service = createService({ getOwnedProductIds: async () => [productId] });

    await expect(service.getEntitlement()).resolves.toBe(true);
  });

  test('resolves false online when nothing is owned', async () => {
    await expect(createService().getEntitlement()).resolves.toBe(false);
  });

  test('ignores a product that is not a Plus plan', async () => {
    const service = createService({ getOwnedProductIds: async () => ['app.spinery.other'] });

    await expect(service.getEntitlement()).resolves.toBe(false);
  });

  test('resolves true offline when the store has cached a purchase', async () => {
    const service = createService({
      isOnline: async () => false,
      getOwnedProductIds: async () => [LIFETIME_ID],
    });

    await expect(service.getEntitlement()).resolves.toBe(true);
  });

  test('rejects offline when the store has cached nothing', async () => {
    const service = createService({ isOnline: async () => false });

    await expect(service.getEntitlement()).rejects.toThrow('offline');
  });

  test('rejects when the store query fails', async () => {
    const service = createService({ getOwnedProductIds: rejectWithStoreError });

    await expect(service.getEntitlement()).rejects.toThrow('store error');
  });

  test('does not sync, which would prompt for credentials', async () => {
    const syncPurchases = jest.fn();

    await createService({ syncPurchases }).getEntitlement();

    expect(syncPurchases).not.toHaveBeenCalled();
  });
});
