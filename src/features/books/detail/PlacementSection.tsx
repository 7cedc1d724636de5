import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Library from 'lucide-react-native/icons/library';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ActionRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useMoveBook } from '@/features/books/use-move-book';
import { describePosition } from '@/logic/book-labels';
import { BOOK_MOVE_LABELS, getAvailableMoves } from '@/logic/book-moves';
import { countShelfBooks } from '@/logic/book-order';
import { getRecord } from '@/logic/records';
import type { Book } from '@/schemas/book';
import { useTable } from '@/state/library-hooks';
import { useDialogs } from '@/state/use-dialogs';
import { useShowOnShelf } from '@/state/use-show-on-shelf';

const MOVE_ICONS = {
  left: ArrowLeft,
  right: ArrowRight,
  start: ArrowLeftToLine,
  end: ArrowRightToLine,
  shelf: Library,
};

/** The book's shelf and position, with the moves that replace dragging. */
export function PlacementSection({ book }: { book: Book }): ReactElement {
  const shelves = useTable('shelves');
  const shelfBookCount = countShelfBooks(useTable('books'), book.shelfId);
  const { askChoice } = useDialogs();
  const moveBook = useMoveBook();
  const showOnShelf = useShowOnShelf();
  const moves = getAvailableMoves(book.position, shelfBookCount, shelves.length);

  async function chooseMove(): Promise<void> {
    const options = moves.map((value) => ({
      value,
      label: BOOK_MOVE_LABELS[value],
      icon: MOVE_ICONS[value],
    }));
    const move = await askChoice({ title: 'Move this book', options });
    if (move !== null) await moveBook(book.id, move);
  }

  return (
    <Section caption="On the shelf">
      <RowGroup>
        <ActionRow
          icon={LocateFixed}
          label="Show on shelf"
          description={describePosition(
            book,
            getRecord(shelves, book.shelfId).name,
            shelfBookCount,
          )}
          onPress={() => showOnShelf(book.id)}
        />
        {moves.length > 0 && <ActionRow icon={ArrowLeftRight} label="Move" onPress={chooseMove} />}
      </RowGroup>
    </Section>
  );
}
