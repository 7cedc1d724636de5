import { ROW_HEIGHT } from './row-layout';

/** In pixels, like the other lengths in this file. A scale is in pixels per point. */
export const EXPORT_SIZE = { width: 1080, height: 1920 } as const;

/** Story apps draw their controls over this much of the top and of the bottom. */
const VERTICAL_MARGIN = 200;
const HORIZONTAL_MARGIN = 32;
const CONTENT_HEIGHT = EXPORT_SIZE.height - 2 * VERTICAL_MARGIN;
const MAX_CONTENT_WIDTH = EXPORT_SIZE.width - 2 * HORIZONTAL_MARGIN;
const MIN_CONTENT_WIDTH = 860;
/** The ornaments have 6 pixels per point, so they stay sharp at this scale. */
const MAX_SCALE = 5;

/** Five rows fill the height at just over half size, where the smallest titles are 11 pixels. */
export const MAX_ROWS_PER_PAGE = 5;

function getScaleForHeight(rowCount: number): number {
  return Math.min(MAX_SCALE, CONTENT_HEIGHT / (rowCount * ROW_HEIGHT));
}

/** The widest shelf, in points, that fits the image at the smallest scale. */
export const MAX_SHELF_WIDTH = Math.floor(MAX_CONTENT_WIDTH / getScaleForHeight(MAX_ROWS_PER_PAGE));

/** Returns the narrowest shelf, in points, with which `rowCount` rows still span the image. */
export function getMinShelfWidth(rowCount: number): number {
  return Math.ceil(MIN_CONTENT_WIDTH / getScaleForHeight(rowCount));
}

/** Returns the largest scale at which `rowCount` rows of `shelfWidth` points fit the margins. */
export function getExportScale(shelfWidth: number, rowCount: number): number {
  return Math.min(MAX_CONTENT_WIDTH / shelfWidth, getScaleForHeight(rowCount));
}
