import type { TableName } from '@/schemas/library';
import type { KeyValueStorage } from '@/services/storage';
import { TableReadError } from './storage-errors';
import { CHUNK_SCHEMAS } from './table-definitions';
import {
  FORMAT_VERSION,
  getOverflowKey,
  tableHeadSchema,
  versionSchema,
  type Chunk,
} from './table-format';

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

async function readAndValidate(storage: KeyValueStorage, tableName: TableName): Promise<Chunk[]> {
  const headValue = await readValue(storage, tableName, tableName);
  if (headValue === null) return [];

  const headJson: unknown = JSON.parse(headValue);
  if (versionSchema.parse(headJson).version > FORMAT_VERSION) {
    throw new TableReadError(tableName, 'newer-version');
  }

  const head = tableHeadSchema.parse(headJson);
  const chunkSchema = CHUNK_SCHEMAS[tableName];
  const chunks = [chunkSchema.parse(head.records)];
  // One read per key lets the JavaScript thread handle input between chunks.
  for (let overflowNumber = 1; overflowNumber <= head.overflowKeyCount; overflowNumber++) {
    const key = getOverflowKey(tableName, overflowNumber);
    const value = await readValue(storage, tableName, key);
    if (value === null) throw new Error(`overflow key "${key}" is missing`);
    chunks.push(chunkSchema.parse(JSON.parse(value)));
  }
  return chunks;
}

/** A table that is not stored has no chunks. Every other failure is returned as an error. */
export async function readTable(
  storage: KeyValueStorage,
  tableName: TableName,
): Promise<Chunk[] | TableReadError> {
  try {
    return await readAndValidate(storage, tableName);
  } catch (error) {
    return error instanceof TableReadError
      ? error
      : new TableReadError(tableName, 'invalid', error);
  }
}
