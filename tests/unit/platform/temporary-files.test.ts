import { createTemporaryFiles } from '@/platform/temporary-files';
import { createFilesModule } from './create-files-module';

test('deleteFile passes the URI to the native module', async () => {
  const files = createFilesModule();

  await createTemporaryFiles(files).deleteFile('file:///tmp/photo.jpeg');

  expect(files.deleteTemporaryFile).toHaveBeenCalledWith('file:///tmp/photo.jpeg');
});

test('deleteAllFiles rejects when the native module fails', async () => {
  const files = createFilesModule();
  files.deleteAllTemporaryFiles.mockRejectedValue(new Error('delete failed'));

  await expect(createTemporaryFiles(files).deleteAllFiles()).rejects.toThrow('delete failed');
});
