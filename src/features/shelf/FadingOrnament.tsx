import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { Ornament } from '@/components/bookcase/Ornament';
import type { DragArea } from '@/logic/layout/drag-area';
import { getDisplacedRowWidth } from '@/logic/layout/drop-target';
import { hasOrnamentSpace, ROW_HEIGHT } from '@/logic/layout/row-layout';
import { SPINE_SLIDE_TIMING } from '@/theme/motion';
import type { DragValues } from './drag/drag-values';

interface FadingOrnamentProps {
  shelfWidth: number;
  rowTop: number;
  area: DerivedValue<DragArea>;
  values: DragValues;
}

/** The ornament of the row at `rowTop`. It fades out while books need its space. */
export function FadingOrnament({
  shelfWidth,
  rowTop,
  area,
  values: { displacements },
}: FadingOrnamentProps): ReactElement {
  const hasSpace = useDerivedValue(() =>
    hasOrnamentSpace(
      getDisplacedRowWidth(area.get(), displacements.get(), rowTop),
      area.get().rowWidth,
    ),
  );
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(hasSpace.get() ? 1 : 0, SPINE_SLIDE_TIMING),
  }));
  return (
    <Animated.View style={[styles.row, { top: rowTop }, opacityStyle]}>
      <Ornament shelfWidth={shelfWidth} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT, pointerEvents: 'none' },
});
