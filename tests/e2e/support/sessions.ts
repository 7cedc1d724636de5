import { expect, type Page } from '@playwright/test';
import { advanceClock, readStoredRecords, tapButton } from './app';

export function advanceMinutes(page: Page, minutes: number) {
  return advanceClock(page, minutes * 60_000);
}

/** Starts a session from Book Detail and waits until its timer shows `minutes`. */
export async function runSession(page: Page, minutes: number) {
  await tapButton(page, 'Start session');
  await page.getByRole('timer').waitFor();
  await advanceMinutes(page, minutes);
  await page.getByRole('timer', { name: `${minutes.toLocaleString('en-GB')} minutes` }).waitFor();
}

/** Sends the app with a running session to the background, and relaunches it `closedMinutes` later. */
export async function killAndRelaunch(page: Page, closedMinutes: number) {
  const backgroundedAt = await page.evaluate(() => {
    const now = window.previewServices.clock.getNow();
    window.previewServices.lifecycle.emitEvent('background');
    return now;
  });
  await expect
    .poll(async () => (await readStoredRecords(page, 'checkpoint'))[0]?.checkpointAt ?? 0)
    .toBeGreaterThanOrEqual(backgroundedAt);
  // The page runs until the reload, whereas a killed app writes no further checkpoint.
  await page.evaluate(() => (window.previewServices.storage.shouldFailWrites = true));
  await advanceMinutes(page, closedMinutes);
  await page.reload();
}
