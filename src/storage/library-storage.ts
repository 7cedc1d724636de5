import type { Library, TableName } from '@/schemas/library';
import type { KeyValueStorage } from '@/services/storage';
import { readTable } from './read-table';
import { StorageWriteError, TableReadError } from './storage-errors';
import {
  CHUNK_SCHEMAS,
  getTableRecords,
  getTableValue,
  TABLE_NAMES,
  type TableValue,
} from './table-definitions';
import { isOverflowKey, serializeTable, type Chunk, type SerializedTable } from './table-format';

interface ReadResult {
  tables: Partial<Library>;
  errors: TableReadError[];
}

/** Calls must not overlap; the library store serialises them with its mutex. */
export interface LibraryStorage {
  readTables(tableNames: readonly TableName[]): Promise<ReadResult>;
  /** Writes, in one transaction, those of `tables` that changed since they were read or written. */
  writeTables(tables: Partial<Library>): Promise<void>;
}

/** A table as it was last read or written. */
interface TableSnapshot {
  value: TableValue;
  chunks: readonly Chunk[];
}

interface TableChange extends SerializedTable {
  tableName: TableName;
  value: TableValue;
}

function getNewRecords(chunks: readonly Chunk[], storedChunks: readonly Chunk[]): unknown[] {
  const replacedRecords = new Set(storedChunks.filter((chunk) => !chunks.includes(chunk)).flat());
  return chunks
    .filter((chunk) => !storedChunks.includes(chunk))
    .flatMap((chunk) => chunk.filter((record) => !replacedRecords.has(record)));
}

export function createLibraryStorage(storage: KeyValueStorage): LibraryStorage {
  const snapshots = new Map<TableName, TableSnapshot>();

  async function readTables(tableNames: readonly TableName[]): Promise<ReadResult> {
    const result: ReadResult = { tables: {}, errors: [] };
    for (const tableName of tableNames) {
      const table = await readTable(storage, tableName);
      if (table instanceof TableReadError) {
        snapshots.delete(tableName);
        result.errors.push(table);
      } else {
        const value = getTableValue(tableName, table.flat());
        snapshots.set(tableName, { value, chunks: table });
        result.tables = { ...result.tables, [tableName]: value };
      }
    }
    return result;
  }

  /** Throws for a new record that the next launch would reject. */
  function createChange(tableName: TableName, value: TableValue): TableChange {
    const storedChunks = snapshots.get(tableName)?.chunks ?? [];
    const table = serializeTable(tableName, getTableRecords(value), storedChunks);
    CHUNK_SCHEMAS[tableName].parse(getNewRecords(table.chunks, storedChunks));
    return { ...table, tableName, value };
  }

  async function writeChanges(changes: TableChange[]): Promise<void> {
    const unusedKeys = (await storage.getAllKeys()).filter((key) =>
      changes.some(
        ({ tableName, overflowKeys }) =>
          isOverflowKey(tableName, key) && !overflowKeys.includes(key),
      ),
    );
    // setMany cannot remove keys, so the transaction empties the unused ones. A failed removal is
    // then harmless, and the table's next write repeats it.
    const emptiedEntries = unusedKeys.map((key) => [key, '[]']);
    const entries = [...changes.flatMap((change) => change.changedEntries), ...emptiedEntries];
    if (entries.length > 0) await storage.setMany(Object.fromEntries(entries));
    if (unusedKeys.length > 0) await storage.removeMany(unusedKeys).catch(() => undefined);
  }

  async function writeTables(tables: Partial<Library>): Promise<void> {
    const changes = TABLE_NAMES.flatMap((tableName) => {
      const value = tables[tableName];
      const isChanged = value !== undefined && value !== snapshots.get(tableName)?.value;
      return isChanged ? [createChange(tableName, value)] : [];
    });
    if (changes.length === 0) return;

    try {
      await writeChanges(changes);
      for (const { tableName, value, chunks } of changes)
        snapshots.set(tableName, { value, chunks });
    } catch (error) {
      // The transaction may have been applied before the failure, so the next write repeats these tables.
      for (const change of changes) snapshots.delete(change.tableName);
      throw new StorageWriteError(
        changes.map((change) => change.tableName),
        error,
      );
    }
  }

  return { readTables, writeTables };
}
