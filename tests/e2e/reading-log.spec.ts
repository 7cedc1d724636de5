import { expect, test, type Page } from '@playwright/test';
import {
  fillField,
  getButton,
  getSpine,
  openApp,
  openBook,
  openMenuItem,
  readStoredRecords,
  tapButton,
} from './support/app';
import { advanceMinutes, killAndRelaunch, runSession } from './support/sessions';
import { startTouch } from './support/touch';

async function saveSheet(page: Page) {
  await tapButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

function getChart(page: Page) {
  return page.getByRole('slider', { name: 'Minutes per day' });
}

async function getBarCenter(page: Page, daysAgo: number) {
  const plot = await getChart(page).locator('svg').boundingBox();
  return { x: plot.x + (plot.width * (29.5 - daysAgo)) / 30, y: plot.y + plot.height / 2 };
}

test('acceptance 7: five minutes with one paused are saved as 4 minutes and 30 pages', async ({
  page,
}) => {
  await openApp(page, 'scenario=fresh&tier=plus');
  await tapButton(page, 'Add book');
  await fillField(page, 'Title', 'Moon Harbor');
  await fillField(page, 'Pages', '300');
  await saveSheet(page);
  await openBook(page, 'Moon Harbor');
  await tapButton(page, 'Update page');
  await fillField(page, 'Current page', '40');
  await saveSheet(page);

  await runSession(page, 2);
  await tapButton(page, 'Pause');
  await getButton(page, 'Resume').waitFor();
  await advanceMinutes(page, 1);
  await tapButton(page, 'Resume');
  await getButton(page, 'Pause').waitFor();
  await advanceMinutes(page, 2);
  await tapButton(page, 'End');
  await fillField(page, 'End page', '70');
  await tapButton(page, 'Save session');
  await expect(page.getByText('Page 70 of 300', { exact: true })).toBeVisible();
  await tapButton(page, 'Back');
  await openMenuItem(page, 'Stats');

  await expect(page.getByRole('group', { name: 'All time: 4 minutes, 30 pages' })).toBeVisible();
  const [session] = await readStoredRecords(page, 'sessions');
  expect(session.activeSeconds).toBeGreaterThanOrEqual(240);
  expect(await readStoredRecords(page, 'books')).toMatchObject([{ currentPage: 70 }]);
});

test('a killed session reopens paused, and Add restores the time since the kill', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');
  await openBook(page, 'Jane Eyre');
  await runSession(page, 10);

  await killAndRelaunch(page, 35);
  await expect(page.getByText('Spinery was closed for 35 min. Were you reading?')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Add' }).tap();

  await expect(page.getByRole('timer')).toHaveText(/^45:\d\d$/);
  await expect(getButton(page, 'Resume')).toBeVisible();
});

test('a tap on the chart selects the day under the finger', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await openMenuItem(page, 'Stats');

  const { x, y } = await getBarCenter(page, 4);
  await page.touchscreen.tap(x, y);

  await expect(getChart(page)).toHaveAttribute('aria-valuetext', /, 52 minutes, 38 pages$/);
});

test('a drag across the chart moves the selection', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await openMenuItem(page, 'Stats');

  const finger = await startTouch(page, await getBarCenter(page, 1));
  await finger.moveTo(await getBarCenter(page, 20));

  await expect(getChart(page)).toHaveAttribute('aria-valuetext', /, 58 minutes, 43 pages$/);
});

test('Stats totals a log of 20,000 sessions', async ({ page }) => {
  await openApp(page, 'scenario=large');

  await openMenuItem(page, 'Stats');

  await expect(
    page.getByRole('group', { name: 'All time: 200,000 minutes, 200,000 pages' }),
  ).toBeVisible();
});

test('a launch from the widget opens Book Detail with the shelf behind it', async ({ page }) => {
  await openApp(page, `scenario=sample&link=${encodeURIComponent('spinery://book/Jane%20Eyre')}`);
  await expect(page.getByRole('heading', { name: 'Jane Eyre' })).toBeVisible();

  await tapButton(page, 'Back');

  await expect(getSpine(page, 'Jane Eyre')).toBeVisible();
});
