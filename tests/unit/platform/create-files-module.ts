import type { Spec as FilesModule } from '@/platform/specs/NativeFiles';

export function createFilesModule(): jest.Mocked<FilesModule> {
  return {
    readFileAsBase64: jest.fn().mockResolvedValue(''),
    deleteTemporaryFile: jest.fn().mockResolvedValue(undefined),
    deleteAllTemporaryFiles: jest.fn().mockResolvedValue(undefined),
  };
}
