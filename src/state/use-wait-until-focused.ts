import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that resolves when the reader next returns to the calling screen. */
export function useWaitUntilFocused(): () => Promise<void> {
  const navigation = useNavigation();
  return useCallback(
    () =>
      new Promise((resolve) => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
      }),
    [navigation],
  );
}
