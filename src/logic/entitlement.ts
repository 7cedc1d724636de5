import type { Settings } from '@/schemas/settings';
import type { Tier } from './tier-limits';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const CLOCK_SKEW_TOLERANCE_MS = 5 * 60 * 1000;

/** `unconfirmed` is a cached entitlement that is no longer trusted; it behaves as free. */
export type EntitlementStatus = 'entitled' | 'unconfirmed' | 'none';

export function getEntitlementStatus(settings: Settings, now: number): EntitlementStatus {
  if (!settings.entitlementCache || settings.entitlementCheckedAt === null) return 'none';
  const cacheAgeMs = now - settings.entitlementCheckedAt;
  const isTrusted = cacheAgeMs >= -CLOCK_SKEW_TOLERANCE_MS && cacheAgeMs <= CACHE_LIFETIME_MS;
  return isTrusted ? 'entitled' : 'unconfirmed';
}

export function getTier(status: EntitlementStatus): Tier {
  return status === 'entitled' ? 'plus' : 'free';
}
