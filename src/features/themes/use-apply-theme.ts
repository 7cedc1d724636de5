import { isFreeTheme } from '@/logic/tier-limits';
import type { ThemeId } from '@/schemas/settings';
import { useLibraryStore } from '@/state/app-context';
import { saveTheme } from '@/state/settings-actions';
import { useRequirePlus } from '@/state/use-require-plus';
import { useRunAction } from '@/state/use-run-action';

/** Returns a function that applies a theme. A locked one is applied if the reader then upgrades. */
export function useApplyTheme(): (themeId: ThemeId) => Promise<void> {
  const store = useLibraryStore();
  const requirePlus = useRequirePlus();
  const runAction = useRunAction();

  return async (themeId) => {
    const isAllowed = isFreeTheme(themeId) || (await requirePlus('themes'));
    if (isAllowed) await runAction(() => saveTheme(store, themeId));
  };
}
