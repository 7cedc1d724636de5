import { test } from '@playwright/test';
import {
  fillField,
  getButton,
  getSpines,
  openBook,
  openMenuItem,
  tapButton,
} from '../e2e/support/app';
import { killAndRelaunch, runSession } from '../e2e/support/sessions';
import { captureScreen, openThemedApp } from './support';

test('session', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await openBook(page, 'Jane Eyre');
  await runSession(page, 24);
  await captureScreen(page, 'session-running');
  await tapButton(page, 'Minimise');
  await tapButton(page, 'Back');
  await captureScreen(page, 'session-bar');
  await openBook(page, 'Persuasion');
  await tapButton(page, 'Start session');
  await captureScreen(page, 'session-read-again');
  await tapButton(page, 'Start from the beginning');
  await getButton(page, 'End current session').waitFor();
  await captureScreen(page, 'session-end-current');

  await killAndRelaunch(page, 35);
  await getButton(page, 'No').waitFor();
  await captureScreen(page, 'session-recovery');
  await page.getByRole('dialog').getByRole('button', { name: 'Add' }).tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'session-paused');
  await tapButton(page, 'Discard');
  await captureScreen(page, 'session-discard');
  await tapButton(page, 'Keep session');
  await tapButton(page, 'End');
  await fillField(page, 'End page', '12');
  await captureScreen(page, 'session-end-error');
  await fillField(page, 'End page', '231');
  await captureScreen(page, 'session-end');
  await tapButton(page, 'I finished the book');
  await tapButton(page, 'Save session');
  await getButton(page, 'Read again').waitFor();
  await captureScreen(page, 'session-book-finished');
});

test('session history', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await openBook(page, 'Jane Eyre');
  await getButton(page, /^See all \d+ sessions/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-recent');
  await tapButton(page, /^See all \d+ sessions/);
  await captureScreen(page, 'history-list');
  await tapButton(page, /^Yesterday/);
  await captureScreen(page, 'history-edit');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'history-delete');
  await tapButton(page, 'Delete session');
  await page.getByText('Session deleted').waitFor();
  await page.getByText('Session deleted').waitFor({ state: 'detached' });
  await tapButton(page, 'Add past session');
  await tapButton(page, 'Save');
  await captureScreen(page, 'history-add-errors');
  await tapButton(page, /^Date: /);
  await captureScreen(page, 'history-calendar');
});

test('empty log and longest text', async ({ page }) => {
  await openThemedApp(page, 'scenario=fresh&tier=plus');
  await tapButton(page, 'Add book');
  await fillField(page, 'Title', 'A Narrative of Travels Round the World, '.repeat(5));
  await fillField(page, 'Pages', '5000');
  await tapButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await openMenuItem(page, 'Stats');
  await captureScreen(page, 'stats-empty');
  await tapButton(page, 'Choose a book');
  await getSpines(page).tap();
  await runSession(page, 0);
  await tapButton(page, 'End');
  await captureScreen(page, 'session-too-short');
  await page.getByRole('status').waitFor({ state: 'detached' });
  await runSession(page, 1220);
  await captureScreen(page, 'session-longest-text');
  await tapButton(page, 'End');
  await captureScreen(page, 'session-end-duration');
  await tapButton(page, 'I finished the book');
  await tapButton(page, 'Save session');
  await tapButton(page, 'Back');
  await page.getByRole('status').waitFor({ state: 'detached' });
  await openMenuItem(page, 'Stats');
  await captureScreen(page, 'stats-large-figures');
});

test('stats', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await openMenuItem(page, 'Stats');
  await captureScreen(page, 'stats');
  await page.getByText('Books finished').scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-finished');
  await tapButton(page, 'Show as a list');
  await captureScreen(page, 'stats-list');
  await page.evaluate(() => {
    window.previewServices.purchases.isEntitled = false;
    window.previewServices.lifecycle.emitEvent('active');
  });
  await getButton(page, 'Get Spinery Plus').waitFor();
  await captureScreen(page, 'stats-locked');
});
