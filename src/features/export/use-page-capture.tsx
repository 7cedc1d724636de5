import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { EXPORT_SIZE } from '@/logic/layout/export-frame';
import type { ExportPage } from '@/logic/layout/export-layout';
import { useServices } from '@/state/app-context';
import { CaptureView } from './CaptureView';

interface PageCapture {
  /** The caller renders this behind an opaque screen. It is null between captures. */
  captureView: ReactElement | null;
  /** Resolves the URI of a PNG that is valid until the next call. Calls must not overlap. */
  capturePage(page: ExportPage, signal: AbortSignal): Promise<string>;
}

export function usePageCapture(): PageCapture {
  const { imageCapture } = useServices();
  const [captureView, setCaptureView] = useState<ReactElement | null>(null);
  const captureCountRef = useRef(0);

  function mountCaptureView(page: ExportPage, signal: AbortSignal): Promise<View> {
    // A new key remounts the view, so its layout and image events fire again.
    const key = captureCountRef.current++;
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('capture was aborted')));
      setCaptureView(<CaptureView key={key} page={page} onReady={resolve} onError={reject} />);
    });
  }

  async function capturePage(page: ExportPage, signal: AbortSignal): Promise<string> {
    try {
      return await imageCapture.captureView(await mountCaptureView(page, signal), EXPORT_SIZE);
    } finally {
      setCaptureView(null);
    }
  }

  return { captureView, capturePage };
}
