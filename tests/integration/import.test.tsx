import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/fake-services';
import { createNumberedFile, getNoon } from '../support/import';
import {
  createBooks,
  createNumberedBooks,
  readStoredLibrary,
  type DeviceOptions,
} from '../support/library';
import {
  emitUrl,
  fillField,
  getSpine,
  openBook,
  openMenuItem,
  pressButton,
  pressButtonTwice,
  pressElement,
  renderApp,
} from '../support/render-app';

const FILE_TEXT = 'Title,Pages,Status\nEmma,474,read\nKim,368,currently-reading\nWalden,,to-read';

function setPickedFile(services: FakeServices, content: string | Buffer) {
  services.filePicker.file = { name: 'books.csv', bytes: new Uint8Array(Buffer.from(content)) };
}

async function openImport(options: DeviceOptions = { tier: 'plus' }) {
  const services = await renderApp(options);
  if (options.books === undefined) {
    await pressButton('Import from a file');
  } else {
    await openMenuItem('Settings');
    await pressButton(/^Import books/);
  }
  return services;
}

async function openFile(content: string | Buffer, options?: DeviceOptions) {
  const services = await openImport(options);
  setPickedFile(services, content);
  await pressButton('Choose a file');
  return services;
}

async function readStoredTitles(services: FakeServices) {
  return (await readStoredLibrary(services)).books.map((book) => book.title);
}

