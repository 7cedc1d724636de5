import type { ImageCapture, PhotoLibrary, ShareService } from '@/services/images';
import type { TemporaryFilesFake } from './file-fakes';

/** The URI of each capture names the size that was requested. */
export function createImageCaptureFake(temporaryFiles: TemporaryFilesFake): ImageCapture {
  return {
    captureView: async (_view, { width, height }) =>
      temporaryFiles.addFile(`file:///capture-${width}x${height}.png`),
  };
}

export class ShareFake implements ShareService {
  sharedUris: string[] = [];
  result: 'shared' | 'cancelled' = 'shared';

  async shareImage(imageUri: string): Promise<'shared' | 'cancelled'> {
    this.sharedUris.push(imageUri);
    return this.result;
  }
}

export class PhotoLibraryFake implements PhotoLibrary {
  savedUris: string[] = [];

  async saveImage(imageUri: string): Promise<void> {
    this.savedUris.push(imageUri);
  }
}
