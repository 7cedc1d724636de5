import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { decodeFile } from '@/logic/import/decode-file';
import {
  describeImportFailure,
  ImportError,
  MAX_FILE_BYTE_COUNT,
  type ImportFailure,
} from '@/logic/import/import-error';
import { createImportPreview, type ImportPreview } from '@/logic/import/import-preview';
import { parseRow, type ParsedRow } from '@/logic/import/parse-row';
import { parseTable } from '@/logic/import/parse-table';
import { describeFoundBooks } from '@/logic/import/preview-text';
import { useLibraryStore, useServices } from '@/state/app-context';
import { createId } from '@/state/create-id';
import { useExclusiveTask } from '@/state/use-exclusive-task';
import { runInBatches } from './run-in-batches';

type FileResult =
  | { kind: 'preview'; fileName: string; preview: ImportPreview }
  | { kind: 'failure'; failure: ImportFailure };

interface ImportFile {
  result: FileResult | null;
  /** From 0 to 1 while a file is being picked and read, and otherwise null. */
  progress: number | null;
  chooseFile(): Promise<void>;
  clearResult(): void;
}

export function useImportFile(): ImportFile {
  const { filePicker } = useServices();
  const store = useLibraryStore();
  const [result, setResult] = useState<FileResult | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const { runTask } = useExclusiveTask();

  async function readPreview(bytes: Uint8Array | null): Promise<ImportPreview> {
    const { header, rows } = parseTable(decodeFile(bytes));
    const parsedRows: ParsedRow[] = [];
    await runInBatches(
      rows,
      (row) => parsedRows.push(parseRow(row, header, createId())),
      setProgress,
    );
    return createImportPreview(header, parsedRows, store.getState().library.books);
  }

  async function pickAndReadFile(): Promise<void> {
    setProgress(0);
    try {
      const file = await filePicker.pickFile(MAX_FILE_BYTE_COUNT);
      if (file === null) return;
      const preview = await readPreview(file.bytes);
      setResult({ kind: 'preview', fileName: file.name, preview });
      AccessibilityInfo.announceForAccessibility(describeFoundBooks(preview));
    } catch (error) {
      const failure: ImportFailure =
        error instanceof ImportError ? error.failure : { code: 'read-failed' };
      setResult({ kind: 'failure', failure });
      AccessibilityInfo.announceForAccessibility(describeImportFailure(failure).title);
    } finally {
      setProgress(null);
    }
  }

  return {
    result,
    progress,
    chooseFile: () => runTask(pickAndReadFile),
    clearResult: () => setResult(null),
  };
}
