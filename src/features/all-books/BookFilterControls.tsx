import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterField } from '@/components/FilterField';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { BookFilter } from '@/logic/book-filter';
import { GUTTER, SPACING } from '@/theme/metrics';

const STATUS_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'reading', label: 'Reading' },
  { value: 'unread', label: 'Unread' },
  { value: 'finished', label: 'Finished' },
] as const;

interface BookFilterControlsProps {
  filter: BookFilter;
  onChange(filter: BookFilter): void;
}

export function BookFilterControls({ filter, onChange }: BookFilterControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <FilterField
        label="Filter your books"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <SegmentedControl
        label="Reading status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
