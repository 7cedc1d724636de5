import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { applyOpacity } from '@/logic/color';
import { RADIUS } from '@/theme/metrics';
import { CONTROL_TIMING } from '@/theme/motion';
import { BLACK, WHITE } from '@/theme/themes';

const RING_SIZE = 72;
const RING_START_SCALE = 1.3;
const RING_VISIBLE_DURATION_MS = 900;

interface FocusAreaProps {
  onFocusPoint(point: { x: number; y: number }): void;
}

/** Covers the camera image, reports where it is tapped and marks that point with a ring. */
export function FocusArea({ onFocusPoint }: FocusAreaProps): ReactElement {
  const [ringCenter, setRingCenter] = useState({ x: 0, y: 0 });
  const opacity = useSharedValue(0);
  const scale = useSharedValue(1);
  const ringStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    onFocusPoint(point);
    setRingCenter(point);
    scale.set(RING_START_SCALE);
    scale.set(withTiming(1, CONTROL_TIMING));
    opacity.set(1);
    // By default Reduce Motion skips a delay, which would hide the ring at once.
    opacity.set(
      withDelay(RING_VISIBLE_DURATION_MS, withTiming(0, CONTROL_TIMING), ReduceMotion.Never),
    );
  }

  return (
    <View
      testID="focus-area"
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.ring, { left: ringCenter.x, top: ringCenter.y }, ringStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: WHITE,
    boxShadow: `0 0 0 2.5px ${applyOpacity(BLACK, 0.68)}`,
    pointerEvents: 'none',
  },
});
