import { ROW_HEIGHT } from '@/logic/layout/row-layout';
import { CARD_BORDER_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

export const PREVIEW_SCALE = 0.44;
export const CARD_GAP = SPACING.md;

/** From this font scale, the book count goes under the name. */
const STACKED_FONT_SCALE = 1.4;

export function isHeaderStacked(fontScale: number): boolean {
  return fontScale >= STACKED_FONT_SCALE;
}

/** Returns the height of a card with the gap under it. It is the same for every shelf. */
export function getSlotHeight(fontScale: number): number {
  const { heading, caption } = TEXT_STYLES;
  const textHeight = heading.lineHeight + (isHeaderStacked(fontScale) ? caption.lineHeight : 0);
  const headerHeight = Math.max(MIN_TOUCH_SIZE, textHeight * fontScale + SPACING.md);
  return Math.ceil(headerHeight + ROW_HEIGHT * PREVIEW_SCALE) + 2 * CARD_BORDER_WIDTH + CARD_GAP;
}
