import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { TextButton } from '@/components/TextButton';
import { formatInteger } from '@/logic/format';
import { SelectionActions } from './SelectionActions';
import type { FilteredBooks } from './use-book-filter';
import type { BookSelection } from './use-book-selection';

interface AllBooksFrameProps {
  filteredBooks: FilteredBooks;
  selection: BookSelection;
  children: ReactNode;
}

/** In selection mode, the bar counts the selected books and a footer offers their actions. */
export function AllBooksFrame({
  filteredBooks: { allBooks, matchingBooks },
  selection: { selectedIds, startSelection, endSelection, selectBooks, deselectAll },
  children,
}: AllBooksFrameProps): ReactElement {
  // Large text needs the width that would centre the title.
  const isTitleCentered = useWindowDimensions().fontScale <= 1 && Platform.OS !== 'android';

  if (selectedIds === null) {
    return (
      <ScreenFrame
        title="All books"
        isScrollable={false}
        trailing={<IconButton icon={ListChecks} label="Select books" onPress={startSelection} />}
      >
        {children}
      </ScreenFrame>
    );
  }

  const selectedBooks = allBooks.filter((book) => selectedIds.has(book.id));
  const selectedMatchCount = matchingBooks.filter((book) => selectedIds.has(book.id)).length;
  const canSelectMore = selectedMatchCount < matchingBooks.length;

  return (
    <ScreenFrame
      title={`${formatInteger(selectedBooks.length)} selected`}
      isScrollable={false}
      leading={
        <View style={isTitleCentered && styles.leading}>
          <IconButton icon={X} label="Cancel selection" onPress={endSelection} />
        </View>
      }
      trailing={
        <View style={styles.trailing}>
          {canSelectMore || selectedBooks.length === 0 ? (
            <TextButton label="Select all" onPress={() => selectBooks(matchingBooks)} />
          ) : (
            <TextButton label="Deselect all" onPress={deselectAll} />
          )}
        </View>
      }
      footer={
        <SelectionActions
          books={selectedBooks}
          hiddenCount={selectedBooks.length - selectedMatchCount}
          onComplete={endSelection}
        />
      }
    >
      {children}
    </ScreenFrame>
  );
}

/** Equal widths keep the title centred on iOS, whichever label the trailing button has. */
const BAR_BUTTON_WIDTH = 80;

const styles = StyleSheet.create({
  leading: { minWidth: BAR_BUTTON_WIDTH },
  trailing: { minWidth: BAR_BUTTON_WIDTH, alignItems: 'flex-end' },
});
