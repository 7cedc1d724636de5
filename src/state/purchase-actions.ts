import { applyEntitlementResponse, confirmEntitlement } from '@/logic/entitlement';
import type { ProductId, PurchaseResult, PurchaseService } from '@/services/purchases';
import { StorageWriteError } from '@/storage/storage-errors';
import type { LibraryStore } from './library-store';
import { commitSettings } from './settings-actions';

/** `write-failed`: the purchase service answered, but the cache could not be stored. */
export type PurchaseOutcome = PurchaseResult | 'refused' | 'write-failed';
export type EntitlementOutcome = 'entitled' | 'not-entitled' | 'unavailable' | 'write-failed';

/** Caches the answer of `requestEntitlement`. If that rejects, the cache is unchanged. */
async function updateEntitlementCache(
  store: LibraryStore,
  requestEntitlement: () => Promise<boolean>,
): Promise<EntitlementOutcome> {
  store.refreshEntitlementStatus();
  const previousCheckedAt = store.getState().library.settings.entitlementCheckedAt;
  try {
    const isEntitled = await requestEntitlement();
    await commitSettings(store, (settings, { now }) =>
      applyEntitlementResponse(settings, { isEntitled, previousCheckedAt }, now),
    );
    return isEntitled ? 'entitled' : 'not-entitled';
  } catch (error) {
    return error instanceof StorageWriteError ? 'write-failed' : 'unavailable';
  }
}

export function checkEntitlement(
  store: LibraryStore,
  purchases: PurchaseService,
): Promise<EntitlementOutcome> {
  return updateEntitlementCache(store, () => purchases.getEntitlement());
}

export function restorePurchases(
  store: LibraryStore,
  purchases: PurchaseService,
): Promise<EntitlementOutcome> {
  return updateEntitlementCache(store, async () => (await purchases.restore()).length > 0);
}

export async function purchaseProduct(
  store: LibraryStore,
  purchases: PurchaseService,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  try {
    const result = await purchases.purchase(productId);
    if (result === 'purchased')
      await commitSettings(store, (settings, { now }) => confirmEntitlement(settings, now));
    return result;
  } catch (error) {
    return error instanceof StorageWriteError ? 'write-failed' : 'refused';
  }
}
