import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  createBook,
  createBooks,
  createNumberedBooks,
  getShelfTitles,
  NOW,
  readStoredLibrary,
  TWO_SHELVES,
} from '../support/library';
import {
  fillField,
  getSpine,
  openBook,
  pressButton,
  pressButtonTwice,
  pressElement,
  renderApp,
} from '../support/render-app';

async function fillNewBook(title = 'Moon Harbor', pageCountText = '320') {
  await pressButton('Add');
  fillField('Title', title);
  fillField('Pages', pageCountText);
}

async function openEditForm() {
  await openBook('Moon Harbor');
  await pressButton('Edit');
}

async function readStoredBooks(services) {
  return (await readStoredLibrary(services)).books;
}

test('acceptance 1: the first book replaces the empty state with a spine of thickness 3', async () => {
  const services = await renderApp();
  const emptyMessage = screen.getByText('Add your first book');

  await pressButton('Add book');
  fillField('Title', 'Moon Harbor');
  fillField('Pages', '320');
  await pressButton('Save');

  expect(getSpine('Moon Harbor')).toHaveAccessibleName('Moon Harbor, 1 of 1 on My shelf');
  expect(await readStoredBooks(services)).toMatchObject([{ pageCount: 320, thickness: 3 }]);
  expect(emptyMessage).not.toBeOnTheScreen();
});

test('Save stores the chosen author, swatch, height and thickness', async () => {
  const services = await renderApp();
  await fillNewBook();

  fillField('Author', ' Ada Lindqvist ');
  await pressElement('radio', 'Teal');
  await pressElement('radio', 'Tall');
  fireEvent(screen.getByLabelText('Thickness'), 'valueChange', 8);
  await pressButton('Save');

  expect(await readStoredBooks(services)).toMatchObject([
    { author: 'Ada Lindqvist', spineColor: '#1F6B6B', height: 'tall', thickness: 8 },
  ]);
});

test('the preview shows the title as it is typed', async () => {
  await renderApp();

  await fillNewBook('Emma');

  expect(
    within(screen.getByTestId('spine-preview')).getByText(/^emma$/i, {
      includeHiddenElements: true,
    }),
  ).toBeTruthy();
});

test('Save on an empty form shows the messages of the required fields', async () => {
  await renderApp();
  await pressButton('Add');

  await pressButton('Save');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Enter the book’s title.',
    'Enter the pages as a whole number from 1 to 5,000.',
  ]);
});

test('Save places the book at the end of the chosen shelf', async () => {
  const services = await renderApp({
    tier: 'plus',
    shelves: TWO_SHELVES,
    books: [...createBooks(['A'], { shelfId: 'shelf-2' }), ...createBooks(['B'])],
  });
  await fillNewBook();

  await pressButton('Shelf: Favourites');
  await pressButton('Up next');
  await pressButton('Save');

  expect(getShelfTitles(await readStoredLibrary(services), 'shelf-2')).toEqual([
    'A',
    'Moon Harbor',
  ]);
});

test('"Save and add another" keeps the sheet open for a second book', async () => {
  const services = await renderApp({});
  await fillNewBook('First');

  await pressButton('Save and add another');
  fillField('Title', 'Second');
  fillField('Pages', '100');
  await pressButton('Save');

  expect(getShelfTitles(await readStoredLibrary(services))).toEqual(['First', 'Second']);
});

test('Save pressed twice with 24 books returns to a shelf of 25 books', async () => {
  await renderApp({ books: createNumberedBooks(24) });
  await fillNewBook();

  await pressButtonTwice('Save');

  expect(screen.getByText('25 of 25 books')).toBeOnTheScreen();
});

test('closing an unchanged form does not ask', async () => {
  await renderApp();
  await pressButton('Add');

  await pressButton('Close');

  expect(screen.getByText('Add your first book')).toBeOnTheScreen();
});

test('"Keep editing" returns to a changed form', async () => {
  await renderApp();
  await fillNewBook();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Moon Harbor');
});

test('Discard closes a changed form without saving', async () => {
  await renderApp();
  await fillNewBook();

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('Add your first book')).toBeOnTheScreen();
});

test('a failed write keeps the form filled', async () => {
  const { storage } = await renderApp();
  await fillNewBook();
  storage.shouldFailWrites = true;

  await pressButton('Save');
  await pressButton('Not now');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Moon Harbor');
});

test('Book Detail shows an edited title', async () => {
  await renderApp({ books: [createBook()] });
  await openEditForm();

  fillField('Title', 'Sun Harbor');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Sun Harbor' })).toBeOnTheScreen();
});

test('a confirmed page count below the current page finishes the book', async () => {
  const services = await renderApp({ books: [createBook({ currentPage: 250 })] });
  await openEditForm();

  fillField('Pages', '200');
  await pressButton('Save');
  await pressButton('Change page count');

  expect(await readStoredBooks(services)).toMatchObject([
    { pageCount: 200, currentPage: 200, finishedAt: NOW },
  ]);
});

test('a declined page count below the current page writes nothing', async () => {
  const { storage } = await renderApp({ books: [createBook({ currentPage: 250 })] });
  await openEditForm();

  fillField('Pages', '200');
  await pressButton('Save');
  await pressButton('Cancel');

  expect(storage.writtenKeys).toEqual([]);
});

test('a second tap on "Save and add another" shows no errors on the next form', async () => {
  await renderApp();
  await fillNewBook();

  await pressButton('Save and add another');
  await pressButton('Save and add another');

  expect(screen.queryAllByRole('alert')).toEqual([]);
});
