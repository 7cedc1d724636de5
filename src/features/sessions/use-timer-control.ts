import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { AccessibilityInfo } from 'react-native';
import type { ReadingSession } from '@/schemas/session';
import { useLibraryStore } from '@/state/app-context';
import { pauseSession, resumeSession } from '@/state/session-actions';
import { useRunAction } from '@/state/use-run-action';

interface TimerControl {
  statusLabel: string;
  buttonLabel: string;
  buttonIcon: LucideIcon;
  toggleTimer(): Promise<void>;
}

/** Returns the state of the open `session` in words, and the button that pauses or resumes it. */
export function useTimerControl(session: ReadingSession): TimerControl {
  const store = useLibraryStore();
  const runAction = useRunAction();
  const isRunning = session.state === 'running';

  async function toggleTimer(): Promise<void> {
    if (await runAction(() => (isRunning ? pauseSession(store) : resumeSession(store)))) {
      AccessibilityInfo.announceForAccessibility(isRunning ? 'Paused' : 'Resumed');
    }
  }

  return isRunning
    ? { statusLabel: 'Reading', buttonLabel: 'Pause', buttonIcon: Pause, toggleTimer }
    : { statusLabel: 'Paused', buttonLabel: 'Resume', buttonIcon: Play, toggleTimer };
}
