import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ImageCapture {
  /**
   * Resolves the URI of a temporary PNG of exactly `size` pixels, valid until the next capture.
   * `view` must be mounted, opaque, not collapsable, and laid out at `size` divided by
   * `PixelRatio.get()`.
   */
  captureView(view: View, size: PixelSize): Promise<string>;
}

export interface ShareService {
  shareImage(imageUri: string): Promise<'shared' | 'cancelled'>;
}

export interface PhotoLibrary {
  /** Requires the `photos` permission. */
  saveImage(imageUri: string): Promise<void>;
}