describe('choosing a file', () => {
  test('cancelling the picker stays on the first step', async () => {
    await openImport();

    await pressButton('Choose a file');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  test('a file above 20 MB is refused by name', async () => {
    await openFile(Buffer.alloc(20 * 1024 * 1024 + 1));

    expect(screen.getByText('This file is larger than 20 MB')).toBeOnTheScreen();
  });

  test('a picker failure is explained', async () => {
    const services = await openImport();
    services.filePicker.pickFile = () => Promise.reject(new Error('provider is offline'));

    await pressButton('Choose a file');

    expect(screen.getByText('Couldn’t open this file')).toBeOnTheScreen();
  });

  test('another file can be chosen after a refusal', async () => {
    const services = await openFile('Author\nJane Austen');
    setPickedFile(services, FILE_TEXT);

    await pressButton('Choose another file');

    expect(screen.getByText('3 books found')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('nothing is stored before Add', async () => {
    const services = await openFile(FILE_TEXT);

    expect(await readStoredTitles(services)).toEqual([]);
  });

  test('a skipped row is listed with its number and reason', async () => {
    await openFile(`${FILE_TEXT}\n,100,read`);

    await pressButton(/^1 row skipped/);

    expect(screen.getByText('Row 5')).toBeOnTheScreen();
    expect(screen.getByText('No title')).toBeOnTheScreen();
  });

  test('Back from a list of rows keeps the chosen statuses', async () => {
    await openFile(FILE_TEXT);
    await pressElement('switch', /^Read/);
    await pressButton(/^1 without a page count/);

    await pressButton('Back');

    expect(screen.getByRole('switch', { name: /^Read/ })).not.toBeChecked();
  });

  test('a file whose books are all on the shelves offers nothing to add', async () => {
    await openFile(FILE_TEXT, { books: createBooks(['Emma', 'Kim', 'Walden']) });

    expect(screen.getByText('3 already on your shelves')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add .*books?$/ })).toBeNull();
  });

  test('ambiguous dates disable Add', async () => {
    await openFile('Title,Date read\nEmma,03/04/23');

    expect(screen.getByRole('button', { name: 'Add 1 book' })).toBeDisabled();
  });
});

describe('adding', () => {
  test('Add returns to the shelf with the new books', async () => {
    await openFile(FILE_TEXT);

    await pressButton('Add 3 books');

    expect(getSpine('Kim')).toHaveAccessibleName('Kim, 1 of 1 on Currently reading');
    expect(screen.getByText('3 books added')).toBeOnTheScreen();
  });

  test('a status that is switched off is left out', async () => {
    const services = await openFile(FILE_TEXT);

    await pressElement('switch', /^To read/);
    await pressButton('Add 2 books');

    expect(await readStoredTitles(services)).toEqual(['Emma', 'Kim']);
  });

  test('the chosen date order is applied', async () => {
    const services = await openFile('Title,Date read\nEmma,03/04/23');

    await pressElement('radio', '4 Mar 2023');
    await pressButton('Add 1 book');

    expect((await readStoredLibrary(services)).books).toMatchObject([
      { finishedAt: getNoon(2023, 3, 4) },
    ]);
  });

  test('a double tap adds each book once', async () => {
    const services = await openFile(FILE_TEXT);

    await pressButtonTwice('Add 3 books');

    expect(await readStoredTitles(services)).toEqual(['Emma', 'Kim', 'Walden']);
  });

  test('the progress stays on screen during the write, even after Back', async () => {
    const services = await openFile(FILE_TEXT);
    services.storage.setMany = () => new Promise(() => undefined);

    await pressButton('Add 3 books');
    await pressButton('Back');

    expect(screen.getByRole('progressbar', { name: 'Adding your books…' })).toBeOnTheScreen();
  });

  test('after a failed write the same preview can be added again', async () => {
    const services = await openFile(FILE_TEXT);
    services.storage.shouldFailWrites = true;
    await pressButton('Add 3 books');
    await pressButton('Not now');
    services.storage.shouldFailWrites = false;

    await pressButton('Add 3 books');

    expect(await readStoredTitles(services)).toEqual(['Emma', 'Kim', 'Walden']);
  });
});

describe('the free limit', () => {
  test('the chosen books are added', async () => {
    const services = await openFile(FILE_TEXT, { books: createNumberedBooks(23) });
    await pressButton('Choose 2');

    await pressElement('checkbox', /^Kim/);
    await pressButton('Add 1 book');

    expect((await readStoredTitles(services)).slice(23)).toEqual(['Kim']);
  });

  test('no book can be chosen beyond the limit', async () => {
    await openFile(FILE_TEXT, { books: createNumberedBooks(23) });
    await pressButton('Choose 2');

    await pressButton('Choose the first 2');

    expect(screen.getByRole('checkbox', { name: /^Walden/ })).toBeDisabled();
  });

  test('switching a status off removes its books from the choice', async () => {
    await openFile(FILE_TEXT, { books: createNumberedBooks(24) });
    await pressButton('Choose 1');
    await pressElement('checkbox', /^Emma/);
    await pressButton('Back');

    await pressElement('switch', /^Read/);
    await pressButton('Choose 1');

    expect(screen.getByText('0 of 1 chosen')).toBeOnTheScreen();
  });

  test('a widget link asks before it discards chosen books', async () => {
    const services = await openFile(createNumberedFile(26), { tier: 'free' });
    await pressButton('Choose 25');
    await pressButton('Choose the first 25');

    await emitUrl(services, 'spinery://upgrade');
    await pressButton('Keep editing');

    expect(screen.getByText('25 of 25 chosen')).toBeOnTheScreen();
  });

  test('a full shelf offers only the upgrade', async () => {
    await openFile(FILE_TEXT, { books: createNumberedBooks(25) });

    expect(screen.getByRole('button', { name: 'Get Spinery Plus' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Choose/ })).toBeNull();
  });

  test('after an upgrade the same preview offers every book', async () => {
    const services = await openFile(createNumberedFile(26), { tier: 'free' });
    await pressButton('Get Spinery Plus');
    services.purchases.isEntitled = true;

    await pressButton(/^Restore/);

    expect(screen.getByRole('button', { name: 'Add 26 books' })).toBeEnabled();
  });
});

describe('an estimated page count', () => {
  async function openEstimatedBook(status: string) {
    const services = await openFile(`Title,Status,Date read\nWalden,${status},2021/06/07`);
    await pressButton('Add 1 book');
    await openBook('Walden');
    return services;
  }

  test('Book Detail says that it is an estimate', async () => {
    await openEstimatedBook('to-read');

    expect(screen.getByText('The page count is an estimate.')).toBeOnTheScreen();
  });

  test('the real count is asked for before a page is recorded', async () => {
    const services = await openEstimatedBook('to-read');

    await pressButton('Update page');
    fillField('Page count', '352');
    await pressButton('Save page count');
    fillField('Current page', '340');
    await pressButton('Save');

    expect((await readStoredLibrary(services)).books).toMatchObject([
      { pageCount: 352, isPageCountEstimated: false, currentPage: 340 },
    ]);
  });

  test('a read book stays finished on its date when the count is corrected', async () => {
    const services = await openEstimatedBook('read');

    await pressButton('Set page count');
    fillField('Page count', '352');
    await pressButton('Save page count');

    expect((await readStoredLibrary(services)).books).toMatchObject([
      { currentPage: 352, finishedAt: getNoon(2021, 6, 7) },
    ]);
  });
});
