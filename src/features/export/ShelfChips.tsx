import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ChoiceChip } from '@/components/ChoiceChip';
import { useTable } from '@/state/library-hooks';
import { GUTTER, SPACING } from '@/theme/metrics';

const MAX_CHIP_WIDTH = 220;
const ALL_SHELVES = { id: undefined, name: 'All shelves' };

interface ShelfChipsProps {
  /** Undefined selects all shelves. */
  selectedShelfId: string | undefined;
  onSelect(shelfId: string | undefined): void;
}

/** The choice of shelf, with the selected chip kept in view. A single shelf needs no choice. */
export function ShelfChips({ selectedShelfId, onSelect }: ShelfChipsProps): ReactElement | null {
  const shelves = useTable('shelves');
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centersByIndex, setCentersByIndex] = useState<Record<number, number>>({});
  const options = [ALL_SHELVES, ...shelves];
  const selectedCenter = centersByIndex[options.findIndex(({ id }) => id === selectedShelfId)];

  useEffect(() => {
    if (selectedCenter === undefined || viewportWidth === 0) return;
    const x = Math.max(0, selectedCenter - viewportWidth / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, viewportWidth, isMotionReduced]);

  function recordCenter(index: number, { x, width }: LayoutRectangle): void {
    setCentersByIndex((previous) => ({ ...previous, [index]: x + width / 2 }));
  }

  if (shelves.length < 2) return null;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      accessibilityLabel="Shelf to export"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.viewport}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ id, name }, index) => (
        <View
          key={id ?? name}
          onLayout={(event) => recordCenter(index, event.nativeEvent.layout)}
          style={styles.chip}
        >
          <ChoiceChip
            label={name}
            isSelected={id === selectedShelfId}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: GUTTER },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
