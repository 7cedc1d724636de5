import { test } from '@playwright/test';
import { THEME_IDS } from '../../src/schemas/settings';
import { fillField, getSpines, liftBook, openApp, openBook, tapButton } from '../e2e/support/app';
import { captureScreen, openThemedApp } from './support';

test('shelf', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await captureScreen(page, 'shelf');
  const finger = await liftBook(page, 'Jane Eyre');
  await finger.moveTo({ x: 120, y: 350 });
  await captureScreen(page, 'shelf-drag');
  await finger.release();
  await tapButton(page, 'Menu');
  await captureScreen(page, 'shelf-menu');
});

test('shelf in each theme', async ({ page }, { project }) => {
  test.skip(project.name.endsWith('dark'), 'The light projects already cover every theme.');
  for (const themeId of THEME_IDS) {
    await openApp(page, `scenario=sample&theme=${themeId}`);
    await captureScreen(page, `shelf-theme-${themeId}`);
  }
});

test('book detail', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await openBook(page, 'Jane Eyre');
  await captureScreen(page, 'book-detail');
  for (const [button, name] of [
    ['Update page', 'book-progress'],
    ['Edit', 'book-edit'],
    ['Delete', 'book-delete'],
    ['Move', 'book-move'],
  ]) {
    await tapButton(page, button);
    await captureScreen(page, name);
    await tapButton(page, 'Close');
  }
  await tapButton(page, 'Back');
  await openBook(page, 'Persuasion');
  await captureScreen(page, 'book-detail-finished');
});

test('book form', async ({ page }) => {
  await openThemedApp(page, 'scenario=fresh&tier=plus');
  await captureScreen(page, 'shelf-empty');
  await tapButton(page, 'Add book');
  await captureScreen(page, 'book-add');
  await tapButton(page, 'Save');
  await captureScreen(page, 'book-add-errors');
  await fillField(
    page,
    'Title',
    'The Life and Strange Surprising Adventures of '.repeat(5).slice(0, 200),
  );
  await fillField(page, 'Author', 'Wilhelmina Featherstonehaugh, '.repeat(4));
  await fillField(page, 'Pages', '5000');
  await tapButton(page, 'Close');
  await captureScreen(page, 'book-add-discard');
  await tapButton(page, 'Keep editing');
  await page.evaluate(() => (window.previewServices.storage.shouldFailWrites = true));
  await tapButton(page, 'Save');
  await captureScreen(page, 'book-add-write-failed');
  await page.evaluate(() => (window.previewServices.storage.shouldFailWrites = false));
  await tapButton(page, 'Retry');
  await getSpines(page).tap();
  await captureScreen(page, 'book-detail-longest-text');
});

test('storage recovery', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample&storage=unreadable');
  await captureScreen(page, 'recovery');
  await page.evaluate(() => window.previewServices.storage.setMany({ quotes: 'damaged' }));
  await page.reload();
  await page.getByText('Couldn’t open your quotes').waitFor();
  await captureScreen(page, 'recovery-damaged');
  await tapButton(page, 'Reset quotes');
  await captureScreen(page, 'recovery-confirmation');
});
