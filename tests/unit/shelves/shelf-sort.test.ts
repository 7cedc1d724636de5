import { sortShelf, type SortCriterion } from '@/logic/sorting/shelf-sort';
import { getAuthorKey } from '@/logic/sorting/text-keys';
import { SPINE_PALETTE } from '@/logic/spine/palette';
import type { Book } from '@/schemas/book';
import { createBook, createLibrary, getShelfTitles, TWO_SHELVES } from '../../support/library';

function getSortedTitles(criterion: SortCriterion, bookFields: Partial<Book>[]) {
  const library = createLibrary({ books: bookFields.map(createBook) });
  return getShelfTitles(sortShelf(library, 'shelf-1', criterion));
}

test.each([
  ['ignores leading articles', ['The Bell Jar', 'Emma', 'An Ideal Husband', 'A Room', 'Theft']],
  ['keeps a letter that is not an article', ['A Is for Alibi', 'B Is for Burglar']],
  ['ignores case and accents', ['dune', 'Émile', 'Emma', 'Ødeland', 'Orlando']],
  ['ignores punctuation', ['Rebecca', '’Salem’s Lot', '“The Sea”', '¡Viva!', 'Walden']],
  ['compares numbers by size', ['2 States', '1984', '20,000 Leagues', 'Vol. 2', 'Vol. 10']],
  ['compares word by word', ['New York', 'Newark']],
  ['puts other scripts after Latin', ['Zorba', 'Идиот', 'Мы', 'こころ']],
])('sorting by title %s', (_rule, expectedTitles) => {
  const books = [...expectedTitles].reverse().map((title) => ({ title }));

  expect(getSortedTitles('title', books)).toEqual(expectedTitles);
});

test.each([
  ['Jane Austen', 'austen'],
  ['Austen, Jane', 'austen'],
  ['Homer', 'homer'],
  ['J.R.R. Tolkien', 'tolkien'],
  ['Flann O’Brien', 'obrien'],
  ['Ursula K. Le Guin', 'leguin'],
  ['Le Guin, Ursula K.', 'leguin'],
  ['Daphne du Maurier', 'dumaurier'],
  ['Miguel de Cervantes', 'cervantes'],
  ['Bessel van der Kolk', 'vanderkolk'],
  ['Silvia Moreno-Garcia', 'morenogarcia'],
  ['Antoine de Saint-Exupéry', 'saintexupery'],
  ['Kurt Vonnegut Jr.', 'vonnegut'],
  ['Martin Luther King, Jr.', 'king'],
  ['Terry Pratchett & Neil Gaiman', 'pratchett'],
  ['Terry Pratchett, Neil Gaiman', 'pratchett'],
  ['Pratchett, Terry and Gaiman, Neil', 'pratchett'],
  ['Jacob and Wilhelm Grimm', 'grimm'],
  ['Ellen Datlow (Editor)', 'datlow'],
])('the surname key of %p is %p', (author, expectedSurname) => {
  expect(getAuthorKey(author)[0]).toBe(expectedSurname);
});

test('an inverted name has the same key as the plain name', () => {
  expect([getAuthorKey('Austen, Jane'), getAuthorKey('Jane Austen')]).toEqual([
    ['austen', 'jane'],
    ['austen', 'jane'],
  ]);
});

test('sorting by author compares surname, given name and title in turn', () => {
  const books = [
    { title: 'Villette', author: 'Charlotte Brontë' },
    { title: 'Jane Eyre', author: 'Charlotte Bronte' },
    { title: 'Wildfell Hall', author: 'Anne Brontë' },
    { title: 'Persuasion', author: 'Jane Austen' },
  ];

  expect(getSortedTitles('author', books)).toEqual([
    'Persuasion',
    'Wildfell Hall',
    'Jane Eyre',
    'Villette',
  ]);
});

test('sorting by author puts books without an author last', () => {
  const books = [{ title: 'Beowulf' }, { title: 'Nana', author: 'Émile Zola' }];

  expect(getSortedTitles('author', books)).toEqual(['Nana', 'Beowulf']);
});

test('sorting by author keeps a series in reading order', () => {
  const expectedTitles = ['Tide (Harbour, #1)', 'Salt (Harbour, #2)', 'Ash (Harbour #10)'];
  const books = [...expectedTitles].reverse().map((title) => ({ title, author: 'Ada Lindqvist' }));

  expect(getSortedTitles('author', books)).toEqual(expectedTitles);
});

test('sorting by colour gives a rainbow, then the neutrals from light to dark', () => {
  const books = SPINE_PALETTE.map(({ name, color }) => ({ title: name, spineColor: color }));

  expect(getSortedTitles('color', books.reverse())).toEqual([
    ...['Oxblood', 'Crimson', 'Coral', 'Rust', 'Marigold', 'Butter'],
    ...['Mint', 'Sage', 'Olive', 'Forest', 'Teal', 'Sky', 'Cobalt', 'Navy'],
    ...['Plum', 'Lavender', 'Berry', 'Blush'],
    ...['Ivory', 'Sand', 'Stone', 'Slate', 'Cocoa', 'Ink'],
  ]);
});

test('sorting by colour handles pure black, white and primary colours', () => {
  const expectedColors = ['#FF0000', '#FFFF00', '#00FF00', '#0000FF', '#FFFFFF', '#000000'];
  const books = [...expectedColors].reverse().map((color) => ({ title: color, spineColor: color }));

  expect(getSortedTitles('color', books)).toEqual(expectedColors);
});

test('sorting by height puts the tallest first and keeps the order of equal heights', () => {
  const books: Partial<Book>[] = [
    { title: 'D', height: 'short' },
    { title: 'C', height: 'tall' },
    { title: 'B', height: 'medium' },
    { title: 'A', height: 'tall' },
  ];

  expect(getSortedTitles('height', books)).toEqual(['C', 'A', 'B', 'D']);
});

test('sorting by date added puts the newest first', () => {
  const books = [
    { title: 'A', createdAt: 2 },
    { title: 'B', createdAt: 1 },
    { title: 'C', createdAt: 3 },
  ];

  expect(getSortedTitles('dateAdded', books)).toEqual(['C', 'A', 'B']);
});

test('sortShelf leaves the other shelves unchanged', () => {
  const library = createLibrary({
    shelves: TWO_SHELVES,
    books: [
      ...['B', 'A'].map((title) => createBook({ title })),
      ...['D', 'C'].map((title) => createBook({ title, shelfId: 'shelf-2' })),
    ],
  });

  expect(getShelfTitles(sortShelf(library, 'shelf-1', 'title'), 'shelf-2')).toEqual(['D', 'C']);
});
