import { createBookIndex, filterBooks, type BookFilter } from '@/logic/book-filter';
import { createBook } from '../../support/library';

const BOOKS = [
  createBook({ title: 'The Snowman', author: 'Jo Nesbø' }),
  createBook({ title: 'Jane Eyre', author: 'Charlotte Brontë', currentPage: 40 }),
  createBook({ title: 'Emma', author: 'Jane Austen', currentPage: 300, finishedAt: 1 }),
  createBook({ title: 'Swann’s Way', author: 'Marcel Proust' }),
  createBook({ title: 'こころ', author: '夏目漱石' }),
];

function getMatchingTitles({ query = '', status = 'all' }: Partial<BookFilter>, books = BOOKS) {
  return filterBooks(createBookIndex(books), { query, status }).map((book) => book.title);
}

test('an empty filter gives every book in title order', () => {
  expect(getMatchingTitles({ query: '  ' })).toEqual([
    'Emma',
    'Jane Eyre',
    'The Snowman',
    'Swann’s Way',
    'こころ',
  ]);
});

test.each([
  ['JANE', ['Emma', 'Jane Eyre']],
  ['bronte', ['Jane Eyre']],
  ['ÉMMA', ['Emma']],
  ['nesbo', ['The Snowman']],
  ["swann's", ['Swann’s Way']],
  ['swanns', ['Swann’s Way']],
  ['austen, em', ['Emma']],
  ['漱石', ['こころ']],
  ['jane proust', []],
  ['.*', []],
])('query %p matches %j', (query, expectedTitles) => {
  expect(getMatchingTitles({ query })).toEqual(expectedTitles);
});

test('a query of punctuation alone matches a title that contains it', () => {
  const books = [...BOOKS, createBook({ title: 'What If?' })];

  expect(getMatchingTitles({ query: '?' }, books)).toEqual(['What If?']);
});

test.each([
  ['reading', ['Jane Eyre']],
  ['finished', ['Emma']],
  ['unread', ['The Snowman', 'Swann’s Way', 'こころ']],
] as const)('status %p matches %j', (status, expectedTitles) => {
  expect(getMatchingTitles({ status })).toEqual(expectedTitles);
});

test('a book must match both the query and the status', () => {
  expect(getMatchingTitles({ query: 'jane', status: 'finished' })).toEqual(['Emma']);
});

test('an edited book is found by its new title', () => {
  const book = createBook({ title: 'Draft' });
  createBookIndex([book]);

  expect(getMatchingTitles({ query: 'final' }, [{ ...book, title: 'Final' }])).toEqual(['Final']);
});
