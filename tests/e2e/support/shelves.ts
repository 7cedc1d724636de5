import { expect, type Page } from '@playwright/test';
import { readStoredRecords } from './app';
import { startTouch } from './touch';

const HANDLE_CENTER_OFFSET = 22;

export function getShelfCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, .*, shelf \\d+ of \\d+$`) });
}

/** Taps a button of the open sheet, and waits until that sheet has closed. */
export async function chooseOption(page: Page, name: string) {
  const button = await page.getByRole('dialog').getByRole('button', { name }).elementHandle();
  await button.tap();
  await button.waitForElementState('hidden');
}

/** Puts a finger on the drag handle of a shelf's card. */
export async function touchShelfHandle(page: Page, name: string) {
  const { x, y } = await getShelfCard(page, name).boundingBox();
  return startTouch(page, { x: x + HANDLE_CENTER_OFFSET, y: y + HANDLE_CENTER_OFFSET });
}

/** Replaces the records of a stored table with the result of `update`, and restarts the app. */
export async function updateStoredRecords(page: Page, tableName: string, update) {
  const records = update(await readStoredRecords(page, tableName));
  await page.evaluate(
    async ([key, nextRecords]) => {
      const { storage } = window.previewServices;
      const table = JSON.parse((await storage.getMany([key]))[key]);
      await storage.setMany({ [key]: JSON.stringify({ ...table, records: nextRecords }) });
    },
    [tableName, records],
  );
  await page.reload();
  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();
}
