import { useNavigation } from '@react-navigation/native';
import { findRecord } from '@/logic/records';
import { useLibraryStore } from './app-context';
import { useWaitUntilFocused } from './use-wait-until-focused';

/**
 * Returns a function to await before progress is recorded. For an estimated page count it asks for
 * the real one; it resolves whether the book's page count is real.
 */
export function useRequirePageCount(): (bookId: string) => Promise<boolean> {
  const navigation = useNavigation();
  const store = useLibraryStore();
  const waitUntilFocused = useWaitUntilFocused();

  return async (bookId) => {
    const isPageCountReal = (): boolean =>
      findRecord(store.getState().library.books, bookId)?.isPageCountEstimated === false;
    if (isPageCountReal()) return true;
    // After a double tap the first call has already opened the sheet.
    if (!navigation.isFocused()) return false;
    navigation.navigate('PageCount', { bookId });
    await waitUntilFocused();
    return isPageCountReal();
  };
}
