import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface StatusMessageProps {
  icon?: LucideIcon;
  /** Shown above the title, as an alternative to `icon`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The actions under the message. */
  children?: ReactNode;
}

/** A centred empty, refused or error state that fills the available height. */
export function StatusMessage({
  icon,
  illustration,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} isLarge /> : illustration}
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText tone="muted" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: SPACING.xl,
  },
  text: { maxWidth: 340, alignItems: 'center', gap: SPACING.sm },
  message: { maxWidth: 288 },
  actions: { maxWidth: '100%', alignItems: 'center', gap: SPACING.sm },
});
