import { getImportNotices } from '@/logic/import/import-notices';
import { filterRows, getNewRows } from '@/logic/import/import-preview';
import { describeColumnsAndShelves, describeFoundBooks } from '@/logic/import/preview-text';
import { readPreview } from '../../support/import';
import { createBook } from '../../support/library';

function readNotices(text: string) {
  const preview = readPreview(text);
  return getImportNotices(preview, getNewRows(preview));
}

function readGroupSizes(statuses: string[]) {
  const rows = statuses.map((status, index) => `Novel ${index},${status}`);
  const { groups } = readPreview(['Title,Status', ...rows].join('\n'));
  return groups.map((group) => [group.status.label, group.rows.length]);
}

describe('duplicates', () => {
  test('a book on the shelves matches regardless of case, accents, spacing and apostrophes', () => {
    const libraryBook = createBook({ title: 'The Keeper’s Light', author: 'Zoë Okafor' });

    const preview = readPreview("Title,Author\nTHE  KEEPER'S LIGHT,zoe okafor", [libraryBook]);

    expect(preview).toMatchObject({ groups: [], existingRows: [{ rowNumber: 2 }] });
  });

  test('the same title by another author is a new book', () => {
    const preview = readPreview('Title,Author\nPoems,Keats\nPoems,Dickinson');
    expect(getNewRows(preview)).toHaveLength(2);
  });

  test('a repeated row names the row that is kept', () => {
    expect(readNotices('Title,Pages\nEmma,474\nemma,480')).toMatchObject([
      {
        label: '1 repeated in the file',
        items: [{ rowNumber: 3, detail: 'Same title and author as row 2' }],
      },
    ]);
  });

  test('a read edition is kept in preference to an earlier unread one', () => {
    const preview = readPreview('Title,Status\nEmma,to-read\nEmma,read');
    expect(getNewRows(preview)).toMatchObject([{ rowNumber: 3, readingStatus: 'finished' }]);
  });

  test('the count of books found includes existing books and excludes repeats', () => {
    const preview = readPreview('Title\nEmma\nKim\nKim', [createBook({ title: 'Emma' })]);
    expect(describeFoundBooks(preview)).toBe('2 books found');
  });
});

describe('statuses', () => {
  test('known statuses come first, then custom ones, then books without a status', () => {
    expect(readGroupSizes(['', 'sci-fi', 'TBR', 'SCI-FI', 'dnf', 'Read.'])).toEqual([
      ['Read', 1],
      ['To read', 1],
      ['Did not finish', 1],
      ['Sci-fi', 2],
      ['Other books', 1],
    ]);
  });

  test('custom statuses after the thirtieth join the other books', () => {
    const statuses = Array.from({ length: 32 }, (_, index) => `Box ${index + 1}`);
    expect(readGroupSizes(statuses).slice(-2)).toEqual([
      ['Box 30', 1],
      ['Other books', 2],
    ]);
  });
});

describe('notices', () => {
  test('a clean file has none', () => {
    expect(readNotices('Title,Pages\nEmma,474')).toEqual([]);
  });

  test('a skipped row has the row number that a spreadsheet shows', () => {
    const text = 'My books\n\nTitle,Pages,Review\nEmma,474,"Two\nlines"\n\n,100,Lovely';
    expect(readNotices(text)).toMatchObject([
      {
        label: '1 row skipped',
        items: [{ rowNumber: 6, title: '100 · Lovely', detail: 'No title' }],
      },
    ]);
  });

  test('a row with an unquoted delimiter is skipped', () => {
    const preview = readPreview('Title,Author\nEats, Shoots and Leaves,Lynne Truss');
    expect(preview.skippedRows).toMatchObject([{ rowNumber: 2, reason: 'extra-cells' }]);
  });

  test.each([
    ['1 without a page count', 'Emma,Austen,many,', 'The file says “many”'],
    ['1 over 5,000 pages', 'Emma,Austen,6200,', 'The file says “6200”'],
    ['1 with an unreadable date', 'Emma,Austen,474,####', 'The file says “####”'],
    ['1 shortened to fit', `${'A'.repeat(201)},Austen,474,`, 'Austen'],
  ])('"%s" lists its row', (label, row, detail) => {
    expect(readNotices(`Title,Author,Pages,Date read\n${row}`)).toMatchObject([
      { label, items: [{ rowNumber: 2, detail }] },
    ]);
  });
});

test('the preview names the columns that it used', () => {
  const preview = readPreview('Written by,TITLE,pages\nAusten,Emma,474');
  expect(describeColumnsAndShelves(preview, 'free')).toBe('Columns used: TITLE, pages.');
});

test('filterRows matches words of the title and the author, ignoring accents', () => {
  const rows = getNewRows(readPreview('Title,Author\nVillette,Brontë\nShirley,Brontë'));
  expect(filterRows(rows, 'BRONTE vill')).toMatchObject([{ title: 'Villette' }]);
});
