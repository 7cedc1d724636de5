import { getReadingStatus } from '@/logic/book-progress';
import { createNumberedFile, getNoon, readBooks } from '../../support/import';
import { createBook, NOW } from '../../support/library';

function readBook(cells: Record<string, string>) {
  const row = { Title: 'Moon Harbor', Pages: '320', ...cells };
  return createBook(readBooks(`${Object.keys(row).join()}\n${Object.values(row).join()}`)[0]);
}

describe('progress', () => {
  test('a read book is at its last page', () => {
    expect(readBook({ Status: 'read' }).currentPage).toBe(320);
  });

  test.each([
    ['the date read', '2026/09/07', '2025/01/02', getNoon(2026, 9, 7)],
    ['the date added without a date read', '', '2025/01/02', getNoon(2025, 1, 2)],
    ['the day of the import without either date', '', '', NOW],
  ])('a read book is finished on %s', (_name, dateRead, dateAdded, expected) => {
    expect(
      readBook({ Status: 'read', 'Date read': dateRead, 'Date added': dateAdded }).finishedAt,
    ).toBe(expected);
  });

  test.each([
    [{ Status: 'currently-reading' }, 'reading'],
    [{ Status: 'currently-reading', Pages: '' }, 'reading'],
    [{ Status: 'currently-reading', 'Date read': '2020/01/01' }, 'reading'],
    [{ Status: 'to-read', 'Date read': '2020/01/01' }, 'unread'],
    [{ Status: 'dropped', 'Date read': '2020/01/01' }, 'unread'],
    [{ Status: 'paused' }, 'unread'],
    [{ Shelf: 'Poetry' }, 'unread'],
    [{ Shelf: 'Poetry', 'Date read': '2020/01/01' }, 'finished'],
    [{ 'Date read': '2020/01/01' }, 'finished'],
    [{ Finished: '2020/01/01' }, 'finished'],
    [{ 'Read?': 'Yes' }, 'finished'],
    [{ 'Read?': 'FALSE' }, 'unread'],
    [{}, 'unread'],
  ])('%j is %s', (cells, expected) => {
    expect(getReadingStatus(readBook(cells))).toBe(expected);
  });

  test('a book that is being read again keeps its earlier finish date', () => {
    expect(readBook({ Status: 'reading', 'Date read': '2020/01/01' }).finishedAt).toBe(
      getNoon(2020, 1, 1),
    );
  });
});

test('the date added becomes createdAt', () => {
  expect(readBook({ 'Date added': '2025/01/02' }).createdAt).toBe(getNoon(2025, 1, 2));
});

test.each([
  ['', 300, true],
  ['0', 300, true],
  ['many', 300, true],
  ['5001', 5000, true],
  ['5000', 5000, false],
  ['300', 300, false],
])(
  'the page count "%s" becomes %d with isPageCountEstimated %s',
  (text, pageCount, isPageCountEstimated) => {
    expect(readBook({ Pages: text })).toMatchObject({ pageCount, isPageCountEstimated });
  },
);

test('a title above 200 code points is truncated between code points', () => {
  expect(readBook({ Title: '📚'.repeat(201) }).title).toBe(`${'📚'.repeat(199)}…`);
});

describe('spines', () => {
  const books = readBooks(createNumberedFile(200));

  test('thickness follows the page count', () => {
    expect(readBook({ Pages: '720' }).thickness).toBe(7);
  });

  test('neighbours never share a colour', () => {
    expect(books.filter((book, index) => book.spineColor === books[index + 1]?.spineColor)).toEqual(
      [],
    );
  });

  test('three neighbours never share a height', () => {
    const heights = books.map((book) => book.height).join();
    expect(heights).not.toMatch(/(short|medium|tall),\1,\1/);
  });
});
