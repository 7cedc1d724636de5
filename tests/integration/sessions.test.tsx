import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../support/durations';
import { createBook, readStoredLibrary } from '../support/library';
import { lapseSubscription, queryPaywall } from '../support/purchases';
import {
  emitLifecycleState,
  fillField,
  openBook,
  openMenuItem,
  pressButton,
} from '../support/render-app';
import { advanceMinutes, renderBookDetail, renderRunningSession } from '../support/session-flows';

async function saveAtPage(pageText: string) {
  fillField('End page', pageText);
  await pressButton('Save session');
}

async function returnToShelf() {
  await pressButton('Minimise');
  await pressButton('Back');
}

test('acceptance 7: five minutes with one paused are saved as 4 minutes and 30 pages', async () => {
  const services = await renderRunningSession(2);

  await pressButton('Pause');
  await advanceMinutes(services, 1);
  await pressButton('Resume');
  await advanceMinutes(services, 2);
  await pressButton('End');
  await saveAtPage('70');
  await pressButton('Back');
  await openMenuItem('Stats');

  expect(screen.getByLabelText('This week: 4 minutes, 30 pages')).toBeOnTheScreen();
  expect(await readStoredLibrary(services)).toMatchObject({
    books: [{ currentPage: 70 }],
    sessions: [{ state: 'saved', activeSeconds: 240 }],
  });
});

test('the timer includes 10 minutes with the phone locked', async () => {
  const services = await renderRunningSession(0);

  await emitLifecycleState(services, 'background');
  services.clock.advanceClock(10 * MINUTE_MS);
  await emitLifecycleState(services, 'active');

  expect(screen.getByRole('timer')).toHaveTextContent('10:00');
});

test('a tick renders the timer and not the rest of the screen', async () => {
  const services = await renderRunningSession(1);
  const captionProps = screen.getByText('From page 40 of 300').props;

  await advanceMinutes(services, 1);

  expect(screen.getByRole('timer')).toHaveTextContent('02:00');
  expect(screen.getByText('From page 40 of 300').props).toBe(captionProps);
});

describe('Start session', () => {
  test('opens the Paywall on the free tier', async () => {
    const services = await renderBookDetail({ tier: 'free' });

    await pressButton('Start session');

    expect(queryPaywall()).toBeOnTheScreen();
    expect((await readStoredLibrary(services)).sessions).toEqual([]);
  });

  test('pressed twice starts one session', async () => {
    const services = await renderBookDetail();

    fireEvent.press(screen.getByRole('button', { name: 'Start session' }));
    await pressButton('Start session');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect((await readStoredLibrary(services)).sessions).toHaveLength(1);
  });

  test('first asks for the real page count of an imported book', async () => {
    await renderBookDetail({ books: [createBook({ isPageCountEstimated: true })] });

    await pressButton('Start session');
    fillField('Page count', '412');
    await pressButton('Save page count');

    expect(screen.getByText('From the beginning · 412 pages')).toBeOnTheScreen();
  });

  test.each([
    ['Start from the beginning', 0, [{ startPage: 0 }]],
    ['Cancel', 300, []],
  ])('on a finished book, then %s, leaves page %i', async (answer, currentPage, sessions) => {
    const books = [createBook({ currentPage: 300, finishedAt: 1000 })];
    const services = await renderBookDetail({ books });

    await pressButton('Start session');
    await pressButton(answer);

    expect(await readStoredLibrary(services)).toMatchObject({ books: [{ currentPage }], sessions });
  });
});

describe('Start session while another book has a session', () => {
  test.each([
    [5, ['Cancel'], ['running']],
    [5, ['End current session', 'Close'], ['paused']],
    [5, ['End current session', 'Save session'], ['saved', 'running']],
    [0, ['End current session'], ['discarded', 'running']],
  ])('of %i minutes, then %j, leaves the states %j', async (minutes, buttons, expectedStates) => {
    const books = [createBook(), createBook({ title: 'Emma' })];
    const services = await renderRunningSession(minutes, { books });
    await returnToShelf();
    await openBook('Emma');

    await pressButton('Start session');
    for (const button of buttons) await pressButton(button);

    const { sessions } = await readStoredLibrary(services);
    expect(sessions.map((session) => session.state)).toEqual(expectedStates);
  });
});

