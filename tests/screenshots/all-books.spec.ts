import { test } from '@playwright/test';
import { chooseOption, openMenuItem, tapButton, updateStoredRecords } from '../e2e/support/app';
import { captureScreen, openThemedApp } from './support';

const LONGEST_TEXT = {
  title: 'The Curious and Most Surprising Adventures of '.repeat(5).slice(0, 200),
  author: 'Wilhelmina Featherstonehaugh, '.repeat(4),
};

test('all books', async ({ page }) => {
  await openThemedApp(page, 'scenario=sample');
  await updateStoredRecords(page, 'books', ([firstBook, ...otherBooks]) => [
    { ...firstBook, ...LONGEST_TEXT },
    ...otherBooks,
  ]);
  await openMenuItem(page, 'All books');
  await captureScreen(page, 'all-books');
  await page.getByRole('radio', { name: 'Finished' }).tap();
  await captureScreen(page, 'all-books-filtered');
  await page.getByRole('searchbox').fill('tolkien');
  await captureScreen(page, 'all-books-no-match');
  await tapButton(page, 'Show all books');

  await tapButton(page, 'Select books');
  await page.getByRole('checkbox', { name: /^Anna Karenina/ }).tap();
  await page.getByRole('checkbox', { name: /^Cranford/ }).tap();
  await captureScreen(page, 'all-books-selection');
  await page.getByRole('searchbox').fill('gaskell');
  await captureScreen(page, 'all-books-selection-hidden');
  await tapButton(page, 'Clear');
  await tapButton(page, 'Move');
  await captureScreen(page, 'all-books-move');
  await chooseOption(page, 'Close');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'all-books-delete');
  await chooseOption(page, 'Delete books');
  await captureScreen(page, 'all-books-empty');
});
