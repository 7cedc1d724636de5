import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { LocalDate } from '@/logic/local-date';
import type { SavedSession } from '@/logic/sessions/history';
import { describeSessionRemoval } from '@/logic/sessions/history-changes';
import {
  createPastSessionDraft,
  createSessionEditDraft,
  validateSessionDraft,
  type SessionDraft,
  type SessionFormErrors,
} from '@/logic/sessions/session-form';
import type { Book } from '@/schemas/book';
import { useLibraryStore } from '@/state/app-context';
import { createId } from '@/state/create-id';
import { addPastSession, deleteSession, editSession } from '@/state/session-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useRunAction } from '@/state/use-run-action';
import { useToday } from '@/state/use-today';

export interface SessionForm {
  draft: SessionDraft;
  today: LocalDate;
  /** Empty until the first attempt to save. */
  errors: SessionFormErrors;
  isChanged: boolean;
  changeDraft(changes: Partial<SessionDraft>): void;
  /** Resolves whether the draft was saved. */
  saveDraft(): Promise<boolean>;
  /** Resolves whether the edited session was deleted. */
  confirmAndDelete(): Promise<boolean>;
}

/** Edits `session`, or adds a past session of `book` when it is undefined. */
export function useSessionForm(book: Book, session: SavedSession | undefined): SessionForm {
  const store = useLibraryStore();
  const today = useToday();
  const runAction = useRunAction();
  const { askConfirmation } = useDialogs();
  const [initialDraft] = useState(() =>
    session ? createSessionEditDraft(session) : createPastSessionDraft(createId(), book, today),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { details, errors } = validateSessionDraft(draft, book, session);

  async function saveDraft(): Promise<boolean> {
    setIsSubmitted(true);
    const saveDetails = session === undefined ? addPastSession : editSession;
    return details !== null && runAction(() => saveDetails(store, details));
  }

  async function confirmAndDelete(): Promise<boolean> {
    if (session === undefined) return false;
    const isConfirmed = await askConfirmation({
      title: 'Delete this session?',
      message: describeSessionRemoval(store.getState().library, session),
      confirmLabel: 'Delete session',
      isDestructive: true,
    });
    return isConfirmed && runAction(() => deleteSession(store, session.id));
  }

  return {
    draft,
    today,
    errors: isSubmitted ? errors : {},
    isChanged: !shallow(draft, initialDraft),
    changeDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    saveDraft,
    confirmAndDelete,
  };
}
