import type * as z from 'zod/mini';
import { EMPTY_TABLES } from '@/logic/default-library';
import { bookSchema } from '@/schemas/book';
import type { Library, TableName } from '@/schemas/library';
import { quoteSchema } from '@/schemas/quote';
import { checkpointSchema, sessionSchema } from '@/schemas/session';
import { settingsSchema } from '@/schemas/settings';
import { shelfSchema } from '@/schemas/shelf';

export type TableValue = Library[TableName];

export const RECORD_SCHEMAS: Record<TableName, z.ZodMiniType> = {
  books: bookSchema,
  shelves: shelfSchema,
  sessions: sessionSchema,
  quotes: quoteSchema,
  settings: settingsSchema,
  checkpoint: checkpointSchema,
};

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

/** Every table is stored as a list; `settings` and `checkpoint` have at most one record. */
export function getTableRecords(value: TableValue): readonly unknown[] {
  if (Array.isArray(value)) return value;
  return value === null ? [] : [value];
}

/** The inverse of `getTableRecords`. `records` must satisfy the table's schema. */
export function getTableValue(tableName: TableName, records: readonly unknown[]): TableValue {
  const emptyValue = EMPTY_TABLES[tableName];
  return (Array.isArray(emptyValue) ? records : (records[0] ?? emptyValue)) as TableValue;
}
