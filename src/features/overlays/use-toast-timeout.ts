import { useEffect } from 'react';
import { useInterfaceState, useInterfaceStore } from '@/state/app-context';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 8000;

/** Hides each toast after its duration, whichever route shows it by then. */
export function useToastTimeout(): void {
  const interfaceStore = useInterfaceStore();
  const toast = useInterfaceState((state) => state.toast);

  useEffect(() => {
    if (toast === null) return;
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => interfaceStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, interfaceStore]);
}
