import { useMemo, useState, type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useBackOverride } from '@/components/use-back-override';
import type { DateOrder } from '@/logic/import/dates';
import { getImportNotices, type ImportNotice } from '@/logic/import/import-notices';
import { getNewRows, type ImportPreview } from '@/logic/import/import-preview';
import type { BookRow } from '@/logic/import/parse-row';
import { describeColumnsAndShelves } from '@/logic/import/preview-text';
import { getRemainingBookCount } from '@/logic/tier-limits';
import { useTier } from '@/state/library-hooks';
import { useDialogs } from '@/state/use-dialogs';
import { AddBooksButton } from './AddBooksButton';
import { BookChooser } from './BookChooser';
import { DateOrderQuestion } from './DateOrderQuestion';
import { NoticeDetails } from './NoticeDetails';
import { NoticeGroup } from './NoticeGroup';
import { ReviewFooter } from './ReviewFooter';
import { ReviewHeader } from './ReviewHeader';
import { StatusSwitches } from './StatusSwitches';
import { useSaveImport } from './use-save-import';

type Step = { name: 'summary' } | { name: 'chooser' } | { name: 'notice'; notice: ImportNotice };

interface ImportReviewProps {
  fileName: string;
  preview: ImportPreview;
  onBack(): void;
}

/** The steps between reading a file and saving its books. The reader's choices outlive each step. */
export function ImportReview({ fileName, preview, onBack }: ImportReviewProps): ReactElement {
  const tier = useTier();
  const { progress, saveRows } = useSaveImport();
  const { askToDiscardChanges } = useDialogs();
  const [step, setStep] = useState<Step>({ name: 'summary' });
  const [excludedKeys, setExcludedKeys] = useState<readonly string[]>([]);
  const [selectedRows, setSelectedRows] = useState<readonly BookRow[]>([]);
  const [selectedDateOrder, setSelectedDateOrder] = useState<DateOrder | null>(null);
  const rows = useMemo(() => getNewRows(preview, excludedKeys), [preview, excludedKeys]);
  const notices = useMemo(() => getImportNotices(preview, rows), [preview, rows]);
  const remainingCount = getRemainingBookCount(tier, preview.libraryBookCount);
  const dateOrder = selectedDateOrder ?? preview.dateOrder;

  function goToPreviousStep(): void {
    if (progress !== null) return;
    if (step.name === 'summary') onBack();
    else setStep({ name: 'summary' });
  }

  useBackOverride(goToPreviousStep, {
    canLeave: () => progress !== null || selectedRows.length === 0 || askToDiscardChanges(),
  });

  function excludeStatuses(keys: readonly string[]): void {
    setExcludedKeys(keys);
    setSelectedRows(selectedRows.filter((row) => !keys.includes(row.status.key)));
  }

  if (step.name === 'notice') return <NoticeDetails notice={step.notice} />;
  if (step.name === 'chooser' && rows.length > remainingCount) {
    return (
      <BookChooser
        rows={rows}
        selectedRows={selectedRows}
        maxCount={remainingCount}
        onChange={setSelectedRows}
        footer={
          <AddBooksButton
            bookCount={selectedRows.length}
            progress={progress}
            onPress={() => saveRows(selectedRows, dateOrder)}
          />
        }
      />
    );
  }

  const footer =
    preview.groups.length === 0 ? (
      <Button label="Start again" variant="secondary" onPress={onBack} />
    ) : (
      <ReviewFooter
        bookCount={rows.length}
        remainingCount={remainingCount}
        isDateOrderMissing={preview.ambiguousDate !== null && selectedDateOrder === null}
        progress={progress}
        onAdd={() => saveRows(rows, dateOrder)}
        onChooseBooks={() => setStep({ name: 'chooser' })}
      />
    );
  return (
    <ScreenFrame title="Import books" footer={footer}>
      <ReviewHeader fileName={fileName} preview={preview} includedRows={rows} />
      {preview.ambiguousDate && (
        <DateOrderQuestion
          date={preview.ambiguousDate}
          selectedOrder={selectedDateOrder}
          onSelect={setSelectedDateOrder}
        />
      )}
      <StatusSwitches
        groups={preview.groups}
        excludedKeys={excludedKeys}
        onChange={excludeStatuses}
      />
      <NoticeGroup notices={notices} onOpen={(notice) => setStep({ name: 'notice', notice })} />
      <AppText variant="small" tone="muted">
        {describeColumnsAndShelves(preview, tier)}
      </AppText>
    </ScreenFrame>
  );
}
