import { formatCount, formatInteger } from '@/logic/format';
import { formatLocalDate, type LocalDate } from '@/logic/local-date';
import type { DayTotals } from './reading-stats';

const SHORT_SCALE_MAXIMUMS = [10, 20, 30, 40, 60, 80, 100];

/** Returns the top of the scale in minutes: a round, even number that no day exceeds. */
export function getScaleMaximum(days: readonly DayTotals[]): number {
  const maxMinutes = Math.max(0, ...days.map((day) => day.minutes));
  return (
    SHORT_SCALE_MAXIMUMS.find((maximum) => maximum >= maxMinutes) ?? Math.ceil(maxMinutes / 60) * 60
  );
}

/** Returns the day of `selectedDate`, else the last day with reading, else the last day. */
export function getSelectedDay(days: readonly DayTotals[], selectedDate?: LocalDate): DayTotals {
  const selectedDay =
    days.find((day) => day.localDate === selectedDate) ??
    days.findLast((day) => day.minutes > 0) ??
    days.at(-1);
  if (selectedDay === undefined) throw new RangeError('days is empty');
  return selectedDay;
}

export function formatDayName({ localDate }: DayTotals): string {
  return formatLocalDate(localDate, 'EEE d MMM');
}

export function formatDayTotals({ minutes, pages }: DayTotals): string {
  return `${formatInteger(minutes)} min · ${formatCount(pages, 'page')}`;
}

/** Returns, for example, "Thursday 7 January, 42 minutes, 31 pages". */
export function describeDay({ localDate, minutes, pages }: DayTotals): string {
  const date = formatLocalDate(localDate, 'EEEE d MMMM');
  return `${date}, ${formatCount(minutes, 'minute')}, ${formatCount(pages, 'page')}`;
}
