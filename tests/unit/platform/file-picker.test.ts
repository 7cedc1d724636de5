import { createFilePicker } from '@/platform/file-picker';
import { createFilesModule } from './create-files-module';
import { setPlatform } from './set-platform';

const mockPick = jest.fn();

jest.mock('@react-native-documents/picker', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.RNDocumentPicker = { pick: () => mockPick() };
  return jest.requireActual('@react-native-documents/picker');
});

const COPY_URI = 'file:///tmp/app.spinery-Inbox/books.csv';
const MAX_BYTE_COUNT = 1000;

beforeEach(() => {
  mockPick.mockResolvedValue([{ uri: COPY_URI, name: 'books.csv' }]);
});

test('pickFile resolves the name and the exact bytes', async () => {
  const files = createFilesModule();
  files.readFileAsBase64.mockResolvedValue('77u/QQD/');

  await expect(createFilePicker(files).pickFile(MAX_BYTE_COUNT)).resolves.toEqual({
    name: 'books.csv',
    bytes: new Uint8Array([0xef, 0xbb, 0xbf, 0x41, 0x00, 0xff]),
  });
});

test('pickFile resolves zero bytes for an empty file', async () => {
  const file = await createFilePicker(createFilesModule()).pickFile(MAX_BYTE_COUNT);

  expect(file?.bytes).toHaveLength(0);
});

test('pickFile resolves null bytes for a file above maxByteCount', async () => {
  const files = createFilesModule();
  files.readFileAsBase64.mockResolvedValue(null);

  const file = await createFilePicker(files).pickFile(MAX_BYTE_COUNT);

  expect(files.readFileAsBase64).toHaveBeenCalledWith(COPY_URI, MAX_BYTE_COUNT);
  expect(file).toEqual({ name: 'books.csv', bytes: null });
});

test('pickFile supplies a name when the provider reports none', async () => {
  mockPick.mockResolvedValue([{ uri: COPY_URI, name: null }]);

  const file = await createFilePicker(createFilesModule()).pickFile(MAX_BYTE_COUNT);

  expect(file?.name).toBe('Your file');
});

test('pickFile resolves null when the picker is cancelled', async () => {
  mockPick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(createFilePicker(createFilesModule()).pickFile(MAX_BYTE_COUNT)).resolves.toBeNull();
});

test('pickFile rejects for any other picker error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  mockPick.mockRejectedValue(error);

  await expect(createFilePicker(createFilesModule()).pickFile(MAX_BYTE_COUNT)).rejects.toBe(error);
});

test('pickFile deletes the iOS copy although reading fails', async () => {
  setPlatform('ios');
  const files = createFilesModule();
  files.readFileAsBase64.mockRejectedValue(new Error('read failed'));

  await expect(createFilePicker(files).pickFile(MAX_BYTE_COUNT)).rejects.toThrow('read failed');
  expect(files.deleteTemporaryFile).toHaveBeenCalledWith(COPY_URI);
});

test('pickFile resolves the file although deleting the iOS copy fails', async () => {
  setPlatform('ios');
  const files = createFilesModule();
  files.deleteTemporaryFile.mockRejectedValue(new Error('delete failed'));

  const file = await createFilePicker(files).pickFile(MAX_BYTE_COUNT);

  expect(file?.name).toBe('books.csv');
});

test('pickFile never deletes the original document on Android', async () => {
  setPlatform('android');
  mockPick.mockResolvedValue([{ uri: 'content://downloads/1', name: 'books.csv' }]);
  const files = createFilesModule();

  await createFilePicker(files).pickFile(MAX_BYTE_COUNT);

  expect(files.deleteTemporaryFile).not.toHaveBeenCalled();
});
