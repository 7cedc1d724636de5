import { useEffect, useRef } from 'react';
import { createWidgetSnapshot } from '@/logic/widget-snapshot';
import { useServices } from '@/state/app-context';
import { useIsLogLoaded, useTable, useTier } from '@/state/library-hooks';
import { useTheme } from '@/theme/theme-context';

/** Writes the widget snapshot whenever its content changes. */
export function useWidgetSync(): void {
  const { widget, clock, lifecycle } = useServices();
  const isLogLoaded = useIsLogLoaded();
  const books = useTable('books');
  const sessions = useTable('sessions');
  const tier = useTier();
  const theme = useTheme();
  const writtenJsonRef = useRef<string>(null);

  useEffect(() => {
    if (!isLogLoaded) return undefined;

    function syncSnapshot(): void {
      const snapshot = createWidgetSnapshot({ books, sessions, tier, theme, now: clock.getNow() });
      const json = JSON.stringify(snapshot);
      if (json === writtenJsonRef.current) return;
      writtenJsonRef.current = json;
      widget.writeSnapshot(snapshot).catch((error: unknown) => {
        // The next change or lifecycle event repeats the write.
        writtenJsonRef.current = null;
        console.warn(error);
      });
    }

    syncSnapshot();
    // The week or the time zone can change without a change to the library.
    return lifecycle.subscribe(syncSnapshot);
  }, [isLogLoaded, books, sessions, tier, theme, widget, clock, lifecycle]);
}
