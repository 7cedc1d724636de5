import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: CARD_BORDER_WIDTH,
    borderColor: theme.borderColor,
    backgroundColor: theme.surfaceColor,
  },
}));
