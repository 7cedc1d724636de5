import { test, type Page } from '@playwright/test';
import { ILLUSTRATION_BOOKS } from '../../src/logic/spine/illustration-books';
import { getSpines, tapButton } from '../e2e/support/app';
import { chooseImportFile } from '../e2e/support/import';
import { captureScreen, openThemedApp } from './support';

const STATUSES = ['read', 'read', 'to-read', 'read', 'currently-reading'];

const LIBRARY_FILE = [
  'Title,Author,Number of Pages,Exclusive Shelf',
  ...['', ' (Annotated)', ' (Illustrated)'].flatMap((suffix) =>
    ILLUSTRATION_BOOKS.map(({ title, author, thickness }, index) =>
      [title + suffix, author, thickness * 100, STATUSES[index % STATUSES.length]].join(),
    ),
  ),
  'Emma,Jane Austen,474,read',
  'Cranford,Elizabeth Gaskell,,to-read',
].join('\n');

const IRREGULAR_FILE = [
  'Title,Author,Pages,Status,Date read',
  `${'The Life and Strange Surprising Adventures of '.repeat(6)},${'Wilhelmina Featherstonehaugh '.repeat(5)},6200,read,03/04/23`,
  'Emma,Jane Austen,about 400,read,########',
  'Emma,Jane Austen,474,read,',
  'Kim,Rudyard Kipling,368,Borrowed from the library and never returned,',
  ',Nobody,100,to-read,',
  'Eats, Shoots and Leaves,Lynne Truss,209,read,01/02/23',
].join('\n');

async function openImport(page: Page, query: string) {
  await openThemedApp(page, query);
  await tapButton(page, 'Import from a file');
}

test('import on Plus', async ({ page }) => {
  await openImport(page, 'scenario=fresh&tier=plus');
  await captureScreen(page, 'import-start');
  await chooseImportFile(page, 'PK\x03\x04', 'books.xlsx');
  await captureScreen(page, 'import-refused');
  await chooseImportFile(page, LIBRARY_FILE, 'goodreads_library_export.csv');
  await captureScreen(page, 'import-preview');
  await page.evaluate(() => (window.previewServices.storage.shouldFailWrites = true));
  await tapButton(page, 'Add 37 books');
  await captureScreen(page, 'import-write-failed');
  await page.evaluate(() => (window.previewServices.storage.shouldFailWrites = false));
  await tapButton(page, 'Retry');
  await getSpines(page).first().waitFor();
  await captureScreen(page, 'import-done');
});

test('import of an irregular file', async ({ page }) => {
  await openImport(page, 'scenario=fresh&tier=plus');
  await chooseImportFile(page, 'Title,Author\n,Nobody');
  await captureScreen(page, 'import-nothing-new');
  await tapButton(page, 'Start again');
  await chooseImportFile(page, IRREGULAR_FILE, `${'Everything I have read '.repeat(5)}.csv`);
  await captureScreen(page, 'import-date-question');
  await page.getByRole('radio', { name: '3 Apr 2023' }).tap();
  await page.getByText(/Columns used/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-notices');
  await tapButton(page, /^2 rows skipped/);
  await captureScreen(page, 'import-skipped-rows');
  await tapButton(page, 'Back');
  await tapButton(page, /^1 shortened/);
  await captureScreen(page, 'import-longest-text');
  await tapButton(page, 'Back');
  await page.evaluate(() => {
    window.previewServices.storage.setMany = () => new Promise(() => undefined);
  });
  await tapButton(page, 'Add 3 books');
  await captureScreen(page, 'import-saving');
});

test('import on the free tier', async ({ page }) => {
  await openImport(page, 'scenario=fresh');
  await chooseImportFile(page, LIBRARY_FILE, 'goodreads_library_export.csv');
  await captureScreen(page, 'import-over-limit');
  await tapButton(page, 'Choose 25');
  await page.getByRole('checkbox').nth(1).tap();
  await captureScreen(page, 'import-choose-books');
  await page.getByRole('searchbox').fill('Zola');
  await captureScreen(page, 'import-choose-books-no-match');
});
