import {
  MAX_AUTHOR_LENGTH,
  MAX_PAGE_COUNT,
  MAX_TITLE_LENGTH,
  type Book,
  type SpineBook,
} from '@/schemas/book';
import type { Library } from '@/schemas/library';
import type { BookDetails } from './book-changes';
import { normalizeHexColor } from './color';
import { formatInteger } from './format';
import { suggestSpineColor } from './spine/colors';
import { getDefaultThickness } from './spine/dimensions';
import { collapseWhitespace, getLengthError, parsePositiveInteger } from './text';

const INITIAL_THICKNESS = 3;

export const PAGE_COUNT_ERROR = `Enter the pages as a whole number from 1 to ${formatInteger(MAX_PAGE_COUNT)}.`;

/** The form's values as typed. `spineColor` is the last valid value of `hexText`. */
export interface BookDraft extends Omit<BookDetails, 'pageCount'> {
  pageCountText: string;
  hexText: string;
  /** True while `thickness` follows the page count. */
  isThicknessDerived: boolean;
}

export type BookFormErrors = Partial<Record<'title' | 'author' | 'pageCount' | 'hex', string>>;

export function parsePageCount(text: string): number | null {
  return parsePositiveInteger(text, MAX_PAGE_COUNT);
}

/** Without `shelfId`, the draft uses the shelf of the most recently added book. */
export function createNewBookDraft(library: Library, id: string, shelfId?: string): BookDraft {
  const spineColor = suggestSpineColor(
    library.books.map((book) => book.spineColor),
    id,
  );
  return {
    id,
    title: '',
    author: '',
    pageCountText: '',
    spineColor,
    hexText: spineColor,
    height: 'medium',
    thickness: INITIAL_THICKNESS,
    isThicknessDerived: true,
    shelfId: shelfId ?? library.books.at(-1)?.shelfId ?? library.shelves[0]?.id ?? '',
  };
}

export function createBookEditDraft(book: Book): BookDraft {
  const { id, title, author, pageCount, spineColor, height, thickness, shelfId } = book;
  return {
    id,
    title,
    author,
    pageCountText: String(pageCount),
    spineColor,
    hexText: spineColor,
    height,
    thickness,
    isThicknessDerived: false,
    shelfId,
  };
}

/** Applies `changes` and updates the values that follow from them. */
export function updateBookDraft(draft: BookDraft, changes: Partial<BookDraft>): BookDraft {
  const changedDraft = { ...draft, ...changes };
  const isThicknessDerived = draft.isThicknessDerived && changes.thickness === undefined;
  const pageCount = parsePageCount(changedDraft.pageCountText);
  return {
    ...changedDraft,
    isThicknessDerived,
    thickness:
      isThicknessDerived && pageCount !== null
        ? getDefaultThickness(pageCount)
        : changedDraft.thickness,
    spineColor: normalizeHexColor(changedDraft.hexText) ?? draft.spineColor,
  };
}

export function getDraftSpine(draft: BookDraft): SpineBook {
  return {
    ...draft,
    title: collapseWhitespace(draft.title).slice(0, 2 * MAX_TITLE_LENGTH),
    author: collapseWhitespace(draft.author),
  };
}

/** `details` is null exactly when `errors` has an entry. */
export function validateBookDraft(draft: BookDraft): {
  details: BookDetails | null;
  errors: BookFormErrors;
} {
  const title = collapseWhitespace(draft.title);
  const author = collapseWhitespace(draft.author);
  const pageCount = parsePageCount(draft.pageCountText);
  const titleError =
    title === '' ? 'Enter the book’s title.' : getLengthError(title, MAX_TITLE_LENGTH);
  const authorError = getLengthError(author, MAX_AUTHOR_LENGTH);

  const errors: BookFormErrors = {};
  if (titleError !== undefined) errors.title = titleError;
  if (authorError !== undefined) errors.author = authorError;
  if (pageCount === null) errors.pageCount = PAGE_COUNT_ERROR;
  if (normalizeHexColor(draft.hexText) === null) errors.hex = 'Enter a colour like #1E2F52.';
  if (pageCount === null || Object.keys(errors).length > 0) return { details: null, errors };

  const { id, spineColor, height, thickness, shelfId } = draft;
  return {
    details: { id, title, author, pageCount, spineColor, height, thickness, shelfId },
    errors,
  };
}
