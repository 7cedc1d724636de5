import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { CARD_GAP } from '@/features/shelves/card-layout';
import { applyOpacity } from '@/logic/color';
import type { Shelf } from '@/schemas/shelf';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { SPINE_SLIDE_TIMING } from '@/theme/motion';
import { useTheme } from '@/theme/theme-context';
import { BLACK } from '@/theme/themes';
import { useCardGestures } from './use-card-gestures';
import type { ShelfReorder } from './use-shelf-reorder';

const LIFT_SCALE_INCREASE = 0.025;

interface DraggableSlotProps {
  shelf: Shelf;
  reorder: ShelfReorder;
  children: ReactNode;
}

/** Positions a shelf's card. Its handle drags it at once, and the rest of it after a long press. */
export function DraggableSlot({ shelf, reorder, children }: DraggableSlotProps): ReactElement {
  const { id: shelfId, order } = shelf;
  const { slotHeight, origin, heldCardTop, previewIds } = reorder;
  const theme = useTheme();
  const { handleGesture, cardGesture } = useCardGestures(shelf, reorder);

  const top = useSharedValue(order * slotHeight);
  const isHeld = useDerivedValue(() => origin.get()?.shelfId === shelfId);
  const liftFraction = useDerivedValue(() => withTiming(isHeld.get() ? 1 : 0, SPINE_SLIDE_TIMING));

  useAnimatedReaction(
    () => {
      const slotTop = (previewIds.get()?.indexOf(shelfId) ?? order) * slotHeight;
      return isHeld.get() ? (heldCardTop.get() ?? slotTop) : slotTop;
    },
    (nextTop, previousTop) => {
      if (nextTop === (previousTop ?? top.get())) return;
      top.set(isHeld.get() ? nextTop : withTiming(nextTop, SPINE_SLIDE_TIMING));
    },
  );

  const positionStyle = useAnimatedStyle(() => ({
    zIndex: liftFraction.get() > 0 ? 1 : 0,
    transform: [{ translateY: top.get() }, { scale: 1 + liftFraction.get() * LIFT_SCALE_INCREASE }],
  }));
  const shadowStyle = useAnimatedStyle(() => ({ opacity: liftFraction.get() }));

  return (
    <Animated.View style={[styles.slot, { height: slotHeight - CARD_GAP }, positionStyle]}>
      <Animated.View style={[styles.shadow, shadowStyle]} />
      <GestureDetector gesture={cardGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.card}>
          {children}
        </View>
      </GestureDetector>
      <GestureDetector gesture={handleGesture}>
        <View aria-hidden collapsable={false} style={styles.handle}>
          <GripVertical size={20} color={theme.mutedTextColor} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, left: 0, right: 0 },
  shadow: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.card,
    boxShadow: `0 8px 22px ${applyOpacity(BLACK, 0.28)}`,
  },
  card: { flex: 1 },
  handle: {
    position: 'absolute',
    top: 1,
    left: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
