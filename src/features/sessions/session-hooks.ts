import { useMemo, useState } from 'react';
import { getBookSessions, type SavedSession } from '@/logic/sessions/history';
import { findOpenSession, type OpenSession } from '@/logic/sessions/open-session';
import { useTable } from '@/state/library-hooks';

export function useOpenSession(): OpenSession | undefined {
  const books = useTable('books');
  const sessions = useTable('sessions');
  return useMemo(() => findOpenSession({ books, sessions }), [books, sessions]);
}

/** Keeps its value after the session has ended, so that a closing screen keeps its content. */
export function useLastOpenSession(): OpenSession | undefined {
  const openSession = useOpenSession();
  const [lastOpenSession, setLastOpenSession] = useState(openSession);
  if (openSession !== undefined && openSession.session !== lastOpenSession?.session) {
    setLastOpenSession(openSession);
  }
  return openSession ?? lastOpenSession;
}

/** Returns the saved sessions of `bookId`, latest first. */
export function useBookSessions(bookId: string | undefined): readonly SavedSession[] {
  const sessions = useTable('sessions');
  return useMemo(
    () => (bookId === undefined ? [] : getBookSessions(sessions, bookId)),
    [sessions, bookId],
  );
}
