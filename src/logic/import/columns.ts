import { normalizeKeyword } from './cell-text';

const FIELDS = [
  'title',
  'author',
  'pageCount',
  'status',
  'readMark',
  'dateRead',
  'dateAdded',
] as const;

export type Field = (typeof FIELDS)[number];
export type ColumnIndexes = ReadonlyMap<Field, number>;

/** These also occur as ordinary values, so a header row needs one other known name. */
const GENERIC_NAMES = ['book', 'name', 'read', 'finished', 'completed'];

/** In the form of `normalizeKeyword`. Where a file has several, the earliest name is used. */
const COLUMN_NAMES: Record<Field, readonly string[]> = {
  title: ['title', 'booktitle', 'titles', 'bookname', 'book', 'name'],
  author: [
    'author',
    'authors',
    'authorname',
    'bookauthor',
    'primaryauthor',
    'creators',
    'writer',
    'by',
    'authorlf',
  ],
  pageCount: [
    'numberofpages',
    'pagecount',
    'pages',
    'totalpages',
    'numpages',
    'noofpages',
    'ofpages',
  ],
  status: ['exclusiveshelf', 'readstatus', 'readingstatus', 'status', 'shelf'],
  // A column that holds a tick, yes or no, or the date read.
  readMark: ['read', 'finished', 'completed'],
  dateRead: [
    'dateread',
    'lastdateread',
    'readdate',
    'datefinished',
    'finishdate',
    'finishedon',
    'datecompleted',
    'enddate',
  ],
  dateAdded: ['dateadded', 'addeddate', 'addedon', 'added', 'entrydate'],
};

/** Drops a note in brackets, as in "Author(s)" or "Date read (dd/mm/yy)". */
function normalizeColumnName(cell: string): string {
  return normalizeKeyword(cell.replace(/\(.*/, ''));
}

/** Returns the column of each field that `cells` name, or null when they are not a header row. */
export function findColumnIndexes(cells: readonly string[]): ColumnIndexes | null {
  const cellNames = cells.map(normalizeColumnName);
  const indexes = new Map<Field, number>();
  let hasSpecificName = false;
  for (const field of FIELDS) {
    const name = COLUMN_NAMES[field].find((candidate) => cellNames.includes(candidate));
    if (name === undefined) continue;
    indexes.set(field, cellNames.indexOf(name));
    hasSpecificName ||= !GENERIC_NAMES.includes(name);
  }
  return indexes.has('title') && hasSpecificName ? indexes : null;
}
