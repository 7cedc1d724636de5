import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/fake-services';
import { MINUTE_MS } from '../support/durations';
import {
  advanceTimers,
  emitLifecycleState,
  getSpine,
  launchApp,
  pressButton,
  renderApp,
} from '../support/render-app';
import { renderRunningSession } from '../support/session-flows';
import { createPausedSession, READER_DEVICE } from '../support/sessions';

async function killAndRelaunch(services: FakeServices, closedMinutes: number) {
  await emitLifecycleState(services, 'background');
  screen.unmount();
  services.clock.advanceClock(closedMinutes * MINUTE_MS);
  await launchApp(services);
}

/** The queries skip a screen under a dialog, so this also fails while the question is open. */
function expectPausedAt(timerText: string) {
  expect(screen.getByRole('timer')).toHaveTextContent(timerText);
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
}

test('a running session writes only the checkpoint key, every 15 seconds', async () => {
  const services = await renderRunningSession(0);
  services.storage.writtenKeys = [];

  await advanceTimers(15_000);
  services.clock.advanceClock(15_000);
  await advanceTimers(15_000);

  expect(services.storage.writtenKeys).toEqual([['checkpoint'], ['checkpoint']]);
});

test('a failed checkpoint write does not interrupt the session', async () => {
  const services = await renderRunningSession(10);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  services.storage.shouldFailWrites = true;

  await emitLifecycleState(services, 'background');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test.each([
  ['Add', '45:00'],
  ['No', '10:00'],
])('35 minutes after a kill at 10:00, %s leaves the timer at %s', async (answer, expectedText) => {
  await killAndRelaunch(await renderRunningSession(10), 35);
  expect(screen.getByText('Spinery was closed for 35 min. Were you reading?')).toBeOnTheScreen();

  await pressButton(answer);

  expectPausedAt(expectedText);
});

test('the question cannot be dismissed without an answer', async () => {
  await killAndRelaunch(await renderRunningSession(10), 35);

  fireEvent(screen.getByText(/Were you reading/), 'accessibilityEscape');
  await advanceTimers();

  expect(screen.getByText(/Were you reading/)).toBeOnTheScreen();
});

test('the question is not repeated at the next launch', async () => {
  const services = await renderRunningSession(10);
  await killAndRelaunch(services, 35);

  await killAndRelaunch(services, 5);

  expectPausedAt('10:00');
});

test('the question replaces a menu that was opened while the log was loading', async () => {
  const services = await renderRunningSession(10);
  // The log loads once the splash screen has faded.
  services.splashScreen.hide = () => new Promise((resolve) => setTimeout(resolve, 2000));
  await killAndRelaunch(services, 35);

  await pressButton('Menu');
  await advanceTimers(2000);

  expect(screen.getByText('Spinery was closed for 35 min. Were you reading?')).toBeOnTheScreen();
});

test('a gap under a minute reopens the session without a question', async () => {
  await killAndRelaunch(await renderRunningSession(10), 0.5);

  expectPausedAt('10:00');
});

test('a session paused before the kill reopens without a question', async () => {
  const services = await renderRunningSession(10);
  await pressButton('Pause');

  await killAndRelaunch(services, 35);

  expectPausedAt('10:00');
});

test('an open session whose book is missing is not reopened', async () => {
  await renderApp({ ...READER_DEVICE, sessions: [createPausedSession({ bookId: 'missing' })] });

  expect(getSpine('Moon Harbor')).toBeOnTheScreen();
});
