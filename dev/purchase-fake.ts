import {
  PRODUCT_IDS,
  type Product,
  type ProductId,
  type PurchaseResult,
  type PurchaseService,
} from '@/services/purchases';

/** A store account. Tests and the preview's panel set its fields directly. */
export class PurchaseFake implements PurchaseService {
  products: Product[] = [
    { id: PRODUCT_IDS.monthly, plan: 'monthly', displayPrice: '£2.99' },
    { id: PRODUCT_IDS.yearly, plan: 'yearly', displayPrice: '£17.99' },
    { id: PRODUCT_IDS.lifetime, plan: 'lifetime', displayPrice: '£39.99' },
  ];
  isEntitled = false;
  isOffline = false;
  shouldRefuse = false;
  /** The result of a purchase that is not refused. */
  purchaseResult: PurchaseResult = 'purchased';
  responseDelayMs = 0;

  async getProducts(): Promise<Product[]> {
    await this.contactStore();
    return this.products;
  }

  async purchase(productId: ProductId): Promise<PurchaseResult> {
    await this.contactStore();
    if (this.shouldRefuse) throw new Error(`the store refused productId "${productId}"`);
    if (this.purchaseResult === 'purchased') this.isEntitled = true;
    return this.isEntitled ? 'purchased' : this.purchaseResult;
  }

  async restore(): Promise<ProductId[]> {
    await this.contactStore();
    return this.isEntitled ? [PRODUCT_IDS.lifetime] : [];
  }

  async getEntitlement(): Promise<boolean> {
    await this.contactStore();
    return this.isEntitled;
  }

  private async contactStore(): Promise<void> {
    if (this.responseDelayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, this.responseDelayMs));
    if (this.isOffline) throw new Error('the store is unreachable: isOffline is true');
  }
}
