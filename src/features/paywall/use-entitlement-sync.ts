import { useEffect } from 'react';
import { UNCONFIRMED_MESSAGE } from '@/logic/entitlement';
import { useLibraryStore, useServices } from '@/state/app-context';
import { useIsLogLoaded } from '@/state/library-hooks';
import { checkEntitlement } from '@/state/purchase-actions';
import { useShowToast } from '@/state/use-show-toast';

/** Checks the entitlement at launch and on each return to the foreground. */
export function useEntitlementSync(): void {
  const { lifecycle, purchases } = useServices();
  const store = useLibraryStore();
  const isLogLoaded = useIsLogLoaded();
  const showToast = useShowToast();

  useEffect(() => {
    // A commit loads every table, so an earlier check could delay the shelf's first frame.
    if (!isLogLoaded) return;
    let wasUnconfirmed = false;

    async function syncEntitlement(): Promise<void> {
      await checkEntitlement(store, purchases);
      const isUnconfirmed = store.getState().entitlementStatus === 'unconfirmed';
      if (isUnconfirmed && !wasUnconfirmed) showToast({ message: UNCONFIRMED_MESSAGE });
      wasUnconfirmed = isUnconfirmed;
    }

    void syncEntitlement();
    return lifecycle.subscribe((state) => {
      if (state === 'active') void syncEntitlement();
    });
  }, [isLogLoaded, lifecycle, purchases, showToast, store]);
}
