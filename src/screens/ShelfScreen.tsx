import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeBackground } from '@/components/bookcase/ThemeBackground';
import { useSafeWidth } from '@/components/use-content-width';
import { useMoveBook } from '@/features/books/use-move-book';
import { SessionBar } from '@/features/sessions/SessionBar';
import { Bookcase, type BookcaseHandle } from '@/features/shelf/Bookcase';
import { DragHint } from '@/features/shelf/DragHint';
import { EmptyLibrary } from '@/features/shelf/EmptyLibrary';
import { LibraryBar } from '@/features/shelf/LibraryBar';
import { useMainMenu } from '@/features/shelf/use-main-menu';
import { useShelfMenu } from '@/features/shelves/use-shelf-menu';
import { useLibraryState } from '@/state/app-context';
import { CONTENT_COLUMN, GUTTER, SPACING } from '@/theme/metrics';
import type { ScreenProps } from './routes';

export function ShelfScreen({ navigation }: ScreenProps<'Shelf'>): ReactElement {
  const insets = useSafeAreaInsets();
  const width = useSafeWidth();
  const bookcaseRef = useRef<BookcaseHandle>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const isEmpty = useLibraryState((state) => state.library.books.length === 0);
  const moveBook = useMoveBook();
  const openMainMenu = useMainMenu();
  const openShelfMenu = useShelfMenu();
  const openBook = useCallback(
    (bookId: string) => navigation.navigate('BookDetail', { bookId }),
    [navigation],
  );
  const openBookForm = (): void => navigation.navigate('BookForm', {});

  return (
    <View style={styles.screen}>
      <ThemeBackground />
      <View style={[styles.screen, { width, marginLeft: insets.left, paddingTop: insets.top }]}>
        <LibraryBar
          onAdd={openBookForm}
          onOpenThemes={() => navigation.navigate('Themes')}
          onExport={() =>
            navigation.navigate('Export', { shelfId: bookcaseRef.current?.getShelfInView()?.id })
          }
          onOpenMenu={openMainMenu}
        />
        {isEmpty ? (
          <EmptyLibrary
            width={width}
            onAdd={openBookForm}
            onImport={() => navigation.navigate('Import')}
          />
        ) : (
          <Bookcase
            ref={bookcaseRef}
            width={width}
            bottomPadding={footerHeight + SPACING.lg}
            onOpenBook={openBook}
            onMoveBook={moveBook}
            onOpenShelfMenu={openShelfMenu}
          />
        )}
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
        >
          <DragHint />
          <SessionBar />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  footer: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    bottom: 0,
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
});
