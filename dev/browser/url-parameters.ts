import { THEME_IDS } from '@/schemas/settings';
import type { PurchaseFake } from '../purchase-fake';
import { isScenarioName, loadScenario } from '../scenarios/load-scenario';
import { isFirstVisit, type PreviewServices } from './preview-services';

const DEFAULT_BOOK_COUNT = 5000;
const ONLINE_STORE = {
  isOffline: false,
  shouldRefuse: false,
  purchaseResult: 'purchased',
  responseDelayMs: 0,
} as const;

export const STORE_BEHAVIORS: Record<string, Partial<PurchaseFake>> = {
  online: ONLINE_STORE,
  offline: { ...ONLINE_STORE, isOffline: true },
  slow: { ...ONLINE_STORE, responseDelayMs: 15_000 },
  refuse: { ...ONLINE_STORE, shouldRefuse: true },
  cancel: { ...ONLINE_STORE, purchaseResult: 'cancelled' },
  pending: { ...ONLINE_STORE, purchaseResult: 'pending' },
};

/** Configures the stand-ins. Parameters that act once leave the URL, so a reload is a restart. */
export async function applyUrlParameters(services: PreviewServices): Promise<void> {
  const url = new URL(window.location.href);
  const parameters = url.searchParams;

  Object.assign(services.purchases, STORE_BEHAVIORS[parameters.get('store') ?? 'online']);
  if (parameters.get('camera') === 'denied') services.permissions.statuses.camera = 'blocked';
  if (parameters.get('photos') === 'denied') services.permissions.statuses.photos = 'blocked';
  services.storage.shouldFailReads = parameters.get('storage') === 'unreadable';
  services.links.initialUrl = parameters.get('link');

  const tier = parameters.get('tier');
  const isEntitled = tier === null ? undefined : tier === 'plus';
  const scenario = parameters.get('scenario') ?? (isFirstVisit() ? 'sample' : null);
  if (scenario === null) {
    services.purchases.isEntitled = isEntitled ?? services.purchases.isEntitled;
  } else if (isScenarioName(scenario)) {
    await loadScenario(services, scenario, {
      isEntitled,
      themeId: THEME_IDS.find((themeId) => themeId === parameters.get('theme')),
      bookCount: Number(parameters.get('books') ?? DEFAULT_BOOK_COUNT),
    });
  } else {
    throw new Error(`parameter scenario has the unknown value "${scenario}"`);
  }

  for (const name of ['scenario', 'tier', 'books', 'link', 'storage']) parameters.delete(name);
  window.history.replaceState(null, '', url);
}
