import type { ReadingSession, SessionCheckpoint } from '@/schemas/session';

/** Returns the whole seconds from `startTime` to `endTime`, and 0 if the clock was set back. */
export function getElapsedSeconds(startTime: number, endTime: number): number {
  return Math.max(0, Math.floor((endTime - startTime) / 1000));
}

export function getActiveSeconds(session: ReadingSession, now: number): number {
  if (session.resumedAt === null) return session.activeSeconds;
  return session.activeSeconds + getElapsedSeconds(session.resumedAt, now);
}

export function pauseTimer(session: ReadingSession, pausedAt: number): ReadingSession {
  const activeSeconds = getActiveSeconds(session, pausedAt);
  return { ...session, state: 'paused', activeSeconds, resumedAt: null };
}

export function resumeTimer(pausedSession: ReadingSession, resumedAt: number): ReadingSession {
  return { ...pausedSession, state: 'running', resumedAt };
}

/** Returns the last time at which `runningSession` is known to have been running. */
export function getCheckpointTime(
  runningSession: ReadingSession,
  checkpoint: SessionCheckpoint | null,
): number {
  const resumedAt = runningSession.resumedAt ?? runningSession.startedAt;
  if (checkpoint?.sessionId !== runningSession.id) return resumedAt;
  return Math.max(resumedAt, checkpoint.checkpointAt);
}
