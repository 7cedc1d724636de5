import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { describeDay, formatDayName, formatDayTotals } from '@/logic/stats/chart';
import type { DayTotals } from '@/logic/stats/reading-stats';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';

/** The chart's text equivalent. */
export function DailyList({ days }: { days: readonly DayTotals[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {days.map((day) => (
        <View key={day.localDate} accessible aria-label={describeDay(day)} style={styles.row}>
          <AppText>{formatDayName(day)}</AppText>
          <AppText variant="mono" tone="muted">
            {formatDayTotals(day)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  list: { marginTop: SPACING.md, marginBottom: -SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: theme.borderColor,
  },
}));
