import * as z from 'zod/mini';
import { EMPTY_TABLES } from '@/logic/default-library';
import { bookSchema } from '@/schemas/book';
import type { Library, TableName } from '@/schemas/library';
import { quoteSchema } from '@/schemas/quote';
import { checkpointSchema, sessionSchema } from '@/schemas/session';
import { settingsSchema } from '@/schemas/settings';
import { shelfSchema } from '@/schemas/shelf';

export type TableValue = Library[TableName];

type ChunkSchema = z.ZodMiniType<unknown[]>;

/** Compiling makes validation several times faster without a JIT. If it fails, zod interprets. */
function compileChunkSchema(recordSchema: z.ZodMiniType): ChunkSchema {
  return z.compile(z.array(recordSchema));
}

export const CHUNK_SCHEMAS: Record<TableName, ChunkSchema> = {
  books: compileChunkSchema(bookSchema),
  shelves: compileChunkSchema(shelfSchema),
  sessions: compileChunkSchema(sessionSchema),
  quotes: compileChunkSchema(quoteSchema),
  settings: compileChunkSchema(settingsSchema),
  checkpoint: compileChunkSchema(checkpointSchema),
};

export const TABLE_NAMES = Object.keys(CHUNK_SCHEMAS) as TableName[];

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
