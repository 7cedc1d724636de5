import { parseDateCell } from '@/logic/import/dates';
import { getNoon, readBooks, readPreview } from '../../support/import';

function createFile(dateTexts: string[]) {
  return ['Title;Date read', ...dateTexts.map((text, index) => `Novel ${index};${text}`)].join(
    '\n',
  );
}

test.each([
  '2023/04/03',
  '2023-4-3',
  '2023.04.03',
  '20230403',
  '2023年4月3日',
  '2023-04-03 23:30:00',
  '2023-04-03T00:10',
  '3 April 2023',
  '03-APR-23',
  'April 3, 2023',
  'Monday, 3rd of April 2023',
  'Apr. 3, 2023 at 9:15 PM',
  '45019',
])('%s is 3 April 2023, local time, in either order', (text) => {
  const expected = getNoon(2023, 4, 3);
  expect(parseDateCell(text)?.timestamps).toEqual({ dayFirst: expected, monthFirst: expected });
});

test('a timestamp with a time zone keeps its instant', () => {
  expect(parseDateCell('2023-04-03T22:30:00-03:00')?.timestamps.dayFirst).toBe(
    Date.UTC(2023, 3, 4, 1, 30),
  );
});

test.each([
  ['2021', getNoon(2021, 1, 1)],
  ['2021/06', getNoon(2021, 6, 1)],
  ['06/2021', getNoon(2021, 6, 1)],
  ['June 2021', getNoon(2021, 6, 1)],
])('%s stands for its first day', (text, expected) => {
  expect(parseDateCell(text)?.timestamps.dayFirst).toBe(expected);
});

test.each([
  '',
  '########',
  'last summer',
  '2023/02/29',
  '31/31/2023',
  '0001/01/01',
  'Apr-23',
  '12',
  '2023-13-01T10:00:00Z',
])('"%s" is not a date', (text) => {
  expect(parseDateCell(text)).toBeNull();
});

test.each([
  ['28/10/22', getNoon(2023, 4, 3)],
  ['10/28/22', getNoon(2023, 3, 4)],
])('%s determines the order of the other dates in its file', (text, expected) => {
  expect(readBooks(createFile(['03/04/23', text]))[0]?.finishedAt).toBe(expected);
});

test('a two-digit year can be in the 1900s', () => {
  expect(parseDateCell('28.10.98')?.timestamps.dayFirst).toBe(getNoon(1998, 10, 28));
});

test.each([
  ['every date is ambiguous', ['03/04/23', '05/06/23']],
  ['the other dates contradict each other', ['03/04/23', '28/10/22', '10/28/22']],
  [
    'the other dates start with the year or name the month',
    ['03/04/23', '2022/10/28', 'May 20, 2022'],
  ],
])('the preview asks for the order when %s', (_name, dateTexts) => {
  expect(readPreview(createFile(dateTexts)).ambiguousDate?.text).toBe('03/04/23');
});

test.each([
  ['one date determines it', ['03/04/23', '28/10/22']],
  ['both orders give the same day', ['04/04/23']],
])('the preview does not ask for the order when %s', (_name, dateTexts) => {
  expect(readPreview(createFile(dateTexts)).ambiguousDate).toBeNull();
});
