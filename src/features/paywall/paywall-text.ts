import { UNCONFIRMED_MESSAGE, type EntitlementStatus } from '@/logic/entitlement';
import type { PlusFeature } from '@/logic/tier-limits';
import type { Plan } from '@/services/purchases';
import type { EntitlementOutcome, PurchaseOutcome } from '@/state/purchase-actions';

export type BillingOutcome = PurchaseOutcome | EntitlementOutcome;

const FEATURE_HEADLINES: Record<PlusFeature, string> = {
  books: 'Room for every book',
  shelves: 'A shelf for every mood',
  themes: 'Unlock every theme',
  sessions: 'Time your reading',
  stats: 'See your reading add up',
  quotes: 'Keep the lines you love',
  widget: 'Your book, at a glance',
};

export function getHeadline(status: EntitlementStatus, feature: PlusFeature | undefined): string {
  if (status === 'entitled') return 'Everything is unlocked';
  if (status === 'unconfirmed') return UNCONFIRMED_MESSAGE;
  return feature === undefined ? 'A library without limits' : FEATURE_HEADLINES[feature];
}

const RENEWAL_TERMS = 'Renews until you cancel in your store account.';

export const PLAN_TEXT: Record<Plan, { name: string; period: string; terms: string }> = {
  monthly: { name: 'Monthly', period: 'Renews every month', terms: RENEWAL_TERMS },
  yearly: { name: 'Yearly', period: 'Renews every year', terms: RENEWAL_TERMS },
  lifetime: { name: 'Lifetime', period: 'Pay once', terms: 'One payment. Nothing renews.' },
};

export const OUTCOME_MESSAGES = {
  purchased: 'Welcome to Spinery Plus',
  pending: 'Waiting for approval',
  cancelled: null,
  refused: 'The purchase didn’t go through',
  entitled: 'Spinery Plus restored',
  'not-entitled': 'No purchases found',
  unavailable: 'Store unavailable, try again',
  'write-failed': 'Couldn’t save your purchase. Free up some space, then restore it.',
} satisfies Record<BillingOutcome, string | null>;
