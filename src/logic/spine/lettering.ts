import type { SpineBook } from '@/schemas/book';
import type { Binding } from './bindings';
import { getSpineWidth, SPINE_HEIGHTS } from './dimensions';
import type { SpineFont } from './glyph-widths';
import { measureText } from './measure-text';

const MIN_FONT_SIZE = 7;
/** Distance between two lines, in em. */
export const LINE_PITCH = 1.06;
export const AUTHOR_FONT: SpineFont = 'medium';

const MAX_FONT_SIZE = 15;
const MAX_AUTHOR_FONT_SIZE = 7.5;
/** A title that fits on one line at this size is not split. */
const READABLE_FONT_SIZE = 11;
/** Two lines with a margin on each side, in em. */
const TWO_LINE_BREADTH = 2.4;
const MIN_WIDTH_FOR_TWO_LINES = 20;
const MIN_WIDTH_FOR_AUTHOR = 32;
const AUTHOR_BAND_WIDTH = 10;
/** Android rounds font sizes up to whole pixels, which widens 7-point text by up to 6%. */
const ROUNDING_ALLOWANCE = 1.06;

const SERIES_SUFFIX_PATTERN = /\s*[(（[][^(（[]*[)）\]]$/;
const SUBTITLE_PATTERN = /(\s*[:;]\s|：|\s[-–—]\s).*$/;
const UPRIGHT_TEXT_PATTERN = /^[\u3005\u3041-\u30fb\u3400-\u9fff\uac00-\ud7a3 ]+$/;

interface FittedText {
  lines: string[];
  fontSize: number;
}

export interface SpineLettering {
  title: FittedText;
  /** When true, each of `title.lines` is one upright character. */
  isUpright: boolean;
  author: FittedText | null;
}

/** `length` runs along the spine and `breadth` across it, in points. */
interface TitleArea {
  length: number;
  breadth: number;
  font: SpineFont;
  maxFontSize: number;
  canSplit: boolean;
}

/** Removes a series suffix and a subtitle, unless nothing would remain. */
export function shortenTitle(title: string): string {
  return title.replace(SERIES_SUFFIX_PATTERN, '').replace(SUBTITLE_PATTERN, '') || title;
}

function getFittingFontSize(text: string, font: SpineFont, length: number): number {
  return length / (measureText(text, font) * ROUNDING_ALLOWANCE);
}

/** Returns the most even split whose first line fits at `MIN_FONT_SIZE`, or null if none does. */
function splitTitle(
  title: string,
  { font, length, breadth, maxFontSize }: TitleArea,
): FittedText | null {
  const hasIdeographs = /[\u3041-\u9fff]/.test(title);
  const separator = hasIdeographs ? '' : ' ';
  const words = hasIdeographs ? [...title] : title.split(' ');
  const breadthFontSize = Math.max(MIN_FONT_SIZE, breadth / TWO_LINE_BREADTH);
  let bestSplit: FittedText | null = null;
  for (let index = 1; index < words.length; index++) {
    const firstLine = words.slice(0, index).join(separator);
    const secondLine = words.slice(index).join(separator);
    const firstFontSize = getFittingFontSize(firstLine, font, length);
    if (firstFontSize < MIN_FONT_SIZE) break;
    const fontSize = Math.min(firstFontSize, getFittingFontSize(secondLine, font, length));
    if (bestSplit !== null && fontSize < bestSplit.fontSize) break;
    bestSplit = { lines: [firstLine, secondLine], fontSize };
  }
  return (
    bestSplit && {
      ...bestSplit,
      fontSize: Math.min(bestSplit.fontSize, maxFontSize, breadthFontSize),
    }
  );
}

/** The resulting `fontSize` can be below `MIN_FONT_SIZE`. */
function fitRotatedTitle(fullTitle: string, area: TitleArea): FittedText {
  const { font, length, maxFontSize } = area;
  if (getFittingFontSize(fullTitle, font, length) >= maxFontSize)
    return { lines: [fullTitle], fontSize: maxFontSize };

  const title = shortenTitle(fullTitle);
  const singleLine = {
    lines: [title],
    fontSize: Math.min(maxFontSize, getFittingFontSize(title, font, length)),
  };
  if (!area.canSplit || singleLine.fontSize >= READABLE_FONT_SIZE) return singleLine;

  const twoLines = splitTitle(title, area);
  return twoLines !== null && twoLines.fontSize > singleLine.fontSize ? twoLines : singleLine;
}

function fitUprightTitle(fullTitle: string, { length, maxFontSize }: TitleArea): FittedText | null {
  const title = shortenTitle(fullTitle);
  if (!UPRIGHT_TEXT_PATTERN.test(title)) return null;
  const lines = [...title.replaceAll(' ', '')];
  const fontSize = Math.min(maxFontSize, length / (lines.length * LINE_PITCH));
  return fontSize >= MIN_FONT_SIZE ? { lines, fontSize } : null;
}

/** Uses the surname alone when the full name does not fit. */
function fitAuthor(author: string, length: number): FittedText {
  const fullName = author.toUpperCase();
  const isFullNameFitting = getFittingFontSize(fullName, AUTHOR_FONT, length) >= MIN_FONT_SIZE;
  const name = isFullNameFitting ? fullName : fullName.slice(fullName.lastIndexOf(' ') + 1);
  return {
    lines: [name],
    fontSize: Math.min(MAX_AUTHOR_FONT_SIZE, getFittingFontSize(name, AUTHOR_FONT, length)),
  };
}

function applyMinFontSize(text: FittedText): FittedText {
  return { ...text, fontSize: Math.max(MIN_FONT_SIZE, text.fontSize) };
}

/**
 * Fits a book's title and author to its spine: it drops a series suffix or subtitle, shrinks, and
 * then uses two lines. A line that is still too long at `MIN_FONT_SIZE` is ellipsised when drawn.
 */
export function fitLettering(book: SpineBook, binding: Binding): SpineLettering {
  const width = getSpineWidth(book.thickness);
  const length = SPINE_HEIGHTS[book.height] - binding.topMargin - binding.bottomMargin;
  const hasAuthor = width >= MIN_WIDTH_FOR_AUTHOR && book.author !== '';
  const breadth = width - 2 * binding.sideMargin - (hasAuthor ? AUTHOR_BAND_WIDTH : 0);
  const area: TitleArea = {
    length,
    breadth,
    font: binding.font,
    maxFontSize: Math.min(MAX_FONT_SIZE, 0.6 * width),
    canSplit: width >= MIN_WIDTH_FOR_TWO_LINES && breadth >= 2 * LINE_PITCH * MIN_FONT_SIZE,
  };
  const title = binding.isUppercase ? book.title.toUpperCase() : book.title;
  const uprightTitle = fitUprightTitle(title, area);
  if (uprightTitle !== null) return { title: uprightTitle, isUpright: true, author: null };
  return {
    title: applyMinFontSize(fitRotatedTitle(title, area)),
    isUpright: false,
    author: hasAuthor ? applyMinFontSize(fitAuthor(book.author, length)) : null,
  };
}
