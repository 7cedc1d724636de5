import type { ReadingStatus } from '@/logic/book-progress';
import { MAX_SHELF_NAME_LENGTH } from '@/schemas/shelf';
import { normalizeKeyword, truncateText } from './cell-text';

/** A status or shelf in the file. */
export interface ImportStatus {
  key: string;
  /** On Plus, also the name of the shelf. */
  label: string;
  /** Null for a custom or missing status; a date read then marks the book as finished. */
  readingStatus: ReadingStatus | null;
}

const READ: ImportStatus = { key: 'read', label: 'Read', readingStatus: 'finished' };
const READING: ImportStatus = {
  key: 'reading',
  label: 'Currently reading',
  readingStatus: 'reading',
};
const TO_READ: ImportStatus = { key: 'toread', label: 'To read', readingStatus: 'unread' };
const PAUSED: ImportStatus = { key: 'paused', label: 'Paused', readingStatus: 'unread' };
const ABANDONED: ImportStatus = {
  key: 'abandoned',
  label: 'Did not finish',
  readingStatus: 'unread',
};

/** Books without a status. They go to the first shelf on every tier. */
export const NO_STATUS: ImportStatus = { key: '', label: 'Other books', readingStatus: null };

/** Each pattern matches the form of `normalizeKeyword`. */
const STATUS_PATTERNS: readonly [ImportStatus, RegExp][] = [
  [READ, /^(read|haveread|alreadyread|finished|completed?|done)$/],
  [READING, /^(reading|currentlyreading|nowreading|rereading|inprogress|started)$/],
  [TO_READ, /^(toread|wanttoread|plantoread|toberead|tbr|unread|notread|notstarted)$/],
  [PAUSED, /^(paused|onhold)$/],
  [ABANDONED, /^(abandoned|didnotfinish|didntfinish|dnf|dropped|gaveup|unfinished)$/],
];

/** In display order. */
export const KNOWN_STATUSES = STATUS_PATTERNS.map(([status]) => status);

const YES_PATTERN = /^(yes|y|true|1|x|[✓✔☑✅]\uFE0F?)$/;
const NO_PATTERN = /^(no|n|false|0|notyet)$/;

/** An unknown status keeps the reader's own name for it. Returns null for an empty cell. */
function parseStatusCell(text: string): ImportStatus | null {
  const key = normalizeKeyword(text);
  if (key === '') return null;
  const knownStatus = STATUS_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
  if (knownStatus !== undefined) return knownStatus;
  const label = truncateText(text.charAt(0).toUpperCase() + text.slice(1), MAX_SHELF_NAME_LENGTH);
  return { key, label, readingStatus: null };
}

function parseReadMark(text: string): ImportStatus | null {
  const key = normalizeKeyword(text);
  if (YES_PATTERN.test(key)) return READ;
  return NO_PATTERN.test(key) ? TO_READ : parseStatusCell(text);
}

/** Uses the first of the status column, the "Read" column and the date read that has an answer. */
export function resolveStatus(
  statusText: string,
  readMarkText: string,
  hasDateRead: boolean,
): { status: ImportStatus; readingStatus: ReadingStatus } {
  const statuses = [
    parseStatusCell(statusText),
    parseReadMark(readMarkText),
    hasDateRead ? READ : null,
  ].filter((status) => status !== null);
  return {
    status: statuses[0] ?? NO_STATUS,
    readingStatus:
      statuses.find((status) => status.readingStatus !== null)?.readingStatus ?? 'unread',
  };
}
