import { expect, test } from '@playwright/test';
import {
  dragBook,
  fillField,
  getSpine,
  getSpines,
  liftBook,
  openApp,
  openBook,
  readStoredRecords,
  tapButton,
} from './support/app';
import { getCenter, startTouch } from './support/touch';

async function addBook(page, title) {
  await tapButton(page, 'Add');
  await fillField(page, 'Title', title);
  await fillField(page, 'Pages', '320');
  await tapButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

function getScrollOffset(page) {
  return page.getByTestId('bookcase').evaluate((element) => element.scrollTop);
}

test('acceptance 1: the first book replaces the empty state with a spine of thickness 3', async ({
  page,
}) => {
  await openApp(page, 'scenario=fresh');
  await page.getByText('Add your first book').waitFor();

  await addBook(page, 'Moon Harbor');

  expect((await getSpine(page, 'Moon Harbor').boundingBox())?.width).toBe(20);
  await expect(page.getByText('Add your first book')).toHaveCount(0);
});

test('acceptance 3: C dropped before A stays first after a restart', async ({ page }) => {
  await openApp(page, 'scenario=fresh');
  for (const title of ['A', 'B', 'C']) await addBook(page, title);

  await dragBook(page, 'C', await getCenter(getSpine(page, 'A')));
  await page.reload();

  await expect(getSpines(page)).toHaveText(['C', 'A', 'B']);
});

test('acceptance 4: a book dragged to another shelf leaves both shelves contiguous', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');

  await dragBook(page, 'Persuasion', await getCenter(getSpine(page, 'Villette')));

  const books = await readStoredRecords(page, 'books');
  const getPositions = (shelfId) =>
    books
      .filter((book) => book.shelfId === shelfId)
      .map((book) => book.position)
      .sort((first, second) => first - second);
  expect(books.find((book) => book.title === 'Persuasion').shelfId).toBe('shelf-2');
  expect(getPositions('shelf-1')).toEqual([...Array(20).keys()]);
  expect(getPositions('shelf-2')).toEqual([...Array(9).keys()]);
});

test('a neighbour wraps to the next row to make room', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  const secondRow = await getCenter(getSpine(page, 'Anna Karenina'));

  const finger = await liftBook(page, 'The Odyssey');
  await finger.moveTo(await getCenter(getSpine(page, 'Jane Eyre')));

  await expect
    .poll(async () => (await getCenter(getSpine(page, 'Little Women'))).y)
    .toBe(secondRow.y);
});

test('a swipe that starts on a spine scrolls', async ({ page }) => {
  await openApp(page, 'scenario=large&books=320');

  const finger = await startTouch(page, { x: 200, y: 600 });
  await finger.moveTo({ x: 200, y: 300 }, 5);
  await finger.release();

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(150);
});

test('a tap opens the book', async ({ page }) => {
  await openApp(page, 'scenario=sample');

  await openBook(page, 'The Time Machine');

  await expect(page.getByText('H. G. Wells · 118 pages')).toBeVisible();
});

test('a book held at the bottom edge scrolls to rows that were not mounted', async ({ page }) => {
  await openApp(page, 'scenario=large&books=320');
  const finger = await startTouch(page, await getCenter(getSpines(page).first()));
  await page.getByTestId('lifted-spine').waitFor();

  await finger.moveTo({ x: 200, y: 840 });
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(1500);
  await finger.moveTo({ x: 200, y: 450 });
  await finger.release();

  await expect
    .poll(async () => (await readStoredRecords(page, 'books'))[0].position)
    .toBeGreaterThan(130);
});

test('a new book is scrolled into view', async ({ page }) => {
  await openApp(page, 'scenario=large&books=320');

  await addBook(page, 'Moon Harbor');

  await expect(getSpine(page, 'Moon Harbor')).toBeInViewport({ ratio: 1 });
});

test('the middle of 5,000 books mounts fewer than 250 spines', async ({ page }) => {
  await openApp(page, 'scenario=large');

  await page.getByTestId('bookcase').evaluate((element) => (element.scrollTop = 30_000));

  await expect(page.getByLabel(', 1 of 5,000 on ')).toHaveCount(0);
  await expect.poll(() => getSpines(page).count()).toBeGreaterThan(90);
  expect(await getSpines(page).count()).toBeLessThan(250);
});
