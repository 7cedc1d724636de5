import {
  assertCanAddBooks,
  assertCanUseTheme,
  assertPlusFeature,
  canUseTheme,
  describeBookUsage,
  getDisplayedThemeId,
  getRemainingBookCount,
  TierLimitError,
} from '@/logic/tier-limits';
import { THEME_IDS } from '@/schemas/settings';

describe('books', () => {
  test.each([
    ['free', 0, 25],
    ['free', 24, 1],
    ['free', 25, 0],
    ['free', 600, 0],
    ['plus', 5000, Infinity],
  ] as const)('tier %s with %d books may add %d', (tier, bookCount, expectedCount) => {
    expect(getRemainingBookCount(tier, bookCount)).toBe(expectedCount);
  });

  test.each([
    ['free', 24, 1],
    ['free', 0, 25],
    ['free', 600, 0],
    ['plus', 25, 5000],
  ] as const)('tier %s with %d books accepts %d more', (tier, bookCount, addedCount) => {
    expect(() => assertCanAddBooks(tier, bookCount, addedCount)).not.toThrow();
  });

  test.each([
    [25, 1],
    [20, 6],
    [600, 1],
  ])('tier free with %d books rejects %d more', (bookCount, addedCount) => {
    expect(() => assertCanAddBooks('free', bookCount, addedCount)).toThrow(
      new TierLimitError('books'),
    );
  });

  test.each([
    ['free', 18, '18 of 25 books'],
    ['free', 1200, '1,200 of 25 books'],
    ['plus', 1, '1 book'],
    ['plus', 29, '29 books'],
  ] as const)('tier %s with %d books is described as "%s"', (tier, bookCount, expectedText) => {
    expect(describeBookUsage(tier, bookCount)).toBe(expectedText);
  });
});

describe('themes', () => {
  test('the free tier has three themes', () => {
    expect(THEME_IDS.filter((themeId) => canUseTheme('free', themeId))).toEqual([
      'light-walnut',
      'gallery-white',
      'cottage-green',
    ]);
  });

  test('Plus has ten themes', () => {
    expect(THEME_IDS.filter((themeId) => canUseTheme('plus', themeId))).toHaveLength(10);
  });

  test('assertCanUseTheme rejects a locked theme', () => {
    expect(() => assertCanUseTheme('free', 'candy-shop')).toThrow(new TierLimitError('themes'));
  });

  test.each([
    ['free', 'midnight', 'light-walnut'],
    ['free', 'cottage-green', 'cottage-green'],
    ['plus', 'midnight', 'midnight'],
  ] as const)('tier %s displays %s as %s', (tier, themeId, expectedThemeId) => {
    expect(getDisplayedThemeId(tier, themeId)).toBe(expectedThemeId);
  });
});

describe('assertPlusFeature', () => {
  test('names the feature in its error on the free tier', () => {
    expect(() => assertPlusFeature('free', 'quotes')).toThrow(
      expect.objectContaining({ feature: 'quotes' }),
    );
  });

  test('accepts Plus', () => {
    expect(() => assertPlusFeature('plus', 'quotes')).not.toThrow();
  });
});
