import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme-context';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

/** `quiet` has no background. */
type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'quiet';

const LABEL_COLOR_KEYS = {
  primary: 'accentTextColor',
  secondary: 'textColor',
  danger: 'dangerTextColor',
  quiet: 'mutedTextColor',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = useTheme()[LABEL_COLOR_KEYS[variant]];
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : Icon && <Icon size={19} color={color} />}
      <AppText variant="button" isCentered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.field },
  primary: { backgroundColor: theme.accentColor },
  secondary: {
    backgroundColor: theme.surfaceColor,
    borderWidth: 1,
    borderColor: theme.borderColor,
  },
  danger: { backgroundColor: theme.dangerColor },
  quiet: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
}));
