import { domToPng } from 'modern-screenshot';
import type { ImageCapture, PixelSize } from '@/services/images';
import type { TemporaryFilesFake } from '../fakes/file-fakes';

/** A view of any other size would give a wrongly sized file on iOS and a resampled one on Android. */
function assertPixelSize(bounds: DOMRect, size: PixelSize): void {
  const width = Math.round(bounds.width * window.devicePixelRatio);
  const height = Math.round(bounds.height * window.devicePixelRatio);
  if (width !== size.width || height !== size.height)
    throw new Error(`view is ${width}x${height} pixels, but size is ${size.width}x${size.height}`);
}

/** Captures a view as a PNG data URI. */
export function createBrowserImageCapture(temporaryFiles: TemporaryFilesFake): ImageCapture {
  let previousUri: string | null = null;

  return {
    async captureView(view, size) {
      // In react-native-web, the ref of a View is its DOM element.
      const element = view as unknown as HTMLElement;
      const bounds = element.getBoundingClientRect();
      assertPixelSize(bounds, size);
      // `zoom` lays the copy out in device pixels. Scaling it would snap its edges to CSS pixels,
      // which leaves a transparent line at a fractional pixel ratio such as 2.625.
      const uri = await domToPng(element, {
        ...size,
        style: {
          width: `${bounds.width}px`,
          height: `${bounds.height}px`,
          zoom: String(window.devicePixelRatio),
        },
      });
      if (previousUri !== null) await temporaryFiles.deleteFile(previousUri);
      previousUri = uri;
      return temporaryFiles.addFile(uri);
    },
  };
}
