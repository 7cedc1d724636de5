import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CameraPreview } from '@/services/camera';
import type { TemporaryFilesFake } from '../fakes/file-fakes';

const SAMPLE_PAGE_URL = '/preview/samples/printed-page.jpg';
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
const TORCH_VIDEO_STYLE = { ...VIDEO_STYLE, filter: 'brightness(1.04)' };

function captureFrame(video: HTMLVideoElement | null): string {
  if (video === null || video.videoWidth === 0) return SAMPLE_PAGE_URL;
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.92);
}

/** Shows the computer's camera, or a sample page when there is none. */
export function createBrowserCameraPreview(temporaryFiles: TemporaryFilesFake): CameraPreview {
  return function BrowserCameraPreview({ ref, isTorchOn, onReady }) {
    const videoRef = useRef<HTMLVideoElement>(null);
    const reportReady = (): void => onReady({ hasTorch: true });
    const handleMissingCamera = useEffectEvent(reportReady);

    useImperativeHandle(ref, () => ({
      takePhoto: async () => temporaryFiles.addFile(captureFrame(videoRef.current)),
      focusAt: async () => undefined,
    }));

    useEffect(() => {
      const streamPromise = navigator.mediaDevices
        .getUserMedia({ video: { facingMode: 'environment', width: { ideal: 1920 } } })
        .catch(() => null);
      void streamPromise.then((stream) => {
        if (stream === null) handleMissingCamera();
        else if (videoRef.current !== null) videoRef.current.srcObject = stream;
      });
      return () =>
        void streamPromise.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    }, []);

    return (
      <video
        ref={videoRef}
        poster={SAMPLE_PAGE_URL}
        autoPlay
        muted
        playsInline
        onLoadedData={reportReady}
        style={isTorchOn ? TORCH_VIDEO_STYLE : VIDEO_STYLE}
      />
    );
  };
}
