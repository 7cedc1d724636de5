import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '@/App';
import type { FakeServices } from '../../dev/fakes/fake-services';
import { createDevice, type DeviceOptions } from './library';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TIMER_STEP_MS = 100;

/** Advances Jest's timers, not the fake clock. The default covers two sheets closing in turn. */
export async function advanceTimers(durationMs = 800) {
  // React applies updates only when an act() scope ends, and those can start further timers.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIMER_STEP_MS, durationMs - elapsedMs)));
  }
}

/** Launches the real app on `services`, under Jest's fake timers. */
export async function launchApp(services: FakeServices) {
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  render(<App services={services} />);
  await advanceTimers();
}

export async function renderApp(options?: DeviceOptions) {
  const services = await createDevice(options);
  await launchApp(services);
  return services;
}

/** Kills the app and launches it again on the same device. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

export async function pressElement(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

/** Both presses arrive before any promise or timer of the first one completes. */
export async function pressButtonTwice(name: string) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openMenuItem(name: string) {
  await pressButton('Menu');
  await pressButton(name);
}

export function getSpine(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title}, .* on `) });
}

export async function runSpineAction(title: string, actionName: string) {
  fireEvent(getSpine(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTimers();
}

export function openBook(title: string) {
  return runSpineAction(title, 'activate');
}

export async function emitLifecycleState(
  services: FakeServices,
  state: 'active' | 'inactive' | 'background',
) {
  act(() => services.lifecycle.emitEvent(state));
  await advanceTimers();
}

export async function emitUrl(services: FakeServices, url: string) {
  act(() => services.links.emitEvent(url));
  await advanceTimers();
}
