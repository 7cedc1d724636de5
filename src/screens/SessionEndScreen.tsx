import type { ReactElement } from 'react';
import { useLastOpenSession } from '@/features/sessions/session-hooks';
import { SessionEndSheet } from '@/features/sessions/SessionEndSheet';

export function SessionEndScreen(): ReactElement | undefined {
  const openSession = useLastOpenSession();
  return openSession && <SessionEndSheet openSession={openSession} />;
}
