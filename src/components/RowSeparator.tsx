import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';

export function RowSeparator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

const useStyles = createThemedStyles((theme) => ({
  separator: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: theme.borderColor },
}));