describe('End', () => {
  test('under a minute shows "Too short to save" on Book Detail', async () => {
    const services = await renderRunningSession(0);
    services.clock.advanceClock(59_000);

    await pressButton('End');

    expect(screen.getByRole('status')).toHaveTextContent('Too short to save');
    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  test('prefills the current page', async () => {
    await renderRunningSession(1);

    await pressButton('End');

    expect(screen.getByLabelText('End page')).toHaveDisplayValue('40');
  });

  test('cancelled returns to the timer, paused at the time of End', async () => {
    const services = await renderRunningSession(5);
    await pressButton('End');
    await advanceMinutes(services, 3);

    await pressButton('Close');

    expect(screen.getByRole('timer')).toHaveTextContent('05:00');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test.each([
    ['39', 'You started on page 40.'],
    ['301', 'This book has 300 pages.'],
  ])('refuses page %s', async (pageText, expectedMessage) => {
    await renderRunningSession(5);
    await pressButton('End');

    await saveAtPage(pageText);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('above three hours saves the corrected duration', async () => {
    const services = await renderRunningSession(9 * 60);
    await pressButton('End');
    expect(screen.getByRole('heading', { name: 'How long did you read?' })).toBeOnTheScreen();

    fillField('Minutes', '45');
    await saveAtPage('70');

    expect((await readStoredLibrary(services)).sessions).toMatchObject([{ activeSeconds: 2700 }]);
  });

  test('with "I finished the book" acknowledges the finished book', async () => {
    await renderRunningSession(5);
    await pressButton('End');

    await pressButton('I finished the book');
    await pressButton('Save session');

    expect(screen.getByRole('status')).toHaveTextContent('You finished Moon Harbor');
    expect(screen.getByText('Finished 8 Jan 2027')).toBeOnTheScreen();
  });

  test('saves on Retry after a failed write', async () => {
    const services = await renderRunningSession(5);
    await pressButton('End');
    services.storage.shouldFailWrites = true;
    await saveAtPage('70');

    services.storage.shouldFailWrites = false;
    await pressButton('Retry');

    expect(screen.getByText('Page 70 of 300')).toBeOnTheScreen();
  });

  test('saves a session that was open when Plus lapsed', async () => {
    await lapseSubscription(await renderRunningSession(5));

    await pressButton('End');
    await saveAtPage('70');

    expect(screen.getByLabelText('Today, 12:00, Pages 40–70, 5 minutes')).toBeOnTheScreen();
  });
});

test.each([
  ['Discard session', 'discarded'],
  ['Keep session', 'running'],
])('Discard, then %s, leaves the session %s', async (answer, state) => {
  const services = await renderRunningSession(5);

  await pressButton('Discard');
  await pressButton(answer);

  expect((await readStoredLibrary(services)).sessions).toMatchObject([{ state }]);
});

describe('the bar on the shelf', () => {
  test('shows the running timer', async () => {
    const services = await renderRunningSession(5);
    await returnToShelf();

    await advanceMinutes(services, 2);

    expect(screen.getByText('Reading · 07:00')).toBeOnTheScreen();
  });

  test('pauses the session', async () => {
    const services = await renderRunningSession(5);
    await returnToShelf();

    await pressButton('Pause session');
    await advanceMinutes(services, 2);

    expect(screen.getByText('Paused · 05:00')).toBeOnTheScreen();
  });

  test('opens the session, which saves to Book Detail', async () => {
    await renderRunningSession(5);
    await returnToShelf();

    await pressButton('View session: Moon Harbor, reading');
    await pressButton('End');
    await saveAtPage('70');

    expect(screen.getByText('Page 70 of 300')).toBeOnTheScreen();
  });

  test('disappears when the book is deleted', async () => {
    await renderRunningSession(5);
    await pressButton('Minimise');

    await pressButton('Delete');
    await pressButton('Delete book');

    expect(screen.getByText('Add your first book')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pause session' })).not.toBeOnTheScreen();
  });
});
