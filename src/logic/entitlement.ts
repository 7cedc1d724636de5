import type { Settings } from '@/schemas/settings';
import type { Tier } from './tier-limits';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const CLOCK_SKEW_TOLERANCE_MS = 5 * 60 * 1000;

/** `unconfirmed` is a cached entitlement that is no longer trusted; it behaves as free. */
export type EntitlementStatus = 'entitled' | 'unconfirmed' | 'none';

export const UNCONFIRMED_MESSAGE = 'Connect to confirm your purchase';

export function getEntitlementStatus(settings: Settings, now: number): EntitlementStatus {
  if (!settings.entitlementCache || settings.entitlementCheckedAt === null) return 'none';
  const cacheAgeMs = now - settings.entitlementCheckedAt;
  const isTrusted = cacheAgeMs >= -CLOCK_SKEW_TOLERANCE_MS && cacheAgeMs <= CACHE_LIFETIME_MS;
  return isTrusted ? 'entitled' : 'unconfirmed';
}

export function getTier(status: EntitlementStatus): Tier {
  return status === 'entitled' ? 'plus' : 'free';
}

export function confirmEntitlement(settings: Settings, now: number): Settings {
  return { ...settings, entitlementCache: true, entitlementCheckedAt: now };
}

/** A definite answer from the store. */
export interface EntitlementResponse {
  isEntitled: boolean;
  /** The value of `entitlementCheckedAt` when the request was sent. */
  previousCheckedAt: number | null;
}

/**
 * Returns `settings` itself when nothing changes. A negative response is ignored if the entitlement
 * was confirmed while its request was in flight, so that it cannot undo a newer purchase.
 */
export function applyEntitlementResponse(
  settings: Settings,
  { isEntitled, previousCheckedAt }: EntitlementResponse,
  now: number,
): Settings {
  if (isEntitled) return confirmEntitlement(settings, now);
  const isStale = settings.entitlementCheckedAt !== previousCheckedAt;
  if (isStale || !settings.entitlementCache) return settings;
  return { ...settings, entitlementCache: false, entitlementCheckedAt: now };
}
