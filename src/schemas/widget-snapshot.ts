import * as z from 'zod/mini';
import { hexColorSchema, idSchema, nonNegativeIntegerSchema, timestampSchema } from './fields';

/** The JSON document that the iOS and Android widgets read. */
export const widgetSnapshotSchema = z.object({
  isEntitled: z.boolean(),
  /** Null when no book is being read or `isEntitled` is false. */
  book: z.nullable(
    z.object({
      id: idSchema,
      title: z.string(),
      author: z.string(),
      currentPage: nonNegativeIntegerSchema,
      pageCount: nonNegativeIntegerSchema,
      spineColor: hexColorSchema,
      inkColor: hexColorSchema,
    }),
  ),
  weekMinutes: nonNegativeIntegerSchema,
  /** The widgets show 0 minutes from this time on. */
  weekEndsAt: timestampSchema,
  colors: z.object({
    background: hexColorSchema,
    text: hexColorSchema,
    mutedText: hexColorSchema,
    accent: hexColorSchema,
    track: hexColorSchema,
  }),
});

export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
