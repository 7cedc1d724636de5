import { domToPng } from 'modern-screenshot';
import type { ImageCapture } from '@/services/images';
import type { TemporaryFilesFake } from '../fakes/file-fakes';

/** Captures a view as a PNG data URI. */
export function createBrowserImageCapture(temporaryFiles: TemporaryFilesFake): ImageCapture {
  return {
    async captureView(view, size) {
      const scale = window.devicePixelRatio;
      // In react-native-web, the ref of a View is its DOM element.
      const element = view as unknown as HTMLElement;
      return temporaryFiles.addFile(
        await domToPng(element, { scale, width: size.width / scale, height: size.height / scale }),
      );
    },
  };
}
