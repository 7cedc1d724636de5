import { screen } from '@testing-library/react-native';
import { completeCapture, openExport, selectShelf } from '../support/export';
import { createBooks, TWO_SHELVES } from '../support/library';
import { pressButton } from '../support/render-app';

const TITLES = Array.from({ length: 60 }, (_, index) => String(index + 1));
const FIRST_PAGE_TITLES = TITLES.slice(0, 30);
const SECOND_PAGE_TITLES = TITLES.slice(30);

function openTwoPages() {
  return openExport({
    tier: 'plus',
    shelves: TWO_SHELVES,
    books: [
      ...createBooks(TITLES, { thickness: 10 }),
      ...createBooks(['A'], { shelfId: 'shelf-2' }),
    ],
  });
}

async function startSavingAll() {
  await pressButton('Save images');
  await pressButton(/^All 2 images/);
}

test('the last page has no next page', async () => {
  await openTwoPages();

  await pressButton('Next page');

  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('Share exports the page in view', async () => {
  await openTwoPages();

  await pressButton('Next page');
  await pressButton('Share');

  expect(await completeCapture()).toEqual(SECOND_PAGE_TITLES);
});

test('choosing another shelf returns to the first page', async () => {
  await openTwoPages();
  await pressButton('Next page');

  await selectShelf('All shelves');

  expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
});

test('"This image" saves only the page in view', async () => {
  await openTwoPages();
  await pressButton('Next page');

  await pressButton('Save images');
  await pressButton(/^This image/);

  expect(await completeCapture()).toEqual(SECOND_PAGE_TITLES);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

test('saving all adds each page in order', async () => {
  const services = await openTwoPages();

  await startSavingAll();
  const capturedTitles = [await completeCapture(), await completeCapture()];

  expect(capturedTitles).toEqual([FIRST_PAGE_TITLES, SECOND_PAGE_TITLES]);
  expect(services.photoLibrary.savedUris).toHaveLength(2);
  expect(screen.getByText('Saved 2 images to your photos')).toBeOnTheScreen();
});

test('saving all shows its progress', async () => {
  await openTwoPages();

  await startSavingAll();
  await completeCapture();

  expect(screen.getByText('Saving image 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('Stop saves no further page and reports the count', async () => {
  const services = await openTwoPages();
  await startSavingAll();
  await completeCapture();

  await pressButton('Stop');

  expect(services.photoLibrary.savedUris).toHaveLength(1);
  expect(screen.getByText('Saved 1 of 2 images')).toBeOnTheScreen();
});

test('Retry resumes at the page that failed', async () => {
  const services = await openTwoPages();
  await startSavingAll();
  await completeCapture();
  jest.spyOn(services.photoLibrary, 'saveImage').mockRejectedValueOnce(new Error('ENOSPC'));
  await completeCapture();

  await pressButton('Retry');

  expect(await completeCapture()).toEqual(SECOND_PAGE_TITLES);
  expect(services.photoLibrary.savedUris).toHaveLength(2);
});
