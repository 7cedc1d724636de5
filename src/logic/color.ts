export type RgbColor = readonly [red: number, green: number, blue: number];

/** Parses `#RRGGBB` into channels from 0 to 255. */
export function parseHexColor(hexColor: string): RgbColor {
  const value = Number.parseInt(hexColor.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function formatChannel(channel: number): string {
  return Math.round(channel).toString(16).padStart(2, '0').toUpperCase();
}

/** Returns `#RRGGBB` for 3 or 6 hex digits with an optional `#`, and null for other input. */
export function normalizeHexColor(input: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(input.trim())?.[1]?.toUpperCase();
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Returns `hexColor` as `#RRGGBBAA`; `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `${hexColor}${formatChannel(opacity * 255)}`;
}

/** Interpolates from `baseColor` (`ratio` 0) to `otherColor` (`ratio` 1). */
export function mixColors(baseColor: string, otherColor: string, ratio: number): string {
  const base = parseHexColor(baseColor);
  const other = parseHexColor(otherColor);
  const channels = ([0, 1, 2] as const).map(
    (index) => base[index] + (other[index] - base[index]) * ratio,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns the WCAG relative luminance, from 0 to 1. */
export function getLuminance(hexColor: string): number {
  const [red, green, blue] = parseHexColor(hexColor);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const first = getLuminance(firstColor);
  const second = getLuminance(secondColor);
  return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}
