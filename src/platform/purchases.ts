import {
  PLANS,
  PRODUCT_IDS,
  type Plan,
  type Product,
  type ProductId,
  type PurchaseService,
} from '@/services/purchases';
import type { Spec as BillingModule, StoreProduct } from './specs/NativeBilling';

const PLUS_PRODUCT_IDS = PLANS.map((plan) => PRODUCT_IDS[plan]);

function getPlanProduct(storeProducts: StoreProduct[], plan: Plan): Product {
  const id = PRODUCT_IDS[plan];
  const storeProduct = storeProducts.find((candidate) => candidate.id === id);
  if (!storeProduct) {
    throw new Error(`the store returned no product for productId ${id}`);
  }
  return { id, plan, displayPrice: storeProduct.displayPrice };
}

/**
 * Both stores answer from a local cache while offline, and that cache can be stale or empty, so
 * prices and "nothing owned" are accepted only while the device is online.
 */
export function createPurchaseService(billing: BillingModule): PurchaseService {
  async function assertOnline(): Promise<void> {
    if (!(await billing.isOnline())) {
      throw new Error('the store is unreachable: the device is offline');
    }
  }

  async function getOwnedPlusProductIds(): Promise<ProductId[]> {
    const ownedIds = await billing.getOwnedProductIds();
    return PLUS_PRODUCT_IDS.filter((id) => ownedIds.includes(id));
  }

  return {
    async getProducts() {
      await assertOnline();
      const storeProducts = await billing.getProducts(PLUS_PRODUCT_IDS);
      return PLANS.map((plan) => getPlanProduct(storeProducts, plan));
    },

    async purchase(productId) {
      await assertOnline();
      const ownedIds = await getOwnedPlusProductIds();
      return ownedIds.includes(productId) ? 'purchased' : billing.purchase(productId);
    },

    async restore() {
      await assertOnline();
      const [syncResult] = await Promise.allSettled([billing.syncPurchases()]);
      const ownedIds = await getOwnedPlusProductIds();
      // After a failed sync, an empty list means "unknown" rather than "no purchases".
      if (ownedIds.length === 0 && syncResult.status === 'rejected') {
        throw syncResult.reason;
      }
      return ownedIds;
    },

    async getEntitlement() {
      const ownedIds = await getOwnedPlusProductIds();
      if (ownedIds.length > 0) {
        return true;
      }
      await assertOnline();
      return false;
    },
  };
}
