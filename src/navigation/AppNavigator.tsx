import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTheme } from '@/theme/theme-context';
import { AppStack } from './AppStack';
import { BackgroundTasks } from './BackgroundTasks';

export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: theme.screenColor },
    }),
    [theme],
  );

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <AppStack />
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
