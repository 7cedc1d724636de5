import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '@/logic/color';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';
import { BLACK } from '@/theme/themes';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

interface SegmentedControlProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth: `${96 / options.length}%` }]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText variant="bodyMedium" tone={isSelected ? 'default' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: theme.borderColor,
    backgroundColor: theme.screenColor,
  },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 9,
  },
  selectedFace: {
    backgroundColor: theme.scheme === 'dark' ? theme.borderColor : theme.surfaceColor,
    boxShadow: `0 1px 3px ${applyOpacity(BLACK, 0.22)}`,
  },
}));
