import { getLuminance, parseHexColor, type RgbColor } from '@/logic/color';
import type { SortKey } from './sort-by-key';

/** In shelf order. The directions make neighbouring families meet at a similar lightness. */
const COLOR_FAMILIES = {
  red: { rank: 0, isDarkFirst: true },
  orange: { rank: 1, isDarkFirst: true },
  green: { rank: 2, isDarkFirst: false },
  teal: { rank: 3, isDarkFirst: true },
  blue: { rank: 4, isDarkFirst: false },
  purple: { rank: 5, isDarkFirst: true },
  pink: { rank: 6, isDarkFirst: true },
  neutral: { rank: 7, isDarkFirst: false },
};

/** Chroma is the difference between the largest and the smallest channel, from 0 to 255. */
const MAX_GRAY_CHROMA = 30;
/** An orange or yellow hue up to this chroma looks cream, beige or brown. */
const MAX_BROWN_CHROMA = 75;
/** A red hue from this luminance looks pink. */
const MIN_PINK_LUMINANCE = 0.4;

/** Returns the HSL hue, from 0 to 360 degrees. `chroma` must be above 0. */
function getHue([red, green, blue]: RgbColor, chroma: number): number {
  if (red >= green && red >= blue) return (360 + (60 * (green - blue)) / chroma) % 360;
  if (green >= blue) return 120 + (60 * (blue - red)) / chroma;
  return 240 + (60 * (red - green)) / chroma;
}

function getFamilyName(color: RgbColor, luminance: number): keyof typeof COLOR_FAMILIES {
  const chroma = Math.max(...color) - Math.min(...color);
  if (chroma <= MAX_GRAY_CHROMA) return 'neutral';
  const hue = getHue(color, chroma);
  if (hue < 15 || hue >= 345) return luminance >= MIN_PINK_LUMINANCE ? 'pink' : 'red';
  if (hue < 63) return chroma <= MAX_BROWN_CHROMA ? 'neutral' : 'orange';
  if (hue < 165) return 'green';
  if (hue < 195) return 'teal';
  if (hue < 250) return 'blue';
  return hue < 315 ? 'purple' : 'pink';
}

/**
 * Orders colours as a rainbow, followed by the neutrals from white to black. Sorting by hue alone
 * would alternate pale and dark spines, so each family of hues is ordered by luminance.
 */
export function getColorKey(hexColor: string): SortKey {
  const luminance = getLuminance(hexColor);
  const { rank, isDarkFirst } = COLOR_FAMILIES[getFamilyName(parseHexColor(hexColor), luminance)];
  return [rank, isDarkFirst ? luminance : -luminance];
}
