import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { StatusMessage } from '@/components/StatusMessage';
import type { TableName } from '@/schemas/library';
import { useLibraryState, useLibraryStore } from '@/state/app-context';
import type { TableReadError } from '@/state/library-store';
import { FailurePage } from './FailurePage';

const TABLE_TEXT: Record<TableName, { name: string; resetResult: string }> = {
  books: {
    name: 'books',
    resetResult: 'Every book is removed. Your shelves, sessions and quotes stay.',
  },
  shelves: { name: 'shelves', resetResult: 'Your books stay, and move to one new shelf.' },
  sessions: {
    name: 'sessions',
    resetResult: 'Every reading session is removed. Your books, progress and quotes stay.',
  },
  quotes: { name: 'quotes', resetResult: 'Every quote is removed. Your books and sessions stay.' },
  settings: {
    name: 'settings',
    resetResult:
      'The theme, sound and haptics go back to their defaults. Your library and purchases stay.',
  },
  checkpoint: {
    name: 'timer',
    resetResult:
      'A session in progress loses the time since it last resumed. Everything else stays.',
  },
};

const REASON_TEXT: Record<TableReadError['reason'], string> = {
  unreadable: 'This phone’s storage didn’t respond. Nothing has been changed.',
  invalid: 'The saved data is damaged. Nothing has been changed.',
  'newer-version': 'A newer version of Spinery saved this data. Update the app to open it.',
};

/** Replaces the app while a table cannot be loaded. Only a confirmed reset overwrites the table. */
export function StorageRecovery({ error }: { error: TableReadError }): ReactElement {
  const store = useLibraryStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasAttemptFailed, setHasAttemptFailed] = useState(false);
  const { name, resetResult } = TABLE_TEXT[error.tableName];

  // Several unreadable tables mean a fault of the storage itself, which a reset cannot repair.
  const canReset = useLibraryState(
    (state) => state.readErrors.filter(({ reason }) => reason === 'unreadable').length <= 1,
  );

  async function attemptRecovery(recovery: Promise<void>): Promise<void> {
    setHasAttemptFailed(false);
    await Promise.allSettled([recovery]);
    setHasAttemptFailed(store.getState().readErrors[0]?.tableName === error.tableName);
  }

  function showConfirmation(isShown: boolean): void {
    setHasAttemptFailed(false);
    setIsConfirming(isShown);
  }

  const failureNote = (
    <FieldError
      message={hasAttemptFailed ? 'That didn’t work. Try restarting your phone.' : undefined}
      isCentered
    />
  );

  if (isConfirming) {
    return (
      <FailurePage>
        <StatusMessage
          icon={TriangleAlert}
          title={`Reset your ${name}?`}
          message={`${resetResult} This can’t be undone.`}
        />
        {failureNote}
        <Button
          label={`Yes, reset ${name}`}
          variant="danger"
          onPress={() => attemptRecovery(store.resetTable(error.tableName))}
        />
        <Button label="Cancel" variant="secondary" onPress={() => showConfirmation(false)} />
      </FailurePage>
    );
  }

  return (
    <FailurePage>
      <StatusMessage
        icon={ArchiveRestore}
        title={`Couldn’t open your ${name}`}
        message={REASON_TEXT[error.reason]}
      />
      {failureNote}
      <Button label="Retry" onPress={() => attemptRecovery(store.loadAll())} />
      {canReset && (
        <Button
          label={`Reset ${name}`}
          variant="secondary"
          onPress={() => showConfirmation(true)}
        />
      )}
    </FailurePage>
  );
}
