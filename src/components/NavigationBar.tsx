import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface NavigationBarProps {
  title?: string | undefined;
  /** Replaces the back button; null shows nothing. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const NAVIGATION_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

const IS_ANDROID = Platform.OS === 'android';

export function NavigationBar({ title, leading, trailing }: NavigationBarProps): ReactElement {
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={IS_ANDROID ? ArrowLeft : ChevronLeft}
      label="Back"
      onPress={navigation.goBack}
    />
  );
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>{leading === undefined ? backButton : leading}</View>
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={IS_ANDROID ? 'title' : 'barTitle'}
            isCentered={!IS_ANDROID}
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.buttons}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  buttons: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
});
