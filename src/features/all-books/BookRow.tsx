import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { PressableArea } from '@/components/PressableArea';
import { RowGroupItem } from '@/components/RowGroupItem';
import { SelectionMark } from '@/components/SelectionMark';
import { describeBookRow } from '@/logic/book-labels';
import type { Book } from '@/schemas/book';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';
import { BookSummary } from './BookSummary';

interface BookRowProps {
  book: Book;
  shelfName: string;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen(bookId: string): void;
  onToggle(bookId: string): void;
  onShowOnShelf(bookId: string): void;
}

export const BookRow = memo(function BookRow({
  book,
  shelfName,
  isFirst,
  isLast,
  isSelected,
  onOpen,
  onToggle,
  onShowOnShelf,
}: BookRowProps): ReactElement {
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <View style={[styles.row, isSelected && styles.selected]}>
        <PressableArea
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          aria-label={describeBookRow(book, shelfName)}
          onPress={() => (isSelecting ? onToggle(book.id) : onOpen(book.id))}
          onLongPress={() => onToggle(book.id)}
          style={styles.content}
        >
          <BookSummary book={book} shelfName={shelfName} isSelecting={isSelecting} />
          {isSelecting && <SelectionMark isSelected={isSelected} />}
        </PressableArea>
        {!isSelecting && (
          <IconButton
            icon={LocateFixed}
            label={`Show ${book.title} on shelf`}
            variant="plain"
            onPress={() => onShowOnShelf(book.id)}
          />
        )}
      </View>
    </RowGroupItem>
  );
});

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACING.xs,
    borderRadius: RADIUS.card - SPACING.xs,
  },
  selected: { backgroundColor: theme.accentTintColor },
  content: {
    flex: 1,
    minHeight: 67,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
}));
