import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';
import { Card } from './Card';

/** A card of rows with a separator between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  group: { padding: 0, overflow: 'hidden' },
  separator: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: theme.borderColor },
}));
