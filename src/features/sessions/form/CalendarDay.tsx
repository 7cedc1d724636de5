import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import { formatLocalDate, type LocalDate } from '@/logic/local-date';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme-context';

const MARK_SIZE = 40;
/** Two digits at a larger scale would not fit a seventh of a phone's width. */
export const CALENDAR_MAX_FONT_SCALE = 1.6;

interface CalendarDayProps {
  localDate: LocalDate;
  today: LocalDate;
  isSelected: boolean;
  onPress(): void;
}

/** One day of `MonthCalendar`. It fills its cell, and is disabled after `today`. */
export function CalendarDay({
  localDate,
  today,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableArea
      aria-label={formatLocalDate(localDate, 'EEEE d MMMM yyyy')}
      aria-selected={isSelected}
      disabled={localDate > today}
      onPress={() => onPress()}
      style={styles.day}
    >
      <View
        style={[styles.mark, localDate === today && styles.today, isSelected && styles.selected]}
      >
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
          isCentered
          style={isSelected && styles.selectedLabel}
        >
          {formatLocalDate(localDate, 'd')}
        </AppText>
      </View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((theme) => ({
  day: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 1, borderColor: theme.accentColor },
  selected: { backgroundColor: theme.accentColor },
  selectedLabel: { color: theme.accentTextColor },
}));
