import { screen } from '@testing-library/react-native';
import { createBook, readStoredLibrary } from '../support/library';
import { lapseSubscription, queryPaywall } from '../support/purchases';
import { getQuoteField, photographPage, renderBookWithCamera } from '../support/quote-capture';
import {
  fillField,
  openBook,
  openMenuItem,
  pressButton,
  pressButtonTwice,
  pressElement,
  renderApp,
} from '../support/render-app';

const SAVE_LABEL = 'Save to Moon Harbor';

function pressSentence(text: string) {
  return pressElement('link', text);
}

async function renderSelectedSentence() {
  const { services } = await renderBookWithCamera();
  await photographPage();
  await pressSentence('Nobody came.');
  return services;
}

async function renderTypedQuote(text = 'Typed words') {
  const { services } = await renderBookWithCamera();
  await pressButton('Capture quote');
  await pressButton('Type instead');
  fillField('Quote', text);
  return services;
}

test('acceptance 8: a photographed sentence appears in Book Detail and in the Quotes list', async () => {
  await renderBookWithCamera();

  await photographPage();
  await pressSentence('Mr. Vale waited a century.');
  await pressButton(SAVE_LABEL);

  expect(screen.getByRole('heading', { name: 'Quotes · 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mr. Vale waited a century.' })).toBeOnTheScreen();
  await pressButton('Back');
  await openMenuItem('Quotes');
  expect(screen.getByRole('button', { name: 'Mr. Vale waited a century.' })).toBeOnTheScreen();
});

describe('selection', () => {
  test('tapped sentences fill the field in page order', async () => {
    await renderSelectedSentence();

    await pressSentence('The tide came in.');

    expect(getQuoteField()).toHaveDisplayValue('The tide came in. Nobody came.');
  });

  test('the selected text can be edited and given a page before it is saved', async () => {
    const services = await renderSelectedSentence();

    fillField('Quote', 'Nobody came!');
    fillField('Page (optional)', '42');
    await pressButton(SAVE_LABEL);

    expect((await readStoredLibrary(services)).quotes).toMatchObject([
      { bookId: 'Moon Harbor', text: 'Nobody came!', page: 42 },
    ]);
  });

  test.each([
    ['Keep my edits', 'Nobody came!'],
    ['Replace', 'The tide came in. Nobody came.'],
  ])(
    'tapping a sentence after an edit asks first, and "%s" gives "%s"',
    async (answer, expectedText) => {
      await renderSelectedSentence();
      fillField('Quote', 'Nobody came!');

      await pressSentence('The tide came in.');
      await pressButton(answer);

      expect(getQuoteField()).toHaveDisplayValue(expectedText);
    },
  );

  test('emptying the field clears the selection', async () => {
    await renderSelectedSentence();

    fillField('Quote', '');
    await pressSentence('The tide came in.');

    expect(getQuoteField()).toHaveDisplayValue('The tide came in.');
  });

  test.each([
    ['Add to this quote', 'Nobody came. Night fell.'],
    ['Start again', 'Night fell.'],
  ])('a second photo after "%s" gives "%s"', async (answer, expectedText) => {
    const services = await renderSelectedSentence();
    services.textRecognizer.blocks = [{ lines: ['Night fell.'] }];

    await pressButton('Retake');
    await pressButton(new RegExp(answer));
    await pressButton('Take photo');
    await pressSentence('Night fell.');

    expect(getQuoteField()).toHaveDisplayValue(expectedText);
  });

  test('closing the camera before a second photo returns to the text', async () => {
    await renderSelectedSentence();
    await pressButton('Retake');
    await pressButton(/Start again/);

    await pressButton('Close');

    expect(getQuoteField()).toHaveDisplayValue('Nobody came.');
  });
});

describe('saving', () => {
  test('1,001 characters show a message and stay in the field', async () => {
    await renderTypedQuote('a'.repeat(1001));

    await pressButton(SAVE_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 1,000 characters or fewer. This has 1,001.',
    );
    expect(getQuoteField()).toHaveDisplayValue('a'.repeat(1001));
  });

  test('a page above pageCount shows a message', async () => {
    await renderTypedQuote();

    fillField('Page (optional)', '301');
    await pressButton(SAVE_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a page from 1 to 300, or leave it blank.',
    );
  });

  test('Save pressed twice adds one quote and returns to Book Detail', async () => {
    await renderTypedQuote();

    await pressButtonTwice(SAVE_LABEL);

    expect(screen.getByRole('heading', { name: 'Quotes · 1' })).toBeOnTheScreen();
  });

  test('a failed write keeps the text', async () => {
    const services = await renderTypedQuote();
    services.storage.shouldFailWrites = true;

    await pressButton(SAVE_LABEL);
    await pressButton('Not now');

    expect(getQuoteField()).toHaveDisplayValue('Typed words');
  });

  test('Close and then Keep editing keeps the text', async () => {
    await renderTypedQuote();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getQuoteField()).toHaveDisplayValue('Typed words');
  });

  test('Close and then Discard returns to Book Detail without a quote', async () => {
    const services = await renderTypedQuote();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Capture quote' })).toBeOnTheScreen();
    expect((await readStoredLibrary(services)).quotes).toEqual([]);
  });
});

describe('without Plus', () => {
  test('Capture quote opens the Paywall', async () => {
    await renderApp({ tier: 'free', books: [createBook()] });
    await openBook('Moon Harbor');

    await pressButton('Capture quote');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('Save after a lapse opens the Paywall', async () => {
    await lapseSubscription(await renderTypedQuote());

    await pressButton(SAVE_LABEL);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('closing the Paywall after a lapse returns to the text', async () => {
    await lapseSubscription(await renderTypedQuote());
    await pressButton(SAVE_LABEL);

    await pressButton('Close');

    expect(getQuoteField()).toHaveDisplayValue('Typed words');
  });
});
