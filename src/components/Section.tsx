import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionProps {
  caption: string;
  action?: TextButtonProps | undefined;
  children: ReactNode;
}

/** Content under an uppercase caption, with an optional text button beside the caption. */
export function Section({ caption, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="caption" tone="muted">
          {caption}
        </AppText>
        {action && <TextButton {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -SPACING.xs },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
