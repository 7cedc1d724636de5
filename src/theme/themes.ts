import { mixColors } from '@/logic/color';
import { isFreeTheme } from '@/logic/tier-limits';
import { THEME_IDS, type ThemeId } from '@/schemas/settings';
import { THEME_IMAGES, type ThemeImages } from './theme-images';
import { THEME_PALETTES, type ThemePalette } from './theme-palettes';

export interface Theme extends ThemePalette, ThemeImages {
  id: ThemeId;
  free: boolean;
  /** The colour of the status bar's icons. */
  statusBarStyle: 'light' | 'dark';
  /** A faint accent, behind icons and selected content. */
  accentTintColor: string;
  dangerColor: string;
  /** Text on `dangerColor`. */
  dangerTextColor: string;
}

/** For shadows, highlights and overlays, which are the same in every theme. */
export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

const DANGER_COLORS = {
  light: { dangerColor: '#B3261E', dangerTextColor: WHITE },
  dark: { dangerColor: '#FF9C92', dangerTextColor: '#3B0906' },
};

function createTheme(id: ThemeId): Theme {
  const palette = THEME_PALETTES[id];
  return {
    id,
    free: isFreeTheme(id),
    statusBarStyle: palette.scheme === 'dark' ? 'light' : 'dark',
    accentTintColor: mixColors(palette.surfaceColor, palette.accentColor, 0.12),
    ...palette,
    ...DANGER_COLORS[palette.scheme],
    ...THEME_IMAGES[id],
  };
}

export const THEMES = Object.fromEntries(THEME_IDS.map((id) => [id, createTheme(id)])) as Record<
  ThemeId,
  Theme
>;
