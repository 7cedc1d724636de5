import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme/metrics';

interface PressableAreaProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the app's pressed and disabled appearance. */
export function PressableArea({ style, ...pressableProps }: PressableAreaProps): ReactElement {
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
