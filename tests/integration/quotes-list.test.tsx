import { screen, within } from '@testing-library/react-native';
import { createBooks, createDevice, createQuote, type DeviceOptions } from '../support/library';
import {
  fillField,
  launchApp,
  openBook,
  openMenuItem,
  pressButton,
  renderApp,
} from '../support/render-app';

const books = createBooks(['Emma', 'Villette']);
const emmaQuote = createQuote({
  id: 'emma',
  bookId: 'Emma',
  text: 'Badly done.',
  page: 12,
  createdAt: 1,
});
const villetteQuotes = [1, 2, 3, 4].map((number) =>
  createQuote({
    id: `villette-${number}`,
    bookId: 'Villette',
    text: `Line ${number}`,
    createdAt: number + 1,
  }),
);
const quotes = [emmaQuote, ...villetteQuotes];

async function renderQuoteList(options: DeviceOptions = {}) {
  await renderApp({ tier: 'plus', books, quotes, ...options });
  await openMenuItem('Quotes');
}

function getQuoteTexts() {
  return screen
    .queryAllByHintText('Edits the quote')
    .map((button) => within(button).getByText(/./).props.children);
}

test('the list shows the newest quote first', async () => {
  await renderQuoteList();

  expect(getQuoteTexts()).toEqual(['Line 4', 'Line 3', 'Line 2', 'Line 1', 'Badly done.']);
});

test('a quote shows its book’s title and its page', async () => {
  await renderQuoteList({ quotes: [emmaQuote] });

  expect(screen.getByText('Emma')).toBeOnTheScreen();
  expect(screen.getByText('p. 12')).toBeOnTheScreen();
});

test('a quote whose book is missing is still listed', async () => {
  await renderQuoteList({ books: [], quotes: [emmaQuote] });

  expect(screen.getByText('Unknown book')).toBeOnTheScreen();
});

test('a search shows only the matching quotes', async () => {
  await renderQuoteList();

  fillField('Search quotes', 'badly');

  expect(getQuoteTexts()).toEqual(['Badly done.']);
});

test('a search without a match shows a message', async () => {
  await renderQuoteList();

  fillField('Search quotes', 'whale');

  expect(screen.getByText('No quotes match')).toBeOnTheScreen();
});

test('a library without quotes shows the empty state', async () => {
  await renderQuoteList({ quotes: [] });

  expect(screen.getByText('No quotes yet')).toBeOnTheScreen();
});

test('the empty state is not shown before the quotes are loaded', async () => {
  const services = await createDevice({ books, quotes });
  const readValues = services.storage.getMany.bind(services.storage);
  services.storage.getMany = (keys) =>
    keys.includes('quotes') ? new Promise(() => undefined) : readValues(keys);
  await launchApp(services);

  await openMenuItem('Quotes');

  expect(getQuoteTexts()).toEqual([]);
  expect(screen.queryByText('No quotes yet')).toBeNull();
});

test('Open book opens the quote’s Book Detail', async () => {
  await renderQuoteList({ quotes: [emmaQuote] });

  await pressButton('Quote options');
  await pressButton('Open book');

  expect(screen.getByRole('heading', { name: 'Emma' })).toBeOnTheScreen();
});

test('closing a changed edit form asks first', async () => {
  await renderQuoteList({ quotes: [emmaQuote] });
  await pressButton('Badly done.');
  fillField('Quote', 'Well done.');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('cancelling a deletion keeps the quote', async () => {
  await renderQuoteList({ quotes: [emmaQuote] });
  await pressButton('Quote options');
  await pressButton('Delete quote');

  await pressButton('Cancel');

  expect(getQuoteTexts()).toEqual(['Badly done.']);
});

describe('Book Detail', () => {
  test('shows the book’s three newest quotes', async () => {
    await renderApp({ tier: 'plus', books, quotes });

    await openBook('Villette');

    expect(getQuoteTexts()).toEqual(['Line 4', 'Line 3', 'Line 2']);
  });

  test('All quotes lists every quote of that book and no others', async () => {
    await renderApp({ tier: 'plus', books, quotes });
    await openBook('Villette');

    await pressButton('All quotes');

    expect(getQuoteTexts()).toEqual(['Line 4', 'Line 3', 'Line 2', 'Line 1']);
  });
});

describe('after a lapse', () => {
  test('Book Detail still shows the quotes', async () => {
    await renderApp({ tier: 'free', books, quotes });

    await openBook('Emma');

    expect(getQuoteTexts()).toEqual(['Badly done.']);
  });

  test('a quote can be edited', async () => {
    await renderQuoteList({ tier: 'free', quotes: [emmaQuote] });
    await pressButton('Quote options');
    await pressButton('Edit quote');

    fillField('Quote', 'Well done.');
    await pressButton('Save');

    expect(getQuoteTexts()).toEqual(['Well done.']);
  });

  test('a quote can be deleted', async () => {
    await renderQuoteList({ tier: 'free', quotes: [emmaQuote] });
    await pressButton('Quote options');
    await pressButton('Delete quote');

    await pressButton('Delete quote');

    expect(screen.getByText('No quotes yet')).toBeOnTheScreen();
  });
});
