import type { Book } from './book';
import type { Quote } from './quote';
import type { ReadingSession, SessionCheckpoint } from './session';
import type { Settings } from './settings';
import type { Shelf } from './shelf';

/** All stored data. It is immutable: a change replaces the tables that it affects and no others. */
export interface Library {
  /** In insertion order. Shelf order is given by `shelfId` and `position`. */
  books: readonly Book[];
  /** Sorted by `order`, and never empty. */
  shelves: readonly Shelf[];
  sessions: readonly ReadingSession[];
  quotes: readonly Quote[];
  settings: Settings;
  checkpoint: SessionCheckpoint | null;
}

export type TableName = keyof Library;
