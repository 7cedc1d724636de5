import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger down at `start`, using the browser's real touch input. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  let position = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });

  return {
    async moveTo(end: Point, stepCount = 12) {
      const origin = position;
      for (let step = 1; step <= stepCount; step++) {
        const fraction = step / stepCount;
        position = {
          x: origin.x + (end.x - origin.x) * fraction,
          y: origin.y + (end.y - origin.y) * fraction,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [position],
        });
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}
