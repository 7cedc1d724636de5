import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { createThemedStyles } from '@/theme/theme-context';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

type TextTone = 'default' | 'muted' | 'accent' | 'danger';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      {...textProps}
      style={[variantStyles[variant], styles[tone], isCentered && styles.centered, style]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const useStyles = createThemedStyles((theme) => ({
  default: { color: theme.textColor },
  muted: { color: theme.mutedTextColor },
  accent: { color: theme.accentColor },
  danger: { color: theme.dangerColor },
  centered: { textAlign: 'center' },
}));
