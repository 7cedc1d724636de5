import { addMonths } from 'date-fns/addMonths';
import {
  addLocalDays,
  getLocalDate,
  getWeekStartDate,
  parseLocalDate,
  type LocalDate,
} from './local-date';

const DAYS_PER_WEEK = 7;
const GRID_ROW_COUNT = 6;

/** Returns the month of `localDate` as `YYYY-MM`. */
export function getYearMonth(localDate: LocalDate): string {
  return localDate.slice(0, 7);
}

export function getMonthStartDate(localDate: LocalDate): LocalDate {
  return `${getYearMonth(localDate)}-01`;
}

export function addLocalMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return getLocalDate(addMonths(parseLocalDate(localDate), monthCount));
}

/** Returns the month of `localDate` as six weeks from Monday; a day of another month is null. */
export function createMonthGrid(localDate: LocalDate): (LocalDate | null)[][] {
  const firstDate = getWeekStartDate(getMonthStartDate(localDate));
  return Array.from({ length: GRID_ROW_COUNT }, (_row, rowIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, columnIndex) => {
      const date = addLocalDays(firstDate, rowIndex * DAYS_PER_WEEK + columnIndex);
      return getYearMonth(date) === getYearMonth(localDate) ? date : null;
    }),
  );
}
