import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { Card } from '@/components/Card';
import { formatInteger } from '@/logic/format';
import {
  getFirstRowBooks,
  getRowWidth,
  hasOrnamentSpace,
  wrapBooks,
} from '@/logic/layout/row-layout';
import type { Book } from '@/schemas/book';
import { SPACING } from '@/theme/metrics';
import { useCardContentWidth } from './use-card-content-width';

const SHELF_SCALE = 0.68;

/** The count of `finishedBooks`, above as many of their spines as fit one row. */
export function FinishedCard({ finishedBooks }: { finishedBooks: readonly Book[] }): ReactElement {
  const shelfWidth = useCardContentWidth() / SHELF_SCALE;
  const rowWidth = getRowWidth(shelfWidth);
  const shownBooks = getFirstRowBooks(finishedBooks, rowWidth);
  const [{ usedWidth }] = wrapBooks(shownBooks, rowWidth);
  const count = formatInteger(finishedBooks.length);

  return (
    <Card accessible role="group" aria-label={`Books finished: ${count}`} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">Books finished</AppText>
          {finishedBooks.length === 0 && (
            <AppText variant="small" tone="muted">
              The books you finish will stand here.
            </AppText>
          )}
          {shownBooks.length < finishedBooks.length && (
            <AppText variant="small" tone="muted">
              {`Showing the latest ${shownBooks.length}`}
            </AppText>
          )}
        </View>
        <AppText variant="title">{count}</AppText>
      </View>
      <ShelfRow
        books={shownBooks}
        shelfWidth={shelfWidth}
        scale={SHELF_SCALE}
        hasOrnament={hasOrnamentSpace(usedWidth, rowWidth)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
