import { test } from '@playwright/test';
import { chooseOption, fillField, openMenuItem, tapButton } from '../e2e/support/app';
import { getShelfCard, touchShelfHandle } from '../e2e/support/shelves';
import { captureScreen, openThemedApp } from './support';

const LONGEST_NAME = 'Mysteries Mum Recommended Many Moons Ago';

test('shelf menu and sorting', async ({ page }) => {
  await openThemedApp(page, 'scenario=large&books=48');
  await tapButton(page, 'Options for My shelf');
  await captureScreen(page, 'shelf-header-menu');
  await chooseOption(page, 'Sort books');
  await captureScreen(page, 'shelf-sort');
  await chooseOption(page, 'Colour');
  await captureScreen(page, 'shelf-sorted-by-colour');
  await openMenuItem(page, 'Shelves');
  await captureScreen(page, 'shelves-one');
});

test('shelves', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await openMenuItem(page, 'Shelves');
  await captureScreen(page, 'shelves');
  const finger = await touchShelfHandle(page, 'Favourites');
  await finger.moveTo({ x: 40, y: 190 });
  await captureScreen(page, 'shelves-drag');
  await finger.release();

  await tapButton(page, 'Add shelf');
  await tapButton(page, 'Save');
  await captureScreen(page, 'shelves-add-error');
  await fillField(page, 'Name', LONGEST_NAME);
  await chooseOption(page, 'Save');
  await captureScreen(page, 'shelves-longest-text');
  await getShelfCard(page, LONGEST_NAME).tap();
  await chooseOption(page, 'Rename');
  await captureScreen(page, 'shelves-rename');
  await chooseOption(page, 'Close');

  await getShelfCard(page, 'Favourites').tap();
  await captureScreen(page, 'shelves-menu');
  await chooseOption(page, 'Delete shelf');
  await captureScreen(page, 'shelves-delete-destination');
  await chooseOption(page, LONGEST_NAME);
  await captureScreen(page, 'shelves-delete-confirmation');
});

test('shelves without Plus', async ({ page }) => {
  for (const scenario of ['free-full', 'lapsed']) {
    await openThemedApp(page, `scenario=${scenario}`);
    await openMenuItem(page, 'Shelves');
    await captureScreen(page, `shelves-${scenario}`);
  }
});
