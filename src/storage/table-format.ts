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

/** The records of one key. */
export type Chunk = readonly unknown[];

interface SerializedChunk {
  chunk: Chunk;
  /** Null when the key already holds `chunk`. */
  json: string | null;
}

/** Serialises as many of the leading `records` as fit in `MAX_RECORD_BYTES_PER_KEY` bytes. */
function serializeChunk(records: readonly unknown[]): SerializedChunk {
  const encoder = new TextEncoder();
  const batches: string[] = [];
  let byteCount = 0;
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const batch = JSON.stringify(records.slice(start, start + BATCH_SIZE)).slice(1, -1);
    byteCount += encoder.encode(batch).length + ','.length;
    if (byteCount > MAX_RECORD_BYTES_PER_KEY && batches.length > 0) break;
    batches.push(batch);
  }
  return { chunk: records.slice(0, batches.length * BATCH_SIZE), json: `[${batches.join(',')}]` };
}

function hasSameJson(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Splits `records` into one or more chunks, and serialises those that differ from `storedChunks`. */
function serializeChangedChunks(
  records: readonly unknown[],
  storedChunks: readonly Chunk[],
): [SerializedChunk, ...SerializedChunk[]] {
  const [storedChunk, ...laterChunks] = storedChunks;
  // Appended records fill the last key before they start another.
  const isUnchanged =
    storedChunk !== undefined &&
    (laterChunks.length > 0 || storedChunk.length === records.length) &&
    storedChunk.every((record, index) => hasSameJson(record, records[index]));
  const first = isUnchanged ? { chunk: storedChunk, json: null } : serializeChunk(records);
  const laterRecords = records.slice(first.chunk.length);
  return laterRecords.length === 0
    ? [first]
    : [first, ...serializeChangedChunks(laterRecords, laterChunks)];
}

export interface SerializedTable {
  /** The records of the main key and of each overflow key. An unchanged chunk keeps its identity. */
  chunks: Chunk[];
  overflowKeys: string[];
  changedEntries: [key: string, value: string][];
}

/** Returns what to write so that table `tableName`, which holds `storedChunks`, holds `records`. */
export function serializeTable(
  tableName: TableName,
  records: readonly unknown[],
  storedChunks: readonly Chunk[],
): SerializedTable {
  const [head, ...overflows] = serializeChangedChunks(records, storedChunks);
  const table: SerializedTable = { chunks: [head.chunk], overflowKeys: [], changedEntries: [] };
  if (head.json !== null || overflows.length !== storedChunks.length - 1) {
    const json = head.json ?? JSON.stringify(head.chunk);
    table.changedEntries.push([
      tableName,
      `{"version":${FORMAT_VERSION},"overflowKeyCount":${overflows.length},"records":${json}}`,
    ]);
  }
  overflows.forEach(({ chunk, json }, index) => {
    const key = getOverflowKey(tableName, index + 1);
    table.chunks.push(chunk);
    table.overflowKeys.push(key);
    if (json !== null) table.changedEntries.push([key, json]);
  });
  return table;
}
