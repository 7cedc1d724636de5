import { expect, test, type Page } from '@playwright/test';
import { chooseOption, getSpine, openApp, openMenuItem, tapButton } from './support/app';
import { getCenter, startTouch } from './support/touch';

async function openAllBooks(page: Page, scenario: string) {
  await openApp(page, `scenario=${scenario}`);
  await openMenuItem(page, 'All books');
}

function getRows(page: Page) {
  return page.getByRole('button', { name: /, (unread|finished|\d+% read)$/ });
}

function getRow(page: Page, title: string) {
  return getRows(page).filter({ hasText: title });
}

async function scrollList(page: Page, distance: number) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

test('the filter is kept after a visit to Book Detail', async ({ page }) => {
  await openAllBooks(page, 'sample');
  await page.getByRole('searchbox').fill('antonia');

  await getRow(page, 'My Ántonia').tap();
  await page.getByRole('heading', { name: 'My Ántonia' }).waitFor();
  await tapButton(page, 'Back');

  await expect(getRows(page)).toHaveCount(1);
});

test('a changed filter scrolls the list to its first row', async ({ page }) => {
  await openAllBooks(page, 'sample');
  await scrollList(page, 1200);
  await expect(getRow(page, 'Anna Karenina')).not.toBeInViewport();

  await page.getByRole('radio', { name: 'Unread' }).tap();

  await expect(getRow(page, 'Anna Karenina')).toBeInViewport();
});

test('"Show on shelf" scrolls the shelf to the spine', async ({ page }) => {
  await openAllBooks(page, 'sample');

  await tapButton(page, 'Show Bleak House on shelf');

  await expect(getSpine(page, 'Bleak House')).toBeInViewport({ ratio: 1 });
});

test('books selected with a long press and a tap move to another shelf', async ({ page }) => {
  await openAllBooks(page, 'sample');
  const finger = await startTouch(page, await getCenter(getRow(page, 'Anna Karenina')));
  await page.getByRole('heading', { name: '1 selected' }).waitFor();
  await finger.release();
  await page.getByRole('checkbox', { name: /^Cranford/ }).tap();

  await tapButton(page, 'Move');
  await chooseOption(page, 'Book club');

  await expect(getRow(page, 'Anna Karenina')).toContainText('Book club');
  await expect(getRow(page, 'Cranford')).toContainText('Book club');
});

test('every filtered book can be deleted at once', async ({ page }) => {
  await openAllBooks(page, 'sample');
  await page.getByRole('radio', { name: 'Finished' }).tap();
  await tapButton(page, 'Select books');
  await tapButton(page, 'Select all');

  await tapButton(page, 'Delete');
  await chooseOption(page, 'Delete books');

  await expect(page.getByText('Deleted 3 books')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No finished books yet' })).toBeVisible();
});

test('a list of 5,000 books mounts only the rows near the viewport', async ({ page }) => {
  await openAllBooks(page, 'large');
  await getRows(page).first().waitFor();

  await scrollList(page, 1_000_000);

  await expect(getRow(page, 'The Winter Year').first()).toBeVisible();
  expect(await getRows(page).count()).toBeLessThan(40);
});
