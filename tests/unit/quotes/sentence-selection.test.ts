import {
  composeQuoteText,
  hasManualEdits,
  parseParagraphs,
  toggleSentence,
} from '@/logic/quotes/sentence-selection';

function createSelection(blockTexts: string[], selectedIndices: number[], leadingText = '') {
  const paragraphs = parseParagraphs(blockTexts.map((text) => ({ lines: [text] })));
  return { leadingText, paragraphs, selectedIndices };
}

test('parseParagraphs numbers sentences across blocks', () => {
  const paragraphs = parseParagraphs([
    { lines: ['CHAPTER ONE'] },
    { lines: ['It rain-', 'ed. We left.'] },
  ]);

  expect(paragraphs).toEqual([
    [{ index: 0, text: 'CHAPTER ONE' }],
    [
      { index: 1, text: 'It rained.' },
      { index: 2, text: 'We left.' },
    ],
  ]);
});

test('parseParagraphs drops blocks without a letter or a digit', () => {
  expect(parseParagraphs([{ lines: [' '] }, { lines: ['| ~ .'] }, { lines: [] }])).toEqual([]);
});

test('toggleSentence selects an unselected sentence', () => {
  expect(toggleSentence(createSelection(['One. Two.'], [0]), 1).selectedIndices).toEqual([0, 1]);
});

test('toggleSentence deselects a selected sentence', () => {
  expect(toggleSentence(createSelection(['One. Two.'], [0, 1]), 0).selectedIndices).toEqual([1]);
});

test('composeQuoteText uses page order, not selection order', () => {
  expect(composeQuoteText(createSelection(['One. Two.', 'Three.'], [2, 0]))).toBe('One. Three.');
});

test('composeQuoteText rejoins a word that is split across two blocks', () => {
  expect(composeQuoteText(createSelection(['A cen-', 'tury passed.'], [0, 1]))).toBe(
    'A century passed.',
  );
});

test('composeQuoteText adds no space between Japanese sentences', () => {
  expect(composeQuoteText(createSelection(['猫である。名前はない。'], [0, 1]))).toBe(
    '猫である。名前はない。',
  );
});

test('composeQuoteText continues leadingText', () => {
  expect(composeQuoteText(createSelection(['came in. We left.'], [0], 'The tide '))).toBe(
    'The tide came in.',
  );
});

test('composeQuoteText returns leadingText unchanged while nothing is selected', () => {
  expect(composeQuoteText(createSelection(['We left.'], [], '“The tide” '))).toBe('“The tide” ');
});

test.each([
  ['removes the marks around one quotation', '“I don’t know.”', 'I don’t know.'],
  ['removes an opening mark without its pair', '“I am no bird. Let me go.”', 'I am no bird.'],
  ['keeps the marks of speech inside a sentence', 'He said, “Go.”', 'He said, “Go.”'],
  ['keeps the marks of two quotations', '“Go,” he said, “now.”', '“Go,” he said, “now.”'],
])('composeQuoteText %s', (_title, blockText, expectedText) => {
  expect(composeQuoteText(createSelection([blockText], [0]))).toBe(expectedText);
});

test.each([
  ['One.', false],
  ['One. ', false],
  ['', false],
  ['One!', true],
])('hasManualEdits for the text %j over the sentence "One." is %s', (text, expectedResult) => {
  expect(hasManualEdits(createSelection(['One. Two.'], [0]), text)).toBe(expectedResult);
});
