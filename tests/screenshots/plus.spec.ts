import { test, type Page } from '@playwright/test';
import type { PurchaseFake } from '../../dev/purchase-fake';
import { advanceClock, fillField, openMenuItem, tapButton } from '../e2e/support/app';
import { DAY_MS } from '../support/durations';
import { captureScreen, openThemedApp } from './support';

function setStoreBehavior(page: Page, behavior: Partial<PurchaseFake>) {
  return page.evaluate(
    (fields) => Object.assign(window.previewServices.purchases, fields),
    behavior,
  );
}

async function openThemes(page: Page) {
  await tapButton(page, 'Themes');
  await page.getByRole('radio').last().getByText('Middlemarch').waitFor();
}

test('themes and settings on Plus', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await openThemes(page);
  await captureScreen(page, 'themes');
  await tapButton(page, 'Back');
  await openMenuItem(page, 'Settings');
  await captureScreen(page, 'settings');
  await tapButton(page, /^Privacy/);
  await captureScreen(page, 'privacy');
  await tapButton(page, 'Close');
  await tapButton(page, 'Terms of Use');
  await captureScreen(page, 'terms');
  await tapButton(page, 'Close');
  await tapButton(page, 'Delete all data');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await captureScreen(page, 'settings-delete-all');
  await tapButton(page, 'Delete everything');
  await captureScreen(page, 'settings-deleted');
});

test('themes and settings on the free tier', async ({ page }) => {
  await openThemedApp(page, 'scenario=fresh');
  await openThemes(page);
  await captureScreen(page, 'themes-locked');
  await tapButton(page, 'Back');
  await openMenuItem(page, 'Settings');
  await tapButton(page, 'Restore Purchases');
  await captureScreen(page, 'settings-free');
});

test('paywall', async ({ page }) => {
  await openThemedApp(page, 'scenario=free-full&store=offline');
  await openMenuItem(page, 'Upgrade');
  await captureScreen(page, 'paywall-unavailable');
  await setStoreBehavior(page, { isOffline: false, shouldRefuse: true, responseDelayMs: 2000 });
  await tapButton(page, 'Try again');
  await captureScreen(page, 'paywall-loading');
  await page.getByRole('radio', { name: '£2.99' }).waitFor();
  await captureScreen(page, 'paywall');
  await tapButton(page, /^Buy/);
  await captureScreen(page, 'paywall-purchasing');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'paywall-refused');
  await setStoreBehavior(page, {
    shouldRefuse: false,
    purchaseResult: 'pending',
    responseDelayMs: 0,
  });
  await tapButton(page, /^Buy/);
  await captureScreen(page, 'paywall-pending');
  await setStoreBehavior(page, { isEntitled: true });
  await page.evaluate(() => (window.previewServices.storage.shouldFailWrites = true));
  await tapButton(page, 'Restore');
  await captureScreen(page, 'paywall-write-failed');
  await page.evaluate(() => {
    window.previewServices.storage.shouldFailWrites = false;
    window.previewServices.lifecycle.emitEvent('active');
  });
  await captureScreen(page, 'paywall-owned');
});

test('unconfirmed purchase', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample&store=offline');
  await advanceClock(page, 8 * DAY_MS);
  await openMenuItem(page, 'Stats');
  await captureScreen(page, 'paywall-unconfirmed');
  await tapButton(page, 'Close');
  await openMenuItem(page, 'Settings');
  await captureScreen(page, 'settings-unconfirmed');
});
