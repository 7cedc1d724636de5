import fc from 'fast-check';
import Papa from 'papaparse';
import { getNewRows } from '@/logic/import/import-preview';
import { parseTable } from '@/logic/import/parse-table';
import { bookSchema } from '@/schemas/book';
import { getImportFailure, readBooks, readPreview } from '../../support/import';
import { createBook } from '../../support/library';

const PARAMETERS = { seed: 20270108, numRuns: 300 };
const HEADER = ['Title', 'Author', 'Pages', 'Status', 'Read', 'Date read', 'Date added'];

const cellArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    'Emma',
    'EMMA',
    'Total',
    'read',
    'reading',
    '1',
    '1.225',
    '99999',
    '03/04/23',
    '2021',
  ),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }).map((text) => text.repeat(30)),
);
const rowsArbitrary = fc.array(fc.array(cellArbitrary, { maxLength: 8 }), { maxLength: 12 });
const fragmentsArbitrary = fc
  .array(fc.oneof(cellArbitrary, fc.constantFrom(',', ',', ';', '\t', '\n', '\r', '"', '\uFEFF')), {
    size: 'medium',
  })
  .map((fragments) => fragments.join(''));
const textArbitrary = fc.oneof(
  { weight: 1, arbitrary: fragmentsArbitrary },
  { weight: 4, arbitrary: fragmentsArbitrary.map((text) => `${HEADER.join()}\n${text}`) },
);

/** Each row starts with an id, so none is blank, and the file always has the book "Emma". */
function formatFile(rows: string[][], delimiter = ',') {
  const numberedRows = [['Emma'], ...rows].map((cells, index) => [String(index), ...cells]);
  return [['Id', ...HEADER], ...numberedRows]
    .map((cells) => Papa.unparse([cells], { delimiter }))
    .join('\n');
}

function readRowNumbers(text: string) {
  const preview = readPreview(text, [createBook({ title: 'Emma' })]);
  return [
    ...getNewRows(preview),
    ...preview.existingRows,
    ...preview.repeatedRows,
    ...preview.skippedRows,
  ]
    .map((row) => row.rowNumber)
    .sort((first, second) => first - second);
}

test('any text yields a named error or a preview that lists each row once', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const failure = getImportFailure(() => readPreview(text));
      if (failure === null) {
        expect(readRowNumbers(text)).toEqual(parseTable(text).rows.map((row) => row.rowNumber));
      } else {
        expect(['no-rows', 'no-title-column', 'invalid-quotes']).toContain(failure.code);
      }
    }),
    PARAMETERS,
  );
});

test('a well-formed file loses no row', () => {
  fc.assert(
    fc.property(rowsArbitrary, fc.constantFrom(',', ';', '\t'), (rows, delimiter) => {
      expect(readRowNumbers(formatFile(rows, delimiter))).toHaveLength(rows.length + 1);
    }),
    PARAMETERS,
  );
});

test('every imported book satisfies the book schema', () => {
  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      const books = readBooks(formatFile(rows)).map(createBook);
      expect(books.filter((book) => !bookSchema.safeParse(book).success)).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('a file that was imported has no new books', () => {
  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      const text = formatFile(rows);
      expect(readPreview(text, readBooks(text).map(createBook)).groups).toEqual([]);
    }),
    PARAMETERS,
  );
});
