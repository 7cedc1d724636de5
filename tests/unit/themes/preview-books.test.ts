import { getPreviewBooks } from '@/logic/preview-books';
import { ILLUSTRATION_BOOKS } from '@/logic/spine/illustration-books';
import { createBooks, TWO_SHELVES } from '../../support/library';

test('getPreviewBooks continues with the books of the next shelf', () => {
  const books = getPreviewBooks([
    { shelf: TWO_SHELVES[0], books: createBooks(['A']) },
    { shelf: TWO_SHELVES[1], books: createBooks(['B', 'C']) },
  ]);

  expect(books.map((book) => book.title)).toEqual(['A', 'B', 'C']);
});

test('getPreviewBooks returns the illustration books for an empty library', () => {
  expect(getPreviewBooks([{ shelf: TWO_SHELVES[0], books: [] }])).toBe(ILLUSTRATION_BOOKS);
});
