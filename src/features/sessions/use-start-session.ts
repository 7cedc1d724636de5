import { useNavigation } from '@react-navigation/native';
import { getReadingStatus } from '@/logic/book-progress';
import { getRecord } from '@/logic/records';
import { findOpenSession } from '@/logic/sessions/open-session';
import { useLibraryStore } from '@/state/app-context';
import { startSession } from '@/state/session-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useRequirePageCount } from '@/state/use-require-page-count';
import { useRequirePlus } from '@/state/use-require-plus';
import { useRunAction } from '@/state/use-run-action';
import { useEndSession } from './use-end-session';

/** Returns a function that settles each precondition with the reader, then opens a new session. */
export function useStartSession(bookId: string): () => Promise<void> {
  const navigation = useNavigation();
  const store = useLibraryStore();
  const { askConfirmation } = useDialogs();
  const requirePlus = useRequirePlus();
  const requirePageCount = useRequirePageCount();
  const runAction = useRunAction();
  const endSession = useEndSession();

  async function confirmRestartIfFinished(): Promise<boolean> {
    const book = getRecord(store.getState().library.books, bookId);
    if (getReadingStatus(book) !== 'finished') return true;
    return askConfirmation({
      title: 'Read it again?',
      message:
        'You’ve finished this book, so this takes it back to page 0. Your history stays, and the book still counts as finished.',
      confirmLabel: 'Start from the beginning',
    });
  }

  async function endOtherSession(): Promise<boolean> {
    // The sessions table may still be loading.
    await store.loadAll();
    const openBook = findOpenSession(store.getState().library)?.book;
    if (openBook === undefined || openBook.id === bookId) return true;
    const isConfirmed = await askConfirmation({
      title: 'End your current session?',
      message: `Your session for “${openBook.title}” is still open. End it to start this one.`,
      confirmLabel: 'End current session',
    });
    return isConfirmed && endSession();
  }

  return async () => {
    const isStarted =
      (await requirePlus('sessions')) &&
      (await requirePageCount(bookId)) &&
      (await confirmRestartIfFinished()) &&
      (await endOtherSession()) &&
      (await runAction(() => startSession(store, bookId)));
    if (isStarted) navigation.navigate('Session');
  };
}
