import { useEffect, useState } from 'react';
import { getActiveSeconds } from '@/logic/sessions/timer';
import type { ReadingSession } from '@/schemas/session';
import { useServices } from '@/state/app-context';

const TICK_MS = 1000;

/** Renders its component every second while `session` runs, so call it only in a leaf component. */
export function useActiveSeconds(session: ReadingSession): number {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const { resumedAt } = session;

  useEffect(() => {
    if (resumedAt === null) return undefined;
    let timeoutId = setTimeout(function handleTick() {
      const tickTime = clock.getNow();
      setNow(tickTime);
      // A fixed interval drifts against the clock, and the display then skips a second.
      timeoutId = setTimeout(handleTick, TICK_MS - (Math.max(0, tickTime - resumedAt) % TICK_MS));
    }, 0);
    const unsubscribe = lifecycle.subscribe(() => setNow(clock.getNow()));
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [resumedAt, clock, lifecycle]);

  return getActiveSeconds(session, now);
}
