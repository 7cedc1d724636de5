import { useNavigation } from '@react-navigation/native';
import { findOpenSession } from '@/logic/sessions/open-session';
import { useLibraryStore } from '@/state/app-context';
import { stopSession } from '@/state/session-actions';
import { useRunAction } from '@/state/use-run-action';
import { useShowToast } from '@/state/use-show-toast';
import { useWaitUntilFocused } from '@/state/use-wait-until-focused';

/** Returns a function that stops the timer, asks for the end page and resolves whether the session ended. */
export function useEndSession(): () => Promise<boolean> {
  const navigation = useNavigation();
  const store = useLibraryStore();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const waitUntilFocused = useWaitUntilFocused();
  const isSessionEnded = (): boolean => findOpenSession(store.getState().library) === undefined;

  return async () => {
    if (isSessionEnded()) return true;
    if (!(await runAction(() => stopSession(store)))) return false;
    if (isSessionEnded()) {
      showToast({ message: 'Too short to save' });
      return true;
    }
    navigation.navigate('SessionEnd');
    await waitUntilFocused();
    return isSessionEnded();
  };
}
