import { DEFAULT_THEME_ID, type ThemeId } from '@/schemas/settings';
import { formatCount, formatInteger } from './format';

export type Tier = 'free' | 'plus';

/** What a reader tried that needs Spinery Plus. It selects the Paywall's headline. */
export type PlusFeature =
  'books' | 'shelves' | 'themes' | 'sessions' | 'stats' | 'quotes' | 'widget';

export const FREE_BOOK_LIMIT = 25;

const FREE_THEME_IDS: readonly ThemeId[] = ['light-walnut', 'gallery-white', 'cottage-green'];

export class TierLimitError extends Error {
  readonly feature: PlusFeature;

  constructor(feature: PlusFeature) {
    super(`feature "${feature}" exceeds the limits of tier "free"`);
    this.feature = feature;
  }
}

export function isFreeTheme(themeId: ThemeId): boolean {
  return FREE_THEME_IDS.includes(themeId);
}

/** Returns whether `tier` may add shelves, start sessions, see stats, capture quotes and use the widget. */
export function hasPlusFeatures(tier: Tier): boolean {
  return tier === 'plus';
}

export function canUseTheme(tier: Tier, themeId: ThemeId): boolean {
  return hasPlusFeatures(tier) || isFreeTheme(themeId);
}

/** A locked `themeId` stays stored, so that a renewal restores it. */
export function getDisplayedThemeId(tier: Tier, themeId: ThemeId): ThemeId {
  return canUseTheme(tier, themeId) ? themeId : DEFAULT_THEME_ID;
}

/** Returns how many more books `tier` may add; `Infinity` on Plus. */
export function getRemainingBookCount(tier: Tier, bookCount: number): number {
  return hasPlusFeatures(tier) ? Infinity : Math.max(0, FREE_BOOK_LIMIT - bookCount);
}

/** Returns "29 books" on Plus and "18 of 25 books" on the free tier. */
export function describeBookUsage(tier: Tier, bookCount: number): string {
  return hasPlusFeatures(tier)
    ? formatCount(bookCount, 'book')
    : `${formatInteger(bookCount)} of ${FREE_BOOK_LIMIT} books`;
}

export function assertPlusFeature(tier: Tier, feature: PlusFeature): void {
  if (!hasPlusFeatures(tier)) throw new TierLimitError(feature);
}

export function assertCanAddBooks(tier: Tier, bookCount: number, addedCount: number): void {
  if (addedCount > getRemainingBookCount(tier, bookCount)) throw new TierLimitError('books');
}

export function assertCanUseTheme(tier: Tier, themeId: ThemeId): void {
  if (!canUseTheme(tier, themeId)) throw new TierLimitError('themes');
}
