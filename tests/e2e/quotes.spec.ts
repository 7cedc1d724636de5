import { expect, test } from '@playwright/test';
import {
  fillField,
  getButton,
  openApp,
  openMenuItem,
  readStoredRecords,
  tapButton,
} from './support/app';
import { openQuoteCapture, tapSentence } from './support/quotes';

test('acceptance 8: a sentence recognised in a photo appears in Book Detail and in Quotes', async ({
  page,
}) => {
  const expectedText =
    'I am no bird; and no net ensnares me; I am a free human being with an independent will, which I now exert to leave you.';
  await openApp(page, 'scenario=sample');
  await openQuoteCapture(page, 'Jane Eyre');

  await tapButton(page, 'Take photo');
  await tapSentence(page, 'no net ensnares me');
  await fillField(page, 'Page (optional)', '293');
  await tapButton(page, 'Save to Jane Eyre');

  await expect(page.getByRole('heading', { name: 'Quotes · 2' })).toBeVisible();
  await expect(getButton(page, expectedText)).toBeVisible();
  await page.reload();
  await openMenuItem(page, 'Quotes');
  await expect(getButton(page, expectedText)).toBeVisible();
});

test('acceptance 9: a denied camera shows the explanation, Open Settings and Type instead', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample&camera=denied');

  await openQuoteCapture(page, 'Jane Eyre');

  await expect(page.getByText('Spinery uses the camera to read a sentence')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getButton(page, 'Type instead')).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});

test('a list of 5,000 quotes mounts only the cards near the viewport', async ({ page }) => {
  await openApp(page, 'scenario=large');

  await openMenuItem(page, 'Quotes');

  const menuButtons = page.getByRole('button', { name: 'Quote options' });
  await expect(menuButtons.first()).toBeVisible();
  expect(await menuButtons.count()).toBeLessThan(30);
});

test('a search in a scrolled list shows the first result', async ({ page }) => {
  await openApp(page, 'scenario=large&books=1000');
  await openMenuItem(page, 'Quotes');
  const quotes = await readStoredRecords(page, 'quotes');
  const newestMatch = quotes.findLast((quote) => quote.text.includes('Salt'));
  await page.getByRole('button', { name: 'Quote options' }).first().hover();
  await page.mouse.wheel(0, 40_000);
  await expect(getButton(page, quotes.at(-1).text)).not.toBeInViewport();

  await page.getByRole('searchbox').fill('salt');

  await expect(page.getByText(newestMatch.text).first()).toBeInViewport();
});
