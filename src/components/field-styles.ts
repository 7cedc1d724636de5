import { createContext, useContext } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { FIELD_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';

/** True inside a sheet, where fields are recessed instead of raised. */
export const IsOnSurfaceContext = createContext(false);

/** Returns the style of the box around a field's value. */
export function useFieldBoxStyle({
  isFocused = false,
  hasError = false,
} = {}): StyleProp<ViewStyle> {
  const styles = useStyles();
  const isOnSurface = useContext(IsOnSurfaceContext);
  return [
    styles.box,
    isOnSurface && styles.recessed,
    isFocused && styles.focused,
    hasError && styles.invalid,
  ];
}

const useStyles = createThemedStyles((theme) => ({
  box: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: theme.borderColor,
    backgroundColor: theme.surfaceColor,
  },
  recessed: { backgroundColor: theme.screenColor },
  focused: { borderColor: theme.accentColor },
  invalid: { borderColor: theme.dangerColor },
}));
