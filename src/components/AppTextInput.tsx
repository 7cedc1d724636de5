import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { applyOpacity } from '@/logic/color';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/theme-context';
import { FONTS } from '@/theme/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput> | undefined;
}

/** A `TextInput` in the theme's font and colours, without a box. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <TextInput
      placeholderTextColor={theme.mutedTextColor}
      // Android paints the selection with this colour as given; iOS adds the transparency.
      selectionColor={applyOpacity(theme.accentColor, Platform.OS === 'android' ? 0.3 : 1)}
      selectionHandleColor={theme.accentColor}
      cursorColor={theme.accentColor}
      keyboardAppearance={theme.scheme}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  input: {
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: theme.textColor,
  },
  multiline: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
