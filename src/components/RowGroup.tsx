import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { RowSeparator } from './RowSeparator';

/** A card of rows with a separator between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowSeparator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
});
