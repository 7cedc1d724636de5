import { confirmEntitlement } from '@/logic/entitlement';
import { FREE_BOOK_LIMIT } from '@/logic/tier-limits';
import type { Library } from '@/schemas/library';
import type { ThemeId } from '@/schemas/settings';
import { createLibraryStorage } from '@/storage/library-storage';
import type { FakeServices } from '../fakes/fake-services';
import { createLargeLibrary } from './large-library';
import { createLibrary } from './records';
import { SAMPLE_BOOKS } from './sample-books';
import { createSampleLibrary } from './sample-library';

type Device = Pick<FakeServices, 'storage' | 'purchases' | 'clock'>;

interface Scenario {
  isEntitled: boolean;
  /** Returns null for an install with nothing stored. */
  createTables(now: number, bookCount: number): Library | null;
}

function applyTheme(library: Library, themeId: ThemeId): Library {
  return { ...library, settings: { ...library.settings, themeId } };
}

export const SCENARIOS = {
  sample: { isEntitled: true, createTables: createSampleLibrary },
  fresh: { isEntitled: false, createTables: () => null },
  'free-full': {
    isEntitled: false,
    createTables: () =>
      createLibrary({
        books: SAMPLE_BOOKS.slice(0, FREE_BOOK_LIMIT).map((book) => ({
          ...book,
          shelfId: 'shelf-1',
        })),
      }),
  },
  lapsed: {
    isEntitled: false,
    createTables: (now) => applyTheme(createSampleLibrary(now), 'dark-academia'),
  },
  large: { isEntitled: true, createTables: createLargeLibrary },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}

/** Replaces the stored data with `library`. `isEntitled` sets the store account and its cache. */
export async function installLibrary(
  { storage, purchases, clock }: Device,
  library: Library | null,
  isEntitled: boolean,
): Promise<void> {
  await storage.removeMany(await storage.getAllKeys());
  purchases.isEntitled = isEntitled;
  if (library === null) return;
  const settings = isEntitled
    ? confirmEntitlement(library.settings, clock.getNow())
    : library.settings;
  await createLibraryStorage(storage).writeTables({ ...library, settings });
}

/** Each defined option overrides the scenario's own value. */
interface ScenarioOptions {
  isEntitled: boolean | undefined;
  themeId: ThemeId | undefined;
  bookCount: number;
}

export function loadScenario(
  device: Device,
  name: ScenarioName,
  { isEntitled, themeId, bookCount }: ScenarioOptions,
): Promise<void> {
  const scenario: Scenario = SCENARIOS[name];
  device.clock.offsetMs = 0;
  const tables = scenario.createTables(device.clock.getNow(), bookCount);
  const library = themeId === undefined ? tables : applyTheme(tables ?? createLibrary(), themeId);
  return installLibrary(device, library, isEntitled ?? scenario.isEntitled);
}
