import { useCallback } from 'react';
import { TierLimitError } from '@/logic/tier-limits';
import { StorageWriteError } from '@/storage/storage-errors';
import type { Confirmation } from './interface-store';
import { useDialogs } from './use-dialogs';
import { useRequirePlus } from './use-require-plus';
import { useShowToast } from './use-show-toast';

const RETRY_CONFIRMATION: Confirmation = {
  title: 'Couldn’t save',
  message: 'Your library is as it was. Check that your phone has free space, then try again.',
  confirmLabel: 'Retry',
  cancelLabel: 'Not now',
};

/**
 * Returns a function that runs a store action and resolves whether it succeeded. A tier limit
 * opens the Paywall, a failed write offers Retry, and any other error shows a toast.
 */
export function useRunAction(): (action: () => Promise<unknown>) => Promise<boolean> {
  const { askConfirmation } = useDialogs();
  const requirePlus = useRequirePlus();
  const showToast = useShowToast();

  return useCallback(
    async function runAction(action: () => Promise<unknown>): Promise<boolean> {
      try {
        await action();
        return true;
      } catch (error) {
        if (error instanceof StorageWriteError) {
          return (await askConfirmation(RETRY_CONFIRMATION)) && runAction(action);
        }
        if (error instanceof TierLimitError) {
          void requirePlus(error.feature);
        } else {
          console.error(error);
          showToast({ message: 'That didn’t work. Nothing was changed.' });
        }
        return false;
      }
    },
    [askConfirmation, requirePlus, showToast],
  );
}
