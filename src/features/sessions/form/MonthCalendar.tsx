import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { addLocalMonths, createMonthGrid, getMonthStartDate } from '@/logic/calendar';
import { formatLocalDate, type LocalDate } from '@/logic/local-date';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { CALENDAR_MAX_FONT_SCALE, CalendarDay } from './CalendarDay';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const MONTH_PATTERN = 'MMMM yyyy';

interface MonthCalendarProps {
  selectedDate: LocalDate;
  /** The last date that can be selected. */
  today: LocalDate;
  onSelect(localDate: LocalDate): void;
}

/** Its height is the same for every month, so that the month buttons stay under the finger. */
export function MonthCalendar({ selectedDate, today, onSelect }: MonthCalendarProps): ReactElement {
  const [monthStartDate, setMonthStartDate] = useState(getMonthStartDate(selectedDate));

  function changeMonth(monthCount: number): void {
    const nextStartDate = addLocalMonths(monthStartDate, monthCount);
    setMonthStartDate(nextStartDate);
    AccessibilityInfo.announceForAccessibility(formatLocalDate(nextStartDate, MONTH_PATTERN));
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.fill}>
          {formatLocalDate(monthStartDate, MONTH_PATTERN)}
        </AppText>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => changeMonth(-1)} />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={monthStartDate >= getMonthStartDate(today)}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="caption"
            tone="muted"
            isCentered
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {label}
          </AppText>
        ))}
      </View>
      {createMonthGrid(monthStartDate).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((localDate, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {localDate !== null && (
                <CalendarDay
                  localDate={localDate}
                  today={today}
                  isSelected={localDate === selectedDate}
                  onPress={() => onSelect(localDate)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
  },
  // The grid extends into the gutter, so that seven touch targets fit a 320-point screen.
  row: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  weekday: { flex: 1, paddingVertical: SPACING.sm },
  cell: { flex: 1, height: MIN_TOUCH_SIZE },
});
