import * as z from 'zod/mini';
import type { TableName } from '@/schemas/library';
import type { KeyValueStorage } from '@/services/storage';
import { TableReadError } from './storage-errors';
import { RECORD_SCHEMAS } from './table-definitions';
import { FORMAT_VERSION, getOverflowKey, tableHeadSchema, versionSchema } from './table-format';

export interface StoredTable {
  records: readonly unknown[];
  /** The table's keys with their serialised values. */
  entries: Record<string, string>;
}

async function readValue(
  storage: KeyValueStorage,
  tableName: TableName,
  key: string,
): Promise<string | null> {
  try {
    return (await storage.getMany([key]))[key] ?? null;
  } catch (error) {
    throw new TableReadError(tableName, 'unreadable', error);
  }
}

async function readAndValidate(
  storage: KeyValueStorage,
  tableName: TableName,
): Promise<StoredTable> {
  const headValue = await readValue(storage, tableName, tableName);
  if (headValue === null) return { records: [], entries: {} };

  const headJson: unknown = JSON.parse(headValue);
  if (versionSchema.parse(headJson).version > FORMAT_VERSION) {
    throw new TableReadError(tableName, 'newer-version');
  }

  const head = tableHeadSchema.parse(headJson);
  const chunkSchema = z.array(RECORD_SCHEMAS[tableName]);
  const entries: Record<string, string> = { [tableName]: headValue };
  let records = chunkSchema.parse(head.records);
  // One read per key lets the JavaScript thread handle input between chunks.
  for (let overflowNumber = 1; overflowNumber <= head.overflowKeyCount; overflowNumber++) {
    const key = getOverflowKey(tableName, overflowNumber);
    const value = await readValue(storage, tableName, key);
    if (value === null) throw new Error(`overflow key "${key}" is missing`);
    entries[key] = value;
    records = records.concat(chunkSchema.parse(JSON.parse(value)));
  }
  return { records, entries };
}

/** A table that is not stored is empty. Every other failure is returned as an error. */
export async function readTable(
  storage: KeyValueStorage,
  tableName: TableName,
): Promise<StoredTable | TableReadError> {
  try {
    return await readAndValidate(storage, tableName);
  } catch (error) {
    return error instanceof TableReadError
      ? error
      : new TableReadError(tableName, 'invalid', error);
  }
}
