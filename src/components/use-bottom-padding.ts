import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/theme/metrics';
import { useIsKeyboardVisible } from './use-keyboard';

/** Returns the padding that keeps a screen's last element clear of the home bar or the keyboard. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return useIsKeyboardVisible() ? SPACING.sm : Math.max(insets.bottom + SPACING.xs, SPACING.lg);
}
