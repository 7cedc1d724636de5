import type { ThemeId } from '@/schemas/settings';

export interface ThemePalette {
  name: string;
  scheme: 'light' | 'dark';
  /** Average colour of the wall behind the shelves. */
  backgroundColor: string;
  /** Average colour of the shelf texture. */
  boardColor: string;
  /** Colour of the light on the boards. */
  lightTint: string;
  textColor: string;
  mutedTextColor: string;
  /** Background of screens that do not show the wall. */
  screenColor: string;
  /** Background of cards and sheets. */
  surfaceColor: string;
  borderColor: string;
  accentColor: string;
  /** Text on `accentColor`. */
  accentTextColor: string;
}

export const THEME_PALETTES: Record<ThemeId, ThemePalette> = {
  'light-walnut': {
    name: 'Light Walnut',
    scheme: 'light',
    backgroundColor: '#EFE3D1',
    boardColor: '#B18456',
    lightTint: '#FFE9C2',
    textColor: '#33241A',
    mutedTextColor: '#6B5644',
    screenColor: '#F7F0E5',
    surfaceColor: '#FFFBF4',
    borderColor: '#E4D7C3',
    accentColor: '#9A4A22',
    accentTextColor: '#FFFFFF',
  },
  'gallery-white': {
    name: 'Gallery White',
    scheme: 'light',
    backgroundColor: '#EDEDEB',
    boardColor: '#F1EEE9',
    lightTint: '#FFFFFF',
    textColor: '#18181A',
    mutedTextColor: '#5B5B60',
    screenColor: '#F5F5F4',
    surfaceColor: '#FFFFFF',
    borderColor: '#E0E0DE',
    accentColor: '#1C1C1F',
    accentTextColor: '#FFFFFF',
  },
  'cottage-green': {
    name: 'Cottage Green',
    scheme: 'light',
    backgroundColor: '#BFCDB0',
    boardColor: '#D3B17D',
    lightTint: '#FFF6CF',
    textColor: '#1F2E1E',
    mutedTextColor: '#41523C',
    screenColor: '#EEF2E6',
    surfaceColor: '#FBFCF6',
    borderColor: '#D5DEC8',
    accentColor: '#3B6340',
    accentTextColor: '#FFFFFF',
  },
  'dark-walnut': {
    name: 'Dark Walnut',
    scheme: 'dark',
    backgroundColor: '#33231A',
    boardColor: '#68422C',
    lightTint: '#FFC078',
    textColor: '#F7EBDC',
    mutedTextColor: '#C9B29B',
    screenColor: '#1D1510',
    surfaceColor: '#2A1F18',
    borderColor: '#413126',
    accentColor: '#E8A962',
    accentTextColor: '#2A1808',
  },
  'dark-academia': {
    name: 'Dark Academia',
    scheme: 'dark',
    backgroundColor: '#17241F',
    boardColor: '#4C281C',
    lightTint: '#FFB65C',
    textColor: '#F1E8D2',
    mutedTextColor: '#B4B39B',
    screenColor: '#101814',
    surfaceColor: '#1A2620',
    borderColor: '#2D3B33',
    accentColor: '#D2AE62',
    accentTextColor: '#1D1706',
  },
  'y2k-pink': {
    name: 'Y2K Pink',
    scheme: 'light',
    backgroundColor: '#FFC4E4',
    boardColor: '#F874BD',
    lightTint: '#E9DDFF',
    textColor: '#4A0F3A',
    mutedTextColor: '#7A2F65',
    screenColor: '#FFEFF8',
    surfaceColor: '#FFFBFE',
    borderColor: '#F7D0E8',
    accentColor: '#C4137C',
    accentTextColor: '#FFFFFF',
  },
  'candy-shop': {
    name: 'Candy Shop',
    scheme: 'light',
    backgroundColor: '#D5F1E7',
    boardColor: '#F9A9BA',
    lightTint: '#FFF3D9',
    textColor: '#44222E',
    mutedTextColor: '#6F4D58',
    screenColor: '#F0FAF5',
    surfaceColor: '#FFFFFF',
    borderColor: '#CFE8DD',
    accentColor: '#C92F55',
    accentTextColor: '#FFFFFF',
  },
  midnight: {
    name: 'Midnight',
    scheme: 'dark',
    backgroundColor: '#151C3B',
    boardColor: '#454A6C',
    lightTint: '#BFD0FF',
    textColor: '#EEF1FF',
    mutedTextColor: '#A9B2D9',
    screenColor: '#0E1228',
    surfaceColor: '#181E3C',
    borderColor: '#2A3259',
    accentColor: '#A9B8FF',
    accentTextColor: '#11163A',
  },
  seaside: {
    name: 'Seaside',
    scheme: 'light',
    backgroundColor: '#C9DFE8',
    boardColor: '#CBC3B5',
    lightTint: '#FFFDF0',
    textColor: '#14303F',
    mutedTextColor: '#3E5C6B',
    screenColor: '#EDF5F8',
    surfaceColor: '#FFFFFF',
    borderColor: '#D0E1E8',
    accentColor: '#1D6387',
    accentTextColor: '#FFFFFF',
  },
  terracotta: {
    name: 'Terracotta',
    scheme: 'light',
    backgroundColor: '#E5AC88',
    boardColor: '#905630',
    lightTint: '#FFDFAE',
    textColor: '#3A1A0E',
    mutedTextColor: '#613320',
    screenColor: '#FBEEE3',
    surfaceColor: '#FFFAF5',
    borderColor: '#EFD6C3',
    accentColor: '#A63F1E',
    accentTextColor: '#FFFFFF',
  },
};
