import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { RevealRequest } from '@/state/interface-store';
import { createThemedStyles } from '@/theme/theme-context';

export const REVEAL_DURATION_MS = 2400;

/** Lets a closing sheet or screen uncover the shelf first. */
const START_DELAY_MS = 250;
const HIGHLIGHT_HOLD_MS = 1200;
const REVEAL_TIMING = { duration: 340, easing: Easing.out(Easing.cubic) };
const ENTER_DISTANCE = 56;
const HIGHLIGHT_RISE = 7;

interface RevealEffectProps {
  effect: RevealRequest['effect'];
  children: ReactNode;
}

/** Slides a new spine in from the right, or raises and outlines one that the reader looked for. */
export function RevealEffect({ effect, children }: RevealEffectProps): ReactElement {
  const styles = useStyles();
  const isEntering = effect === 'enter';
  const offsetFraction = useSharedValue(isEntering ? 1 : 0);

  useEffect(() => {
    const animation = isEntering
      ? withTiming(0, REVEAL_TIMING)
      : withSequence(
          withTiming(1, REVEAL_TIMING),
          withDelay(HIGHLIGHT_HOLD_MS, withTiming(0, REVEAL_TIMING)),
        );
    offsetFraction.set(withDelay(START_DELAY_MS, animation));
  }, [isEntering, offsetFraction]);

  const effectStyle = useAnimatedStyle(() =>
    isEntering
      ? {
          opacity: 1 - offsetFraction.get(),
          transform: [{ translateX: offsetFraction.get() * ENTER_DISTANCE }],
        }
      : { opacity: 1, transform: [{ translateY: -offsetFraction.get() * HIGHLIGHT_RISE }] },
  );

  return (
    <Animated.View style={effectStyle}>
      {children}
      {!isEntering && <View testID="spine-highlight" style={styles.outline} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: 3,
    boxShadow: `0 0 0 2px ${theme.surfaceColor}, 0 0 0 4px ${theme.accentColor}, 0 0 16px 4px ${theme.accentColor}`,
  },
}));
