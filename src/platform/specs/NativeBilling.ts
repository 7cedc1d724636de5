import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface StoreProduct {
  id: string;
  displayPrice: string;
}

/** StoreKit 2 on iOS and Play Billing on Android. */
export interface Spec extends TurboModule {
  isOnline(): Promise<boolean>;
  /** The order is unspecified, and an id that the store does not know is omitted. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<'purchased' | 'cancelled' | 'pending'>;
  /** Offline, this reads the store's local cache, which can be empty for a paying user. */
  getOwnedProductIds(): Promise<string[]>;
  /** Refreshes the store's local cache. On iOS it prompts for the user's credentials. */
  syncPurchases(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
