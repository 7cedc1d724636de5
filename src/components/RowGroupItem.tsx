import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';
import { RowSeparator } from './RowSeparator';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Together the rows look like a `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <RowSeparator />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.borderColor,
    backgroundColor: theme.surfaceColor,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
