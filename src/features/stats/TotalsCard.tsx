import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { formatCount, formatInteger } from '@/logic/format';
import type { ReadingTotals } from '@/logic/stats/reading-stats';
import { SPACING } from '@/theme/metrics';

/** Small cards stack when two of this width, times the font scale, do not fit side by side. */
const SMALL_CARD_MIN_WIDTH = 150;

interface FigureProps {
  count: number;
  noun: string;
  isLarge: boolean;
}

function Figure({ count, noun, isLarge }: FigureProps): ReactElement {
  return (
    <View style={[styles.figure, isLarge && styles.largeFigure]}>
      <AppText variant={isLarge ? 'numeral' : 'title'}>{formatInteger(count)}</AppText>
      <AppText variant="small" tone="muted">
        {count === 1 ? noun : `${noun}s`}
      </AppText>
    </View>
  );
}

interface TotalsCardProps {
  caption: string;
  totals: ReadingTotals;
  /** A large card takes a whole line of its parent, which must be a wrapping row. */
  isLarge?: boolean;
}

export function TotalsCard({
  caption,
  totals: { minutes, pages },
  isLarge = false,
}: TotalsCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${caption}: ${formatCount(minutes, 'minute')}, ${formatCount(pages, 'page')}`}
      style={[styles.card, { flexBasis: isLarge ? '100%' : SMALL_CARD_MIN_WIDTH * fontScale }]}
    >
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
      <View style={styles.figures}>
        <Figure count={minutes} noun="minute" isLarge={isLarge} />
        <Figure count={pages} noun="page" isLarge={isLarge} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  figure: {
    minWidth: 120,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  largeFigure: { minWidth: '47%' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
