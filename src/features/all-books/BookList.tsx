import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { useBottomPadding } from '@/components/use-bottom-padding';
import { getRecord } from '@/logic/records';
import type { Book } from '@/schemas/book';
import { useTable } from '@/state/library-hooks';
import { useShowOnShelf } from '@/state/use-show-on-shelf';
import { GUTTER, SPACING } from '@/theme/metrics';
import { BookRow } from './BookRow';
import type { FilteredBooks } from './use-book-filter';
import type { BookSelection } from './use-book-selection';

/** Anchoring would keep the first visible row in view when a wider filter adds rows above it. */
const SCROLL_ANCHORING = { disabled: true };

interface BookListProps {
  filteredBooks: FilteredBooks;
  selection: BookSelection;
}

export function BookList({
  filteredBooks: { matchingBooks, appliedFilter, countText },
  selection: { selectedIds, toggleBook },
}: BookListProps): ReactElement {
  const navigation = useNavigation();
  const shelves = useTable('shelves');
  const showOnShelf = useShowOnShelf();
  const screenPadding = useBottomPadding();
  const listRef = useRef<FlashListRef<Book>>(null);
  const openBook = useCallback(
    (bookId: string) => {
      Keyboard.dismiss();
      navigation.navigate('BookDetail', { bookId });
    },
    [navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [appliedFilter]);

  return (
    <FlashList
      ref={listRef}
      data={matchingBooks}
      keyExtractor={(book) => book.id}
      renderItem={({ item: book, index }) => (
        <BookRow
          book={book}
          shelfName={getRecord(shelves, book.shelfId).name}
          isFirst={index === 0}
          isLast={index === matchingBooks.length - 1}
          isSelected={selectedIds?.has(book.id)}
          onOpen={openBook}
          onToggle={toggleBook}
          onShowOnShelf={showOnShelf}
        />
      )}
      ListHeaderComponent={
        <AppText variant="caption" tone="muted" style={styles.count}>
          {countText}
        </AppText>
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: selectedIds === null ? screenPadding : SPACING.sm,
      }}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
