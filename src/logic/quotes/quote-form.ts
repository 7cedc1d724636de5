import { formatInteger } from '@/logic/format';
import { getLengthError, parseWholeNumber } from '@/logic/text';
import { MAX_PAGE_COUNT, type Book } from '@/schemas/book';
import { countCodePoints } from '@/schemas/fields';
import { MAX_QUOTE_LENGTH, type Quote } from '@/schemas/quote';

/** The fields that the reader sets. */
export type QuoteContent = Pick<Quote, 'text' | 'page'>;

/** The form's values as typed. */
export interface QuoteDraft {
  text: string;
  pageText: string;
}

export type QuoteFormErrors = Record<keyof QuoteContent, string | undefined>;

export interface QuoteFormContext {
  /** Undefined when the quote's book is missing. */
  book: Book | undefined;
  /** The quote being edited; omitted for a new one. */
  quote?: Quote;
}

export function createQuoteDraft(quote: Quote | undefined): QuoteDraft {
  return { text: quote?.text ?? '', pageText: String(quote?.page ?? '') };
}

/** Returns the character counter's text: "118 / 1,000". */
export function describeQuoteLength(text: string): string {
  return `${formatInteger(countCodePoints(text.trim()))} / ${formatInteger(MAX_QUOTE_LENGTH)}`;
}

function getPageError(page: number | null, { book, quote }: QuoteFormContext): string | undefined {
  const maxPage = book === undefined || book.isPageCountEstimated ? MAX_PAGE_COUNT : book.pageCount;
  // A stored page stays valid after the book's pageCount is reduced below it.
  const isValid = page !== null && page >= 1 && (page <= maxPage || page === quote?.page);
  return isValid
    ? undefined
    : `Enter a page from 1 to ${formatInteger(maxPage)}, or leave it blank.`;
}

/** `content` is null exactly when `errors` has a message. Line breaks inside the text are kept. */
export function validateQuoteDraft(
  draft: QuoteDraft,
  context: QuoteFormContext,
): { content: QuoteContent | null; errors: QuoteFormErrors } {
  const text = draft.text.trim();
  const page = parseWholeNumber(draft.pageText);
  const errors = {
    text: text === '' ? 'Add the words you want to keep.' : getLengthError(text, MAX_QUOTE_LENGTH),
    page: draft.pageText.trim() === '' ? undefined : getPageError(page, context),
  };
  const isValid = errors.text === undefined && errors.page === undefined;
  return { content: isValid ? { text, page } : null, errors };
}
