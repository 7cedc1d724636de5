import { DAY_MS } from '../support/durations';
import { createDevice } from '../support/library';
import { lapseSubscription } from '../support/purchases';
import {
  emitLifecycleState,
  fillField,
  launchApp,
  pressButton,
  renderApp,
} from '../support/render-app';
import { renderRunningSession } from '../support/session-flows';
import { createSessionAt, READER_DEVICE } from '../support/sessions';

const DEVICE = { ...READER_DEVICE, sessions: [createSessionAt('2027-01-07T20:00')] };

test('a launch writes one snapshot, after the log is loaded', async () => {
  const services = await createDevice(DEVICE);
  const writeSnapshot = jest.spyOn(services.widget, 'writeSnapshot');

  await launchApp(services);

  expect(writeSnapshot.mock.calls).toMatchObject([[{ weekMinutes: 10 }]]);
});

test('a saved session updates the snapshot', async () => {
  const services = await renderRunningSession(25);

  await pressButton('End');
  fillField('End page', '70');
  await pressButton('Save session');

  expect(services.widget.snapshot).toMatchObject({ book: { currentPage: 70 }, weekMinutes: 25 });
});

test('an unchanged snapshot is not written again', async () => {
  const services = await renderRunningSession(5);
  const writeSnapshot = jest.spyOn(services.widget, 'writeSnapshot');

  await pressButton('Pause');
  await emitLifecycleState(services, 'active');

  expect(writeSnapshot).not.toHaveBeenCalled();
});

test('a return to the foreground in a new week updates the snapshot', async () => {
  const services = await renderApp(DEVICE);

  services.clock.advanceClock(3 * DAY_MS);
  await emitLifecycleState(services, 'active');

  expect(services.widget.snapshot).toMatchObject({
    weekMinutes: 0,
    weekEndsAt: Date.parse('2027-01-18T00:00'),
  });
});

test('a lapse removes the book from the snapshot', async () => {
  const services = await renderApp(DEVICE);

  await lapseSubscription(services);

  expect(services.widget.snapshot).toMatchObject({ isEntitled: false, book: null });
});

test('a failed write is repeated on the next return to the foreground', async () => {
  const services = await createDevice(DEVICE);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(services.widget, 'writeSnapshot').mockRejectedValueOnce(new Error('disk is full'));
  await launchApp(services);
  expect(services.widget.snapshot).toBeNull();

  await emitLifecycleState(services, 'active');

  expect(services.widget.snapshot).toMatchObject({ weekMinutes: 10 });
});
