import * as z from 'zod/mini';
import { idSchema, localDateSchema, nonNegativeIntegerSchema, timestampSchema } from './fields';

export const sessionSchema = z.object({
  id: idSchema,
  bookId: idSchema,
  startedAt: timestampSchema,
  /** The local date of `startedAt` in the time zone where the session started. */
  localDate: localDateSchema,
  /** Start of the interval that `activeSeconds` does not include yet; null unless running. */
  resumedAt: z.nullable(timestampSchema),
  endedAt: z.nullable(timestampSchema),
  activeSeconds: nonNegativeIntegerSchema,
  startPage: nonNegativeIntegerSchema,
  endPage: z.nullable(nonNegativeIntegerSchema),
  state: z.enum(['running', 'paused', 'saved', 'discarded']),
});

/** The last time at which the app was alive while session `sessionId` was running. */
export const checkpointSchema = z.object({
  sessionId: idSchema,
  checkpointAt: timestampSchema,
});

export type ReadingSession = z.infer<typeof sessionSchema>;
export type SessionCheckpoint = z.infer<typeof checkpointSchema>;
