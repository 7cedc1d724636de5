import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  createBook,
  createBooks,
  createQuote,
  createSession,
  getShelfTitles,
  readStoredLibrary,
  TWO_SHELVES,
  type DeviceOptions,
} from '../support/library';
import {
  advanceTimers,
  emitUrl,
  fillField,
  openMenuItem,
  pressButton,
  pressElement,
  renderApp,
} from '../support/render-app';

const BOOKS = [
  createBook({ title: 'Villette', author: 'Charlotte Brontë', currentPage: 150 }),
  createBook({ title: 'Emma', author: 'Jane Austen', currentPage: 300, finishedAt: 1 }),
  createBook({ title: 'The Odyssey', shelfId: 'shelf-2' }),
];

async function renderAllBooks(options: DeviceOptions = {}) {
  const services = await renderApp({ shelves: TWO_SHELVES, books: BOOKS, ...options });
  await openMenuItem('All books');
  return services;
}

function getRowLabels() {
  return screen
    .queryAllByRole('button', { name: /, (unread|finished|\d+% read)$/ })
    .map((row) => row.props.accessibilityLabel);
}

async function typeQuery(query: string) {
  fillField('Filter your books', query);
  await advanceTimers(100);
}

async function selectBooks(titles: string[]) {
  await pressButton('Select books');
  for (const title of titles) await pressElement('checkbox', new RegExp(`^${title},`));
}

test('rows are in title order, with author, shelf and status', async () => {
  await renderAllBooks();

  expect(getRowLabels()).toEqual([
    'Emma, by Jane Austen, Favourites, finished',
    'The Odyssey, Up next, unread',
    'Villette, by Charlotte Brontë, Favourites, 50% read',
  ]);
});

test('a row opens Book Detail', async () => {
  await renderAllBooks();

  await pressButton('The Odyssey, Up next, unread');

  expect(screen.getByRole('heading', { name: 'The Odyssey' })).toBeOnTheScreen();
});

test('an empty library shows the empty state', async () => {
  await renderAllBooks({ books: [] });

  expect(screen.getByRole('heading', { name: 'No books yet' })).toBeOnTheScreen();
});

describe('filtering', () => {
  test('a query narrows the list', async () => {
    await renderAllBooks();

    await typeQuery('BRONTE');

    expect(getRowLabels()).toEqual(['Villette, by Charlotte Brontë, Favourites, 50% read']);
  });

  test('a status narrows the list', async () => {
    await renderAllBooks();

    await pressElement('radio', 'Unread');

    expect(getRowLabels()).toEqual(['The Odyssey, Up next, unread']);
  });

  test('a status without books has its own message', async () => {
    await renderAllBooks({ books: createBooks(['A']) });

    await pressElement('radio', 'Finished');

    expect(screen.getByRole('heading', { name: 'No finished books yet' })).toBeOnTheScreen();
  });

  test('"Show all books" clears a filter without matches', async () => {
    await renderAllBooks();
    await pressElement('radio', 'Unread');
    await typeQuery('Emma');

    await pressButton('Show all books');

    expect(getRowLabels()).toHaveLength(3);
  });
});

describe('selection', () => {
  test('a long press selects the row', async () => {
    await renderAllBooks();

    fireEvent(screen.getByRole('button', { name: 'The Odyssey, Up next, unread' }), 'longPress');

    expect(screen.getByRole('checkbox', { name: /^The Odyssey/ })).toBeChecked();
  });

  test('deselecting the only book disables the actions', async () => {
    await renderAllBooks();

    await selectBooks(['Emma', 'Emma']);

    expect(screen.getByRole('button', { name: 'Move' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('"Select all" selects only the matching books', async () => {
    await renderAllBooks();
    await typeQuery('austen');
    await selectBooks([]);

    await pressButton('Select all');

    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
  });

  test('the footer counts selected books that the filter hides', async () => {
    await renderAllBooks();
    await selectBooks(['Emma', 'Villette']);

    await typeQuery('austen');

    expect(screen.getByText('Includes 1 book hidden by the filter')).toBeOnTheScreen();
  });

  test('Android’s back button ends the selection and keeps the screen', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderAllBooks();
    await selectBooks(['Emma']);

    const [, handleBackPress] = addBackListener.mock.lastCall;
    act(() => void handleBackPress());
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'All books' })).toBeOnTheScreen();
  });

  test('a widget link opens its book during a selection', async () => {
    const services = await renderAllBooks();
    await selectBooks(['Emma']);

    await emitUrl(services, 'spinery://book/Villette');

    expect(screen.getByRole('heading', { name: 'Villette' })).toBeOnTheScreen();
  });

  test('Move appends the books that are not yet on the chosen shelf', async () => {
    const services = await renderAllBooks();
    await selectBooks(['Villette', 'The Odyssey', 'Emma']);

    await pressButton('Move');
    await pressButton(/^Up next/);

    expect(getShelfTitles(await readStoredLibrary(services), 'shelf-2')).toEqual([
      'The Odyssey',
      'Emma',
      'Villette',
    ]);
  });

  test('Move with one shelf adds a second shelf for the books', async () => {
    await renderAllBooks({ tier: 'plus', shelves: [TWO_SHELVES[0]], books: createBooks(['A']) });
    await selectBooks(['A']);

    await pressButton('Move');
    await pressButton('Add shelf');
    fillField('Name', 'Poetry');
    await pressButton('Save');

    expect(getRowLabels()).toEqual(['A, Poetry, unread']);
  });

  test('a failed move keeps the selection', async () => {
    const services = await renderAllBooks();
    await selectBooks(['Emma']);
    services.storage.shouldFailWrites = true;

    await pressButton('Move');
    await pressButton(/^Up next/);
    await pressButton('Not now');

    expect(screen.getByRole('checkbox', { name: /^Emma, .* Favourites/ })).toBeChecked();
  });

  test('Delete names the sessions and quotes that go with the books', async () => {
    await renderAllBooks({
      sessions: [createSession({ id: 'session-1', bookId: 'Emma' })],
      quotes: [createQuote({ id: 'quote-1', bookId: 'Villette' })],
    });
    await selectBooks(['Emma', 'Villette']);

    await pressButton('Delete');

    expect(screen.getByText(/^This also deletes 1 session and 1 quote/)).toBeOnTheScreen();
  });

  test('a confirmed Delete removes the books and ends the selection', async () => {
    await renderAllBooks();
    await selectBooks(['Emma', 'Villette']);

    await pressButton('Delete');
    await pressButton('Delete books');

    expect(getRowLabels()).toEqual(['The Odyssey, Up next, unread']);
  });
});
