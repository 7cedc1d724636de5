import * as z from 'zod/mini';
import { createTextSchema, idSchema, timestampSchema } from './fields';

export const MAX_QUOTE_LENGTH = 1000;

export const quoteSchema = z.object({
  id: idSchema,
  bookId: idSchema,
  text: createTextSchema(1, MAX_QUOTE_LENGTH),
  page: z.nullable(z.int().check(z.gte(1))),
  createdAt: timestampSchema,
});

export type Quote = z.infer<typeof quoteSchema>;
