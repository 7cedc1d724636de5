import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/AppText';
import { IsOnSurfaceContext } from '@/components/field-styles';
import { FormScrollView } from '@/components/FormScrollView';
import { IconButton } from '@/components/IconButton';
import { useBottomPadding } from '@/components/use-bottom-padding';
import { useIsHeightConstrained } from '@/components/use-keyboard';
import { applyOpacity } from '@/logic/color';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS, SPACING, TABLET_BREAKPOINT } from '@/theme/metrics';
import { SHEET_CLOSE_TIMING } from '@/theme/motion';
import { createThemedStyles } from '@/theme/theme-context';
import { BLACK } from '@/theme/themes';
import { DoubleTapGuard } from './DoubleTapGuard';
import type { SheetController } from './use-sheet';

const DISMISS_DISTANCE = 90;
const TABLET_SLIDE_DISTANCE = 32;

interface BottomSheetProps {
  controller: SheetController;
  title: string;
  hasCloseButton?: boolean;
  /** Stays above the home bar and the keyboard while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The content of a `transparentModal` route: docked on a phone, a centred dialog on a tablet. */
export function BottomSheet({
  controller,
  title,
  hasCloseButton = true,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { openFraction, dismiss } = controller;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isHeightConstrained = useIsHeightConstrained();
  const window = useWindowDimensions();
  const isTablet = Math.min(window.width, window.height) >= TABLET_BREAKPOINT;
  const sheetHeight = useSharedValue(window.height);
  const dragOffset = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (!event.canceled && event.translationY > DISMISS_DISTANCE) scheduleOnRN(dismiss);
      dragOffset.set(withTiming(0, SHEET_CLOSE_TIMING));
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => {
    const slideDistance = isTablet ? TABLET_SLIDE_DISTANCE : sheetHeight.get();
    return {
      opacity: isTablet ? openFraction.get() : 1,
      transform: [{ translateY: (1 - openFraction.get()) * slideDistance + dragOffset.get() }],
    };
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={styles.fill} />
      </Animated.View>
      <View
        style={[
          styles.frame,
          isTablet && styles.tabletFrame,
          { paddingTop: insets.top + SPACING.md },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          onAccessibilityEscape={dismiss}
          onLayout={(event) => sheetHeight.set(event.nativeEvent.layout.height)}
          style={[styles.sheet, isTablet ? styles.tabletSheet : { paddingBottom }, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={[styles.header, isHeightConstrained && styles.hidden]}>
              {!isTablet && <View style={styles.handle} />}
              <View style={styles.titleRow}>
                <AppText role="heading" variant="title" numberOfLines={3} style={styles.fill}>
                  {title}
                </AppText>
                {hasCloseButton && <IconButton icon={X} label="Close" onPress={dismiss} />}
              </View>
            </View>
          </GestureDetector>
          <IsOnSurfaceContext value>
            <FormScrollView style={styles.scrollView} contentStyle={styles.content}>
              {children}
            </FormScrollView>
          </IsOnSurfaceContext>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: applyOpacity(BLACK, 0.55) },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  tabletFrame: { justifyContent: 'center', paddingBottom: SPACING.md },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.surfaceColor,
  },
  tabletSheet: {
    maxWidth: 460,
    padding: SPACING.sm,
    paddingBottom: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  header: {
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.borderColor,
  },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
}));
