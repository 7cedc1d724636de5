import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useSheet } from '@/components/sheet/use-sheet';
import type { LocalDate } from '@/logic/local-date';
import { findSavedSession } from '@/logic/sessions/history-changes';
import type { Book } from '@/schemas/book';
import { useLibraryStore } from '@/state/app-context';
import { useDialogs } from '@/state/use-dialogs';
import { useShowToast } from '@/state/use-show-toast';
import { MonthCalendar } from './MonthCalendar';
import { SessionFields } from './SessionFields';
import { useSessionForm } from './use-session-form';

interface SessionFormSheetProps {
  book: Book;
  /** The session to edit; undefined adds a past one. */
  sessionId: string | undefined;
}

export function SessionFormSheet({ book, sessionId }: SessionFormSheetProps): ReactElement {
  const store = useLibraryStore();
  const { askToDiscardChanges } = useDialogs();
  const showToast = useShowToast();
  // Read once, so that the sheet keeps its content while it closes after a deletion.
  const [session] = useState(() => findSavedSession(store.getState().library.sessions, sessionId));
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const form = useSessionForm(book, session);
  const sheet = useSheet(() => {
    if (!isCalendarOpen) return !form.isChanged || askToDiscardChanges();
    setIsCalendarOpen(false);
    return false;
  });

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function selectDate(localDate: LocalDate): void {
    form.changeDraft({ localDate });
    setIsCalendarOpen(false);
  }

  async function runAndClose(action: () => Promise<boolean>, message: string): Promise<void> {
    if (!(await action())) return;
    await sheet.close();
    showToast({ message });
  }

  if (isCalendarOpen) {
    return (
      <BottomSheet controller={sheet} title="When did you read?">
        <MonthCalendar
          selectedDate={form.draft.localDate}
          today={form.today}
          onSelect={selectDate}
        />
      </BottomSheet>
    );
  }

  const footer = (
    <ButtonRow>
      {session !== undefined && (
        <Button
          label="Delete"
          icon={Trash}
          variant="secondary"
          onPress={() => runAndClose(form.confirmAndDelete, 'Session deleted')}
        />
      )}
      <Button label="Save" onPress={() => runAndClose(form.saveDraft, 'Session saved')} />
    </ButtonRow>
  );

  return (
    <BottomSheet
      controller={sheet}
      title={session === undefined ? 'Add past session' : 'Edit session'}
      footer={footer}
    >
      <SessionFields form={form} pageCount={book.pageCount} onOpenCalendar={openCalendar} />
    </BottomSheet>
  );
}
