import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import type { LocalDate } from '@/logic/local-date';
import { formatDayName, formatDayTotals, getSelectedDay } from '@/logic/stats/chart';
import type { DayTotals } from '@/logic/stats/reading-stats';
import { SPACING } from '@/theme/metrics';
import { DailyChart } from './DailyChart';
import { DailyList } from './DailyList';
import { useCardContentWidth } from './use-card-content-width';

/** The minutes of each of `days`, as a chart or as a list. */
export function DailyCard({ days }: { days: readonly DayTotals[] }): ReactElement {
  const width = useCardContentWidth();
  const [isList, setIsList] = useState(false);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const selectedDay = getSelectedDay(days, selectedDate);
  const readingDays = days.filter((day) => day.minutes > 0).reverse();
  const listSummary = readingDays.length === 0 ? 'No sessions in this time' : 'The days you read';

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="caption" tone="muted" style={styles.caption}>
            Last 30 days
          </AppText>
          <AppText role="heading" variant="bodyStrong">
            Minutes per day
          </AppText>
          <AppText variant="small" tone="muted">
            {isList
              ? listSummary
              : `${formatDayName(selectedDay)} · ${formatDayTotals(selectedDay)}`}
          </AppText>
        </View>
        <IconButton
          icon={isList ? ChartColumn : List}
          label={isList ? 'Show as a chart' : 'Show as a list'}
          onPress={() => setIsList(!isList)}
        />
      </View>
      {isList ? (
        <DailyList days={readingDays} />
      ) : (
        <DailyChart
          days={days}
          selectedDay={selectedDay}
          width={width}
          onSelect={(day) => setSelectedDate(day.localDate)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.sm },
  titles: { flex: 1 },
  caption: { marginBottom: SPACING.xs },
});
