import Papa from 'papaparse';
import { getNoon, readBooks } from '../../support/import';

test('a Goodreads export is read by column name', () => {
  const text = [
    'Book Id,Title,Author,Author l-f,ISBN,Number of Pages,Date Read,Date Added,Bookshelves,Exclusive Shelf,My Review,Read Count',
    '1,"Moon Harbor (Tides, #1)",Ada Lindqvist,"Lindqvist, Ada","=""0123456789""",320,2026/09/07,2025/01/02,favourites,read,"So ""good"",\nreally.",1',
    '2,Salt Road,Ben Okafor,"Okafor, Ben","=""""",212,,2025/03/04,to-read,to-read,,0',
  ].join('\n');

  expect(readBooks(text)).toMatchObject([
    {
      title: 'Moon Harbor (Tides, #1)',
      author: 'Ada Lindqvist',
      pageCount: 320,
      finishedAt: getNoon(2026, 9, 7),
    },
    { title: 'Salt Road', author: 'Ben Okafor', pageCount: 212, finishedAt: null },
  ]);
});

test('a StoryGraph export is read by column name', () => {
  const text = [
    'Title,Authors,Contributors,Format,Read Status,Date Added,Last Date Read,Dates Read,Read Count',
    'Moon Harbor,"Ada Lindqvist, Ben Okafor",,digital,read,2025/01/02,2026/09/07,2026/08/30-2026/09/07,1',
    'Salt Road,Ben Okafor,,audio,did-not-finish,2025/03/04,,,0',
  ].join('\n');

  expect(readBooks(text)).toMatchObject([
    {
      author: 'Ada Lindqvist, Ben Okafor',
      isPageCountEstimated: true,
      finishedAt: getNoon(2026, 9, 7),
    },
    { author: 'Ben Okafor', isPageCountEstimated: true, finishedAt: null },
  ]);
});

describe('the same books are read from a file with', () => {
  const header = ['Title', 'Author', 'Pages', 'Date Read', 'Status'];
  const rows = [
    ['Salt; or, The "Road"', 'Zoë Okafor', '1225', '2022/10/28', 'read'],
    ['1984', 'Orwell, George', '328', '', 'to-read'],
  ];
  const table = [header, ...rows];
  const formatTable = (cells: string[][], config: Papa.UnparseConfig = {}) =>
    Papa.unparse(cells, { newline: '\n', ...config });
  const text = formatTable(table);

  test.each([
    ['commas', text],
    ['semicolons', formatTable(table, { delimiter: ';' })],
    ['tabs', formatTable(table, { delimiter: '\t' })],
    ['vertical bars', formatTable(table, { delimiter: '|' })],
    ['a space after each separator', formatTable(table, { delimiter: ', ', quotes: true })],
    ['a trailing separator', formatTable(table.map((cells) => [...cells, '']))],
    ['a sep= line', `sep=;\n${formatTable(table, { delimiter: ';' })}`],
    ['CRLF line ends', formatTable(table, { newline: '\r\n' })],
    ['CR line ends', formatTable(table, { newline: '\r' })],
    ['mixed line ends', text.replace('\n', '\r\n')],
    ['a byte-order mark', `\uFEFF${formatTable(table, { quotes: true })}`],
    ['blank rows', `\n${text.replaceAll('\n', '\n\n,,,,\n  \n')}\n\n`],
    ['a title row', `My books\n\n${text}`],
    ['a metadata row that starts with "Title"', `Title,My books\n${text}`],
    ['upper-case column names', formatTable([header.map((name) => name.toUpperCase()), ...rows])],
    [
      'other column names',
      formatTable([
        ['book_title', 'Author(s)', 'No. of pages', 'Date finished:', ' Shelf '],
        ...rows,
      ]),
    ],
    [
      'other status spellings',
      text.replace(',read', ',FINISHED').replace('to-read', 'Want to Read'),
    ],
    ['reversed columns', formatTable(table.map((cells) => [...cells].reverse()))],
    ['decomposed accents', text.normalize('NFD')],
    ['no-break spaces', text.replaceAll(' ', '\u00A0')],
    ['a second copy appended', `${text}\n${text}`],
    ['a total row', `${text}\nTotal,,1553,,`],
    ['a code fence', `\`\`\`csv\n${text}\n\`\`\``],
  ])('%s', (_name, variantText) => {
    expect(readBooks(variantText)).toMatchObject([
      {
        title: 'Salt; or, The "Road"',
        author: 'Zoë Okafor',
        pageCount: 1225,
        finishedAt: getNoon(2022, 10, 28),
      },
      { title: '1984', author: 'Orwell, George', pageCount: 328, finishedAt: null },
    ]);
  });
});

test('a list of titles alone keeps its unquoted commas', () => {
  expect(readBooks('Title\nEats, Shoots and Leaves')).toMatchObject([
    { title: 'Eats, Shoots and Leaves' },
  ]);
});

test.each([
  '007',
  '1e3',
  'TRUE',
  'null',
  '11/22/63',
  '=1+1',
  '<b>Bold</b> &amp;',
  '__proto__',
  'مدن الملح',
  '👩‍🎨',
])('the title %s stays text', (title) => {
  expect(readBooks(`Title,Pages\n${title},100`)).toMatchObject([{ title }]);
});

test('a row whose values look like column names is not taken for the header', () => {
  expect(readBooks('Title,Format,State\nEmma,Book,Read')).toMatchObject([{ title: 'Emma' }]);
});

test('a second, wider header does not hide the books above it', () => {
  const text = 'Title,Author\nEmma,Jane Austen\n\nTitle,Author,Date read';
  expect(readBooks(text)).toMatchObject([{ title: 'Emma' }]);
});
