import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import type { Plan } from '@/services/purchases';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme-context';
import { PLAN_TEXT } from './paywall-text';

interface PlanOptionProps {
  plan: Plan;
  /** Undefined while `isLoading`, and when the store is unavailable. */
  displayPrice: string | undefined;
  isLoading: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(plan: Plan): void;
}

export function PlanOption({
  plan,
  displayPrice,
  isLoading,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const { mutedTextColor } = useTheme();
  const { name, period } = PLAN_TEXT[plan];
  const priceLabel = displayPrice ?? (isLoading ? 'loading price' : 'price unavailable');
  return (
    <PressableArea
      role="radio"
      aria-label={`${name}, ${priceLabel}, ${period}`}
      aria-checked={isSelected}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onSelect(plan)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="small" tone="muted">
            {period}
          </AppText>
        </View>
        {isLoading ? (
          <ActivityIndicator color={mutedTextColor} />
        ) : (
          <AppText variant="barTitle" tone={displayPrice === undefined ? 'muted' : 'default'}>
            {displayPrice ?? '—'}
          </AppText>
        )}
      </View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((theme) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.borderColor,
    backgroundColor: theme.surfaceColor,
  },
  selectedOption: { borderColor: theme.accentColor, boxShadow: `0 0 0 1px ${theme.accentColor}` },
  radio: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: theme.mutedTextColor,
  },
  selectedRadio: { borderWidth: 6, borderColor: theme.accentColor },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { maxWidth: '100%' },
}));
