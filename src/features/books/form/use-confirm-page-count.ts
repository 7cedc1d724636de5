import { isBelowRecordedPage } from '@/logic/book-progress';
import { formatCount, formatInteger } from '@/logic/format';
import type { Book } from '@/schemas/book';
import { useDialogs } from '@/state/use-dialogs';

/** Returns a function that asks before a new page count lowers the reader's current page. */
export function useConfirmPageCount(): (book: Book, pageCount: number) => Promise<boolean> {
  const { askConfirmation } = useDialogs();
  return async (book, pageCount) =>
    !isBelowRecordedPage(book, pageCount) ||
    askConfirmation({
      title: `Change to ${formatCount(pageCount, 'page')}?`,
      message: `You’re on page ${formatInteger(book.currentPage)}. This moves you to page ${formatInteger(pageCount)} and marks the book as finished.`,
      confirmLabel: 'Change page count',
    });
}
