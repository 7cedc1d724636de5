/** The same identifiers are used in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  monthly: 'app.spinery.plus.monthly',
  yearly: 'app.spinery.plus.yearly',
  lifetime: 'app.spinery.plus.lifetime',
} as const;

export type Plan = keyof typeof PRODUCT_IDS;
export type ProductId = (typeof PRODUCT_IDS)[Plan];

/** In display order. */
export const PLANS: readonly Plan[] = ['monthly', 'yearly', 'lifetime'];

export interface Product {
  id: ProductId;
  plan: Plan;
  /** Localised by the store, for example "£2.99". */
  displayPrice: string;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'pending';

export interface PurchaseService {
  /** Resolves the monthly, yearly and lifetime products in that order. Rejects while offline. */
  getProducts(): Promise<Product[]>;
  /** Resolves `purchased` for a product that is already owned. Rejects when the store refuses. */
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Resolves the active entitlements. Rejects when the store is unreachable. */
  restore(): Promise<ProductId[]>;
  /** Resolves false only for a definite answer. Rejects when the answer is unknown. */
  getEntitlement(): Promise<boolean>;
}
