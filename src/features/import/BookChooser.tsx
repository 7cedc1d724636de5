import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FilterField } from '@/components/FilterField';
import { PressableArea } from '@/components/PressableArea';
import { RowContent } from '@/components/RowContent';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Section } from '@/components/Section';
import { SelectionMark } from '@/components/SelectionMark';
import type { TextButtonProps } from '@/components/TextButton';
import type { BookRow } from '@/logic/import/parse-row';
import { filterRows } from '@/logic/import/import-preview';
import { GUTTER, SPACING } from '@/theme/metrics';
import { RowList } from './RowList';

interface BookChooserProps {
  rows: readonly BookRow[];
  selectedRows: readonly BookRow[];
  maxCount: number;
  footer: ReactNode;
  onChange(selectedRows: readonly BookRow[]): void;
}

/** Lets a reader on the free tier select up to `maxCount` of `rows`. */
export function BookChooser({
  rows,
  selectedRows,
  maxCount,
  footer,
  onChange,
}: BookChooserProps): ReactElement {
  const [query, setQuery] = useState('');
  const matchingRows = useMemo(() => filterRows(rows, query), [rows, query]);

  function getSelectionAction(): TextButtonProps | undefined {
    if (selectedRows.length > 0) return { label: 'Deselect all', onPress: () => onChange([]) };
    const firstRows = matchingRows.slice(0, maxCount);
    if (firstRows.length < 2) return undefined;
    return { label: `Choose the first ${firstRows.length}`, onPress: () => onChange(firstRows) };
  }

  function renderRow(row: BookRow): ReactElement {
    const isSelected = selectedRows.includes(row);
    return (
      <PressableArea
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isSelected && selectedRows.length >= maxCount}
        onPress={() =>
          onChange(
            isSelected ? selectedRows.filter((other) => other !== row) : [...selectedRows, row],
          )
        }
      >
        <RowContent
          label={row.title}
          description={row.author === '' ? row.status.label : `${row.author} · ${row.status.label}`}
          trailing={<SelectionMark isSelected={isSelected} />}
        />
      </PressableArea>
    );
  }

  return (
    <ScreenFrame title="Choose books" isScrollable={false} footer={footer}>
      <View style={styles.controls}>
        <FilterField label="Filter by title or author" value={query} onChangeText={setQuery} />
        <Section
          caption={`${selectedRows.length} of ${maxCount} chosen`}
          action={getSelectionAction()}
        >
          {matchingRows.length === 0 && (
            <AppText tone="muted" isCentered style={styles.emptyMessage}>
              No books match. Try another title or author.
            </AppText>
          )}
        </Section>
      </View>
      <RowList key={query} rows={matchingRows} renderRow={renderRow} paddingBottom={SPACING.md} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  emptyMessage: { padding: SPACING.xl },
});
