import { getViewportRange, growRange } from '@/logic/layout/vertical-range';

test('getViewportRange covers every offset within a row, plus the overscan', () => {
  expect(getViewportRange(2, 800, 100)).toEqual({ top: 292, bottom: 1488 });
});

test.each([
  ['one row below', { top: 1196, bottom: 2196 }, { top: 1196, bottom: 2196 }],
  ['three rows below', { top: 1588, bottom: 2588 }, { top: 1588, bottom: 2196 }],
  ['three rows above', { top: 412, bottom: 1412 }, { top: 804, bottom: 1412 }],
  ['disjoint', { top: 5000, bottom: 6000 }, { top: 5500, bottom: 5500 }],
])('growRange adds one row for a target that is %s', (_description, target, expectedRange) => {
  expect(growRange({ top: 1000, bottom: 2000 }, target)).toEqual(expectedRange);
});
