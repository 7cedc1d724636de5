import fc from 'fast-check';
import { computeExportPages, type ExportPage } from '@/logic/layout/export-layout';
import { getRowWidth, ORNAMENT_WIDTH, ROW_HEIGHT } from '@/logic/layout/row-layout';
import { getSpineWidth } from '@/logic/spine/dimensions';
import type { Book } from '@/schemas/book';
import { createBook } from '../../support/library';

const PROPERTY_OPTIONS = { seed: 1920, numRuns: 300 };

const shelvesArbitrary = fc
  .constantFrom(4, 25, 250)
  .chain((maxLength) =>
    fc.array(fc.array(fc.integer({ min: 1, max: 10 }), { maxLength, size: 'max' }), {
      maxLength: 8,
    }),
  )
  .map((shelves) =>
    shelves.map((thicknesses, shelfIndex) =>
      thicknesses.map((thickness, index) =>
        createBook({ id: `${shelfIndex}-${index}`, thickness }),
      ),
    ),
  );
const screenWidthArbitrary = fc.constantFrom(320, 360, 390, 1080 / 2.625, 430, 655, 820, 1366);

function assertForAllLibraries(assertPages: (pages: ExportPage[], books: Book[]) => void) {
  fc.assert(
    fc.property(shelvesArbitrary, screenWidthArbitrary, (shelves, screenWidth) => {
      assertPages(computeExportPages(shelves, screenWidth), shelves.flat());
    }),
    PROPERTY_OPTIONS,
  );
}

test('every book is on exactly one page, in shelf order', () => {
  assertForAllLibraries((pages, books) => {
    const exportedBooks = pages.flatMap((page) => page.rows).flatMap((row) => row.books);

    expect(exportedBooks.map((book) => book.id)).toEqual(books.map((book) => book.id));
  });
});

test('the books and the ornament of every row fit its shelf', () => {
  assertForAllLibraries((pages) => {
    for (const { rows, shelfWidth } of pages) {
      for (const { books, hasOrnament } of rows) {
        const booksWidth = books.reduce((sum, book) => sum + getSpineWidth(book.thickness), 0);
        const usedWidth = booksWidth + (hasOrnament ? ORNAMENT_WIDTH : 0);

        expect(usedWidth).toBeLessThanOrEqual(getRowWidth(shelfWidth));
      }
    }
  });
});

test('every shelf is narrower than the 1080-pixel frame', () => {
  assertForAllLibraries((pages) => {
    for (const { shelfWidth, scale } of pages) expect(shelfWidth * scale).toBeLessThan(1080);
  });
});

test('the centred rows of every page leave 200 pixels above and below', () => {
  assertForAllLibraries((pages) => {
    for (const { rows, scale } of pages) {
      const margin = (1920 - rows.length * ROW_HEIGHT * scale) / 2;

      expect(Math.round(margin)).toBeGreaterThanOrEqual(200);
    }
  });
});

test('no page is scaled below half the size of a 390-point screen', () => {
  assertForAllLibraries((pages) => {
    for (const { scale } of pages) expect(scale).toBeGreaterThanOrEqual(1080 / 390 / 2);
  });
});

test('no page is empty', () => {
  assertForAllLibraries((pages) => {
    for (const { rows } of pages) expect(rows.length).toBeGreaterThan(0);
  });
});
