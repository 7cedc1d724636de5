import { addLocalMonths, createMonthGrid } from '@/logic/calendar';

test('createMonthGrid starts its weeks on Monday', () => {
  expect(createMonthGrid('2027-01-08')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test.each([
  ['2027-02-10', 28],
  ['2028-02-10', 29],
  ['2027-05-10', 31],
])('createMonthGrid for %s has %i days', (localDate, expectedCount) => {
  expect(createMonthGrid(localDate).flat().filter(Boolean)).toHaveLength(expectedCount);
});

test('addLocalMonths crosses a year boundary', () => {
  expect(addLocalMonths('2027-01-01', -1)).toBe('2026-12-01');
});
