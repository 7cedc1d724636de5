import { parsePageCountCell } from '@/logic/import/page-counts';

test.each([
  '1225',
  '1,225',
  '1.225',
  '1 225',
  '1’225',
  '1225.0',
  '1225,00',
  '1.225,0',
  '1,225.00',
  '1.225E+03',
  '1225 pages',
  '1225pp.',
  '١٢٢٥',
])('%s is 1,225 pages', (text) => {
  expect(parsePageCountCell(text)).toBe(1225);
});

test.each(['', '0', '-5', '3.5', '12,34', '1.2345E+02', '12abc', 'n/a', '#VALUE!', 'Infinity'])(
  '"%s" is not a page count',
  (text) => {
    expect(parsePageCountCell(text)).toBeNull();
  },
);
