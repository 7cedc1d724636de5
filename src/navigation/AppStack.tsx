import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastOverlay } from '@/features/overlays/ToastOverlay';
import { AllBooksScreen } from '@/screens/AllBooksScreen';
import { BookDetailScreen } from '@/screens/BookDetailScreen';
import { BookFormScreen } from '@/screens/BookFormScreen';
import { BookProgressScreen } from '@/screens/BookProgressScreen';
import { DeleteAllDataScreen } from '@/screens/DeleteAllDataScreen';
import { DialogScreen } from '@/screens/DialogScreen';
import { ExportScreen } from '@/screens/ExportScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { PageCountScreen } from '@/screens/PageCountScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { QuoteCaptureScreen } from '@/screens/QuoteCaptureScreen';
import { QuoteFormScreen } from '@/screens/QuoteFormScreen';
import { QuotesScreen } from '@/screens/QuotesScreen';
import { SessionEndScreen } from '@/screens/SessionEndScreen';
import { SessionFormScreen } from '@/screens/SessionFormScreen';
import { SessionHistoryScreen } from '@/screens/SessionHistoryScreen';
import { SessionScreen } from '@/screens/SessionScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ShelfFormScreen } from '@/screens/ShelfFormScreen';
import { ShelfScreen } from '@/screens/ShelfScreen';
import { ShelvesScreen } from '@/screens/ShelvesScreen';
import { StatsScreen } from '@/screens/StatsScreen';
import { TermsScreen } from '@/screens/TermsScreen';
import { ThemesScreen } from '@/screens/ThemesScreen';
import type { RouteParams } from '@/screens/routes';
import { useTheme } from '@/theme/theme-context';

const Stack = createNativeStackNavigator<RouteParams>();

const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

/** A sheet draws its own backdrop and animates itself. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
};

/** Each route measures its own insets: iOS detaches the root view under a full-screen modal. */
function renderScreenLayout({
  children,
  options,
}: {
  children: ReactNode;
  options: NativeStackNavigationOptions;
}): ReactElement {
  return (
    <SafeAreaProvider>
      {children}
      <ToastOverlay isAboveSheet={options.presentation === SHEET_OPTIONS.presentation} />
    </SafeAreaProvider>
  );
}

export function AppStack(): ReactElement {
  const { statusBarStyle } = useTheme();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, statusBarStyle }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Shelf" component={ShelfScreen} />
      <Stack.Screen name="BookDetail" component={BookDetailScreen} />
      <Stack.Screen name="AllBooks" component={AllBooksScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Themes" component={ThemesScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Shelves" component={ShelvesScreen} />
      <Stack.Screen name="SessionHistory" component={SessionHistoryScreen} />
      <Stack.Screen name="Stats" component={StatsScreen} />
      <Stack.Screen name="Quotes" component={QuotesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Group screenOptions={FULL_SCREEN_OPTIONS}>
        <Stack.Screen name="Session" component={SessionScreen} />
        <Stack.Screen name="QuoteCapture" component={QuoteCaptureScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ statusBarStyle: 'light' }}
        />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="BookForm" component={BookFormScreen} />
        <Stack.Screen name="BookProgress" component={BookProgressScreen} />
        <Stack.Screen name="PageCount" component={PageCountScreen} />
        <Stack.Screen name="ShelfForm" component={ShelfFormScreen} />
        <Stack.Screen name="SessionEnd" component={SessionEndScreen} />
        <Stack.Screen name="SessionForm" component={SessionFormScreen} />
        <Stack.Screen name="QuoteForm" component={QuoteFormScreen} />
        <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
        <Stack.Screen name="Dialog" component={DialogScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
