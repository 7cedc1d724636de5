import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ShelfRow } from '@/components/bookcase/ShelfRow';
import { Card } from '@/components/Card';
import { PressableArea } from '@/components/PressableArea';
import { useContentWidth } from '@/components/use-content-width';
import type { ShelfContents } from '@/logic/book-order';
import { formatCount } from '@/logic/format';
import {
  describeShelf,
  getAvailableShelfMoves,
  SHELF_MOVE_LABELS,
  type ShelfMove,
} from '@/logic/shelf-moves';
import type { Shelf } from '@/schemas/shelf';
import { CARD_BORDER_WIDTH, GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { isHeaderStacked, PREVIEW_SCALE } from './card-layout';

interface ShelfCardProps extends ShelfContents {
  shelfCount: number;
  /** The release that ends a drag is not a press. */
  isLifted: boolean;
  onOpenMenu(shelf: Shelf): void;
  onMove(shelf: Shelf, move: ShelfMove): void;
}

/** A shelf's name, count and first books. A movable card leaves space for the drag handle. */
export const ShelfCard = memo(function ShelfCard({
  shelf,
  books,
  shelfCount,
  isLifted,
  onOpenMenu,
  onMove,
}: ShelfCardProps): ReactElement {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const previewWidth = useContentWidth() - 2 * (GUTTER + CARD_BORDER_WIDTH + SPACING.md);
  const moves = getAvailableShelfMoves(shelf.order, shelfCount);

  return (
    <Card style={styles.card}>
      <PressableArea
        aria-label={describeShelf(shelf, books.length, shelfCount)}
        accessibilityHint="Opens the options for this shelf"
        accessibilityActions={moves.map((name) => ({ name, label: SHELF_MOVE_LABELS[name] }))}
        onAccessibilityAction={(event) => onMove(shelf, event.nativeEvent.actionName as ShelfMove)}
        onPress={isLifted ? null : () => onOpenMenu(shelf)}
        style={styles.content}
      >
        <View style={[styles.header, moves.length > 0 && styles.handleInset]}>
          <View style={[styles.text, !isHeaderStacked(fontScale) && styles.inlineText]}>
            <AppText variant="heading" numberOfLines={1} style={styles.name}>
              {shelf.name}
            </AppText>
            <AppText variant="caption" tone="muted" style={styles.count}>
              {books.length === 0 ? 'Empty' : formatCount(books.length, 'book')}
            </AppText>
          </View>
          <Ellipsis size={20} color={theme.textColor} />
        </View>
        <ShelfRow books={books} shelfWidth={previewWidth / PREVIEW_SCALE} scale={PREVIEW_SCALE} />
      </PressableArea>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  content: { flex: 1, paddingHorizontal: SPACING.md },
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  handleInset: { paddingLeft: MIN_TOUCH_SIZE - SPACING.lg },
  text: { flex: 1 },
  inlineText: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
