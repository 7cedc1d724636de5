import type { Library, TableName } from '@/schemas/library';
import type { KeyValueStorage } from '@/services/storage';
import { readTable, type StoredTable } from './read-table';
import { StorageWriteError, TableReadError } from './storage-errors';
import {
  getTableRecords,
  getTableValue,
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type TableValue,
} from './table-definitions';
import { isOverflowKey, serializeTable } from './table-format';

export interface ReadResult {
  tables: Partial<Library>;
  errors: TableReadError[];
}

/** Calls must not overlap; the library store serialises them with its mutex. */
export interface LibraryStorage {
  readTables(tableNames: readonly TableName[]): Promise<ReadResult>;
  /** Writes, in one transaction, those of `tables` that changed since they were read or written. */
  writeTables(tables: Partial<Library>): Promise<void>;
}

interface TableSnapshot extends StoredTable {
  tableName: TableName;
  value: TableValue;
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
        const value = getTableValue(tableName, table.records);
        snapshots.set(tableName, { ...table, tableName, value });
        result.tables = { ...result.tables, [tableName]: value };
      }
    }
    return result;
  }

  /** Throws for a new record that the next launch would reject. */
  function createSnapshot(tableName: TableName, value: TableValue): TableSnapshot {
    const records = getTableRecords(value);
    const validatedRecords = new Set(snapshots.get(tableName)?.records);
    for (const record of records) {
      if (!validatedRecords.has(record)) RECORD_SCHEMAS[tableName].parse(record);
    }
    return { tableName, value, records, entries: serializeTable(tableName, records) };
  }

  function getChangedEntries({ tableName, entries }: TableSnapshot): [string, string][] {
    const storedEntries = snapshots.get(tableName)?.entries;
    return Object.entries(entries).filter(([key, value]) => value !== storedEntries?.[key]);
  }

  async function writeSnapshots(changes: TableSnapshot[]): Promise<void> {
    const unusedKeys = (await storage.getAllKeys()).filter((key) =>
      changes.some(({ tableName, entries }) => isOverflowKey(tableName, key) && !(key in entries)),
    );
    // setMany cannot remove keys, so the transaction empties the unused ones. A failed removal is
    // then harmless, and the table's next write repeats it.
    const emptiedEntries = unusedKeys.map((key) => [key, '[]']);
    const entries = [...changes.flatMap(getChangedEntries), ...emptiedEntries];
    if (entries.length > 0) await storage.setMany(Object.fromEntries(entries));
    if (unusedKeys.length > 0) await storage.removeMany(unusedKeys).catch(() => undefined);
  }

  async function writeTables(tables: Partial<Library>): Promise<void> {
    const changes = TABLE_NAMES.flatMap((tableName) => {
      const value = tables[tableName];
      const isChanged = value !== undefined && value !== snapshots.get(tableName)?.value;
      return isChanged ? [createSnapshot(tableName, value)] : [];
    });
    if (changes.length === 0) return;

    try {
      await writeSnapshots(changes);
      for (const change of changes) snapshots.set(change.tableName, change);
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
