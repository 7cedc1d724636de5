import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFirstShelf, EMPTY_TABLES, ensureShelfExists } from '@/logic/default-library';
import { getEntitlementStatus, getTier, type EntitlementStatus } from '@/logic/entitlement';
import type { Tier } from '@/logic/tier-limits';
import type { Library, TableName } from '@/schemas/library';
import type { Services } from '@/services';
import { createLibraryStorage } from '@/storage/library-storage';
import type { TableReadError } from '@/storage/storage-errors';
import { createId } from './create-id';

export type { TableReadError };

const SHELF_TABLES: readonly TableName[] = ['settings', 'shelves', 'books'];
const LOG_TABLES: readonly TableName[] = ['checkpoint', 'sessions', 'quotes'];

export interface LibraryState {
  library: Library;
  entitlementStatus: EntitlementStatus;
  /** True once `settings`, `shelves` and `books` are loaded. */
  isShelfLoaded: boolean;
  /** True once `checkpoint`, `sessions` and `quotes` are loaded; until then they are empty. */
  isLogLoaded: boolean;
  readErrors: readonly TableReadError[];
}

export interface ChangeContext {
  now: number;
  tier: Tier;
}

type LibraryChange = (library: Library, context: ChangeContext) => Library;

export interface LibraryStore extends Omit<StoreApi<LibraryState>, 'setState'> {
  /** Loads the tables that the first frame needs. */
  loadShelf(): Promise<void>;
  /** Loads every table that is not loaded yet. */
  loadAll(): Promise<void>;
  /**
   * The only way to change the library. Inside the mutex it applies `change` to the fully loaded
   * library, writes the result and then publishes it. If it rejects, the state is unchanged.
   */
  commit(change: LibraryChange): Promise<void>;
  /** Reads `tableName` again, and overwrites it with an empty table if it still fails to load. */
  resetTable(tableName: TableName): Promise<void>;
  /** Compares the entitlement cache with the clock again. */
  refreshEntitlementStatus(): void;
}

export function createLibraryStore({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>): LibraryStore {
  const mutex = new Mutex();
  const libraryStorage = createLibraryStorage(storage);
  const { setState, ...store } = createStore<LibraryState>(() => ({
    library: EMPTY_TABLES,
    entitlementStatus: 'none',
    isShelfLoaded: false,
    isLogLoaded: false,
    readErrors: [],
  }));

  function publishLibrary(library: Library, otherState?: Partial<LibraryState>): void {
    const entitlementStatus = getEntitlementStatus(library.settings, clock.getNow());
    setState({ library, entitlementStatus, ...otherState });
  }

  async function loadTables(
    tableNames: readonly TableName[],
    loadedFlag: 'isShelfLoaded' | 'isLogLoaded',
  ): Promise<void> {
    if (store.getState()[loadedFlag]) return;
    const { tables, errors } = await libraryStorage.readTables(tableNames);
    if (errors.length > 0) {
      setState({ readErrors: errors });
      return;
    }
    const library = { ...store.getState().library, ...tables };
    const firstShelf = createFirstShelf(createId(), clock.getNow());
    publishLibrary(ensureShelfExists(library, firstShelf), {
      [loadedFlag]: true,
      readErrors: errors,
    });
  }

  async function loadAllTables(): Promise<void> {
    await loadTables(SHELF_TABLES, 'isShelfLoaded');
    if (store.getState().isShelfLoaded) await loadTables(LOG_TABLES, 'isLogLoaded');
  }

  async function applyChange(change: LibraryChange): Promise<void> {
    await loadAllTables();
    refreshEntitlementStatus();
    const { library, entitlementStatus, readErrors } = store.getState();
    if (readErrors[0] !== undefined) throw readErrors[0];
    const nextLibrary = change(library, { now: clock.getNow(), tier: getTier(entitlementStatus) });
    if (nextLibrary === library) return;
    await libraryStorage.writeTables(nextLibrary);
    publishLibrary(nextLibrary);
  }

  async function resetTable(tableName: TableName): Promise<void> {
    await loadAllTables();
    if (!store.getState().readErrors.some((error) => error.tableName === tableName)) return;
    await libraryStorage.writeTables({ [tableName]: EMPTY_TABLES[tableName] });
    await loadAllTables();
  }

  function refreshEntitlementStatus(): void {
    publishLibrary(store.getState().library);
  }

  return {
    ...store,
    loadShelf: () => mutex.runExclusive(() => loadTables(SHELF_TABLES, 'isShelfLoaded')),
    loadAll: () => mutex.runExclusive(loadAllTables),
    commit: (change) => mutex.runExclusive(() => applyChange(change)),
    resetTable: (tableName) => mutex.runExclusive(() => resetTable(tableName)),
    refreshEntitlementStatus,
  };
}
