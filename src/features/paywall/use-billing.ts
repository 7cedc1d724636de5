import { useRef, useState } from 'react';
import type { ProductId } from '@/services/purchases';
import { useLibraryStore, useServices } from '@/state/app-context';
import { purchaseProduct, restorePurchases } from '@/state/purchase-actions';
import type { BillingOutcome } from './paywall-text';

type BillingRequest = 'purchase' | 'restore';

export interface Billing {
  activeRequest: BillingRequest | null;
  startPurchase(productId: ProductId): void;
  startRestore(): void;
}

/** Runs one request at a time, without a timeout: both requests can wait for the reader's input. */
export function useBilling(onOutcome: (outcome: BillingOutcome) => void): Billing {
  const { purchases } = useServices();
  const store = useLibraryStore();
  const [activeRequest, setActiveRequest] = useState<BillingRequest | null>(null);
  // The second press of a double tap can arrive before `activeRequest` has disabled the button.
  const isBusyRef = useRef(false);

  async function runRequest(
    request: BillingRequest,
    sendRequest: () => Promise<BillingOutcome>,
  ): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setActiveRequest(request);
    const outcome = await sendRequest();
    isBusyRef.current = false;
    setActiveRequest(null);
    onOutcome(outcome);
  }

  return {
    activeRequest,
    startPurchase: (productId) =>
      void runRequest('purchase', () => purchaseProduct(store, purchases, productId)),
    startRestore: () => void runRequest('restore', () => restorePurchases(store, purchases)),
  };
}
