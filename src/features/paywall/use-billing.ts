import { useState } from 'react';
import type { ProductId } from '@/services/purchases';
import { useLibraryStore, useServices } from '@/state/app-context';
import { purchaseProduct, restorePurchases } from '@/state/purchase-actions';
import { useExclusiveTask } from '@/state/use-exclusive-task';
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
  const { runTask } = useExclusiveTask();

  function startRequest(request: BillingRequest, sendRequest: () => Promise<BillingOutcome>): void {
    void runTask(async () => {
      setActiveRequest(request);
      const outcome = await sendRequest();
      setActiveRequest(null);
      onOutcome(outcome);
    });
  }

  return {
    activeRequest,
    startPurchase: (productId) =>
      startRequest('purchase', () => purchaseProduct(store, purchases, productId)),
    startRestore: () => startRequest('restore', () => restorePurchases(store, purchases)),
  };
}
