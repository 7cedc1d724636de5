import type { FakeServices } from '../../dev/fakes/fake-services';
import { MINUTE_MS } from './durations';
import type { DeviceOptions } from './library';
import { advanceTimers, openBook, pressButton, renderApp } from './render-app';
import { BOOK_ID, READER_DEVICE } from './sessions';

/** Launches `READER_DEVICE`, with `options` applied, and opens Book Detail. */
export async function renderBookDetail(options?: DeviceOptions) {
  const services = await renderApp({ ...READER_DEVICE, ...options });
  await openBook(BOOK_ID);
  return services;
}

/** Advances the fake clock, and lets the timer tick once. */
export async function advanceMinutes(services: FakeServices, minutes: number) {
  services.clock.advanceClock(minutes * MINUTE_MS);
  await advanceTimers(1000);
}

export async function renderRunningSession(minutes: number, options?: DeviceOptions) {
  const services = await renderBookDetail(options);
  await pressButton('Start session');
  await advanceMinutes(services, minutes);
  return services;
}
