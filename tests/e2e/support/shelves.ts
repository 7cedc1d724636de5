import type { Page } from '@playwright/test';
import { startTouch } from './touch';

const HANDLE_CENTER_OFFSET = 22;

export function getShelfCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, .*, shelf \\d+ of \\d+$`) });
}

/** Puts a finger on the drag handle of a shelf's card. */
export async function touchShelfHandle(page: Page, name: string) {
  const { x, y } = await getShelfCard(page, name).boundingBox();
  return startTouch(page, { x: x + HANDLE_CENTER_OFFSET, y: y + HANDLE_CENTER_OFFSET });
}
