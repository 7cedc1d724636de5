import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { computeReadingStats, getFinishedBooks } from '@/logic/stats/reading-stats';
import { useIsLogLoaded, useTable } from '@/state/library-hooks';
import { useToday } from '@/state/use-today';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { DailyCard } from './DailyCard';
import { EmptyStats } from './EmptyStats';
import { FinishedCard } from './FinishedCard';
import { TotalsCard } from './TotalsCard';

export function StatsOverview(): ReactElement {
  const theme = useTheme();
  const isLogLoaded = useIsLogLoaded();
  const sessions = useTable('sessions');
  const books = useTable('books');
  const today = useToday();
  const stats = useMemo(() => computeReadingStats(sessions, today), [sessions, today]);
  const finishedBooks = useMemo(() => getFinishedBooks(books), [books]);

  if (!isLogLoaded) {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading"
        color={theme.accentColor}
        style={styles.fill}
      />
    );
  }
  if (stats.sessionCount === 0) {
    return (
      <>
        <EmptyStats />
        {finishedBooks.length > 0 && <FinishedCard finishedBooks={finishedBooks} />}
      </>
    );
  }

  return (
    <>
      <View style={styles.totals}>
        <TotalsCard caption="This week" totals={stats.week} isLarge />
        <TotalsCard caption="This month" totals={stats.month} />
        <TotalsCard caption="All time" totals={stats.allTime} />
      </View>
      <DailyCard days={stats.days} />
      <FinishedCard finishedBooks={finishedBooks} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
