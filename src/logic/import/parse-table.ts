import Papa from 'papaparse';
import { cleanCellText } from './cell-text';
import { findColumnIndexes, type ColumnIndexes } from './columns';
import { ImportError, MAX_ROW_COUNT } from './import-error';

/** A header of one column gets the first of these, which leaves commas in its titles intact. */
const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LENGTH = 65_536;
const HEADER_SEARCH_ROW_COUNT = 50;

export interface TableRow {
  /** Starts at 1 and counts every row, as a spreadsheet does. */
  rowNumber: number;
  cells: readonly string[];
}

export interface TableHeader extends TableRow {
  delimiter: string;
  columnIndexes: ColumnIndexes;
}

export interface Table {
  header: TableHeader;
  /** The rows below the header that are not blank. */
  rows: readonly TableRow[];
}

/** Papa Parse takes a quotation mark after a space, as in `Emma, "Austen, Jane"`, for plain text. */
function removeSpacesBeforeQuotedCells(text: string, delimiter: string): string {
  const quotedCellPattern = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.replace(quotedCellPattern, '$1$2');
}

function findHeaderCandidates(text: string, delimiter: string): TableHeader[] {
  const { data } = Papa.parse<string[]>(removeSpacesBeforeQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  return data.flatMap((cells, index) => {
    const columnIndexes = findColumnIndexes(cells);
    return columnIndexes === null ? [] : { rowNumber: index + 1, cells, delimiter, columnIndexes };
  });
}

/** Prefers the first row that names several fields, since a note above it can also say "Title". */
function findHeader(text: string): TableHeader | undefined {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.flatMap((delimiter) => findHeaderCandidates(leadingText, delimiter)).sort(
    (first, second) =>
      Number(second.columnIndexes.size > 1) - Number(first.columnIndexes.size > 1) ||
      first.rowNumber - second.rowNumber ||
      second.cells.length - first.cells.length,
  )[0];
}

export function hasContent(cells: readonly string[]): boolean {
  return cells.some((cell) => cell !== '' && cleanCellText(cell) !== '');
}

function parseRows(text: string, header: TableHeader): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotedCells(text, header.delimiter), {
    delimiter: header.delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which delays `too-many-rows`.
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber++;
      // After a quoting error the cell absorbs the following rows, whose books would be lost.
      if (errors.length > 0) throw new ImportError({ code: 'invalid-quotes', rowNumber });
      if (rowNumber <= header.rowNumber || !hasContent(cells)) return;
      if (rows.length === MAX_ROW_COUNT) throw new ImportError({ code: 'too-many-rows' });
      rows.push({ rowNumber, cells });
    },
  });
  return rows;
}

/** Splits CSV or TSV text into a header and at least one row, or throws `ImportError`. */
export function parseTable(fileText: string): Table {
  const text = fileText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new ImportError({ code: 'no-rows' });
  const header = findHeader(text);
  if (header === undefined) throw new ImportError({ code: 'no-title-column' });
  const rows = parseRows(text, header);
  if (rows.length === 0) throw new ImportError({ code: 'no-rows' });
  return { header, rows };
}
