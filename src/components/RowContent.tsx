import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export interface RowContentProps {
  label: string;
  description?: string | undefined;
  icon?: LucideIcon | undefined;
  isDestructive?: boolean | undefined;
  trailing?: ReactNode;
}

/** The layout of a row in a `RowGroup`. Alone, it is a row that cannot be pressed. */
export function RowContent({
  label,
  description,
  icon,
  isDestructive = false,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View style={styles.text}>
        <AppText tone={isDestructive ? 'danger' : 'default'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="small" tone="muted">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});
