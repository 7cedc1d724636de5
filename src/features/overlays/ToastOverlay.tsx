import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import { useIsKeyboardVisible } from '@/components/use-keyboard';
import { useInterfaceState, useInterfaceStore } from '@/state/app-context';
import type { ToastRequest } from '@/state/interface-store';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { CONTROL_TIMING } from '@/theme/motion';
import { createThemedStyles } from '@/theme/theme-context';

/** Keeps the toast above a screen's footer button or the session bar. */
const BOTTOM_OFFSET = 92;

interface ToastOverlayProps {
  isAboveSheet: boolean;
}

function ToastPill({
  toast,
  isAboveSheet,
}: ToastOverlayProps & { toast: ToastRequest }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const interfaceStore = useInterfaceStore();
  const position =
    useIsKeyboardVisible() || isAboveSheet
      ? { top: insets.top + SPACING.sm }
      : { bottom: insets.bottom + BOTTOM_OFFSET };
  const visibleFraction = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: visibleFraction.get(),
    transform: [{ translateY: (1 - visibleFraction.get()) * SPACING.sm }],
  }));

  useEffect(() => {
    visibleFraction.set(withTiming(1, CONTROL_TIMING));
  }, [visibleFraction]);

  function runToastAction(): void {
    interfaceStore.setState({ toast: null });
    toast.action?.onPress();
  }

  return (
    <View style={[styles.overlay, position]}>
      <Animated.View style={[styles.pill, toast.action === undefined && styles.passive, riseStyle]}>
        <AppText role="status" variant="bodyMedium" numberOfLines={3} style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && (
          <PressableArea onPress={runToastAction} style={styles.action}>
            <AppText variant="bodyStrong" style={styles.actionLabel}>
              {toast.action.label}
            </AppText>
          </PressableArea>
        )}
      </Animated.View>
    </View>
  );
}

/** Every route has one, because iOS draws a modal route above any overlay at the root. */
export function ToastOverlay({ isAboveSheet }: ToastOverlayProps): ReactElement | null {
  const toast = useInterfaceState((state) => state.toast);
  const isFocused = useIsFocused();
  return toast !== null && isFocused ? (
    <ToastPill toast={toast} isAboveSheet={isAboveSheet} />
  ) : null;
}

const useStyles = createThemedStyles((theme) => ({
  overlay: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 18,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: theme.textColor,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, marginVertical: 11, color: theme.screenColor },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { color: theme.screenColor, textDecorationLine: 'underline' },
}));
