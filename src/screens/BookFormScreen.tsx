import type { ReactElement } from 'react';
import { BookFormSheet } from '@/features/books/form/BookFormSheet';
import { useBook } from '@/state/library-hooks';
import type { ScreenProps } from './routes';

export function BookFormScreen({ route }: ScreenProps<'BookForm'>): ReactElement {
  return <BookFormSheet book={useBook(route.params.bookId)} shelfId={route.params.shelfId} />;
}
