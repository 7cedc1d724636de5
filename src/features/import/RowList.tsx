import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RowGroupItem } from '@/components/RowGroupItem';
import { GUTTER } from '@/theme/metrics';

interface RowListProps<Row> {
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
  header?: ReactElement;
  paddingBottom: number;
}

/** A virtualised list of a file's rows, drawn like a `RowGroup`. */
export function RowList<Row extends { rowNumber: number }>({
  rows,
  renderRow,
  header,
  paddingBottom,
}: RowListProps<Row>): ReactElement {
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
    />
  );
}
