import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { formatCount, formatInteger } from '@/logic/format';
import type { Shelf } from '@/schemas/shelf';
import { GUTTER, SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

const MIN_HEADER_HEIGHT = 34;

export function getHeaderHeight(fontScale: number): number {
  return Math.max(
    MIN_HEADER_HEIGHT,
    Math.ceil(TEXT_STYLES.heading.lineHeight * fontScale) + SPACING.sm,
  );
}

interface ShelfHeaderProps {
  shelf: Shelf;
  bookCount: number;
  top: number;
  height: number;
  onOpenMenu(shelf: Shelf): void;
}

export const ShelfHeader = memo(function ShelfHeader({
  shelf,
  bookCount,
  top,
  height,
  onOpenMenu,
}: ShelfHeaderProps): ReactElement {
  return (
    <View style={[styles.header, { top: top + SPACING.xs, height }]}>
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.name}>
        {shelf.name}
      </AppText>
      <AppText
        aria-label={formatCount(bookCount, 'book')}
        variant="mono"
        tone="muted"
        style={styles.count}
      >
        {formatInteger(bookCount)}
      </AppText>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${shelf.name}`}
        variant="plain"
        onPress={() => onOpenMenu(shelf)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  count: { flexGrow: 1, flexShrink: 0 },
});
