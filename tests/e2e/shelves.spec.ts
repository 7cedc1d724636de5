import { expect, test, type Page } from '@playwright/test';
import {
  chooseOption,
  fillField,
  getButton,
  getSpine,
  openApp,
  openMenuItem,
  readStoredRecords,
  tapButton,
  updateStoredRecords,
} from './support/app';
import { getShelfCard, touchShelfHandle } from './support/shelves';
import { getCenter, startTouch } from './support/touch';

const CARD_WIDTH = 358;

async function openShelves(page: Page, scenario: string) {
  await openApp(page, `scenario=${scenario}`);
  await openMenuItem(page, 'Shelves');
}

/** Opens the three sample shelves, followed by "Shelf 4" to "Shelf 20". */
async function openTwentyShelves(page: Page) {
  await openApp(page, 'scenario=sample');
  await updateStoredRecords(page, 'shelves', (shelves) =>
    Array.from({ length: 20 }, (_, order) => {
      const name = `Shelf ${order + 1}`;
      return shelves[order] ?? { id: name, name, order, createdAt: 0 };
    }),
  );
  await openMenuItem(page, 'Shelves');
}

async function readShelfNames(page: Page) {
  return (await readStoredRecords(page, 'shelves')).map((shelf) => shelf.name);
}

test('a free reader buys Plus from Shelves and adds a shelf', async ({ page }) => {
  await openShelves(page, 'free-full');

  await tapButton(page, 'Add shelf');
  await tapButton(page, /^Buy /);
  await fillField(page, 'Name', 'Poetry');
  await page.keyboard.press('Enter');

  await expect(getShelfCard(page, 'Poetry')).toHaveAccessibleName('Poetry, 0 books, shelf 2 of 2');
});

test('a shelf dragged by its handle keeps its position after a restart', async ({ page }) => {
  await openShelves(page, 'lapsed');

  const finger = await touchShelfHandle(page, 'Book club');
  await finger.moveTo({ x: 40, y: 90 });
  await finger.release();
  await expect(getShelfCard(page, 'Book club')).toHaveAccessibleName(/shelf 1 of 3$/);
  await page.reload();

  await expect(page.getByRole('button', { name: /^Options for / }).first()).toHaveAccessibleName(
    'Options for Book club',
  );
});

test('the other cards move aside before the drop', async ({ page }) => {
  await openShelves(page, 'sample');
  const firstSlotCenter = await getCenter(getShelfCard(page, 'Favourites'));

  const finger = await touchShelfHandle(page, 'Favourites');
  await finger.moveTo({ x: 40, y: 230 });

  await expect.poll(() => getCenter(getShelfCard(page, 'Up next'))).toEqual(firstSlotCenter);
});

test('a long press anywhere on a card drags it', async ({ page }) => {
  await openShelves(page, 'sample');
  const card = getShelfCard(page, 'Favourites');
  const destination = await getCenter(getShelfCard(page, 'Up next'));

  const finger = await startTouch(page, await getCenter(card));
  await expect.poll(async () => (await card.boundingBox()).width).toBeGreaterThan(CARD_WIDTH + 5);
  await finger.moveTo(destination);
  await finger.release();

  await expect.poll(() => readShelfNames(page)).toEqual(['Up next', 'Favourites', 'Book club']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a card held at the bottom edge scrolls the list to its end', async ({ page }) => {
  await openTwentyShelves(page);

  const finger = await touchShelfHandle(page, 'Favourites');
  await finger.moveTo({ x: 40, y: 835 });
  await expect(getShelfCard(page, 'Shelf 20')).toBeInViewport({ ratio: 1 });
  await finger.release();

  await expect(getShelfCard(page, 'Favourites')).toHaveAccessibleName(/shelf 20 of 20$/);
});

test('a swipe on a card scrolls the list', async ({ page }) => {
  await openTwentyShelves(page);

  const finger = await startTouch(page, { x: 200, y: 700 });
  await finger.moveTo({ x: 200, y: 200 });
  await finger.release();

  await expect(getShelfCard(page, 'Favourites')).not.toBeInViewport();
});

test('a shelf added to a long list is scrolled into view', async ({ page }) => {
  await openTwentyShelves(page);

  await tapButton(page, 'Add shelf');
  await fillField(page, 'Name', 'Poetry');
  await tapButton(page, 'Save');

  await expect(getShelfCard(page, 'Poetry')).toBeInViewport({ ratio: 1 });
});

test('a shelf deleted from its header leaves its books on the chosen shelf', async ({ page }) => {
  await openApp(page, 'scenario=lapsed');

  await tapButton(page, 'Options for Up next');
  await chooseOption(page, 'Delete shelf');
  await chooseOption(page, 'Favourites');
  await chooseOption(page, 'Delete shelf');

  await expect(getButton(page, 'Options for Up next')).toHaveCount(0);
  await expect(getSpine(page, 'Don Quixote')).toHaveAccessibleName(/22 of 29 on Favourites$/);
});

test('Undo returns a sorted spine to where it stood', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  const spine = getSpine(page, 'Emma');
  const initialCenter = await getCenter(spine);
  await tapButton(page, 'Options for Favourites');
  await chooseOption(page, 'Sort books');
  await chooseOption(page, 'Author');
  await expect(spine).toHaveAccessibleName('Emma, by Jane Austen, 2 of 21 on Favourites');

  await tapButton(page, 'Undo');

  await expect(spine).toHaveAccessibleName('Emma, by Jane Austen, 10 of 21 on Favourites');
  await expect.poll(() => getCenter(spine)).toEqual(initialCenter);
});
