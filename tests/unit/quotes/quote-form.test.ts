import { describeQuoteLength, validateQuoteDraft } from '@/logic/quotes/quote-form';
import { createBook, createQuote } from '../../support/library';

const book = createBook({ pageCount: 300 });

function validateText(text: string) {
  return validateQuoteDraft({ text, pageText: '' }, { book });
}

function validatePage(pageText: string, context = {}) {
  return validateQuoteDraft({ text: 'Tide', pageText }, { book, ...context });
}

test('the text is trimmed and keeps its inner line breaks', () => {
  expect(validateText(' Tyger Tyger,\nburning bright\n').content?.text).toBe(
    'Tyger Tyger,\nburning bright',
  );
});

test('blank text is rejected', () => {
  expect(validateText(' \n')).toEqual({
    content: null,
    errors: { text: 'Add the words you want to keep.' },
  });
});

test('1,000 code points are accepted, also as surrogate pairs', () => {
  expect(validateText('📚'.repeat(1000)).errors).toEqual({});
});

test('1,001 code points are rejected', () => {
  expect(validateText('a'.repeat(1001))).toEqual({
    content: null,
    errors: { text: 'Use 1,000 characters or fewer. This has 1,001.' },
  });
});

test.each([
  [' ', null],
  ['1', 1],
  [' 300 ', 300],
])('pageText %j gives page %j', (pageText, expectedPage) => {
  expect(validatePage(pageText).content).toEqual({ text: 'Tide', page: expectedPage });
});

test.each(['0', '301', '-1', '3.5', 'xii'])('pageText %j is rejected for 300 pages', (pageText) => {
  expect(validatePage(pageText)).toEqual({
    content: null,
    errors: { page: 'Enter a page from 1 to 300, or leave it blank.' },
  });
});

test('a stored page above a reduced pageCount stays valid', () => {
  const quote = createQuote({ id: 'quote-1', bookId: book.id, page: 350 });

  expect(validatePage('350', { quote }).content?.page).toBe(350);
});

test('an estimated pageCount does not limit the page', () => {
  expect(validatePage('450', { book: { ...book, isPageCountEstimated: true } }).content?.page).toBe(
    450,
  );
});

test('the page of a missing book is limited to the largest pageCount', () => {
  expect(validatePage('5001', { book: undefined }).errors.page).toBe(
    'Enter a page from 1 to 5,000, or leave it blank.',
  );
});

test('describeQuoteLength counts the code points of the trimmed text', () => {
  expect(describeQuoteLength(' a📚 ')).toBe('2 / 1,000');
});
