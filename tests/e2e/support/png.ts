import { PNG } from 'pngjs';

type Color = readonly number[];

export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function decodePng(dataUri: string) {
  return PNG.sync.read(Buffer.from(dataUri.replace('data:image/png;base64,', ''), 'base64'));
}

/** Returns the [red, green, blue] of each pixel in `region`, row by row. */
export function getPixels(image: PNG, { left, top, width, height }: Region): Color[] {
  return Array.from({ length: width * height }, (_, index) => {
    const offset = 4 * ((top + Math.floor(index / width)) * image.width + left + (index % width));
    return [...image.data.subarray(offset, offset + 3)];
  });
}

/** Returns the largest difference in one channel. */
export function getColorDistance(first: Color, second: Color) {
  return Math.max(...first.map((value, channel) => Math.abs(value - second[channel])));
}

export function getMeanColor(pixels: Color[]): Color {
  return [0, 1, 2].map(
    (channel) => pixels.reduce((sum, pixel) => sum + pixel[channel], 0) / pixels.length,
  );
}

export function isOpaque(image: PNG) {
  return image.data.every((value: number, offset: number) => offset % 4 !== 3 || value === 255);
}
