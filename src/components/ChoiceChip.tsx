import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a single-choice row. */
export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText variant="bodyMedium" numberOfLines={1} style={isSelected && styles.selectedLabel}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((theme) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: theme.borderColor,
    backgroundColor: theme.surfaceColor,
  },
  selectedChip: { borderColor: theme.accentColor, backgroundColor: theme.accentColor },
  selectedLabel: { color: theme.accentTextColor },
}));
