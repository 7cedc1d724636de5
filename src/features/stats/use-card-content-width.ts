import { useContentWidth } from '@/components/use-content-width';
import { CARD_BORDER_WIDTH, GUTTER, SPACING } from '@/theme/metrics';

/** Returns the width inside the padding of a `Card` that fills a screen's content column. */
export function useCardContentWidth(): number {
  return useContentWidth() - 2 * (GUTTER + CARD_BORDER_WIDTH + SPACING.lg);
}
