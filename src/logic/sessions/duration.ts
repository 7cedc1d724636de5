import { formatCount, formatInteger } from '@/logic/format';
import { parsePositiveInteger } from '@/logic/text';

const MAX_SESSION_MINUTES = 24 * 60;

export const MINUTES_ERROR = `Enter the minutes as a whole number from 1 to ${formatInteger(MAX_SESSION_MINUTES)}.`;

export function getWholeMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}

export function parseMinutes(text: string): number | null {
  return parsePositiveInteger(text, MAX_SESSION_MINUTES);
}

/** Converts `minutes` to seconds. Unchanged minutes keep the exact `activeSeconds`. */
export function applyMinutes(activeSeconds: number, minutes: number): number {
  return minutes === getWholeMinutes(activeSeconds) ? activeSeconds : minutes * 60;
}

/** Returns "42 min", "2 h" or "7 h 20 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatInteger(hours)} h` : `${formatInteger(hours)} h ${minutes} min`;
}

/** Returns "04:10", or "1:04:10" from one hour on. */
export function formatTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [getWholeMinutes(totalSeconds) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
}

/** Returns the timer in words, because screen readers speak "04:10" as a time of day. */
export function describeTimer(totalSeconds: number): string {
  const minutes = formatCount(getWholeMinutes(totalSeconds), 'minute');
  return `${minutes} ${formatCount(totalSeconds % 60, 'second')}`;
}
