import type { ReactElement } from 'react';
import { SessionHistory } from '@/features/sessions/history/SessionHistory';
import { useBook } from '@/state/library-hooks';
import type { ScreenProps } from './routes';

export function SessionHistoryScreen({
  route,
}: ScreenProps<'SessionHistory'>): ReactElement | undefined {
  const book = useBook(route.params.bookId);
  return book && <SessionHistory book={book} />;
}
