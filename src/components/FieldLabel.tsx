import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';

interface FieldLabelProps {
  label: string;
  /** Shown at the trailing edge, for example a character count. */
  note?: string | undefined;
}

export function FieldLabel({ label, note }: FieldLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {note !== undefined && (
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
