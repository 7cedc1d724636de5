import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { getTier } from '@/logic/entitlement';
import { hasPlusFeatures, type PlusFeature } from '@/logic/tier-limits';
import { useLibraryStore } from './app-context';
import { useWaitUntilFocused } from './use-wait-until-focused';

/**
 * Returns a function that resolves true on Plus. On the free tier it opens the Paywall for
 * `feature` and, when that closes, resolves whether the reader upgraded.
 */
export function useRequirePlus(): (feature: PlusFeature) => Promise<boolean> {
  const navigation = useNavigation();
  const store = useLibraryStore();
  const waitUntilFocused = useWaitUntilFocused();

  return useCallback(
    async (feature) => {
      const isPlus = (): boolean => hasPlusFeatures(getTier(store.getState().entitlementStatus));
      store.refreshEntitlementStatus();
      if (isPlus()) return true;
      // After a double tap the first call has already opened the Paywall.
      if (!navigation.isFocused()) return false;
      Keyboard.dismiss();
      navigation.navigate('Paywall', { feature });
      await waitUntilFocused();
      return isPlus();
    },
    [navigation, store, waitUntilFocused],
  );
}
