import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/features/recovery/CrashBoundary';
import { StorageRecovery } from '@/features/recovery/StorageRecovery';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services';
import {
  AppContext,
  createAppDependencies,
  useLibraryState,
  useLibraryStore,
  useServices,
} from '@/state/app-context';
import { useDisplayedThemeId } from '@/state/library-hooks';
import { ThemeContext } from '@/theme/theme-context';
import { THEMES } from '@/theme/themes';

interface AppProps {
  services: Services;
}

/** Loads the shelf's tables behind the splash screen, and the reading log after it has faded. */
function LoadedApp(): ReactElement | null {
  const { splashScreen } = useServices();
  const store = useLibraryStore();
  const theme = THEMES[useDisplayedThemeId()];
  const readError = useLibraryState((state) => state.readErrors[0]);
  const hasContent = useLibraryState((state) => state.isShelfLoaded) || readError !== undefined;

  useEffect(() => {
    if (hasContent) void splashScreen.hide().finally(store.loadAll);
    else void store.loadShelf();
  }, [hasContent, splashScreen, store]);

  if (!hasContent) return null;
  // Outside the navigator the status bar has dark icons, so recovery uses the default light theme.
  if (readError) return <StorageRecovery key={readError.tableName} error={readError} />;
  return (
    <ThemeContext value={theme}>
      <AppNavigator />
    </ThemeContext>
  );
}

function AppProviders({ services }: AppProps): ReactElement {
  const [dependencies] = useState(() => createAppDependencies(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={dependencies}>
          <LoadedApp />
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: AppProps): ReactElement {
  return (
    <CrashBoundary onCrash={() => services.splashScreen.hide()}>
      <AppProviders services={services} />
    </CrashBoundary>
  );
}
