import type { Library } from '@/schemas/library';
import {
  findOpenSession,
  pauseOpenSession,
  replaceOpenSession,
  resumeOpenSession,
} from './open-session';
import { getCheckpointTime, getElapsedSeconds } from './timer';

const MIN_RECOVERABLE_SECONDS = 60;

/**
 * Records that the session is still running at `now`. If the clock was set back, the running
 * interval ends at the previous checkpoint and a new one starts, so that the timer keeps counting.
 */
export function updateCheckpoint(library: Library, now: number): Library {
  const session = findOpenSession(library)?.session;
  if (session?.state !== 'running') return library;
  if (now < getCheckpointTime(session, library.checkpoint)) {
    return resumeOpenSession(pauseOpenSession(library, now), now);
  }
  return { ...library, checkpoint: { sessionId: session.id, checkpointAt: now } };
}

/** Pauses a session that was running when the app was killed. */
export function pauseAtCheckpoint(library: Library): Library {
  const session = findOpenSession(library)?.session;
  if (session?.state !== 'running') return library;
  return pauseOpenSession(library, getCheckpointTime(session, library.checkpoint));
}

/** Returns the time that `pauseAtCheckpoint` leaves out, or 0 when it is under a minute. */
export function getRecoverableSeconds(library: Library, now: number): number {
  const session = findOpenSession(library)?.session;
  if (session?.state !== 'running') return 0;
  const gapSeconds = getElapsedSeconds(getCheckpointTime(session, library.checkpoint), now);
  return gapSeconds >= MIN_RECOVERABLE_SECONDS ? gapSeconds : 0;
}

export function extendOpenSession(library: Library, addedSeconds: number): Library {
  const session = findOpenSession(library)?.session;
  if (session === undefined) return library;
  const activeSeconds = session.activeSeconds + addedSeconds;
  return replaceOpenSession(library, { ...session, activeSeconds });
}
