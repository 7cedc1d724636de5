/** All values are in points. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** The horizontal margin of every screen and sheet. */
export const GUTTER = SPACING.lg;

export const RADIUS = { tile: 10, field: 12, button: 16, card: 18, sheet: 28, pill: 999 } as const;

export const CARD_BORDER_WIDTH = 1;

export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 46;

/** A window whose shortest side reaches this is a tablet. */
export const TABLET_BREAKPOINT = 600;
export const MAX_CONTENT_WIDTH = 680;

/** Centres a column and limits its width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
