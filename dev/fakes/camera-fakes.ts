import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { CameraPreview, TextBlock, TextRecognizer, TextScript } from '@/services/camera';
import type { TemporaryFilesFake } from './file-fakes';

/** A camera that draws nothing, is ready at once and has a torch. */
export function createCameraPreviewFake(temporaryFiles: TemporaryFilesFake): CameraPreview {
  return function CameraPreviewFake({ ref, onReady }) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => temporaryFiles.addFile('file:///photo.jpg'),
      focusAt: async () => undefined,
    }));
    const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));
    useEffect(() => reportReady(), []);
    return null;
  };
}

export class TextRecognizerFake implements TextRecognizer {
  scripts: TextScript[] = ['latin', 'chinese', 'japanese', 'korean'];
  /** The text of every photo. */
  blocks: TextBlock[] = [];

  async getSupportedScripts(): Promise<TextScript[]> {
    return this.scripts;
  }

  async recognizeText(): Promise<TextBlock[]> {
    return this.blocks;
  }
}
