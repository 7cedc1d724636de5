import type { ReactElement } from 'react';
import { ProgressSheet } from '@/features/books/ProgressSheet';
import { useBook } from '@/state/library-hooks';
import type { ScreenProps } from './routes';

export function BookProgressScreen({
  route,
}: ScreenProps<'BookProgress'>): ReactElement | undefined {
  const book = useBook(route.params.bookId);
  return book && <ProgressSheet book={book} />;
}
