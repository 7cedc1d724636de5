import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from '@/services/system';

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
