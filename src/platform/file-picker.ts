import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker } from '@/services/files';
import type { Spec as FilesModule } from './specs/NativeFiles';

const FALLBACK_FILE_NAME = 'Your file';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No `type` filter: Android document providers report CSV files under many MIME types.
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createFilePicker(files: FilesModule): FilePicker {
  /** iOS returns a temporary copy of the picked file, whereas Android returns the original. */
  async function deleteCopy(uri: string): Promise<void> {
    if (Platform.OS !== 'ios') {
      return;
    }
    try {
      await files.deleteTemporaryFile(uri);
    } catch {
      // The import can proceed: `deleteAllFiles` removes the copy at the next launch.
    }
  }

  return {
    async pickFile(maxByteCount) {
      const document = await pickDocument();
      if (document === null) {
        return null;
      }
      try {
        const base64 = await files.readFileAsBase64(document.uri, maxByteCount);
        return {
          name: document.name ?? FALLBACK_FILE_NAME,
          bytes: base64 === null ? null : fromBase64(base64),
        };
      } finally {
        await deleteCopy(document.uri);
      }
    },
  };
}
