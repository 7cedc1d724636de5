// Gives FlashList a viewport and a row height. Without layout it mounts every row.
import '@shopify/flash-list/jestSetup';
import { screen } from '@testing-library/react-native';
import { createBook, readStoredLibrary } from '../support/library';
import { queryPaywall } from '../support/purchases';
import { fillField, pressButton } from '../support/render-app';
import { renderBookDetail } from '../support/session-flows';
import { createSessionAt } from '../support/sessions';

const SESSION = createSessionAt('2027-01-07T21:40', {
  startPage: 10,
  endPage: 40,
  activeSeconds: 2520,
});
const ROW_LABEL = 'Yesterday, 21:40, Pages 10–40, 42 minutes';
const LONG_HISTORY = Array.from({ length: 500 }, (_, index) => ({ ...SESSION, id: `${index}` }));

async function renderPastSessionForm() {
  const services = await renderBookDetail();
  await pressButton('Add past session');
  return services;
}

test('Book Detail estimates the time left from the book’s pace', async () => {
  await renderBookDetail({ sessions: [SESSION] });

  expect(screen.getByText('About 6 h 5 min left at your pace')).toBeOnTheScreen();
});

test('Book Detail mounts three of 500 sessions', async () => {
  await renderBookDetail({ sessions: LONG_HISTORY });

  expect(screen.getAllByLabelText(ROW_LABEL)).toHaveLength(3);
});

test('the full history totals 500 sessions', async () => {
  await renderBookDetail({ sessions: LONG_HISTORY });

  await pressButton('See all 500 sessions');

  expect(screen.getByText('500 sessions · 350 h · 15,000 pages')).toBeOnTheScreen();
});

test('the full history mounts fewer than 50 of 500 sessions', async () => {
  await renderBookDetail({ sessions: LONG_HISTORY });

  await pressButton('See all 500 sessions');

  expect(screen.getAllByLabelText(ROW_LABEL).length).toBeLessThan(50);
});

describe.each(['plus', 'free'] as const)('on the %s tier', (tier) => {
  test('a session is edited', async () => {
    await renderBookDetail({ tier, sessions: [SESSION] });
    await pressButton(ROW_LABEL);

    fillField('Minutes', '50');
    fillField('To page', '55');
    await pressButton('Save');

    expect(screen.getByLabelText('Yesterday, 21:40, Pages 10–55, 50 minutes')).toBeOnTheScreen();
    expect(screen.getByText('Page 55 of 300')).toBeOnTheScreen();
  });

  test('a session is deleted after a confirmation', async () => {
    const services = await renderBookDetail({ tier, sessions: [SESSION] });
    await pressButton(ROW_LABEL);

    await pressButton('Delete');
    await pressButton('Delete session');

    expect(screen.getByText('Page 10 of 300')).toBeOnTheScreen();
    expect((await readStoredLibrary(services)).sessions).toEqual([]);
  });
});

describe('Add past session', () => {
  test('opens the Paywall on the free tier', async () => {
    await renderBookDetail({ tier: 'free' });

    await pressButton('Add past session');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('first asks for the real page count of an imported book', async () => {
    await renderBookDetail({ books: [createBook({ isPageCountEstimated: true })] });

    await pressButton('Add past session');
    fillField('Page count', '412');
    await pressButton('Save page count');

    expect(screen.getByText('of 412')).toBeOnTheScreen();
  });

  test('saves a session on a date from the calendar', async () => {
    await renderPastSessionForm();

    await pressButton('Date: Fri 8 Jan 2027');
    await pressButton('Previous month');
    await pressButton('Friday 25 December 2026');
    fillField('Minutes', '30');
    fillField('To page', '62');
    await pressButton('Save');

    expect(screen.getByLabelText('25 Dec 2026, Pages 40–62, 30 minutes')).toBeOnTheScreen();
  });

  test('offers no date after today', async () => {
    await renderPastSessionForm();

    await pressButton(/^Date: /);

    expect(screen.getByLabelText('Friday 8 January 2027')).toBeEnabled();
    expect(screen.getByLabelText('Saturday 9 January 2027')).toBeDisabled();
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  test('returns from a closed calendar to the filled form', async () => {
    await renderPastSessionForm();
    fillField('Minutes', '30');
    await pressButton(/^Date: /);

    await pressButton('Close');

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('30');
  });

  test('shows an error for each empty field', async () => {
    await renderPastSessionForm();

    await pressButton('Save');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Enter the minutes as a whole number from 1 to 1,440.',
      'Enter the page as a whole number.',
    ]);
  });

  test('asks before a changed form is dismissed', async () => {
    await renderPastSessionForm();
    fillField('Minutes', '30');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});
