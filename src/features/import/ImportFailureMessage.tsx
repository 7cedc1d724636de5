import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StatusMessage } from '@/components/StatusMessage';
import { useBackOverride } from '@/components/use-back-override';
import { describeImportFailure, type ImportFailure } from '@/logic/import/import-error';
import { ProgressButton } from './ProgressButton';

interface ImportFailureMessageProps {
  failure: ImportFailure;
  progress: number | null;
  onChooseFile(): void;
  onBack(): void;
}

export function ImportFailureMessage({
  failure,
  progress,
  onChooseFile,
  onBack,
}: ImportFailureMessageProps): ReactElement {
  useBackOverride(onBack);
  return (
    <ScreenFrame
      title="Import books"
      footer={
        <ProgressButton
          label="Choose another file"
          busyLabel="Reading your file…"
          progress={progress}
          onPress={onChooseFile}
        />
      }
    >
      <StatusMessage icon={FileX} {...describeImportFailure(failure)} />
    </ScreenFrame>
  );
}
