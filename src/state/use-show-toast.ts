import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useInterfaceStore } from './app-context';
import type { ToastRequest } from './interface-store';

/** Returns a function that shows a toast, replacing the current one, and announces it. */
export function useShowToast(): (toast: ToastRequest) => void {
  const interfaceStore = useInterfaceStore();
  return useCallback(
    (toast) => {
      interfaceStore.setState({ toast });
      AccessibilityInfo.announceForAccessibility(toast.message);
    },
    [interfaceStore],
  );
}
