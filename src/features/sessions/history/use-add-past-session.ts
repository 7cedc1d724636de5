import { useNavigation } from '@react-navigation/native';
import { useRequirePageCount } from '@/state/use-require-page-count';
import { useRequirePlus } from '@/state/use-require-plus';

/** Returns a function that opens the form for a past session of `bookId`. */
export function useAddPastSession(bookId: string): () => Promise<void> {
  const navigation = useNavigation();
  const requirePlus = useRequirePlus();
  const requirePageCount = useRequirePageCount();

  return async () => {
    if ((await requirePlus('sessions')) && (await requirePageCount(bookId))) {
      navigation.navigate('SessionForm', { bookId });
    }
  };
}
