import type { ReactElement } from 'react';
import { PageCountSheet } from '@/features/books/PageCountSheet';
import { useBook } from '@/state/library-hooks';
import type { ScreenProps } from './routes';

export function PageCountScreen({ route }: ScreenProps<'PageCount'>): ReactElement | undefined {
  const book = useBook(route.params.bookId);
  return book && <PageCountSheet book={book} />;
}
