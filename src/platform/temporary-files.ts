import type { TemporaryFiles } from '@/services/files';
import type { Spec as FilesModule } from './specs/NativeFiles';

export function createTemporaryFiles(files: FilesModule): TemporaryFiles {
  return {
    deleteFile: (uri) => files.deleteTemporaryFile(uri),
    deleteAllFiles: () => files.deleteAllTemporaryFiles(),
  };
}
