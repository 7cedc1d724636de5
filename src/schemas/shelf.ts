import * as z from 'zod/mini';
import { createTextSchema, idSchema, nonNegativeIntegerSchema, timestampSchema } from './fields';

export const MAX_SHELF_NAME_LENGTH = 40;

export const shelfSchema = z.object({
  id: idSchema,
  name: createTextSchema(1, MAX_SHELF_NAME_LENGTH),
  order: nonNegativeIntegerSchema,
  createdAt: timestampSchema,
});

export type Shelf = z.infer<typeof shelfSchema>;
