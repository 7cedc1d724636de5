import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { Quote } from '@/schemas/quote';
import { useLibraryStore } from '@/state/app-context';
import type { ChoiceOption } from '@/state/interface-store';
import { deleteQuote } from '@/state/quote-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useRunAction } from '@/state/use-run-action';
import { useShowToast } from '@/state/use-show-toast';

interface QuoteMenu {
  openForm(): void;
  openMenu(): Promise<void>;
}

export function useQuoteMenu(quote: Quote, canOpenBook: boolean): QuoteMenu {
  const navigation = useNavigation();
  const store = useLibraryStore();
  const { askChoice, askConfirmation } = useDialogs();
  const runAction = useRunAction();
  const showToast = useShowToast();

  function openForm(): void {
    navigation.navigate('QuoteForm', { quoteId: quote.id });
  }

  function openBook(): void {
    navigation.navigate('BookDetail', { bookId: quote.bookId });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this quote?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete quote',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteQuote(store, quote.id)))) {
      showToast({ message: 'Quote deleted' });
    }
  }

  async function openMenu(): Promise<void> {
    const options: ChoiceOption<() => void>[] = [
      { label: 'Edit quote', icon: Pencil, value: openForm },
      ...(canOpenBook ? [{ label: 'Open book', icon: BookOpen, value: openBook }] : []),
      { label: 'Delete quote', icon: Trash, isDestructive: true, value: confirmAndDelete },
    ];
    const runOption = await askChoice({ title: 'Quote', options });
    runOption?.();
  }

  return { openForm, openMenu };
}
