import { formatInteger } from '@/logic/format';
import type { LocalDate } from '@/logic/local-date';
import { parsePage, type ParsedPage } from '@/logic/page-input';
import { parseWholeNumber } from '@/logic/text';
import type { Book } from '@/schemas/book';
import { getWholeMinutes, MINUTES_ERROR, parseMinutes } from './duration';
import type { SavedSession } from './history';
import type { SessionDetails } from './history-changes';

/** The form's values as typed. */
export interface SessionDraft {
  id: string;
  localDate: LocalDate;
  minutesText: string;
  startPageText: string;
  endPageText: string;
}

export type SessionFormErrors = Partial<
  Record<'minutes' | 'startPage' | 'endPage', string | undefined>
>;

export function createPastSessionDraft(id: string, book: Book, today: LocalDate): SessionDraft {
  const startPageText = String(book.currentPage < book.pageCount ? book.currentPage : 0);
  return { id, localDate: today, minutesText: '', startPageText, endPageText: '' };
}

export function createSessionEditDraft(session: SavedSession): SessionDraft {
  return {
    id: session.id,
    localDate: session.localDate,
    minutesText: String(getWholeMinutes(session.activeSeconds)),
    startPageText: String(session.startPage),
    endPageText: String(session.endPage),
  };
}

/** Returns `end`, or an error when its page is below `startPage`. */
export function validateEndPage(end: ParsedPage, startPage: number): ParsedPage {
  if (end.page === undefined || end.page >= startPage) return end;
  return { error: `You started on page ${formatInteger(startPage)}.` };
}

/** Also accepts pages up to the end of `editedSession`, which can exceed a lowered page count. */
function parseSessionPage(text: string, book: Book, editedSession?: SavedSession): ParsedPage {
  const page = parseWholeNumber(text);
  if (page !== null && editedSession && page <= editedSession.endPage) return { page };
  return parsePage(text, book.pageCount);
}

/** `details` is null exactly when `errors` has a message. */
export function validateSessionDraft(
  draft: SessionDraft,
  book: Book,
  editedSession?: SavedSession,
): { details: SessionDetails | null; errors: SessionFormErrors } {
  const minutes = parseMinutes(draft.minutesText);
  const start = parseSessionPage(draft.startPageText, book, editedSession);
  const end = validateEndPage(
    parseSessionPage(draft.endPageText, book, editedSession),
    start.page ?? 0,
  );
  const errors = {
    minutes: minutes === null ? MINUTES_ERROR : undefined,
    startPage: start.error,
    endPage: end.error,
  };
  if (minutes === null || start.page === undefined || end.page === undefined) {
    return { details: null, errors };
  }

  const { id, localDate } = draft;
  return {
    details: { id, bookId: book.id, localDate, minutes, startPage: start.page, endPage: end.page },
    errors,
  };
}
