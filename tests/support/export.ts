import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import type { DeviceOptions } from './library';
import { advanceTimers, pressButton, pressElement, renderApp } from './render-app';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

// The test renderer neither lays views out nor loads images, so these helpers fire the events.

function layOutPreview() {
  const preview = screen.queryByTestId('export-preview');
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  if (preview !== null) fireEvent(preview, 'layout', { nativeEvent: { layout } });
}

export async function openExport(options?: DeviceOptions) {
  const services = await renderApp(options);
  await pressButton('Export');
  layOutPreview();
  return services;
}

export async function selectShelf(name: string) {
  await pressElement('radio', name);
  layOutPreview();
}

function getCaptureView() {
  return screen.getByTestId('capture-view', INCLUDE_HIDDEN);
}

export function getCaptureImages() {
  return within(getCaptureView()).UNSAFE_getAllByType(Image);
}

export async function layOutCaptureView() {
  fireEvent(getCaptureView(), 'layout');
  await advanceTimers();
}

export async function loadImages(images = getCaptureImages()) {
  for (const image of images) fireEvent(image, 'load');
  await advanceTimers();
}

/** Lets the pending capture proceed, and returns every text in the captured view. */
export async function completeCapture(): Promise<string[]> {
  const texts = within(getCaptureView())
    .getAllByText(/./, INCLUDE_HIDDEN)
    .map((element) => element.props.children);
  await layOutCaptureView();
  await loadImages();
  return texts;
}
