import {
  createBookEditDraft,
  createNewBookDraft,
  parsePageCount,
  updateBookDraft,
  validateBookDraft,
} from '@/logic/book-form';
import { normalizeHexColor } from '@/logic/color';
import { createBook, createBooks, createLibrary, TWO_SHELVES } from '../../support/library';

const newDraft = createNewBookDraft(createLibrary(), 'book-1');
const validDraft = updateBookDraft(newDraft, { title: 'Moon Harbor', pageCountText: '320' });

test.each([
  [' 320 ', 320],
  ['1,200', 1200],
  ['1 200', 1200],
  ['٣٢٠', 320],
  ['1', 1],
  ['5000', 5000],
])('parsePageCount accepts %j', (text, expected) => {
  expect(parsePageCount(text)).toBe(expected);
});

test.each(['3.5', '3,5', '12abc', '0', '5001', '-1', '1e3', ''])(
  'parsePageCount rejects %j',
  (text) => {
    expect(parsePageCount(text)).toBeNull();
  },
);

test.each(['abc', '#ABC', 'aabbcc', ' #aabbcc '])(
  'normalizeHexColor reads %j as #AABBCC',
  (text) => {
    expect(normalizeHexColor(text)).toBe('#AABBCC');
  },
);

test('validateBookDraft reports an invalid hex value', () => {
  expect(validateBookDraft({ ...validDraft, hexText: '#12' }).errors).toEqual({
    hex: 'Enter a colour like #1E2F52.',
  });
});

test('validateBookDraft counts the title in code points', () => {
  expect(validateBookDraft({ ...validDraft, title: '📚'.repeat(200) }).errors).toEqual({});
});

test.each([
  ['title', 201, 'Use 200 characters or fewer. This has 201.'],
  ['author', 121, 'Use 120 characters or fewer. This has 121.'],
])('validateBookDraft rejects a %s of %i characters', (field, length, expectedError) => {
  expect(validateBookDraft({ ...validDraft, [field]: 'x'.repeat(length) })).toEqual({
    details: null,
    errors: { [field]: expectedError },
  });
});

test('validateBookDraft rejects a title of only whitespace', () => {
  expect(validateBookDraft({ ...validDraft, title: ' \n ' }).errors).toEqual({
    title: 'Enter the book’s title.',
  });
});

test.each([
  ['1', 1],
  ['149', 1],
  ['150', 2],
  ['320', 3],
  ['5000', 10],
])('a new draft of %s pages has thickness %i', (pageCountText, expected) => {
  expect(updateBookDraft(newDraft, { pageCountText }).thickness).toBe(expected);
});

test('thickness stops following the page count once it is set', () => {
  const draft = updateBookDraft(newDraft, { thickness: 2 });

  expect(updateBookDraft(draft, { pageCountText: '900' }).thickness).toBe(2);
});

test('thickness does not follow the page count in an edit draft', () => {
  const draft = createBookEditDraft(createBook({ thickness: 3 }));

  expect(updateBookDraft(draft, { pageCountText: '900' }).thickness).toBe(3);
});

test('a partly typed hex value keeps the previous spine colour', () => {
  const draft = updateBookDraft(newDraft, { hexText: '#112233' });

  expect(updateBookDraft(draft, { hexText: '#1122' }).spineColor).toBe('#112233');
});

test('a new draft uses the shelf of the most recently added book', () => {
  const library = createLibrary({
    shelves: TWO_SHELVES,
    books: createBooks(['A'], { shelfId: 'shelf-2' }),
  });

  expect(createNewBookDraft(library, 'book-2').shelfId).toBe('shelf-2');
});

test('a new draft never repeats a colour of the last four books', () => {
  const recentColors = ['#6E2229', '#27503C', '#1E2F52', '#F3EBD9'];
  const library = createLibrary({
    books: recentColors.map((spineColor) => createBook({ id: spineColor, spineColor })),
  });

  const colors = Array.from(
    { length: 200 },
    (_, index) => createNewBookDraft(library, `book-${index}`).spineColor,
  );

  expect(colors.filter((color) => recentColors.includes(color))).toEqual([]);
});
