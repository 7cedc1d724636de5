import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowLayout } from '@/logic/layout/bookcase-layout';
import { ROW_BASELINE, ROW_INSET } from '@/logic/layout/row-layout';
import { SPINE_HEIGHTS } from '@/logic/spine/dimensions';

interface PlaceholderRowProps extends Pick<RowLayout, 'items' | 'top'> {
  /** A book that is being dragged or awaits its enter animation. It leaves a gap. */
  hiddenBookId: string | undefined;
}

/** A row's books as one coloured view each, which a fling can mount faster than it scrolls. */
export const PlaceholderRow = memo(function PlaceholderRow({
  items,
  top,
  hiddenBookId,
}: PlaceholderRowProps): ReactElement {
  return (
    <View aria-hidden testID="placeholder-row" style={[styles.row, { top }]}>
      {items.map(({ item: book, width }) => (
        <View
          key={book.id}
          style={{
            width,
            height: book.id === hiddenBookId ? 0 : SPINE_HEIGHTS[book.height],
            backgroundColor: book.spineColor,
          }}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: ROW_INSET,
    height: ROW_BASELINE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
});
