import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { applyOpacity } from '@/logic/color';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme-context';
import { PressableArea } from './PressableArea';

const ICON_COLOR_KEYS = {
  surface: 'textColor',
  accent: 'accentTextColor',
  plain: 'mutedTextColor',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** The name that screen readers announce. */
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLOR_KEYS;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const color = useTheme()[ICON_COLOR_KEYS[variant]];
  return (
    <PressableArea
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon size={20} color={color} />
    </PressableArea>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  surface: {
    backgroundColor: applyOpacity(theme.surfaceColor, 0.86),
    borderWidth: 1,
    borderColor: theme.borderColor,
  },
  accent: { backgroundColor: theme.accentColor },
}));
