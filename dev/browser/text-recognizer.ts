import { createWorker, OEM } from 'tesseract.js';
import type { TextRecognizer } from '@/services/camera';

/** Recognises English with Tesseract, whose files the preview server provides. */
export const browserTextRecognizer: TextRecognizer = {
  getSupportedScripts: async () => ['latin'],

  async recognizeText(photoUri) {
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: '/preview/tesseract/worker.min.js',
      corePath: '/preview/tesseract-core',
      langPath: '/preview/tesseract-data',
    });
    try {
      const { data } = await worker.recognize(photoUri);
      return data.text
        .split(/\n\s*\n/)
        .filter((paragraph) => paragraph.trim() !== '')
        .map((paragraph) => ({ lines: paragraph.trim().split('\n') }));
    } finally {
      await worker.terminate();
    }
  },
};
