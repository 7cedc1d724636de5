import { parseISO } from 'date-fns/parseISO';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface ImportedDate {
  text: string;
  /** The two differ only for an ambiguous date, such as 03/04/23. */
  timestamps: Record<DateOrder, number>;
  /** Set when the date exists in one order only, as 28/10/22 does. */
  impliedOrder?: DateOrder;
}

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Local noon keeps its calendar date across daylight-saving changes and most travel. */
const NOON_HOUR = 12;
const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
/** Two-digit years from this one upwards are in the 1900s. */
const CENTURY_PIVOT = 60;

const ZONED_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const TIME_PATTERN = /(t|,? (at )?)\d\d?:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)( of)?\b/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const SEPARATOR_PATTERN = /[\s,./年月日–-]+/;
const SERIAL_NUMBER_PATTERN = /^[2-6]\d{4}([.,]\d+)?$/;

function parseMonthIndex(text: string): number {
  if (/^\d\d?$/.test(text)) return Number(text) - 1;
  return text.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(text));
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length !== 2) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

/** Returns null when the calendar has no such date. */
function createTimestamp(yearText: string, monthText = '1', dayText = '1'): number | null {
  const year = parseYear(yearText);
  const monthIndex = parseMonthIndex(monthText);
  const day = Number(dayText);
  const date = new Date(year, monthIndex, day, NOON_HOUR);
  const isValid = date.getMonth() === monthIndex && date.getDate() === day;
  return isValid && year >= MIN_YEAR && year <= MAX_YEAR ? date.getTime() : null;
}

/** "Monday, 3rd April 2023 14:30" → ["3", "april", "2023"]. */
function splitDate(text: string): string[] {
  return text
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .split(SEPARATOR_PATTERN)
    .filter((part) => part !== '');
}

/** A year or a month alone stands for its first day. */
function interpretDateParts(parts: readonly string[], order: DateOrder): number | null {
  const [first, second, third] = parts;
  if (first === undefined || parts.length > 3) return null;
  if (/^\d{4}$/.test(first)) return createTimestamp(first, second, third);
  if (third === undefined) return second?.length === 4 ? createTimestamp(second, first) : null;
  return order === 'dayFirst'
    ? createTimestamp(third, second, first)
    : createTimestamp(third, first, second);
}

/** Parses an ISO timestamp with a time zone, or a spreadsheet's count of days since 1899-12-30. */
function parseMachineDate(text: string): number | null {
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    return new Date(1899, 11, 30 + Number.parseInt(text, 10), NOON_HOUR).getTime();
  }
  if (!ZONED_TIMESTAMP_PATTERN.test(text)) return null;
  const timestamp = parseISO(text).getTime();
  return Number.isNaN(timestamp) ? null : timestamp;
}

/** Returns null when `text` is not a date. A date without a time zone is local. */
export function parseDateCell(text: string): ImportedDate | null {
  if (text === '') return null;
  const machineDate = parseMachineDate(text);
  const parts = splitDate(text);
  const dayFirst = machineDate ?? interpretDateParts(parts, 'dayFirst');
  const monthFirst = machineDate ?? interpretDateParts(parts, 'monthFirst');
  if (dayFirst !== null && monthFirst !== null)
    return { text, timestamps: { dayFirst, monthFirst } };

  const timestamp = dayFirst ?? monthFirst;
  if (timestamp === null) return null;
  const date = { text, timestamps: { dayFirst: timestamp, monthFirst: timestamp } };
  // "April 3, 2023" does not show how the same person writes a date in digits.
  const hasMonthName = parts.some((part) => /\D/.test(part));
  return hasMonthName
    ? date
    : { ...date, impliedOrder: dayFirst === null ? 'monthFirst' : 'dayFirst' };
}

/** Returns the order that `dates` imply, or null when they imply neither or both. */
export function inferDateOrder(dates: readonly ImportedDate[]): DateOrder | null {
  const hasDayFirst = dates.some((date) => date.impliedOrder === 'dayFirst');
  const hasMonthFirst = dates.some((date) => date.impliedOrder === 'monthFirst');
  if (hasDayFirst === hasMonthFirst) return null;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

export function isAmbiguousDate({ timestamps }: ImportedDate): boolean {
  return timestamps.dayFirst !== timestamps.monthFirst;
}
