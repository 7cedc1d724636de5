import { useNavigation } from '@react-navigation/native';
import type { Shelf } from '@/schemas/shelf';
import { useLibraryStore } from './app-context';
import { useRequirePlus } from './use-require-plus';
import { useWaitUntilFocused } from './use-wait-until-focused';

/**
 * Returns a function that opens the form for a new shelf, after the Paywall on the free tier.
 * It resolves the added shelf, or null when the reader added none.
 */
export function useAddShelf(): () => Promise<Shelf | null> {
  const navigation = useNavigation();
  const store = useLibraryStore();
  const requirePlus = useRequirePlus();
  const waitUntilFocused = useWaitUntilFocused();

  return async () => {
    if (!(await requirePlus('shelves'))) return null;
    const newShelfIndex = store.getState().library.shelves.length;
    navigation.navigate('ShelfForm', {});
    await waitUntilFocused();
    return store.getState().library.shelves[newShelfIndex] ?? null;
  };
}
