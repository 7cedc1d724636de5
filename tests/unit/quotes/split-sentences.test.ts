import fc from 'fast-check';
import { splitSentences } from '@/logic/quotes/split-sentences';

test.each([
  ['at each terminator', ['It rained.', 'Did it?', 'Yes!', 'Well…', 'Good.']],
  ['after a closing quotation mark', ['“I am no bird.”', 'She stood.']],
  ['after nested closing marks', ['“He said, ‘Go.’”', '(She went.)', 'It ended.']],
  ['after a straight quotation mark', ['"Go."', '"No."']],
  ['after a spaced French quotation mark', ['« Bonjour ! »', 'Il sourit.']],
  ['after a spaced ellipsis', ['I wonder . . .', 'Never mind.']],
  ['after the pronoun I', ['So do I.', 'Then we agree.']],
  ['after the word no', ['She said no.', 'He left.']],
  ['at a Devanagari danda', ['वह घर गया।', 'रात हो गई।']],
  ['between Cyrillic sentences', ['Всё смешалось.', 'Жена узнала.']],
  ['around the fragments at a page’s edges', ['of the sea.', 'It was late.', 'Nobody had']],
])('splitSentences splits %s', (_title, expectedSentences) => {
  expect(splitSentences(expectedSentences.join(' '))).toEqual(expectedSentences);
});

test.each([
  ['a title', '“Mr. Rochester met Mrs. Fairfax and St. John.”'],
  ['initials', 'I read J. R. R. Tolkien twice.'],
  ['the initial I', 'I. A. Richards never met V. I. Lenin.'],
  ['a dotted abbreviation', 'The U.S. Navy has ports, e.g. Norfolk.'],
  ['a number label', 'She lives at No. 7 now.'],
  ['a decimal point', 'It cost 3.50 that year.'],
  ['speech that the sentence continues', '“Who is there?” she asked.'],
  ['an ellipsis that the sentence continues', 'It was . . . almost dark.'],
  ['Japanese speech that the sentence continues', '「行こう。」と彼は言った。'],
])('splitSentences does not split at %s', (_title, sentence) => {
  expect(splitSentences(sentence)).toEqual([sentence]);
});

test('splitSentences splits Chinese text, which has no spaces', () => {
  expect(splitSentences('他说：“走吧。”天黑了！')).toEqual(['他说：“走吧。”', '天黑了！']);
});

test('splitSentences returns no sentences for empty text', () => {
  expect(splitSentences('')).toEqual([]);
});

test('splitSentences keeps every character other than spaces, in order', () => {
  const token = fc.constantFrom('Mr', 'I', 'tide', 'Sea', '猫', '7', ' ', '.', '?', '。', '“', '”');
  const paragraph = fc.array(token, { size: 'medium' }).map((tokens) => tokens.join(''));

  fc.assert(
    fc.property(paragraph, (text) => {
      expect(splitSentences(text).join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
    { seed: 1 },
  );
});
