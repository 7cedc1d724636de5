import { useState } from 'react';
import { parseParagraphs, type Paragraph } from '@/logic/quotes/sentence-selection';
import type { CameraHandle, TextScript } from '@/services/camera';
import { useServices } from '@/state/app-context';
import { useExclusiveTask } from '@/state/use-exclusive-task';

export type ScanStatus = 'idle' | 'capturing' | 'recognizing' | 'captureFailed' | 'noText';

interface PageScanner {
  status: ScanStatus;
  /** Takes a photo, recognises its text and deletes it. Does nothing while a scan is running. */
  scanPage(camera: CameraHandle, script: TextScript): Promise<void>;
  resetStatus(): void;
}

/** Unmounting cancels the running scan: its photo is deleted and `onRecognize` is not called. */
export function usePageScanner(onRecognize: (paragraphs: Paragraph[]) => void): PageScanner {
  const { textRecognizer, temporaryFiles } = useServices();
  const [status, setStatus] = useState<ScanStatus>('idle');
  const { runTask } = useExclusiveTask();

  async function recognizeAndDelete(photoUri: string, script: TextScript): Promise<Paragraph[]> {
    // `recognizeText` can reject for a photo without text.
    const blocks = await textRecognizer.recognizeText(photoUri, script).catch(() => []);
    // The next launch deletes a file that cannot be deleted now.
    await temporaryFiles.deleteFile(photoUri).catch(console.warn);
    return parseParagraphs(blocks);
  }

  function scanPage(camera: CameraHandle, script: TextScript): Promise<void> {
    return runTask(async (signal) => {
      try {
        setStatus('capturing');
        const photoUri = await camera.takePhoto();
        setStatus('recognizing');
        const paragraphs = await recognizeAndDelete(photoUri, script);
        if (paragraphs.length === 0) setStatus('noText');
        else if (!signal.aborted) onRecognize(paragraphs);
      } catch {
        setStatus('captureFailed');
      }
    });
  }

  return { status, scanPage, resetStatus: () => setStatus('idle') };
}
