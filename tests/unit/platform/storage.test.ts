import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from '@/platform/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('setMany writes to the database named spinery', async () => {
  await createStorage().setMany({ books: '[]' });

  await expect(createAsyncStorage('spinery').getItem('books')).resolves.toBe('[]');
});

test('getMany maps a missing key to null', async () => {
  await expect(createStorage().getMany(['missing'])).resolves.toEqual({ missing: null });
});
