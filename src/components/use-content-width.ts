import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';

/** Returns the window's width inside the safe area. */
export function useSafeWidth(): number {
  const insets = useSafeAreaInsets();
  return useWindowDimensions().width - insets.left - insets.right;
}

/** Returns the width of a screen's content column, gutters included. */
export function useContentWidth(): number {
  return Math.min(useSafeWidth(), MAX_CONTENT_WIDTH);
}
