import { findRecord } from '@/logic/records';
import {
  appendPastSession,
  applySessionDetails,
  removeSession,
  type SessionDetails,
} from '@/logic/sessions/history-changes';
import {
  completeOpenSession,
  createOpenSession,
  discardOpenSession,
  pauseOpenSession,
  resumeOpenSession,
  stopOpenSession,
  type SessionResult,
} from '@/logic/sessions/open-session';
import { extendOpenSession, pauseAtCheckpoint, updateCheckpoint } from '@/logic/sessions/recovery';
import { assertPlusFeature } from '@/logic/tier-limits';
import { createId } from './create-id';
import type { LibraryStore } from './library-store';

// Only the two actions that create a session need Plus. The others keep working after a lapse.

export function startSession(store: LibraryStore, bookId: string): Promise<void> {
  return store.commit((library, { now, tier }) => {
    assertPlusFeature(tier, 'sessions');
    return createOpenSession(library, { id: createId(), bookId }, now);
  });
}

/** Does nothing when a session already has `details.id`, so a repeated Save adds one session. */
export function addPastSession(store: LibraryStore, details: SessionDetails): Promise<void> {
  return store.commit((library, { now, tier }) => {
    if (findRecord(library.sessions, details.id) !== undefined) return library;
    assertPlusFeature(tier, 'sessions');
    return appendPastSession(library, details, now);
  });
}

export function pauseSession(store: LibraryStore): Promise<void> {
  return store.commit((library, { now }) => pauseOpenSession(library, now));
}

export function resumeSession(store: LibraryStore): Promise<void> {
  return store.commit((library, { now }) => resumeOpenSession(library, now));
}

export function stopSession(store: LibraryStore): Promise<void> {
  return store.commit((library, { now }) => stopOpenSession(library, now));
}

export function saveSession(store: LibraryStore, result: SessionResult): Promise<void> {
  return store.commit((library, { now }) => completeOpenSession(library, result, now));
}

export function discardSession(store: LibraryStore): Promise<void> {
  return store.commit((library, { now }) => discardOpenSession(library, now));
}

export function saveCheckpoint(store: LibraryStore): Promise<void> {
  return store.commit((library, { now }) => updateCheckpoint(library, now));
}

export function recoverSession(store: LibraryStore): Promise<void> {
  return store.commit(pauseAtCheckpoint);
}

export function extendSession(store: LibraryStore, addedSeconds: number): Promise<void> {
  return store.commit((library) => extendOpenSession(library, addedSeconds));
}

export function editSession(store: LibraryStore, details: SessionDetails): Promise<void> {
  return store.commit((library, { now }) => applySessionDetails(library, details, now));
}

export function deleteSession(store: LibraryStore, sessionId: string): Promise<void> {
  return store.commit((library, { now }) => removeSession(library, sessionId, now));
}
