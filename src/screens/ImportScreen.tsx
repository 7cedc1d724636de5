import type { ReactElement } from 'react';
import { ImportFailureMessage } from '@/features/import/ImportFailureMessage';
import { ImportReview } from '@/features/import/ImportReview';
import { ImportStart } from '@/features/import/ImportStart';
import { useImportFile } from '@/features/import/use-import-file';

export function ImportScreen(): ReactElement {
  const { result, progress, chooseFile, clearResult } = useImportFile();
  if (result === null) return <ImportStart progress={progress} onChooseFile={chooseFile} />;
  if (result.kind === 'failure') {
    return (
      <ImportFailureMessage
        failure={result.failure}
        progress={progress}
        onChooseFile={chooseFile}
        onBack={clearResult}
      />
    );
  }
  return <ImportReview fileName={result.fileName} preview={result.preview} onBack={clearResult} />;
}
