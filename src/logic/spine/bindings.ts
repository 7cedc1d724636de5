import { selectBySeed } from '@/logic/hash';
import type { SpineFont } from './glyph-widths';

const BINDING_NAMES = ['ruled', 'labelled', 'modern', 'paperback', 'banded', 'framed'] as const;

export type BindingName = (typeof BINDING_NAMES)[number];

/** The margins, in points, keep the lettering clear of the binding's decoration. */
export interface Binding {
  font: SpineFont;
  isUppercase: boolean;
  minWidth: number;
  topMargin: number;
  bottomMargin: number;
  sideMargin: number;
}

export const BINDINGS: Record<BindingName, Binding> = {
  ruled: {
    font: 'spineSerif',
    isUppercase: false,
    minWidth: 0,
    topMargin: 15,
    bottomMargin: 15,
    sideMargin: 1,
  },
  labelled: {
    font: 'spineSerif',
    isUppercase: false,
    minWidth: 20,
    topMargin: 15,
    bottomMargin: 29,
    sideMargin: 3.5,
  },
  modern: {
    font: 'spineCondensed',
    isUppercase: true,
    minWidth: 0,
    topMargin: 7,
    bottomMargin: 19,
    sideMargin: 1,
  },
  paperback: {
    font: 'spinePaperback',
    isUppercase: false,
    minWidth: 0,
    topMargin: 6,
    bottomMargin: 26,
    sideMargin: 1,
  },
  banded: {
    font: 'spineSerif',
    isUppercase: false,
    minWidth: 0,
    topMargin: 17,
    bottomMargin: 25,
    sideMargin: 1,
  },
  framed: {
    font: 'spineItalic',
    isUppercase: false,
    minWidth: 16,
    topMargin: 12,
    bottomMargin: 12,
    sideMargin: 2.5,
  },
};

/** The binding follows from `bookId`; a spine too narrow for it is `ruled`. */
export function getBindingName(bookId: string, spineWidth: number): BindingName {
  const name = selectBySeed(BINDING_NAMES, bookId);
  return spineWidth >= BINDINGS[name].minWidth ? name : 'ruled';
}
