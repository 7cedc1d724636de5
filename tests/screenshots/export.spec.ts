import { test } from '@playwright/test';
import { fillField, openMenuItem, tapButton } from '../e2e/support/app';
import { captureScreen, openThemedApp } from './support';

test('export', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample&photos=denied');
  await tapButton(page, 'Export');
  await captureScreen(page, 'export');
  await page.getByRole('radio', { name: 'All shelves' }).tap();
  await captureScreen(page, 'export-all-shelves');

  await tapButton(page, 'Save image');
  await captureScreen(page, 'export-photos-refused');
  await tapButton(page, 'Open Settings');
  await page.evaluate(() => (window.previewServices.permissions.statuses.photos = 'granted'));
  await page.getByRole('radio', { name: 'Book club' }).tap();
  await tapButton(page, 'Save image');
  await page.getByText('Saved to your photos').waitFor();
  await captureScreen(page, 'export-saved');

  await page.getByText('Saved to your photos').waitFor({ state: 'detached' });
  await page.evaluate(() => {
    window.previewServices.imageCapture.captureView = () => Promise.reject(new Error('ENOSPC'));
  });
  await tapButton(page, 'Share');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'export-failed');
  await page.evaluate(() => {
    window.previewServices.imageCapture.captureView = () => new Promise(() => undefined);
  });
  await tapButton(page, 'Retry');
  await captureScreen(page, 'export-working');
});

test('export of several pages', async ({ page }) => {
  await openThemedApp(page, 'scenario=large&books=600');
  await tapButton(page, 'Export');
  await tapButton(page, 'Next page');
  await captureScreen(page, 'export-pages');
  await tapButton(page, 'Save images');
  await captureScreen(page, 'export-save-choice');
  await page.evaluate(() => {
    const { imageCapture, photoLibrary } = window.previewServices;
    imageCapture.captureView = () =>
      new Promise((resolve) => photoLibrary.savedUris.length < 2 && resolve('file:///page.png'));
  });
  await tapButton(page, /^All 5 images/);
  await page.getByText('Saving image 3 of 5').waitFor();
  await captureScreen(page, 'export-saving-all');
});

test('export of an empty shelf', async ({ page }) => {
  await openThemedApp(page, 'scenario=fresh&tier=plus');
  await tapButton(page, 'Export');
  await captureScreen(page, 'export-empty');

  await tapButton(page, 'Back');
  await openMenuItem(page, 'Shelves');
  await tapButton(page, 'Add shelf');
  await fillField(page, 'Name', 'Books borrowed from Wilhelmina’s mother.');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
  await tapButton(page, 'Export');
  await page.getByRole('radio', { name: /^Books borrowed/ }).tap();
  await captureScreen(page, 'export-longest-text');
});
