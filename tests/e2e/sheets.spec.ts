import { expect, test } from '@playwright/test';
import { fillField, openApp, tapButton } from './support/app';

test.use({ viewport: { width: 320, height: 568 } });

test('Save scrolls to an invalid field that is out of view', async ({ page }) => {
  await openApp(page, 'scenario=fresh');
  await tapButton(page, 'Add');
  await fillField(page, 'Pages', '320');
  await page.getByRole('radio', { name: 'Tall' }).tap();

  await tapButton(page, 'Save');

  await expect(page.getByText('Enter the book’s title.')).toBeInViewport();
});
