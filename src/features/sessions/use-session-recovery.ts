import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { formatMinutes, getWholeMinutes } from '@/logic/sessions/duration';
import { findOpenSession } from '@/logic/sessions/open-session';
import { getRecoverableSeconds } from '@/logic/sessions/recovery';
import { useLibraryStore, useServices } from '@/state/app-context';
import { useIsLogLoaded } from '@/state/library-hooks';
import { extendSession, recoverSession } from '@/state/session-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useDismissDialog } from '@/state/use-dismiss-dialog';
import { useRunAction } from '@/state/use-run-action';

/** At launch, reopens the session that a kill left open, and asks about the time since the kill. */
export function useSessionRecovery(): void {
  const navigation = useNavigation();
  const { clock } = useServices();
  const store = useLibraryStore();
  const isLogLoaded = useIsLogLoaded();
  const { askConfirmation } = useDialogs();
  const dismissDialog = useDismissDialog();
  const runAction = useRunAction();

  const reopenSession = useEffectEvent(async () => {
    const { library } = store.getState();
    if (findOpenSession(library) === undefined) return;
    const gapSeconds = getRecoverableSeconds(library, clock.getNow());
    const isPaused = await runAction(() => recoverSession(store));
    // The reader can open the menu while the log loads, and it would block the question.
    await dismissDialog();
    navigation.navigate('Session');
    // A session that could not be paused is still running, so its timer already includes the gap.
    if (!isPaused || gapSeconds === 0) return;

    const gap = formatMinutes(getWholeMinutes(gapSeconds));
    const wasReading = await askConfirmation({
      title: `Add ${gap} to your session?`,
      message: `Spinery was closed for ${gap}. Were you reading?`,
      confirmLabel: 'Add',
      cancelLabel: 'No',
      requiresAnswer: true,
    });
    if (wasReading) await runAction(() => extendSession(store, gapSeconds));
  });

  useEffect(() => {
    if (isLogLoaded) void reopenSession();
  }, [isLogLoaded]);
}
