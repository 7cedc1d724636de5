import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput, type CameraRef } from 'react-native-vision-camera';
import type { CameraPreviewProps } from '@/services/camera';
import { toFileUri } from './file-uri';

export function CameraPreview({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onUnavailable,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [runningDevice, setRunningDevice] = useState<{ hasTorch: boolean } | null>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      const { filePath } = await photoOutput.capturePhotoToFile({ enableShutterSound: false }, {});
      return toFileUri(filePath);
    },

    async focusAt(point): Promise<void> {
      try {
        await cameraRef.current?.focusTo(point);
      } catch {
        // `focusTo` rejects on a fixed-focus lens and when a later call cancels it.
      }
    },
  }));

  function handleStarted(): void {
    const capabilities = { hasTorch: cameraRef.current?.controller?.device.hasTorch ?? false };
    setRunningDevice(capabilities);
    onReady(capabilities);
  }

  function handleError(): void {
    // A running or stopping session also reports harmless errors, such as a cancelled torch change.
    const isStarting = isActive && runningDevice === null;
    if (isStarting) {
      onUnavailable();
    }
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      // Android's default preview surface cannot be clipped or drawn over.
      implementationMode="compatible"
      // The accelerometer gives no orientation while the phone is held flat above a page.
      orientationSource="interface"
      // Any `torchMode`, "off" included, fails without a torch or a running session.
      {...(runningDevice?.hasTorch && { torchMode: isTorchOn ? 'on' : 'off' })}
      onStarted={handleStarted}
      onStopped={() => setRunningDevice(null)}
      onError={handleError}
    />
  );
}
