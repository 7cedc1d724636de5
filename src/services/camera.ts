import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves the URI of a temporary JPEG, which the caller must delete. */
  takePhoto(): Promise<string>;
  /** `point` is in points from the preview's top left corner. Never rejects. */
  focusAt(point: { x: number; y: number }): Promise<void>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called when `takePhoto` can be used. */
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called when the device has no back camera or the camera fails to start. */
  onUnavailable(): void;
}

/** Fills its parent with the back camera's image. Mount it only with the permission granted. */
export type CameraPreview = ComponentType<CameraPreviewProps>;

export type TextScript = 'latin' | 'chinese' | 'japanese' | 'korean' | 'devanagari' | 'cyrillic';

/** One paragraph of printed lines, in reading order. */
export interface TextBlock {
  lines: string[];
}

export interface TextRecognizer {
  /** The first entry is `latin`. */
  getSupportedScripts(): Promise<TextScript[]>;
  /** Resolves the blocks in reading order; empty when the photo has no text. */
  recognizeText(photoUri: string, script: TextScript): Promise<TextBlock[]>;
}
