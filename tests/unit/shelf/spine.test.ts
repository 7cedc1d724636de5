import { getContrastRatio } from '@/logic/color';
import { BINDINGS, getBindingName } from '@/logic/spine/bindings';
import { getInkColor } from '@/logic/spine/colors';
import { fitLettering, shortenTitle } from '@/logic/spine/lettering';
import { SPINE_PALETTE } from '@/logic/spine/palette';
import { createBook } from '../../support/library';

const BOOK_IDS = Array.from({ length: 200 }, (_, index) => `book-${index}`);

function fitRuledSpine(fields) {
  return fitLettering(createBook(fields), BINDINGS.ruled);
}

test('the palette has 24 distinct swatches', () => {
  expect(new Set(SPINE_PALETTE.map((swatch) => swatch.color)).size).toBe(24);
});

test.each(SPINE_PALETTE)('the ink on $name has a contrast of at least 4.5', ({ color }) => {
  expect(getContrastRatio(color, getInkColor(color))).toBeGreaterThanOrEqual(4.5);
});

test('wide spines use all six bindings', () => {
  expect(new Set(BOOK_IDS.map((id) => getBindingName(id, 20))).size).toBe(6);
});

test('12-point spines are neither labelled nor framed', () => {
  expect(new Set(BOOK_IDS.map((id) => getBindingName(id, 12)))).toEqual(
    new Set(['ruled', 'modern', 'paperback', 'banded']),
  );
});

test('the binding of a stored id does not change between releases', () => {
  expect(
    ['Jane Eyre', 'Persuasion', 'Villette', 'Ulysses'].map((id) => getBindingName(id, 32)),
  ).toEqual(['framed', 'modern', 'paperback', 'labelled']);
});

test.each([
  ['Dune (Dune, #1)', 'Dune'],
  ['Sapiens: A Brief History of Humankind', 'Sapiens'],
  ['Slaughterhouse-Five', 'Slaughterhouse-Five'],
  ['10:04', '10:04'],
  ['(Untitled)', '(Untitled)'],
])('shortenTitle turns %j into %j', (title, expectedTitle) => {
  expect(shortenTitle(title)).toBe(expectedTitle);
});

test.each([
  [3, 12],
  [10, 15],
])('a short title at thickness %i is set in %i points', (thickness, expectedFontSize) => {
  expect(fitRuledSpine({ title: 'Emma', thickness }).title.fontSize).toBe(expectedFontSize);
});

test('a long title uses two even lines from 20 points wide', () => {
  expect(
    fitRuledSpine({ title: 'The Life and Opinions of Tristram Shandy', thickness: 3 }).title.lines,
  ).toEqual(['The Life and Opinions', 'of Tristram Shandy']);
});

test('a long title stays on one line below 20 points wide', () => {
  expect(
    fitRuledSpine({ title: 'The Life and Opinions of Tristram Shandy', thickness: 2 }).title.lines,
  ).toHaveLength(1);
});

test('a title never goes below 7 points', () => {
  expect(fitRuledSpine({ title: 'W'.repeat(200) }).title.fontSize).toBe(7);
});

test.each([
  [5, undefined],
  [6, ['JANE AUSTEN']],
])('the author line at thickness %i is %j', (thickness, expectedLines) => {
  expect(fitRuledSpine({ author: 'Jane Austen', thickness }).author?.lines).toEqual(expectedLines);
});

test('a short Japanese title stands upright', () => {
  expect(fitRuledSpine({ title: 'こころ' })).toMatchObject({
    isUpright: true,
    title: { lines: ['こ', 'こ', 'ろ'] },
  });
});
