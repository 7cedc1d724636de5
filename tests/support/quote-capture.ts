import { screen } from '@testing-library/react-native';
import { CameraDeviceFake, createCameraPreviewFake } from '../../dev/fakes/camera-fakes';
import { createBook, createDevice } from './library';
import { launchApp, openBook, pressButton } from './render-app';

/** Opens Book Detail of "Moon Harbor" (300 pages) on Plus, with three sentences in every photo. */
export async function renderBookWithCamera() {
  const services = await createDevice({ tier: 'plus', books: [createBook()] });
  const camera = new CameraDeviceFake();
  services.CameraPreview = createCameraPreviewFake(services.temporaryFiles, camera);
  services.textRecognizer.blocks = [
    { lines: ['The tide came in. Mr. Vale waited a cen-', 'tury. Nobody came.'] },
  ];
  await launchApp(services);
  await openBook('Moon Harbor');
  return { services, camera };
}

export async function photographPage() {
  await pressButton('Capture quote');
  await pressButton('Take photo');
}

export function getQuoteField() {
  return screen.getByLabelText('Quote');
}
