import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { BookDetails } from '@/logic/book-changes';
import {
  createBookEditDraft,
  createNewBookDraft,
  updateBookDraft,
  validateBookDraft,
  type BookDraft,
  type BookFormErrors,
} from '@/logic/book-form';
import type { Book } from '@/schemas/book';
import { useInterfaceStore, useLibraryStore } from '@/state/app-context';
import { addBook, editBook } from '@/state/book-actions';
import { createId } from '@/state/create-id';
import { useRunAction } from '@/state/use-run-action';
import { useConfirmPageCount } from './use-confirm-page-count';

export interface BookForm {
  draft: BookDraft;
  /** Empty until the first attempt to save. */
  errors: BookFormErrors;
  submitCount: number;
  isChanged: boolean;
  changeDraft(changes: Partial<BookDraft>): void;
  /** Resolves the saved values, or null when nothing was saved. */
  saveDraft(): Promise<BookDetails | null>;
  /** Clears the form for another book on the same shelf. */
  startNextDraft(): void;
}

/** Edits `book`, or adds a book when it is undefined. */
export function useBookForm(book: Book | undefined, shelfId: string | undefined): BookForm {
  const store = useLibraryStore();
  const interfaceStore = useInterfaceStore();
  const runAction = useRunAction();
  const confirmPageCount = useConfirmPageCount();
  const [initialDraft, setInitialDraft] = useState(() =>
    book === undefined
      ? createNewBookDraft(store.getState().library, createId(), shelfId)
      : createBookEditDraft(book),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [submitCount, setSubmitCount] = useState(0);
  const { details, errors } = validateBookDraft(draft);

  async function saveDraft(): Promise<BookDetails | null> {
    setSubmitCount(submitCount + 1);
    if (details === null) return null;
    if (book === undefined)
      interfaceStore.setState({ reveal: { bookId: details.id, effect: 'enter' } });
    else if (!(await confirmPageCount(book, details.pageCount))) return null;

    const saveBook = book === undefined ? addBook : editBook;
    return (await runAction(() => saveBook(store, details))) ? details : null;
  }

  function startNextDraft(): void {
    const nextDraft = createNewBookDraft(store.getState().library, createId(), draft.shelfId);
    setInitialDraft(nextDraft);
    setDraft(nextDraft);
    setSubmitCount(0);
  }

  return {
    draft,
    errors: submitCount > 0 ? errors : {},
    submitCount,
    isChanged: !shallow(draft, initialDraft),
    changeDraft: (changes) => setDraft((currentDraft) => updateBookDraft(currentDraft, changes)),
    saveDraft,
    startNextDraft,
  };
}
