import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/AppText';
import { formatLocalDate } from '@/logic/local-date';
import { describeDay, getScaleMaximum } from '@/logic/stats/chart';
import type { DayTotals } from '@/logic/stats/reading-stats';
import { SPACING } from '@/theme/metrics';
import { ChartBars, GRIDLINE_FRACTIONS, PLOT_HEIGHT } from './ChartBars';

const SCALE_WIDTH = 34;
const SCALE_LABEL_HEIGHT = 24;
/** A finger that moves further than this scrubs the chart or scrolls the screen. */
const MAX_TAP_DISTANCE = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Its font scale is limited by the plot's geometry; `DailyList` has the same values at any size. */
function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="mono" tone="muted" maxFontSizeMultiplier={1.25} style={styles.axisLabel}>
      {text}
    </AppText>
  );
}

interface DailyChartProps {
  days: readonly DayTotals[];
  selectedDay: DayTotals;
  width: number;
  onSelect(day: DayTotals): void;
}

/** A day is selected by a tap, a horizontal drag, or a screen reader's adjust gesture. */
export function DailyChart({ days, selectedDay, width, onSelect }: DailyChartProps): ReactElement {
  const plotWidth = width - SCALE_WIDTH;
  const scaleMaximum = getScaleMaximum(days);
  const selectedIndex = days.indexOf(selectedDay);
  const labelledDays = days.filter((_day, index) => index % (days.length / 2) === 0);

  function selectIndex(index: number): void {
    const day = days[clamp(index, 0, days.length - 1)];
    if (day !== undefined) onSelect(day);
  }

  const selectAtOffset = (x: number): void =>
    selectIndex(Math.floor((x / plotWidth) * days.length));
  const tap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x }) => scheduleOnRN(selectAtOffset, x),
  });
  const scrub = usePanGesture({
    activeOffsetX: [-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE],
    failOffsetY: [-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE],
    onUpdate: ({ x }) => scheduleOnRN(selectAtOffset, x),
  });
  const gesture = useCompetingGestures(scrub, tap);

  return (
    <View
      accessible
      // iOS gives the adjustable trait to this role only, and not to role="slider".
      accessibilityRole="adjustable"
      aria-label="Minutes per day"
      aria-valuetext={describeDay(selectedDay)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <View style={styles.plotRow}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false}>
            <ChartBars
              days={days}
              scaleMaximum={scaleMaximum}
              selectedIndex={selectedIndex}
              width={plotWidth}
            />
          </View>
        </GestureDetector>
        <View style={styles.scale}>
          {GRIDLINE_FRACTIONS.map((fraction) => (
            <View key={fraction} style={styles.scaleLabel}>
              <AxisLabel text={String(fraction * scaleMaximum)} />
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.dates, { width: plotWidth }]}>
        {labelledDays.map(({ localDate }) => (
          <AxisLabel key={localDate} text={formatLocalDate(localDate, 'd MMM')} />
        ))}
        <AxisLabel text="Today" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plotRow: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.xs },
  scale: {
    width: SCALE_WIDTH,
    height: PLOT_HEIGHT + SCALE_LABEL_HEIGHT,
    justifyContent: 'space-between',
  },
  scaleLabel: { height: SCALE_LABEL_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
  axisLabel: { fontSize: 11 },
});
