import { Platform } from 'react-native';
import { captureRef, releaseCapture, type CaptureOptions } from 'react-native-view-shot';
import type { ImageCapture, PixelSize } from '@/services/images';
import { toFileUri } from './file-uri';

/**
 * The library's `width` and `height` are pixels on Android, but points on iOS, where it multiplies
 * them by the screen scale. Without them iOS uses the view's bounds, which scale to exactly `size`.
 */
function getCaptureOptions(size: PixelSize): CaptureOptions {
  const options: CaptureOptions = { format: 'png', result: 'tmpfile' };
  return Platform.OS === 'android'
    ? { ...options, width: size.width, height: size.height, fileName: 'spinery-shelf-' }
    : options;
}

export function createImageCapture(): ImageCapture {
  // Kept until the next capture: on Android a share target reads the file after `share` resolves.
  let previousCapture: string | null = null;

  return {
    async captureView(view, size) {
      const capture = await captureRef(view, getCaptureOptions(size));
      if (previousCapture !== null) {
        releaseCapture(previousCapture);
      }
      previousCapture = capture;
      return toFileUri(capture);
    },
  };
}
