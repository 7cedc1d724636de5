import { expect, test, type Page } from '@playwright/test';
import { getButton, getSpines, openApp, openBook, openMenuItem, tapButton } from './support/app';
import { chooseImportFile } from './support/import';

const FILE_TEXT = [
  'Title,Author,Number of Pages,Date Read,Exclusive Shelf',
  'Villette,Charlotte Brontë,573,2026/09/07,read',
  'Kim,Rudyard Kipling,368,,currently-reading',
].join('\r\n');

async function importFile(page: Page) {
  await openApp(page, 'scenario=fresh');
  await tapButton(page, 'Import from a file');
  await chooseImportFile(page, FILE_TEXT);
  await tapButton(page, 'Add 2 books');
  await page.getByText('2 books added').last().waitFor();
}

test.use({ timezoneId: 'America/Sao_Paulo' });

test('imported books survive a restart', async ({ page }) => {
  await importFile(page);

  await page.reload();

  await expect(getSpines(page)).toHaveCount(2);
});

test('a date without a time keeps its day west of Greenwich', async ({ page }) => {
  await importFile(page);

  await openBook(page, 'Villette');

  await expect(page.getByText('Finished 7 Sep 2026')).toBeVisible();
});

test('a book that is currently being read is listed under Reading', async ({ page }) => {
  await importFile(page);

  await openMenuItem(page, 'All books');
  await page.getByRole('radio', { name: 'Reading' }).tap();

  await expect(getButton(page, 'Show Villette on shelf')).toBeHidden();
  await expect(getButton(page, 'Show Kim on shelf')).toBeVisible();
});
