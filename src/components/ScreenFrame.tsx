import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, GUTTER, SPACING } from '@/theme/metrics';
import { THEME_FADE_TIMING } from '@/theme/motion';
import { useTheme } from '@/theme/theme-context';
import { FormScrollView } from './FormScrollView';
import { NavigationBar, type NavigationBarProps } from './NavigationBar';
import { useBottomPadding } from './use-bottom-padding';

interface ScreenFrameProps extends NavigationBarProps {
  /** Set to false when `children` scroll by themselves; they then also apply their own padding. */
  isScrollable?: boolean;
  /** Fills the screen behind the bar and the content. */
  background?: ReactNode;
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A full screen: safe areas, navigation bar, a centred content column and an optional footer. */
export function ScreenFrame({
  isScrollable = true,
  background,
  footer,
  children,
  ...barProps
}: ScreenFrameProps): ReactElement {
  const { screenColor } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(screenColor, THEME_FADE_TIMING),
  }));
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Animated.View style={[styles.fill, colorStyle]}>
      {background}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, insetStyle]}>
        <NavigationBar {...barProps} />
        {isScrollable ? (
          <FormScrollView
            contentStyle={[
              styles.scrollContent,
              { paddingBottom: footer ? SPACING.md : paddingBottom },
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
  },
  fixedContent: { ...CONTENT_COLUMN, flex: 1 },
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
