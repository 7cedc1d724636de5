import { expect, test, type Page } from '@playwright/test';
import { DAY_MS } from '../support/durations';
import {
  advanceClock,
  dragBook,
  fillField,
  getButton,
  getSpine,
  getSpines,
  openApp,
  openMenuItem,
  readStoredRecords,
  tapButton,
} from './support/app';
import { getCenter } from './support/touch';

async function saveTwentySixthBook(page: Page) {
  await openApp(page, 'scenario=free-full');
  await tapButton(page, 'Add');
  await fillField(page, 'Title', 'Beloved');
  await fillField(page, 'Pages', '320');
  await tapButton(page, 'Save');
}

test('acceptance 2: the 26th book opens the Paywall and is not saved', async ({ page }) => {
  await saveTwentySixthBook(page);

  await expect(page.getByRole('heading', { name: 'Room for every book' })).toBeVisible();
  expect(await readStoredRecords(page, 'books')).toHaveLength(25);
});

test('the draft of the 26th book can be saved after a purchase', async ({ page }) => {
  await saveTwentySixthBook(page);

  await tapButton(page, 'Buy yearly · £17.99');
  await tapButton(page, 'Save');

  await expect(getSpine(page, 'Beloved')).toBeVisible();
});

test('acceptance 5: Dark Walnut changes the background and wood, and moves no book', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');
  const expectedBooks = await readStoredRecords(page, 'books');

  await tapButton(page, 'Themes');
  await page.getByRole('radio', { name: 'Dark Walnut' }).tap();
  await tapButton(page, 'Back');

  await expect(page.locator('img[src*="dark-walnut"][src*="background"]').first()).toBeAttached();
  await expect(page.locator('img[src*="dark-walnut"][src*="shelf"]').first()).toBeAttached();
  await expect(page.locator('img[src*="light-walnut"]')).toHaveCount(0);
  expect(await readStoredRecords(page, 'books')).toEqual(expectedBooks);
});

test('acceptance 6: Candy Shop on the free tier opens the Paywall and is not applied', async ({
  page,
}) => {
  await openApp(page, 'scenario=free-full');
  await tapButton(page, 'Themes');

  await page.getByRole('radio', { name: 'Candy Shop' }).tap();

  await expect(page.getByRole('heading', { name: 'Unlock every theme' })).toBeVisible();
  expect(await readStoredRecords(page, 'settings')).toMatchObject([{ themeId: 'light-walnut' }]);
});

test('acceptance 11: Restore Purchases after a reinstall unlocks the paid features', async ({
  page,
}) => {
  // Launched online, the entitlement check would restore the purchase by itself.
  await openApp(page, 'scenario=fresh&tier=plus&store=offline');
  await openMenuItem(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Spinery Free' })).toBeVisible();
  await page.evaluate(() => (window.previewServices.purchases.isOffline = false));

  await tapButton(page, 'Restore Purchases');
  await tapButton(page, 'Back');
  await openMenuItem(page, 'Stats');

  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('acceptance 12: offline, the Paywall says so and the shelf still works', async ({ page }) => {
  await openApp(page, 'scenario=free-full&store=offline');

  await openMenuItem(page, 'Upgrade');
  await expect(page.getByRole('alert')).toHaveText('Store unavailable, try again');
  await tapButton(page, 'Close');
  const firstSpineCenter = await getCenter(getSpines(page).first());
  await dragBook(page, 'Dracula', { x: 18, y: firstSpineCenter.y });

  await expect(getSpine(page, 'Dracula')).toHaveAccessibleName(/, 1 of 25 on /);
});

test('a restart after 8 days offline asks to confirm the purchase', async ({ page }) => {
  await openApp(page, 'scenario=sample&store=offline');
  await advanceClock(page, 8 * DAY_MS);

  await page.reload();

  await expect(page.getByRole('status')).toHaveText('Connect to confirm your purchase');
});

test('the three prices and Buy fit a 320 by 568 window without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, 'scenario=fresh');

  await openMenuItem(page, 'Upgrade');

  for (const price of ['£2.99', '£17.99', '£39.99']) {
    await expect(page.getByRole('radio', { name: price })).toBeInViewport({ ratio: 1 });
  }
  await expect(getButton(page, /^Buy/)).toBeInViewport({ ratio: 1 });
});
