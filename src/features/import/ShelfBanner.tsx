import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { ThemeBackground } from '@/components/bookcase/ThemeBackground';
import { useContentWidth } from '@/components/use-content-width';
import { getRowWidth, hasOrnamentSpace, ROW_HEIGHT, wrapBooks } from '@/logic/layout/row-layout';
import type { SpineBook } from '@/schemas/book';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';

const WINDOW_HEIGHT_FRACTION = 0.18;
const MIN_SCALE = 0.55;

/** The first row of `books` against the theme's wall. */
export function ShelfBanner({ books }: { books: readonly SpineBook[] }): ReactElement {
  const targetHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const scale = clamp(targetHeight / ROW_HEIGHT, MIN_SCALE, 1);
  const shelfWidth = (useContentWidth() - 2 * GUTTER) / scale;
  const rowWidth = getRowWidth(shelfWidth);
  const hasOrnament = hasOrnamentSpace(wrapBooks(books, rowWidth)[0].usedWidth, rowWidth);
  return (
    <View style={styles.banner}>
      <ThemeBackground />
      <ShelfRow
        books={books}
        shelfWidth={shelfWidth}
        scale={scale}
        hasOrnament={hasOrnament}
        isCentered={!hasOrnament}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', paddingTop: SPACING.sm, borderRadius: RADIUS.card },
});
