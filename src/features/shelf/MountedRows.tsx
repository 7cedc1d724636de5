import type { ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import { ShelfBoard } from '@/components/bookcase/ShelfBoard';
import type { BookMove } from '@/logic/book-moves';
import type { ShelfLayout } from '@/logic/layout/bookcase-layout';
import type { DragArea } from '@/logic/layout/drag-area';
import { ROW_HEIGHT } from '@/logic/layout/row-layout';
import { isRowInRange, type VerticalRange } from '@/logic/layout/vertical-range';
import type { RevealRequest } from '@/state/interface-store';
import type { DragValues } from './drag/drag-values';
import { FadingOrnament } from './FadingOrnament';
import { PlaceholderRow } from './PlaceholderRow';
import { ShelvedSpine } from './ShelvedSpine';
import { useGrowingRange } from './use-growing-range';

interface MountedRowsProps {
  shelves: readonly ShelfLayout[];
  /** Rows outside this range are placeholders. Those that enter it get their spines one by one. */
  spineRange: VerticalRange;
  /** The number of shelves in the library, mounted or not. */
  shelfCount: number;
  shelfWidth: number;
  area: DerivedValue<DragArea>;
  values: DragValues;
  liftedBookId: string | undefined;
  reveal: RevealRequest | null;
  onOpenBook(bookId: string): void;
  onMoveBook(bookId: string, move: BookMove): void;
}

/** Boards, ornament and spines. All spines are siblings, so one that changes row is not remounted. */
export function MountedRows({
  shelves,
  spineRange,
  shelfCount,
  shelfWidth,
  area,
  values,
  liftedBookId,
  reveal,
  onOpenBook,
  onMoveBook,
}: MountedRowsProps): ReactElement {
  const rows = shelves.flatMap((shelfLayout) =>
    shelfLayout.rows.map((row) => ({ ...row, shelfLayout })),
  );
  const drawnRange = useGrowingRange(spineRange);
  const spineRows = rows.filter(({ top }) => isRowInRange(top, drawnRange));
  const placeholderRows = rows.filter((row) => !spineRows.includes(row));
  const enteringBookId = reveal?.effect === 'enter' ? reveal.bookId : undefined;
  const ornamentRow = spineRows.find(
    ({ top, shelfLayout }) =>
      shelfLayout.shelf.order === 0 && top + ROW_HEIGHT === shelfLayout.bottom,
  );

  return (
    <>
      {rows.map(({ top }) => (
        <ShelfBoard key={top} shelfWidth={shelfWidth} rowTop={top} />
      ))}
      {ornamentRow && (
        <FadingOrnament
          shelfWidth={shelfWidth}
          rowTop={ornamentRow.top}
          area={area}
          values={values}
        />
      )}
      {placeholderRows.map(({ items, top }) => (
        <PlaceholderRow
          key={top}
          items={items}
          top={top}
          hiddenBookId={liftedBookId ?? enteringBookId}
        />
      ))}
      {spineRows.flatMap(({ items, top, shelfLayout }) =>
        items.map(({ item: book, x }) => (
          <ShelvedSpine
            key={book.id}
            book={book}
            x={x}
            y={top}
            shelfName={shelfLayout.shelf.name}
            shelfBookCount={shelfLayout.bookCount}
            shelfCount={shelfCount}
            isLifted={book.id === liftedBookId}
            revealEffect={book.id === reveal?.bookId ? reveal.effect : undefined}
            values={values}
            onOpen={onOpenBook}
            onMove={onMoveBook}
          />
        )),
      )}
    </>
  );
}
