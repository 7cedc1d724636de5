import path from 'node:path';
import { test, type Page } from '@playwright/test';
import { openApp } from '../e2e/support/app';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_TIMEOUT_MS = 500;

/** Opens a scenario in the project's theme. The free tier displays Light Walnut in every project. */
export function openThemedApp(page: Page, query: string) {
  return openApp(page, `${query}&theme=${test.info().project.metadata.themeId}`);
}

export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
}
