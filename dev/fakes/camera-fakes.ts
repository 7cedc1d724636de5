import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type {
  CameraHandle,
  CameraPreview,
  TextBlock,
  TextRecognizer,
  TextScript,
} from '@/services/camera';
import type { TemporaryFilesFake } from './file-fakes';

/** The hardware behind `createCameraPreviewFake`. */
export class CameraDeviceFake {
  isAvailable = true;
  hasTorch = true;
  shouldFailPhotos = false;
  /** Null while no preview is mounted. */
  session: { isActive: boolean; isTorchOn: boolean } | null = null;
  focusPoints: { x: number; y: number }[] = [];
}

/** A camera that draws nothing and is ready at once. */
export function createCameraPreviewFake(
  temporaryFiles: TemporaryFilesFake,
  device = new CameraDeviceFake(),
): CameraPreview {
  const handle: CameraHandle = {
    async takePhoto() {
      if (device.shouldFailPhotos) throw new Error('takePhoto failed: shouldFailPhotos is true');
      return temporaryFiles.addFile('file:///photo.jpg');
    },
    async focusAt(point) {
      device.focusPoints.push(point);
    },
  };

  return function CameraPreviewFake({ ref, isActive, isTorchOn, onReady, onUnavailable }) {
    useImperativeHandle(ref, () => handle);

    const reportStart = useEffectEvent(() =>
      device.isAvailable ? onReady({ hasTorch: device.hasTorch }) : onUnavailable(),
    );
    useEffect(() => reportStart(), []);

    useEffect(() => {
      device.session = { isActive, isTorchOn };
      return () => {
        device.session = null;
      };
    }, [isActive, isTorchOn]);

    return null;
  };
}

export class TextRecognizerFake implements TextRecognizer {
  scripts: TextScript[] = ['latin', 'chinese', 'japanese', 'korean'];
  /** The text of every photo. */
  blocks: TextBlock[] = [];
  shouldFail = false;
  responseDelayMs = 0;
  /** The `script` of each `recognizeText` call. */
  requestedScripts: TextScript[] = [];

  async getSupportedScripts(): Promise<TextScript[]> {
    return this.scripts;
  }

  async recognizeText(_photoUri: string, script: TextScript): Promise<TextBlock[]> {
    this.requestedScripts.push(script);
    await new Promise<void>((resolve) => setTimeout(resolve, this.responseDelayMs));
    if (this.shouldFail) throw new Error('recognizeText failed: shouldFail is true');
    return this.blocks;
  }
}
