import { useNavigation } from '@react-navigation/native';
import { useInterfaceStore } from './app-context';

/**
 * Returns a function that dismisses the open dialog, if there is one. It resolves when another
 * dialog can open.
 */
export function useDismissDialog(): () => Promise<void> {
  const navigation = useNavigation();
  const interfaceStore = useInterfaceStore();

  return async () => {
    if (interfaceStore.getState().dialog === null) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = interfaceStore.subscribe(({ dialog }) => {
        if (dialog !== null) return;
        unsubscribe();
        resolve();
      });
      navigation.goBack();
    });
  };
}
