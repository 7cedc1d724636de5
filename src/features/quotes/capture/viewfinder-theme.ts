import { mixColors } from '@/logic/color';
import { BLACK, THEMES, WHITE, type Theme } from '@/theme/themes';

/** The controls around the camera image are white on black in every shelf theme. */
export const VIEWFINDER_THEME: Theme = {
  ...THEMES['dark-walnut'],
  screenColor: BLACK,
  surfaceColor: mixColors(BLACK, WHITE, 0.12),
  borderColor: mixColors(BLACK, WHITE, 0.22),
  mutedTextColor: mixColors(BLACK, WHITE, 0.75),
  textColor: WHITE,
  accentColor: WHITE,
  accentTextColor: BLACK,
};
