import BookCheck from 'lucide-react-native/icons/book-check';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { PageStepper } from '@/components/PageStepper';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useSheet } from '@/components/sheet/use-sheet';
import { formatCount } from '@/logic/format';
import { parsePage } from '@/logic/page-input';
import type { Book } from '@/schemas/book';
import { useLibraryStore } from '@/state/app-context';
import { saveCurrentPage } from '@/state/book-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useRunAction } from '@/state/use-run-action';

/** Sets a book's current page without creating a session. */
export function ProgressSheet({ book }: { book: Book }): ReactElement {
  const store = useLibraryStore();
  const runAction = useRunAction();
  const { askToDiscardChanges } = useDialogs();
  const [text, setText] = useState(String(book.currentPage));
  const sheet = useSheet(() => text === String(book.currentPage) || askToDiscardChanges());
  const { page, error } = parsePage(text, book.pageCount);

  async function saveAndClose(): Promise<void> {
    if (page === undefined) return;
    if (await runAction(() => saveCurrentPage(store, book.id, page))) await sheet.close();
  }

  return (
    <BottomSheet
      controller={sheet}
      title="What page are you on?"
      footer={<Button label="Save" onPress={saveAndClose} />}
    >
      <PageStepper
        label="Current page"
        text={text}
        minPage={0}
        maxPage={book.pageCount}
        note={`of ${formatCount(book.pageCount, 'page')}`}
        error={error}
        onChangeText={setText}
        onSubmit={saveAndClose}
      />
      <Button
        label="I finished the book"
        icon={BookCheck}
        variant="secondary"
        onPress={() => setText(String(book.pageCount))}
      />
    </BottomSheet>
  );
}
