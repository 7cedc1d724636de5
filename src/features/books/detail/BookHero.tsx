import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { ThemeBackground } from '@/components/bookcase/ThemeBackground';
import { NAVIGATION_BAR_HEIGHT } from '@/components/NavigationBar';
import { useContentWidth } from '@/components/use-content-width';
import { formatCount } from '@/logic/format';
import { ROW_BASELINE, ROW_HEIGHT, ROW_INSET } from '@/logic/layout/row-layout';
import { findRecord } from '@/logic/records';
import { getSpineWidth } from '@/logic/spine/dimensions';
import type { Book } from '@/schemas/book';
import { useTable } from '@/state/library-hooks';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

const SPINE_OFFSET = 20;

function getTitleVariant(title: string): TextVariant {
  if (title.length <= 14) return 'largeTitle';
  return title.length <= 60 ? 'title' : 'heading';
}

/** The book on its own board, with its title and facts, against the theme's wall. */
export function BookHero({ book }: { book: Book }): ReactElement {
  const insets = useSafeAreaInsets();
  const width = useContentWidth();
  const shelf = findRecord(useTable('shelves'), book.shelfId);
  const pages = `${book.isPageCountEstimated ? 'about ' : ''}${formatCount(book.pageCount, 'page')}`;
  const factsLeft = ROW_INSET + SPINE_OFFSET + getSpineWidth(book.thickness) + SPACING.xl;

  return (
    <View style={[styles.hero, { paddingTop: insets.top + NAVIGATION_BAR_HEIGHT }]}>
      <ThemeBackground />
      <View style={{ width }}>
        <View style={styles.board}>
          <ShelfRow books={[book]} shelfWidth={width} booksOffset={SPINE_OFFSET} />
        </View>
        <View style={[styles.facts, { marginLeft: factsLeft }]}>
          <AppText variant="caption" tone="muted">
            {shelf?.name}
          </AppText>
          <AppText role="heading" variant={getTitleVariant(book.title)}>
            {book.title}
          </AppText>
          <AppText tone="muted">{book.author === '' ? pages : `${book.author} · ${pages}`}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    overflow: 'hidden',
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  board: { position: 'absolute', bottom: 0 },
  facts: {
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    gap: 2,
    paddingRight: GUTTER,
    paddingBottom: ROW_HEIGHT - ROW_BASELINE + SPACING.lg,
  },
});
