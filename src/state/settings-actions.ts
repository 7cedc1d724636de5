import { createFirstShelf } from '@/logic/default-library';
import { resetLibrary } from '@/logic/library-reset';
import { assertCanUseTheme } from '@/logic/tier-limits';
import type { Settings, ThemeId } from '@/schemas/settings';
import { createId } from './create-id';
import type { ChangeContext, LibraryStore } from './library-store';

export type FeedbackSetting = 'soundOn' | 'hapticsOn';

/** Writes nothing when `change` returns the `settings` that it was given. */
export function commitSettings(
  store: LibraryStore,
  change: (settings: Settings, context: ChangeContext) => Settings,
): Promise<void> {
  return store.commit((library, context) => {
    const settings = change(library.settings, context);
    return settings === library.settings ? library : { ...library, settings };
  });
}

export function saveTheme(store: LibraryStore, themeId: ThemeId): Promise<void> {
  return commitSettings(store, (settings, { tier }) => {
    assertCanUseTheme(tier, themeId);
    return { ...settings, themeId };
  });
}

export function saveFeedbackSetting(
  store: LibraryStore,
  setting: FeedbackSetting,
  isOn: boolean,
): Promise<void> {
  return commitSettings(store, (settings) => ({ ...settings, [setting]: isOn }));
}

export function deleteAllData(store: LibraryStore): Promise<void> {
  return store.commit((library, { now }) =>
    resetLibrary(library, createFirstShelf(createId(), now)),
  );
}
