import { fireEvent, screen } from '@testing-library/react-native';
import { EMPTY_TABLES } from '@/logic/default-library';
import { THEMES } from '@/theme/themes';
import {
  completeCapture,
  getCaptureImages,
  layOutCaptureView,
  loadImages,
  openExport,
  selectShelf,
} from '../support/export';
import {
  createBook,
  createBooks,
  createQuote,
  createSession,
  TWO_SHELVES,
} from '../support/library';
import { advanceTimers, fillField, pressButton } from '../support/render-app';

const FIVE_BOOKS = { books: createBooks(['A', 'B', 'C', 'D', 'E']) };
const TWO_FILLED_SHELVES = {
  tier: 'plus',
  shelves: TWO_SHELVES,
  books: [...createBooks(['A', 'B']), ...createBooks(['C'], { shelfId: 'shelf-2' })],
} as const;
const LAPSED_LIBRARY = {
  ...TWO_FILLED_SHELVES,
  tier: 'free',
  settings: { ...EMPTY_TABLES.settings, themeId: 'dark-academia' },
} as const;
const IMAGE_URI = 'file:///capture-1080x1920.png';

function getCaptureImageSources() {
  return [...new Set(getCaptureImages().map((image) => image.props.source))];
}

test('acceptance 10: Share passes a 1080×1920 image of the theme and the spines alone', async () => {
  const { background, shelfTexture, ornament } = THEMES['cottage-green'];
  const settings = { ...EMPTY_TABLES.settings, themeId: 'cottage-green' } as const;
  const services = await openExport({ ...FIVE_BOOKS, settings });

  await pressButton('Share');
  const imageSources = getCaptureImageSources();
  const texts = await completeCapture();

  expect(services.share.sharedUris).toEqual([IMAGE_URI]);
  expect(imageSources).toEqual([background, shelfTexture, ornament]);
  expect(texts).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('the image holds no personal field beyond titles and authors', async () => {
  await openExport({
    tier: 'plus',
    books: [createBook({ title: 'V.', author: 'Pynchon', thickness: 8, currentPage: 120 })],
    sessions: [createSession({ id: 'session-1', bookId: 'V.' })],
    quotes: [createQuote({ id: 'quote-1', bookId: 'V.' })],
  });

  await pressButton('Share');

  expect(await completeCapture()).toEqual(['V.', 'PYNCHON']);
});

describe('choice of shelf', () => {
  test('the preview opens on the shelf in view', async () => {
    await openExport(TWO_FILLED_SHELVES);

    expect(screen.getByRole('radio', { name: 'Favourites' })).toBeChecked();
    expect(screen.getByRole('img', { name: 'Preview of 2 books from Favourites' })).toBeVisible();
  });

  test.each([
    ['Up next', ['C']],
    ['All shelves', ['A', 'B', 'C']],
  ])('choosing "%s" exports %j', async (name, expectedTitles) => {
    await openExport(TWO_FILLED_SHELVES);

    await selectShelf(name);
    await pressButton('Share');

    expect(await completeCapture()).toEqual(expectedTitles);
  });

  test('a library of one shelf offers no choice', async () => {
    await openExport(FIVE_BOOKS);

    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('an empty shelf has nothing to share', async () => {
    await openExport();

    expect(screen.getByText('No books to show yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('a book added from the empty state can be shared from that shelf', async () => {
    await openExport({ ...TWO_FILLED_SHELVES, books: createBooks(['A']) });
    await selectShelf('Up next');

    await pressButton('Add book');
    fillField('Title', 'Z');
    fillField('Pages', '320');
    await pressButton('Save');
    await pressButton('Share');

    expect(await completeCapture()).toEqual(['Z']);
  });
});

describe('after a lapse', () => {
  test('an extra shelf can be shared', async () => {
    const services = await openExport(LAPSED_LIBRARY);

    await selectShelf('Up next');
    await pressButton('Share');

    expect(await completeCapture()).toEqual(['C']);
    expect(services.share.sharedUris).toEqual([IMAGE_URI]);
  });

  test('the image has the Light Walnut background instead of the locked one', async () => {
    await openExport(LAPSED_LIBRARY);

    await pressButton('Share');

    expect(getCaptureImageSources()[0]).toBe(THEMES['light-walnut'].background);
  });
});

describe('capture', () => {
  test('the capture waits for the last image', async () => {
    const services = await openExport(FIVE_BOOKS);
    await pressButton('Share');

    await layOutCaptureView();
    await loadImages(getCaptureImages().slice(1));

    expect(services.temporaryFiles.uris).toEqual([]);
    expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
  });

  test('the capture waits for the layout', async () => {
    const services = await openExport(FIVE_BOOKS);
    await pressButton('Share');

    await loadImages();

    expect(services.temporaryFiles.uris).toEqual([]);
  });

  test('an image that fails to load fails the capture', async () => {
    await openExport(FIVE_BOOKS);
    await pressButton('Share');

    fireEvent(getCaptureImages()[0], 'error');
    await advanceTimers();

    expect(screen.getByText('Couldn’t create the image')).toBeOnTheScreen();
  });

  test('an image that never loads fails the capture after the timeout', async () => {
    await openExport(FIVE_BOOKS);
    await pressButton('Share');

    await advanceTimers(15_000);

    expect(screen.getByText('Couldn’t create the image')).toBeOnTheScreen();
  });

  test('Retry after a failed capture shares the image', async () => {
    const services = await openExport(FIVE_BOOKS);
    jest.spyOn(services.imageCapture, 'captureView').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Share');
    await completeCapture();

    await pressButton('Retry');
    await completeCapture();

    expect(services.share.sharedUris).toEqual([IMAGE_URI]);
  });
});

describe('Share', () => {
  test('cancelling the share sheet is not an error', async () => {
    const services = await openExport(FIVE_BOOKS);
    services.share.result = 'cancelled';

    await pressButton('Share');
    await completeCapture();

    expect(screen.queryByText(/Couldn’t/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  test('a share sheet that fails to open is reported', async () => {
    const services = await openExport(FIVE_BOOKS);
    jest.spyOn(services.share, 'shareImage').mockRejectedValueOnce(new Error('no activity'));

    await pressButton('Share');
    await completeCapture();

    expect(screen.getByText('Couldn’t share the image')).toBeOnTheScreen();
  });

  test('leaving during the capture opens no share sheet', async () => {
    const services = await openExport(FIVE_BOOKS);
    jest
      .spyOn(services.imageCapture, 'captureView')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000, IMAGE_URI)));
    await pressButton('Share');
    await completeCapture();

    await pressButton('Back');
    await advanceTimers(5000);

    expect(services.share.sharedUris).toEqual([]);
  });
});

describe('Save image', () => {
  test('the image is added to the photo library', async () => {
    const services = await openExport(FIVE_BOOKS);

    await pressButton('Save image');
    await completeCapture();

    expect(services.photoLibrary.savedUris).toEqual([IMAGE_URI]);
    expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
  });

  test('a double tap requests the permission once', async () => {
    const services = await openExport(FIVE_BOOKS);
    const requestPermission = jest.spyOn(services.permissions, 'requestPermission');

    fireEvent.press(screen.getByRole('button', { name: 'Save image' }));
    await pressButton('Save image');

    expect(requestPermission.mock.calls).toEqual([['photos']]);
  });

  test('a failed save is reported', async () => {
    const services = await openExport(FIVE_BOOKS);
    jest.spyOn(services.photoLibrary, 'saveImage').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Save image');
    await completeCapture();

    expect(screen.getByText('Couldn’t save the image')).toBeOnTheScreen();
  });
});

describe('with photo access refused', () => {
  async function refusePhotoAccess() {
    const services = await openExport(FIVE_BOOKS);
    services.permissions.dialogResult = 'blocked';
    await pressButton('Save image');
    return services;
  }

  test('Open Settings opens the system settings', async () => {
    const services = await refusePhotoAccess();

    await pressButton('Open Settings');

    expect(services.permissions.settingsOpenCount).toBe(1);
  });

  test('the image can be shared instead', async () => {
    const services = await refusePhotoAccess();

    await pressButton('Share instead');
    await completeCapture();

    expect(services.share.sharedUris).toEqual([IMAGE_URI]);
    expect(services.photoLibrary.savedUris).toEqual([]);
  });

  test('saving works once access is granted in the system settings', async () => {
    const services = await refusePhotoAccess();
    await pressButton('Open Settings');
    services.permissions.statuses.photos = 'granted';

    await pressButton('Save image');
    await completeCapture();

    expect(services.photoLibrary.savedUris).toEqual([IMAGE_URI]);
  });
});
