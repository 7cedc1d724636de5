import { screen } from '@testing-library/react-native';
import type { DeviceOptions } from './library';
import { openMenuItem, renderApp } from './render-app';

/** Opens the Shelves screen, with an empty write log. */
export async function renderShelves(options: DeviceOptions) {
  const services = await renderApp(options);
  await openMenuItem('Shelves');
  services.storage.writtenKeys = [];
  return services;
}

export function getShelfLabels() {
  return screen
    .getAllByRole('button', { name: /, shelf \d+ of \d+$/ })
    .map((card) => card.props.accessibilityLabel);
}
