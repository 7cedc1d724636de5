import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { Button } from '@/components/Button';
import { StatusMessage } from '@/components/StatusMessage';
import { ILLUSTRATION_BOOKS } from '@/logic/spine/illustration-books';
import { useTable } from '@/state/library-hooks';

const SHELF_WIDTH = 200;

export function EmptyStats(): ReactElement {
  const navigation = useNavigation();
  const books = useTable('books');
  const hasBooks = books.length > 0;
  const shownBooks = (hasBooks ? books : ILLUSTRATION_BOOKS).slice(0, 1);

  return (
    <StatusMessage
      illustration={<ShelfRow books={shownBooks} shelfWidth={SHELF_WIDTH} hasOrnament isCentered />}
      title="No sessions yet"
      message="Start one from any book when you sit down to read. Your minutes and pages will show up here."
    >
      <Button
        label={hasBooks ? 'Choose a book' : 'Go to your shelf'}
        variant="secondary"
        onPress={() => navigation.dispatch(StackActions.popTo('Shelf'))}
      />
    </StatusMessage>
  );
}
