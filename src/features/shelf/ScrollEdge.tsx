import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { applyOpacity } from '@/logic/color';
import { createThemedStyles } from '@/theme/theme-context';

/** A line under the top bar, visible while shelves are scrolled beneath it. */
export function ScrollEdge({ scrollOffset }: { scrollOffset: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: scrollOffset.get() > 0 ? 1 : 0 }));
  return <Animated.View style={[styles.line, opacityStyle]} />;
}

const useStyles = createThemedStyles((theme) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: applyOpacity(theme.textColor, 0.16),
    pointerEvents: 'none',
  },
}));
