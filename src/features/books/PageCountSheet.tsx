import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { PageStepper } from '@/components/PageStepper';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useSheet } from '@/components/sheet/use-sheet';
import { PAGE_COUNT_ERROR, parsePageCount } from '@/logic/book-form';
import { MAX_PAGE_COUNT, type Book } from '@/schemas/book';
import { useLibraryStore } from '@/state/app-context';
import { savePageCount } from '@/state/book-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useRunAction } from '@/state/use-run-action';

/** Replaces an imported book's estimated page count. */
export function PageCountSheet({ book }: { book: Book }): ReactElement {
  const store = useLibraryStore();
  const runAction = useRunAction();
  const { askToDiscardChanges } = useDialogs();
  const [text, setText] = useState(String(book.pageCount));
  const sheet = useSheet(() => text === String(book.pageCount) || askToDiscardChanges());
  const pageCount = parsePageCount(text);

  async function saveAndClose(): Promise<void> {
    if (pageCount === null) return;
    if (await runAction(() => savePageCount(store, book.id, pageCount))) await sheet.close();
  }

  return (
    <BottomSheet
      controller={sheet}
      title="How many pages does it have?"
      footer={<Button label="Save page count" onPress={saveAndClose} />}
    >
      <PageStepper
        label="Page count"
        text={text}
        minPage={1}
        maxPage={MAX_PAGE_COUNT}
        note="The import estimated this count. Your progress needs the real one."
        error={pageCount === null ? PAGE_COUNT_ERROR : undefined}
        onChangeText={setText}
        onSubmit={saveAndClose}
      />
    </BottomSheet>
  );
}
