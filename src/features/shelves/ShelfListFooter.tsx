import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { hasPlusFeatures } from '@/logic/tier-limits';
import { useTable, useTier } from '@/state/library-hooks';
import { SPACING } from '@/theme/metrics';
import { AddShelfPrompt } from './AddShelfPrompt';

export function ShelfListFooter({ onAdd }: { onAdd(): void }): ReactElement {
  const shelfCount = useTable('shelves').length;
  const isLocked = !hasPlusFeatures(useTier());
  return (
    <View style={styles.footer}>
      {shelfCount > 1 && (
        <AppText variant="small" tone="muted" isCentered>
          Hold and drag a shelf to change the order.
        </AppText>
      )}
      {(isLocked || shelfCount === 1) && (
        <AddShelfPrompt isLocked={isLocked} shelfCount={shelfCount} onAdd={onAdd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.lg },
});
