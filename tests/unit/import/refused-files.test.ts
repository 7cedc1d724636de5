import { decodeFile } from '@/logic/import/decode-file';
import { parseTable } from '@/logic/import/parse-table';
import { createNumberedFile, getImportFailure } from '../../support/import';

test('decodeFile decodes UTF-8', () => {
  expect(decodeFile(Uint8Array.from(Buffer.from('Brontë 雪国')))).toBe('Brontë 雪国');
});

test.each([
  ['Windows-1252 text', Buffer.from('Title\nBrontë', 'latin1'), 'not-utf8'],
  ['UTF-16 text', Buffer.from('\uFEFFTitle\nEmma', 'utf16le'), 'not-utf8'],
  ['an .xlsx file', Buffer.from('504b03041400', 'hex'), 'workbook'],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'workbook'],
])('decodeFile refuses %s', (_name, bytes, code) => {
  expect(getImportFailure(() => decodeFile(Uint8Array.from(bytes)))).toEqual({ code });
});

test('decodeFile refuses a file that was too large to read', () => {
  expect(getImportFailure(() => decodeFile(null))).toEqual({ code: 'file-too-large' });
});

test.each([
  ['an empty file', '\uFEFF\n', 'no-rows'],
  ['a header alone', 'Title,Author\n,\n', 'no-rows'],
  ['a header without a title', 'Author,Pages\nJane Austen,474', 'no-title-column'],
  ['rows without a header', 'Emma,Jane Austen,Book\nKim,Rudyard Kipling,Book', 'no-title-column'],
  ['20,001 rows', createNumberedFile(20_001), 'too-many-rows'],
])('parseTable refuses %s', (_name, text, code) => {
  expect(getImportFailure(() => parseTable(text))).toEqual({ code });
});

test('parseTable does not count blank rows towards the limit', () => {
  expect(parseTable(`${createNumberedFile(20_000)}\n,\n\n`).rows).toHaveLength(20_000);
});

test.each([
  ['is never closed', 'Title,Author\nEmma,Austen\n"Kim,Kipling\nWalden,Thoreau'],
  ['closes in a later row', 'Title,Author\nEmma,Austen\n"Kim,Kipling\n"Walden",Thoreau'],
])('parseTable names the row of a quotation mark that %s', (_name, text) => {
  expect(getImportFailure(() => parseTable(text))).toEqual({
    code: 'invalid-quotes',
    rowNumber: 3,
  });
});
