import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/storage';

const DATABASE_NAME = 'spinery';

/** Uses a named database because the default export's `setMany` is not atomic on iOS. */
export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
