import { useState } from 'react';
import { formatCount } from '@/logic/format';
import { createBookDraft, type ImportedBookDraft } from '@/logic/import/book-drafts';
import type { DateOrder } from '@/logic/import/dates';
import type { BookRow } from '@/logic/import/parse-row';
import { useLibraryStore, useServices } from '@/state/app-context';
import { importBooks } from '@/state/import-actions';
import { useExclusiveTask } from '@/state/use-exclusive-task';
import { useRunAction } from '@/state/use-run-action';
import { useShowOnShelf } from '@/state/use-show-on-shelf';
import { useShowToast } from '@/state/use-show-toast';
import { runInBatches } from './run-in-batches';

/** The remaining fraction is for the write, which is atomic and reports no progress. */
const DRAFT_PROGRESS_FRACTION = 0.8;

interface SaveImport {
  /** From 0 to 1 while saving, and otherwise null. */
  progress: number | null;
  /** On success, returns to the shelf at the first new book. */
  saveRows(rows: readonly BookRow[], dateOrder: DateOrder): Promise<void>;
}

export function useSaveImport(): SaveImport {
  const { clock } = useServices();
  const store = useLibraryStore();
  const runAction = useRunAction();
  const showOnShelf = useShowOnShelf();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<number | null>(null);
  const { runTask } = useExclusiveTask();

  async function saveDrafts(drafts: readonly ImportedBookDraft[]): Promise<void> {
    const bookIds = await importBooks(store, drafts);
    if (bookIds[0] === undefined) {
      showToast({ message: 'These books are already on your shelves' });
      return;
    }
    showOnShelf(bookIds[0]);
    showToast({ message: `${formatCount(bookIds.length, 'book')} added` });
  }

  async function saveRows(rows: readonly BookRow[], dateOrder: DateOrder): Promise<void> {
    const options = { dateOrder, now: clock.getNow() };
    const drafts: ImportedBookDraft[] = [];
    await runInBatches(
      rows,
      (row) => drafts.push(createBookDraft(row, drafts, options)),
      (fraction) => setProgress(fraction * DRAFT_PROGRESS_FRACTION),
    );
    await runAction(() => saveDrafts(drafts));
    setProgress(null);
  }

  return { progress, saveRows: (rows, dateOrder) => runTask(() => saveRows(rows, dateOrder)) };
}
