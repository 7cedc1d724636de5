import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Plan } from '@/services/purchases';
import { useInterfaceStore, useLibraryStore, useServices } from '@/state/app-context';
import { useTier } from '@/state/library-hooks';
import { checkEntitlement } from '@/state/purchase-actions';
import { useShowToast } from '@/state/use-show-toast';
import { OUTCOME_MESSAGES, type BillingOutcome } from './paywall-text';
import { useBilling, type Billing } from './use-billing';
import { useProducts, type ProductsQuery } from './use-products';

const APPROVAL_POLL_INTERVAL_MS = 3000;

export interface PaywallController {
  productsQuery: ProductsQuery;
  billing: Billing;
  selectedPlan: Plan;
  /** The outcome of the last purchase or restore; null while another is in flight. */
  lastOutcome: BillingOutcome | null;
  selectPlan(plan: Plan): void;
  retryConnection(): void;
  closePaywall(): void;
}

export function usePaywall(): PaywallController {
  const navigation = useNavigation();
  const { purchases } = useServices();
  const store = useLibraryStore();
  const interfaceStore = useInterfaceStore();
  const showToast = useShowToast();
  const productsQuery = useProducts();
  const [selectedPlan, selectPlan] = useState<Plan>('yearly');
  const [lastOutcome, setLastOutcome] = useState<BillingOutcome | null>(null);

  // A toast from the previous screen would cover Buy.
  useEffect(() => {
    interfaceStore.setState({ toast: null });
  }, [interfaceStore]);

  // The launch check may have failed, and an owner of one plan must not be sold another.
  useEffect(() => {
    void checkEntitlement(store, purchases);
  }, [store, purchases]);

  const isAwaitingApproval = useTier() === 'free' && lastOutcome === 'pending';
  useEffect(() => {
    if (!isAwaitingApproval) return;
    const intervalId = setInterval(
      () => checkEntitlement(store, purchases),
      APPROVAL_POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isAwaitingApproval, store, purchases]);

  function retryConnection(): void {
    setLastOutcome(null);
    productsQuery.reloadProducts();
    void checkEntitlement(store, purchases);
  }

  function closePaywall(): void {
    // A purchase can complete after the reader has left this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  const billing = useBilling((outcome) => {
    if (outcome === 'purchased' || outcome === 'entitled') {
      closePaywall();
      showToast({ message: OUTCOME_MESSAGES[outcome] });
    } else {
      setLastOutcome(outcome);
    }
  });

  return {
    productsQuery,
    billing,
    selectedPlan,
    lastOutcome: billing.activeRequest === null ? lastOutcome : null,
    selectPlan,
    retryConnection,
    closePaywall,
  };
}
