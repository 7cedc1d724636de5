import type { ReactElement } from 'react';
import { SessionFormSheet } from '@/features/sessions/form/SessionFormSheet';
import { useBook } from '@/state/library-hooks';
import type { ScreenProps } from './routes';

export function SessionFormScreen({ route }: ScreenProps<'SessionForm'>): ReactElement | undefined {
  const book = useBook(route.params.bookId);
  return book && <SessionFormSheet book={book} sessionId={route.params.sessionId} />;
}
