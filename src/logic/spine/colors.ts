import { getContrastRatio, getLuminance, parseHexColor } from '@/logic/color';
import { selectBySeed } from '@/logic/hash';
import { SPINE_PALETTE } from './palette';

export const SPINE_INK = { light: '#FBF5E6', dark: '#211A14', foil: '#EBCB84' } as const;
export const SPINE_LABEL_COLOR = '#F6EFDF';

const MAX_FOIL_LUMINANCE = 0.07;
const RECENT_COLOR_COUNT = 4;
const MIN_NEIGHBOR_DISTANCE = 90;

/** Returns the colour of the lettering on a spine of `spineColor`. */
export function getInkColor(spineColor: string): string {
  if (getLuminance(spineColor) <= MAX_FOIL_LUMINANCE) return SPINE_INK.foil;
  const isLightInkClearer =
    getContrastRatio(spineColor, SPINE_INK.light) >= getContrastRatio(spineColor, SPINE_INK.dark);
  return isLightInkClearer ? SPINE_INK.light : SPINE_INK.dark;
}

function getRgbDistance(firstColor: string, secondColor: string): number {
  const first = parseHexColor(firstColor);
  const second = parseHexColor(secondColor);
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

const SWATCH_COLORS: readonly string[] = SPINE_PALETTE.map(({ color }) => color);

/** An import asks about the same few neighbours thousands of times. */
const contrastingColorCache = new Map<string, readonly string[]>();

function getContrastingColors(neighborColor: string): readonly string[] {
  const colors =
    contrastingColorCache.get(neighborColor) ??
    SWATCH_COLORS.filter((color) => getRgbDistance(color, neighborColor) >= MIN_NEIGHBOR_DISTANCE);
  contrastingColorCache.set(neighborColor, colors);
  return colors;
}

/** Selects a swatch that is not among the last of `previousColors` and contrasts with the very last. */
export function suggestSpineColor(previousColors: readonly string[], seed: string): string {
  const recentColors = previousColors.slice(-RECENT_COLOR_COUNT);
  const neighborColor = recentColors.at(-1);
  const colors = neighborColor === undefined ? SWATCH_COLORS : getContrastingColors(neighborColor);
  const candidates = colors.filter((color) => !recentColors.includes(color));
  return selectBySeed(candidates, seed);
}
