import { utf8toString } from '@exodus/bytes/utf8.js';
import { ImportError } from './import-error';

/** ZIP (.xlsx, .ods, .numbers) and Compound File Binary (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

function isWorkbook(bytes: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Returns the file's text or throws `ImportError`. `bytes` is null above `MAX_FILE_BYTE_COUNT`. */
export function decodeFile(bytes: Uint8Array | null): string {
  if (bytes === null) throw new ImportError({ code: 'file-too-large' });
  if (isWorkbook(bytes)) throw new ImportError({ code: 'workbook' });
  try {
    return utf8toString(bytes);
  } catch {
    throw new ImportError({ code: 'not-utf8' });
  }
}
