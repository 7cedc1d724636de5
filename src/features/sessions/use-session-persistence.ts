import { useEffect } from 'react';
import { useLibraryStore, useServices } from '@/state/app-context';
import { saveCheckpoint } from '@/state/session-actions';
import { useOpenSession } from './session-hooks';
import { useSessionRecovery } from './use-session-recovery';

const CHECKPOINT_INTERVAL_MS = 15_000;

/** Recovers the open session at launch, and writes checkpoints while it runs. */
export function useSessionPersistence(): void {
  const { lifecycle } = useServices();
  const store = useLibraryStore();
  const isRunning = useOpenSession()?.session.state === 'running';

  // Its effect must run first: the recovery reads the stored checkpoint, which the next one replaces.
  useSessionRecovery();

  useEffect(() => {
    if (!isRunning) return undefined;
    // A failed write does not interrupt the reader; the next checkpoint repeats it.
    const writeCheckpoint = (): void => void saveCheckpoint(store).catch(console.warn);
    const intervalId = setInterval(writeCheckpoint, CHECKPOINT_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(writeCheckpoint);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [isRunning, store, lifecycle]);
}
