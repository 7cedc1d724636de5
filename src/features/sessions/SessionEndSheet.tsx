import BookCheck from 'lucide-react-native/icons/book-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PageStepper } from '@/components/PageStepper';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useSheet } from '@/components/sheet/use-sheet';
import { formatCount } from '@/logic/format';
import { parsePage } from '@/logic/page-input';
import {
  formatMinutes,
  getWholeMinutes,
  MINUTES_ERROR,
  parseMinutes,
} from '@/logic/sessions/duration';
import {
  getStartPage,
  needsDurationConfirmation,
  type OpenSession,
} from '@/logic/sessions/open-session';
import { validateEndPage } from '@/logic/sessions/session-form';
import { useLibraryStore } from '@/state/app-context';
import { saveSession } from '@/state/session-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useRunAction } from '@/state/use-run-action';
import { useShowToast } from '@/state/use-show-toast';
import { MinutesField } from './MinutesField';

/** Asks for the end page of the paused `openSession`, and saves it. */
export function SessionEndSheet({ openSession }: { openSession: OpenSession }): ReactElement {
  const { session, book } = openSession;
  const store = useLibraryStore();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const { askToDiscardChanges } = useDialogs();
  const timerMinutes = getWholeMinutes(session.activeSeconds);
  const [pageText, setPageText] = useState(String(book.currentPage));
  const [minutesText, setMinutesText] = useState(String(timerMinutes));
  const isChanged = pageText !== String(book.currentPage) || minutesText !== String(timerMinutes);
  const sheet = useSheet(() => !isChanged || askToDiscardChanges());

  const startPage = getStartPage(openSession);
  const { page: endPage, error } = validateEndPage(parsePage(pageText, book.pageCount), startPage);
  const minutes = parseMinutes(minutesText);
  const pagesRead = formatCount((endPage ?? startPage) - startPage, 'page');

  async function saveAndClose(): Promise<void> {
    if (endPage === undefined || minutes === null) return;
    if (!(await runAction(() => saveSession(store, { endPage, minutes })))) return;
    await sheet.close();
    showToast({
      message: endPage === book.pageCount ? `You finished ${book.title}` : 'Session saved',
    });
  }

  return (
    <BottomSheet
      controller={sheet}
      title="Where did you stop?"
      footer={<Button label="Save session" onPress={saveAndClose} />}
    >
      <PageStepper
        label="End page"
        text={pageText}
        minPage={startPage}
        maxPage={book.pageCount}
        note={minutes === null ? pagesRead : `${pagesRead} in ${formatMinutes(minutes)}`}
        error={error}
        onChangeText={setPageText}
        onSubmit={saveAndClose}
      />
      {needsDurationConfirmation(session) && (
        <>
          <View>
            <AppText role="heading" variant="heading">
              How long did you read?
            </AppText>
            <AppText variant="small" tone="muted">
              {`The timer ran for ${formatMinutes(timerMinutes)}. Correct it if you left it running.`}
            </AppText>
          </View>
          <MinutesField
            value={minutesText}
            error={minutes === null ? MINUTES_ERROR : undefined}
            onChangeText={setMinutesText}
            enterKeyHint="done"
          />
        </>
      )}
      <Button
        label="I finished the book"
        icon={BookCheck}
        variant="secondary"
        onPress={() => setPageText(String(book.pageCount))}
      />
    </BottomSheet>
  );
}
