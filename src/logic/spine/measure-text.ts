import { GLYPH_WIDTHS, type SpineFont } from './glyph-widths';

const FIRST_TABLE_CODE_POINT = 32;

/** Widths in em for characters outside `GLYPH_WIDTHS`, which may be drawn in a system font. */
const ESTIMATED_WIDTHS: readonly [RegExp, number][] = [
  [/[\u0300-\u036f\u064b-\u065f]/, 0], // Combining marks.
  [/[\u3099-\u309a\u1160-\u11ff]/, 0], // Parts of a decomposed Hangul syllable or kana.
  [/[‘’]/, 0.3],
  [/[\u0590-\u06ff“”–]/, 0.55], // Hebrew and Arabic.
  [/[\u03ac-\u03ce\u0430-\u045f]/, 0.62], // Lowercase Greek and Cyrillic.
  [/[\u0080-\u10ff]/, 0.78], // Other alphabets.
  [/[\u1100-\ud7ff\ue000-\uffff]/, 1], // Chinese, Japanese, Korean and symbols.
];
const EMOJI_WIDTH = 1.3;

function estimateWidth(character: string): number {
  return ESTIMATED_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH;
}

/** Returns the width of `text` in em. Unlike a native measurement, it needs no layout pass. */
export function measureText(text: string, font: SpineFont): number {
  const glyphWidths = GLYPH_WIDTHS[font];
  let width = 0;
  for (const character of text.normalize('NFD')) {
    const glyphWidth = glyphWidths[character.charCodeAt(0) - FIRST_TABLE_CODE_POINT];
    width += glyphWidth === undefined ? estimateWidth(character) : glyphWidth / 1000;
  }
  return width;
}
