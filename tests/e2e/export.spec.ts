import { expect, test, type Page } from '@playwright/test';
import type { PNG } from 'pngjs';
import { openApp, tapButton } from './support/app';
import { decodePng, getColorDistance, getMeanColor, getPixels, isOpaque } from './support/png';
import { startTouch } from './support/touch';

const FIVE_BOOKS_QUERY = 'scenario=large&books=5&theme=dark-walnut';
/** The colours of those books from left to right: Forest, Cobalt, Butter, Teal and Coral. */
const SPINE_COLORS = [
  [0x27, 0x50, 0x3c],
  [0x2f, 0x5a, 0xa8],
  [0xf0, 0xd6, 0x8a],
  [0x1f, 0x6b, 0x6b],
  [0xe4, 0x73, 0x5b],
];
const DARK_WALNUT_WALL = [0x30, 0x20, 0x15];

const TOP_MARGIN = { left: 0, top: 0, width: 1080, height: 200 };
const BOTTOM_MARGIN = { ...TOP_MARGIN, top: 1720 };
/** Crosses the five spines and ends before the ornament. */
const SPINE_SCANLINE = { left: 0, top: 960, width: 600, height: 1 };

async function shareImage(page: Page, query: string) {
  await openApp(page, query);
  await tapButton(page, 'Export');
  await tapButton(page, 'Share');
  const uri = await page.waitForFunction(() => window.previewServices.share.sharedUris[0]);
  return decodePng(await uri.jsonValue());
}

/** Returns the indexes in `SPINE_COLORS` in the order that the scanline meets them. */
function findSpineIndexes(image: PNG) {
  const indexes = getPixels(image, SPINE_SCANLINE).map((pixel) =>
    SPINE_COLORS.findIndex((color) => getColorDistance(pixel, color) <= 4),
  );
  return [...new Set(indexes.filter((index) => index !== -1))];
}

function getMarginPixels(image: PNG) {
  return [TOP_MARGIN, BOTTOM_MARGIN].flatMap((region) => getPixels(image, region));
}

function countNonWallPixels(pixels: (readonly number[])[]) {
  return pixels.filter((pixel) => getColorDistance(pixel, DARK_WALNUT_WALL) > 48).length;
}

test('acceptance 10: Share passes a 1080×1920 PNG with the theme, the spines and no interface', async ({
  page,
}) => {
  const image = await shareImage(page, FIVE_BOOKS_QUERY);

  const marginPixels = getMarginPixels(image);
  expect([image.width, image.height]).toEqual([1080, 1920]);
  expect(getColorDistance(getMeanColor(marginPixels), DARK_WALNUT_WALL)).toBeLessThan(8);
  expect(findSpineIndexes(image)).toEqual([0, 1, 2, 3, 4]);
  expect(countNonWallPixels(marginPixels)).toBe(0);
});

for (const deviceScaleFactor of [2, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('the PNG is 1080×1920 and opaque to its edges', async ({ page }) => {
      const image = await shareImage(page, FIVE_BOOKS_QUERY);

      expect([image.width, image.height]).toEqual([1080, 1920]);
      expect(isOpaque(image)).toBe(true);
    });
  });
}

test('a full page has no book in its top and bottom 200 pixels', async ({ page }) => {
  const image = await shareImage(page, 'scenario=large&books=130&theme=dark-walnut');

  expect(countNonWallPixels(getMarginPixels(image))).toBe(0);
});

test('Share works while photo access is denied', async ({ page }) => {
  const image = await shareImage(page, `${FIVE_BOOKS_QUERY}&photos=denied`);

  expect(findSpineIndexes(image)).toEqual([0, 1, 2, 3, 4]);
});

test('a swipe on the preview shows the next page', async ({ page }) => {
  await openApp(page, 'scenario=large&books=600');
  await tapButton(page, 'Export');
  const preview = page.getByRole('img', { name: /^Preview of/ });
  await preview.waitFor();

  const finger = await startTouch(page, { x: 340, y: 400 });
  await finger.moveTo({ x: 60, y: 400 });
  await finger.release();

  await expect(page.getByText('Page 2 of 5')).toBeVisible();
  await expect(preview).toBeInViewport({ ratio: 1 });
});

test('saving all pages adds a different PNG for each', async ({ page }) => {
  await openApp(page, 'scenario=large&books=150');
  await tapButton(page, 'Export');

  await tapButton(page, 'Save images');
  await tapButton(page, /^All 2 images/);
  await page.getByText('Saved 2 images to your photos').waitFor();

  expect(
    await page.evaluate(() => new Set(window.previewServices.photoLibrary.savedUris).size),
  ).toBe(2);
});
