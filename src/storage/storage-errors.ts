import type { TableName } from '@/schemas/library';

export type ReadFailureReason = 'unreadable' | 'invalid' | 'newer-version';

export class TableReadError extends Error {
  readonly tableName: TableName;
  readonly reason: ReadFailureReason;

  constructor(tableName: TableName, reason: ReadFailureReason, cause?: unknown) {
    super(`cannot load table "${tableName}": ${reason}`, { cause });
    this.tableName = tableName;
    this.reason = reason;
  }
}

export class StorageWriteError extends Error {
  constructor(tableNames: readonly TableName[], cause: unknown) {
    super(`cannot write tables: ${tableNames.join(', ')}`, { cause });
  }
}
