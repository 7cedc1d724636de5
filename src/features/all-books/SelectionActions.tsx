import Library from 'lucide-react-native/icons/library';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { formatCount } from '@/logic/format';
import type { Book } from '@/schemas/book';
import { useDeleteBooks } from '@/state/use-delete-books';
import { useShowToast } from '@/state/use-show-toast';
import { useMoveBooks } from './use-move-books';

interface SelectionActionsProps {
  books: readonly Book[];
  /** How many of `books` the filter hides. */
  hiddenCount: number;
  onComplete(): void;
}

export function SelectionActions({
  books,
  hiddenCount,
  onComplete,
}: SelectionActionsProps): ReactElement {
  const moveBooks = useMoveBooks();
  const deleteBooks = useDeleteBooks();
  const showToast = useShowToast();
  const isEmpty = books.length === 0;

  async function moveSelection(): Promise<void> {
    if (await moveBooks(books)) onComplete();
  }

  async function deleteSelection(): Promise<void> {
    if (!(await deleteBooks(books))) return;
    showToast({ message: `Deleted ${formatCount(books.length, 'book')}` });
    onComplete();
  }

  return (
    <>
      {hiddenCount > 0 && (
        <AppText variant="small" tone="muted" isCentered>
          Includes {formatCount(hiddenCount, 'book')} hidden by the filter
        </AppText>
      )}
      <ButtonRow>
        <Button
          label="Move"
          icon={Library}
          variant="secondary"
          isDisabled={isEmpty}
          onPress={moveSelection}
        />
        <Button
          label="Delete"
          icon={Trash}
          variant="danger"
          isDisabled={isEmpty}
          onPress={deleteSelection}
        />
      </ButtonRow>
    </>
  );
}
