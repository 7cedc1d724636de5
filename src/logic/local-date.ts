import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Returns the date of `time` in the device's current time zone. */
export function getLocalDate(time: number | Date): LocalDate {
  return format(time, 'yyyy-MM-dd');
}

/** Returns noon on `localDate`, because a daylight-saving change can skip midnight. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(`${localDate}T12:00`);
}

/** `pattern` is a date-fns format string. */
export function formatLocalDate(localDate: LocalDate, pattern: string): string {
  return format(parseLocalDate(localDate), pattern);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Returns the Monday of the week that contains `localDate`. */
export function getWeekStartDate(localDate: LocalDate): LocalDate {
  return getLocalDate(startOfISOWeek(parseLocalDate(localDate)));
}

/** Returns the timestamp at which the Monday after `localDate` begins. */
export function getWeekEndTime(localDate: LocalDate): number {
  return startOfISOWeek(addWeeks(parseLocalDate(localDate), 1)).getTime();
}

/** Returns "Today", "Yesterday", a weekday within the last week, "3 Jan" or "3 Jan 2026". */
export function formatRelativeDate(localDate: LocalDate, today: LocalDate): string {
  const date = parseLocalDate(localDate);
  const todayDate = parseLocalDate(today);
  const ageInDays = differenceInCalendarDays(todayDate, date);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays > 1 && ageInDays < 7) return format(date, 'EEEE');
  return format(date, isSameYear(date, todayDate) ? 'd MMM' : 'd MMM yyyy');
}
