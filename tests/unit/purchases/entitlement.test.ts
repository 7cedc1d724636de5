import { DEFAULT_SETTINGS } from '@/logic/default-library';
import { applyEntitlementResponse, getEntitlementStatus, getTier } from '@/logic/entitlement';
import { MINUTE_MS, WEEK_MS } from '../../support/durations';
import { NOW } from '../../support/library';

function createCachedSettings(entitlementCheckedAt: number | null) {
  return { ...DEFAULT_SETTINGS, entitlementCache: true, entitlementCheckedAt };
}

describe('getEntitlementStatus', () => {
  test.each([
    ['just now', 'entitled', NOW],
    ['exactly 7 days ago', 'entitled', NOW - WEEK_MS],
    ['7 days and 1 second ago', 'unconfirmed', NOW - WEEK_MS - 1000],
    ['exactly 5 minutes in the future', 'entitled', NOW + 5 * MINUTE_MS],
    ['5 minutes and 1 second in the future', 'unconfirmed', NOW + 5 * MINUTE_MS + 1000],
  ])('a cache checked %s is %s', (_description, expectedStatus, checkedAt) => {
    expect(getEntitlementStatus(createCachedSettings(checkedAt), NOW)).toBe(expectedStatus);
  });

  test('a cache without a timestamp is none', () => {
    expect(getEntitlementStatus(createCachedSettings(null), NOW)).toBe('none');
  });

  test('a recent negative answer is none', () => {
    const settings = { ...DEFAULT_SETTINGS, entitlementCheckedAt: NOW };

    expect(getEntitlementStatus(settings, NOW)).toBe('none');
  });
});

test.each([
  ['entitled', 'plus'],
  ['unconfirmed', 'free'],
  ['none', 'free'],
] as const)('getTier maps %s to %s', (status, expectedTier) => {
  expect(getTier(status)).toBe(expectedTier);
});

describe('applyEntitlementResponse', () => {
  test('a positive response renews the timestamp', () => {
    const response = { isEntitled: true, previousCheckedAt: 1000 };

    expect(applyEntitlementResponse(createCachedSettings(1000), response, 3000)).toMatchObject({
      entitlementCache: true,
      entitlementCheckedAt: 3000,
    });
  });

  test('a negative response clears the cache', () => {
    const response = { isEntitled: false, previousCheckedAt: 1000 };

    const settings = applyEntitlementResponse(createCachedSettings(1000), response, 3000);

    expect(settings.entitlementCache).toBe(false);
  });

  test('a negative response keeps a confirmation that is newer than its request', () => {
    const settings = createCachedSettings(2000);
    const response = { isEntitled: false, previousCheckedAt: null };

    expect(applyEntitlementResponse(settings, response, 3000)).toBe(settings);
  });

  test('a positive response overrides a negative one that arrived during its request', () => {
    const clearedSettings = { ...DEFAULT_SETTINGS, entitlementCheckedAt: 2000 };
    const response = { isEntitled: true, previousCheckedAt: 1000 };

    expect(applyEntitlementResponse(clearedSettings, response, 3000).entitlementCache).toBe(true);
  });

  test('a negative response without a cache returns the same object', () => {
    const response = { isEntitled: false, previousCheckedAt: null };

    expect(applyEntitlementResponse(DEFAULT_SETTINGS, response, 3000)).toBe(DEFAULT_SETTINGS);
  });
});
