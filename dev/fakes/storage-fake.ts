import type { KeyValueStorage } from '@/services/storage';

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Adds failure switches and a write log to another storage. */
export class StorageFake implements KeyValueStorage {
  shouldFailReads = false;
  shouldFailWrites = false;
  /** The keys of each successful `setMany`. */
  writtenKeys: string[][] = [];
  private readonly backend: KeyValueStorage;

  constructor(backend: KeyValueStorage = createMemoryStorage()) {
    this.backend = backend;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (this.shouldFailReads) throw new Error('getMany failed: shouldFailReads is true');
    return this.backend.getMany(keys);
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.shouldFailWrites) throw new Error('setMany failed: shouldFailWrites is true');
    await this.backend.setMany(entries);
    this.writtenKeys.push(Object.keys(entries));
  }

  removeMany(keys: string[]): Promise<void> {
    return this.backend.removeMany(keys);
  }

  getAllKeys(): Promise<string[]> {
    return this.backend.getAllKeys();
  }
}
