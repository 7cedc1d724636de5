import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { ThemeBackground } from '@/components/bookcase/ThemeBackground';
import type { SpineBook } from '@/schemas/book';
import { RADIUS } from '@/theme/metrics';

/** Wider than the preview, so that the board runs past both edges. */
const SHELF_WIDTH = 150;

export function SpinePreview({ book }: { book: SpineBook }): ReactElement {
  return (
    <View testID="spine-preview" style={styles.preview}>
      <ThemeBackground isThumbnail />
      <ShelfRow books={[book]} shelfWidth={SHELF_WIDTH} isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '28%',
    maxWidth: 104,
    height: 220,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
});
