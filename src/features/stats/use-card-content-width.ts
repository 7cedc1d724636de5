import { useContentWidth } from '@/components/use-content-width';
import { GUTTER, SPACING } from '@/theme/metrics';

const CARD_BORDER_WIDTH = 1;

/** Returns the width inside the padding of a `Card` that fills a screen's content column. */
export function useCardContentWidth(): number {
  return useContentWidth() - 2 * (GUTTER + CARD_BORDER_WIDTH + SPACING.lg);
}
