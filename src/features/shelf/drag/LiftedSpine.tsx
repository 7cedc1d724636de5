import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { Spine } from '@/components/bookcase/Spine';
import { applyOpacity } from '@/logic/color';
import { ROW_BASELINE, ROW_INSET } from '@/logic/layout/row-layout';
import { SPINE_HEIGHTS } from '@/logic/spine/dimensions';
import type { Book } from '@/schemas/book';
import { BLACK } from '@/theme/themes';
import type { DragValues } from './drag-values';

const LIFT_HEIGHT = 12;
const LIFT_GROWTH = 0.08;

interface LiftedSpineProps {
  book: Book;
  values: DragValues;
}

/** The dragged spine. It is drawn outside the scroll view, so auto-scroll does not move it. */
export function LiftedSpine({
  book,
  values: { liftedX, liftedY, liftFraction, tiltDegrees },
}: LiftedSpineProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const spineStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: liftedX.get() },
      { translateY: liftedY.get() - liftFraction.get() * LIFT_HEIGHT },
      { rotate: `${isMotionReduced ? 0 : tiltDegrees.get().toFixed(2)}deg` },
      { scale: 1 + liftFraction.get() * LIFT_GROWTH },
    ],
  }));
  const shadowStyle = useAnimatedStyle(() => ({ opacity: liftFraction.get() }));

  return (
    <Animated.View
      testID="lifted-spine"
      style={[styles.spine, { top: ROW_BASELINE - SPINE_HEIGHTS[book.height] }, spineStyle]}
    >
      <Animated.View style={[styles.shadow, shadowStyle]} />
      <Spine book={book} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  spine: { position: 'absolute', left: ROW_INSET, pointerEvents: 'none' },
  shadow: {
    ...StyleSheet.absoluteFill,
    borderRadius: 3,
    boxShadow: `4px 12px 16px ${applyOpacity(BLACK, 0.45)}`,
  },
});
