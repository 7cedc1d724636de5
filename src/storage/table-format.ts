import * as z from 'zod/mini';
import { nonNegativeIntegerSchema } from '@/schemas/fields';
import type { TableName } from '@/schemas/library';

export const FORMAT_VERSION = 1;

/** Android cannot read a value above about 2 MB, so a larger table continues in overflow keys. */
const MAX_RECORD_BYTES_PER_KEY = 1_000_000;

/** Records are serialised in batches; 100 of the largest valid record fit in one key. */
const BATCH_SIZE = 100;

export const versionSchema = z.object({ version: z.int() });

/** The value of a table's main key. An overflow key holds a bare array of records. */
export const tableHeadSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  overflowKeyCount: nonNegativeIntegerSchema,
  records: z.unknown(),
});

/** `overflowNumber` starts at 1. */
export function getOverflowKey(tableName: TableName, overflowNumber: number): string {
  return `${tableName}.${overflowNumber}`;
}

export function isOverflowKey(tableName: TableName, key: string): boolean {
  return key.startsWith(`${tableName}.`);
}

/** Splits `records` into one or more JSON arrays of at most `MAX_RECORD_BYTES_PER_KEY` bytes. */
function serializeChunks(records: readonly unknown[]): string[] {
  const encoder = new TextEncoder();
  let batches: string[] = [];
  let byteCount = 0;
  const chunks = [batches];
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const batch = JSON.stringify(records.slice(start, start + BATCH_SIZE)).slice(1, -1);
    const batchByteCount = encoder.encode(batch).length + ','.length;
    if (byteCount + batchByteCount > MAX_RECORD_BYTES_PER_KEY) {
      batches = [];
      byteCount = 0;
      chunks.push(batches);
    }
    batches.push(batch);
    byteCount += batchByteCount;
  }
  return chunks.map((chunk) => `[${chunk.join(',')}]`);
}

/** Returns the keys and values that store `records` as table `tableName`. */
export function serializeTable(
  tableName: TableName,
  records: readonly unknown[],
): Record<string, string> {
  const [firstChunk, ...overflowChunks] = serializeChunks(records);
  return Object.fromEntries([
    [
      tableName,
      `{"version":${FORMAT_VERSION},"overflowKeyCount":${overflowChunks.length},"records":${firstChunk}}`,
    ],
    ...overflowChunks.map((chunk, index) => [getOverflowKey(tableName, index + 1), chunk]),
  ]);
}
