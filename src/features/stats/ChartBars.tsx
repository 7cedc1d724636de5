import type { ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { mixColors } from '@/logic/color';
import type { DayTotals } from '@/logic/stats/reading-stats';
import { useTheme } from '@/theme/theme-context';

export const PLOT_HEIGHT = 148;
/** The gridlines, from the top, as fractions of the scale's maximum. */
export const GRIDLINE_FRACTIONS = [1, 0.5, 0];

const BAR_WIDTH_FRACTION = 0.68;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 2.5;

interface ChartBarsProps {
  days: readonly DayTotals[];
  scaleMaximum: number;
  selectedIndex: number;
  width: number;
}

export function ChartBars({
  days,
  scaleMaximum,
  selectedIndex,
  width,
}: ChartBarsProps): ReactElement {
  const theme = useTheme();
  const barColor = mixColors(theme.surfaceColor, theme.accentColor, 0.48);
  const columnWidth = width / days.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;

  return (
    <Svg width={width} height={PLOT_HEIGHT + 1}>
      <Rect
        x={selectedIndex * columnWidth}
        width={columnWidth}
        height={PLOT_HEIGHT}
        fill={theme.accentTintColor}
      />
      {GRIDLINE_FRACTIONS.map((fraction) => {
        const y = (1 - fraction) * PLOT_HEIGHT + 0.5;
        return <Line key={fraction} x1={0} x2={width} y1={y} y2={y} stroke={theme.borderColor} />;
      })}
      {days.map(({ localDate, minutes }, index) => {
        if (minutes === 0) return null;
        const height = Math.max(MIN_BAR_HEIGHT, (minutes / scaleMaximum) * PLOT_HEIGHT);
        return (
          <Rect
            key={localDate}
            x={(index + 0.5) * columnWidth - barWidth / 2}
            y={PLOT_HEIGHT - height}
            width={barWidth}
            height={height}
            rx={BAR_RADIUS}
            fill={index === selectedIndex ? theme.accentColor : barColor}
          />
        );
      })}
    </Svg>
  );
}
