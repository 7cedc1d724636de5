import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceChip } from '@/components/ChoiceChip';
import type { DateOrder, ImportedDate } from '@/logic/import/dates';
import { SPACING } from '@/theme/metrics';

const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst'];

interface DateOrderQuestionProps {
  date: ImportedDate;
  selectedOrder: DateOrder | null;
  onSelect(order: DateOrder): void;
}

export function DateOrderQuestion({
  date,
  selectedOrder,
  onSelect,
}: DateOrderQuestionProps): ReactElement {
  const question = `Which day is ${date.text}?`;
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {question}
      </AppText>
      <AppText variant="small" tone="muted">
        The file’s dates can be read both ways.
      </AppText>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {DATE_ORDERS.map((order) => (
          <ChoiceChip
            key={order}
            label={format(date.timestamps[order], 'd MMM yyyy')}
            isSelected={order === selectedOrder}
            onPress={() => onSelect(order)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
});
