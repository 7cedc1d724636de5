import {
  createQuoteSearchIndex,
  listQuoteEntries,
  searchQuotes,
  type QuoteEntry,
} from '@/logic/quotes/quote-list';
import { createBook, createQuote } from '../../support/library';

const books = [
  createBook({ title: 'Jane Eyre', author: 'Charlotte Brontë' }),
  createBook({ title: 'Emma' }),
];
const quotes = [
  createQuote({ id: 'second', bookId: 'Jane Eyre', text: 'I am no bird.', createdAt: 2 }),
  createQuote({ id: 'third', bookId: 'Emma', text: 'I don’t make speeches.', createdAt: 3 }),
  createQuote({ id: 'first', bookId: 'Jane Eyre', text: 'Reader, I married him.', createdAt: 1 }),
];

function getQuoteIds(entries: QuoteEntry[]) {
  return entries.map((entry) => entry.quote.id);
}

test('listQuoteEntries puts the newest quote first', () => {
  expect(getQuoteIds(listQuoteEntries(quotes, books))).toEqual(['third', 'second', 'first']);
});

test('listQuoteEntries puts the later added of two quotes with one createdAt first', () => {
  const simultaneousQuotes = ['earlier', 'later'].map((id) => createQuote({ id, bookId: 'Emma' }));

  expect(getQuoteIds(listQuoteEntries(simultaneousQuotes, books))).toEqual(['later', 'earlier']);
});

test('listQuoteEntries filters by bookId', () => {
  expect(getQuoteIds(listQuoteEntries(quotes, books, 'Jane Eyre'))).toEqual(['second', 'first']);
});

test('listQuoteEntries keeps a quote whose book is missing', () => {
  expect(listQuoteEntries(quotes, [], 'Emma')).toEqual([{ quote: quotes[1], book: undefined }]);
});

test.each([
  ['the text in any case', 'BIRD', ['second']],
  ['the title', 'emma', ['third']],
  ['the author without accents', 'bronte', ['second', 'first']],
  ['either apostrophe', "don't", ['third']],
  ['words from different fields', 'eyre reader', ['first']],
  ['nothing unless every word occurs', 'emma bird', []],
])('searchQuotes matches %s', (_title, query, expectedIds) => {
  const searchIndex = createQuoteSearchIndex(listQuoteEntries(quotes, books));

  expect(getQuoteIds(searchQuotes(searchIndex, query))).toEqual(expectedIds);
});
