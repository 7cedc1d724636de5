import type { Page } from '@playwright/test';
import { tapButton } from './app';

/** Taps the Import screen's file button and answers the browser's file chooser. */
export async function chooseImportFile(page: Page, content: string | Buffer, name = 'books.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
