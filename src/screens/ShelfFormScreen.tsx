import type { ReactElement } from 'react';
import { ShelfFormSheet } from '@/features/shelves/ShelfFormSheet';
import { useTable } from '@/state/library-hooks';
import type { ScreenProps } from './routes';

export function ShelfFormScreen({ route }: ScreenProps<'ShelfForm'>): ReactElement {
  const shelf = useTable('shelves').find(({ id }) => id === route.params.shelfId);
  return <ShelfFormSheet shelf={shelf} />;
}
