import {
  getProgressPercent,
  getReadingStatus,
  replaceEstimatedPageCount,
  restartBook,
  setCurrentPage,
  setPageCount,
} from '@/logic/book-progress';
import { createBook, NOW } from '../../support/library';

const finishedBook = createBook({ currentPage: 300, finishedAt: 1000 });

test('setCurrentPage finishes a book on its last page', () => {
  expect(setCurrentPage(createBook(), 300, NOW).finishedAt).toBe(NOW);
});

test('setCurrentPage clears finishedAt when the last page is corrected', () => {
  expect(setCurrentPage(finishedBook, 200, NOW).finishedAt).toBeNull();
});

test('setCurrentPage rejects a page past the page count', () => {
  expect(() => setCurrentPage(createBook(), 301, NOW)).toThrow(
    'currentPage 301 exceeds pageCount 300',
  );
});

test('setPageCount below the current page finishes the book', () => {
  expect(setPageCount(createBook({ currentPage: 250 }), 200, NOW)).toMatchObject({
    currentPage: 200,
    finishedAt: NOW,
  });
});

test('setPageCount above a finished page makes the book unfinished', () => {
  expect(setPageCount(finishedBook, 350, NOW)).toMatchObject({
    currentPage: 300,
    finishedAt: null,
  });
});

test('setPageCount keeps a book with an estimated count finished', () => {
  const importedBook = { ...finishedBook, isPageCountEstimated: true };

  expect(setPageCount(importedBook, 350, NOW)).toMatchObject({
    currentPage: 350,
    finishedAt: 1000,
    isPageCountEstimated: false,
  });
});

test('restartBook returns to page 0 and keeps finishedAt', () => {
  expect(restartBook(finishedBook, NOW)).toMatchObject({ currentPage: 0, finishedAt: 1000 });
});

test('progress in a second reading keeps finishedAt', () => {
  expect(setCurrentPage(restartBook(finishedBook, NOW), 20, NOW).finishedAt).toBe(1000);
});

test.each([
  ['unread', { currentPage: 0 }],
  ['reading', { currentPage: 1 }],
  ['reading', { currentPage: 0, finishedAt: 1000 }],
  ['finished', { currentPage: 300, finishedAt: 1000 }],
])('getReadingStatus is %s for %j', (expectedStatus, fields) => {
  expect(getReadingStatus(createBook(fields))).toBe(expectedStatus);
});

test('getProgressPercent stays below 100 before the last page', () => {
  expect(getProgressPercent({ currentPage: 999, pageCount: 1000 })).toBe(99);
});

test.each([
  [3, 10],
  [5, 5],
])(
  'replacing an estimate of 300 pages with 1,200 turns thickness %i into %i',
  (thickness, expectedThickness) => {
    const book = createBook({ isPageCountEstimated: true, thickness });

    expect(replaceEstimatedPageCount(book, 1200, NOW).thickness).toBe(expectedThickness);
  },
);
