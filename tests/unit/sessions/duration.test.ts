import { describeTimer, formatMinutes, formatTimer } from '@/logic/sessions/duration';

test.each([
  [0, '00:00'],
  [1450, '24:10'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [90_061, '25:01:01'],
])('formatTimer(%i) is "%s"', (seconds, expectedText) => {
  expect(formatTimer(seconds)).toBe(expectedText);
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [440, '7 h 20 min'],
])('formatMinutes(%i) is "%s"', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText);
});

test('describeTimer names the units', () => {
  expect(describeTimer(70)).toBe('1 minute 10 seconds');
});
