import type { Page } from '@playwright/test';
import { openBook, tapButton } from './app';

export async function openQuoteCapture(page: Page, title: string) {
  await openBook(page, title);
  await tapButton(page, 'Capture quote');
}

export async function tapSentence(page: Page, name: string) {
  await page.getByRole('link', { name }).first().tap();
}
