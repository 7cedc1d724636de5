import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useLastOpenSession, useOpenSession } from '@/features/sessions/session-hooks';
import { SessionView } from '@/features/sessions/SessionView';
import type { ScreenProps } from './routes';

export function SessionScreen({ navigation }: ScreenProps<'Session'>): ReactElement | undefined {
  const lastOpenSession = useLastOpenSession();
  const isEnded = useOpenSession() === undefined;
  const shouldLeave = useIsFocused() && isEnded;
  const bookId = lastOpenSession?.book.id;

  useEffect(() => {
    if (!shouldLeave) return;
    // If Book Detail is not in the stack, popTo replaces this route with it.
    if (bookId !== undefined) navigation.popTo('BookDetail', { bookId });
    else navigation.goBack();
  }, [shouldLeave, bookId, navigation]);

  return lastOpenSession && <SessionView openSession={lastOpenSession} />;
}
