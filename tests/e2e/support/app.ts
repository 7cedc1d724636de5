import { expect, type Page } from '@playwright/test';
import { getCenter, startTouch, type Point } from './touch';

/** Opens the preview with the URL query `query` and waits for the app's first screen. */
export async function openApp(page: Page, query: string) {
  await page.goto(`/?${query}`);
  await page.getByRole('button').first().waitFor();
}

/** A sheet leaves the screen under it mounted; the last match is the one in front. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function tapButton(page: Page, name: string | RegExp) {
  await getButton(page, name).tap();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

export async function openMenuItem(page: Page, name: string) {
  await tapButton(page, 'Menu');
  await page.getByRole('dialog').getByRole('button', { name }).tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export function getSpines(page: Page) {
  return page.getByRole('button', { name: /, [\d,]+ of [\d,]+ on / });
}

export function getSpine(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}, .* on `) });
}

export async function openBook(page: Page, title: string) {
  await getSpine(page, title).tap();
  await page.getByRole('heading', { name: title }).waitFor();
}

/** Holds the spine of `title` until it lifts, and returns the finger. */
export async function liftBook(page: Page, title: string) {
  const finger = await startTouch(page, await getCenter(getSpine(page, title)));
  await expect(page.getByTestId('lifted-spine')).toBeVisible();
  return finger;
}

export async function dragBook(page: Page, title: string, destination: Point) {
  const finger = await liftBook(page, title);
  await finger.moveTo(destination);
  await finger.release();
  await expect(page.getByTestId('lifted-spine')).toHaveCount(0);
}

/** Returns the records in the main key of a stored table. */
export function readStoredRecords(page: Page, tableName: string) {
  return page.evaluate(async (key) => {
    const values = await window.previewServices?.storage.getMany([key]);
    return JSON.parse(values?.[key] ?? '{"records":[]}').records;
  }, tableName);
}

export function advanceClock(page: Page, durationMs: number) {
  return page.evaluate(
    (offsetMs) => window.previewServices?.clock.advanceClock(offsetMs),
    durationMs,
  );
}

/** Taps a button of the open sheet, and waits until that sheet has closed. */
export async function chooseOption(page: Page, name: string) {
  const button = await page.getByRole('dialog').getByRole('button', { name }).elementHandle();
  await button.tap();
  await button.waitForElementState('hidden');
}

/** Replaces the records of a stored table with the result of `update`, and restarts the app. */
export async function updateStoredRecords<Item>(
  page: Page,
  tableName: string,
  update: (records: Item[]) => Item[],
) {
  const records = update(await readStoredRecords(page, tableName));
  await page.evaluate(
    async ([key, nextRecords]) => {
      if (!window.previewServices) throw new Error('window.previewServices is undefined');
      const { storage } = window.previewServices;
      const table = JSON.parse((await storage.getMany([key]))[key] ?? '{}');
      await storage.setMany({ [key]: JSON.stringify({ ...table, records: nextRecords }) });
    },
    [tableName, records] as const,
  );
  await page.reload();
  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();
}
