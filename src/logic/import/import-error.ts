import { formatInteger } from '@/logic/format';

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Counts the rows below the header that are not blank. */
export const MAX_ROW_COUNT = 20_000;

/** The reason why a whole file is refused. */
export type ImportFailure =
  | { code: 'read-failed' | 'file-too-large' | 'workbook' | 'not-utf8' }
  | { code: 'no-rows' | 'no-title-column' | 'too-many-rows' }
  | { code: 'invalid-quotes'; rowNumber: number };

export class ImportError extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure) {
    super(`import failed with code "${failure.code}"`);
    this.failure = failure;
  }
}

/** Returns the cause as `title` and the remedy as `message`, both for the reader. */
export function describeImportFailure(failure: ImportFailure): { title: string; message: string } {
  switch (failure.code) {
    case 'read-failed':
      return {
        title: 'Couldn’t open this file',
        message: 'If it’s in cloud storage, download it to this device first, then try again.',
      };
    case 'file-too-large':
      return {
        title: `This file is larger than ${MAX_FILE_MEGABYTES} MB`,
        message: 'Remove long columns such as reviews, or split it and import one part at a time.',
      };
    case 'workbook':
      return {
        title: 'This is a workbook, not a CSV file',
        message:
          'Open it in Excel, Numbers or Google Sheets and save a copy as CSV (UTF-8). If it’s a ZIP file, unzip it first.',
      };
    case 'not-utf8':
      return {
        title: 'This file isn’t UTF-8 text',
        message: 'Open it in your spreadsheet app and save a copy as “CSV UTF-8”.',
      };
    case 'no-rows':
      return {
        title: 'This file has no books in it',
        message: 'The export may not have finished. Export your library again and try that file.',
      };
    case 'no-title-column':
      return {
        title: 'This file has no Title column',
        message: 'Put a row of column names above your books, and call one of them “Title”.',
      };
    case 'too-many-rows':
      return {
        title: `This file has more than ${formatInteger(MAX_ROW_COUNT)} rows`,
        message: 'Split it into smaller files and import them one at a time.',
      };
    case 'invalid-quotes':
      return {
        title: `Row ${formatInteger(failure.rowNumber)} has a stray quotation mark`,
        message:
          'It hides where the row ends. Remove it, or save the file again as CSV from your spreadsheet app.',
      };
  }
}
