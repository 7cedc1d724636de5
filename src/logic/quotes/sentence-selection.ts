import { appendLine, joinLines } from './join-lines';
import { splitSentences } from './split-sentences';

const OUTER_QUOTATION_MARKS_PATTERN = /^[“‘"«„「『] ?| ?[”’"»“」』]$/g;
/** A ’ before a letter is an apostrophe. */
const QUOTATION_MARK_PATTERN = /[“”‘"«»„「」『』]|’(?!\p{L})/u;

interface Sentence {
  /** The position on the page, counted across paragraphs. */
  index: number;
  text: string;
}

export type Paragraph = readonly Sentence[];

export interface SentenceSelection {
  /** The start of the quote, from before this page was photographed. */
  leadingText: string;
  paragraphs: readonly Paragraph[];
  selectedIndices: readonly number[];
}

export const EMPTY_SELECTION: SentenceSelection = {
  leadingText: '',
  paragraphs: [],
  selectedIndices: [],
};

/** Converts recognised blocks to sentences. A block without a letter or a digit is noise. */
export function parseParagraphs(blocks: readonly { lines: readonly string[] }[]): Paragraph[] {
  let nextIndex = 0;
  return blocks
    .map((block) => joinLines(block.lines))
    .filter((blockText) => /[\p{L}\p{N}]/u.test(blockText))
    .map((blockText) => splitSentences(blockText).map((text) => ({ index: nextIndex++, text })));
}

export function toggleSentence(selection: SentenceSelection, index: number): SentenceSelection {
  const { selectedIndices } = selection;
  return {
    ...selection,
    selectedIndices: selectedIndices.includes(index)
      ? selectedIndices.filter((selectedIndex) => selectedIndex !== index)
      : [...selectedIndices, index],
  };
}

/** Removes quotation marks from the ends of `text`, unless they could pair with marks inside it. */
function removeOuterQuotationMarks(text: string): string {
  const innerText = text.replace(OUTER_QUOTATION_MARKS_PATTERN, '');
  return QUOTATION_MARK_PATTERN.test(innerText) ? text : innerText;
}

/** Returns `leadingText` followed by the selected sentences in page order. */
export function composeQuoteText(selection: SentenceSelection): string {
  const sentenceTexts = selection.paragraphs
    .flat()
    .filter((sentence) => selection.selectedIndices.includes(sentence.index))
    .map((sentence) => sentence.text);
  if (sentenceTexts.length === 0) return selection.leadingText;
  return removeOuterQuotationMarks(sentenceTexts.reduce(appendLine, selection.leadingText.trim()));
}

/** Returns whether `text` holds typing that a change to `selection` would overwrite. */
export function hasManualEdits(selection: SentenceSelection, text: string): boolean {
  return text.trim() !== '' && text.trim() !== composeQuoteText(selection).trim();
}
