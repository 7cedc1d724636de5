import { fireEvent, screen } from '@testing-library/react-native';
import { createDevice } from '../support/library';
import { getQuoteField, photographPage, renderBookWithCamera } from '../support/quote-capture';
import {
  advanceTimers,
  emitLifecycleState,
  fillField,
  launchApp,
  pressButton,
  pressButtonTwice,
  pressElement,
} from '../support/render-app';

async function openWithBlockedCamera() {
  const { services } = await renderBookWithCamera();
  services.permissions.statuses.camera = 'blocked';
  await pressButton('Capture quote');
  return services;
}

describe('permission', () => {
  test('acceptance 9: a denied camera shows the explanation, Open Settings and Type instead', async () => {
    await openWithBlockedCamera();

    expect(screen.getByText(/^Spinery uses the camera to read a sentence/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type instead' })).toBeOnTheScreen();
  });

  test('Open Settings opens the system settings', async () => {
    const services = await openWithBlockedCamera();

    await pressButton('Open Settings');

    expect(services.permissions.settingsOpenCount).toBe(1);
  });

  test.each(['granted', 'requestable'] as const)(
    'returning from Settings with the status %s opens the viewfinder',
    async (status) => {
      const services = await openWithBlockedCamera();
      await pressButton('Open Settings');

      services.permissions.statuses.camera = status;
      await emitLifecycleState(services, 'active');

      expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    },
  );

  test('a refused request is not repeated when its dialog returns the app to the foreground', async () => {
    const { services } = await renderBookWithCamera();
    services.permissions.dialogResult = 'requestable';
    await pressButton('Capture quote');

    services.permissions.dialogResult = 'granted';
    await emitLifecycleState(services, 'active');

    expect(screen.getByText('The camera is off')).toBeOnTheScreen();
  });
});

describe('viewfinder', () => {
  test('a device without a camera offers Type instead', async () => {
    const { services } = await renderBookWithCamera();
    services.permissions.statuses.camera = 'unavailable';

    await pressButton('Capture quote');

    expect(screen.getByText('No camera on this device')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type instead' })).toBeOnTheScreen();
  });

  test('Try again restarts a camera that failed to start', async () => {
    const { camera } = await renderBookWithCamera();
    camera.isAvailable = false;
    await pressButton('Capture quote');

    camera.isAvailable = true;
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('the Torch switch turns the torch on', async () => {
    const { camera } = await renderBookWithCamera();
    await pressButton('Capture quote');

    await pressElement('switch', 'Torch');

    expect(camera.session?.isTorchOn).toBe(true);
  });

  test('a camera without a torch has no Torch switch', async () => {
    const { camera } = await renderBookWithCamera();
    camera.hasTorch = false;

    await pressButton('Capture quote');

    expect(screen.queryByRole('switch', { name: 'Torch' })).toBeNull();
  });

  test('a tap focuses the camera at that point', async () => {
    const { camera } = await renderBookWithCamera();
    await pressButton('Capture quote');

    fireEvent(screen.getByTestId('focus-area'), 'responderRelease', {
      nativeEvent: { locationX: 120, locationY: 240 },
    });

    expect(camera.focusPoints).toEqual([{ x: 120, y: 240 }]);
  });

  test('the camera and its torch stop in the background', async () => {
    const { services, camera } = await renderBookWithCamera();
    await pressButton('Capture quote');
    await pressElement('switch', 'Torch');

    await emitLifecycleState(services, 'background');

    expect(camera.session).toEqual({ isActive: false, isTorchOn: false });
  });

  test('the supported scripts are offered, with Latin selected', async () => {
    const { services } = await renderBookWithCamera();
    services.textRecognizer.scripts = ['latin', 'cyrillic'];

    await pressButton('Capture quote');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Latin');
    expect(screen.getByRole('radio', { checked: false })).toHaveAccessibleName('Cyrillic');
  });

  test('the chosen script is used for the photo and for a retake', async () => {
    const { services } = await renderBookWithCamera();
    await pressButton('Capture quote');

    await pressElement('radio', 'Japanese');
    await pressButton('Take photo');
    await pressButton('Retake');
    await pressButton('Take photo');

    expect(services.textRecognizer.requestedScripts).toEqual(['japanese', 'japanese']);
  });

  test('the shutter pressed twice takes one photo', async () => {
    const { services } = await renderBookWithCamera();
    await pressButton('Capture quote');

    await pressButtonTwice('Take photo');

    expect(services.textRecognizer.requestedScripts).toEqual(['latin']);
  });

  test('a failed photo shows a message', async () => {
    const { camera } = await renderBookWithCamera();
    camera.shouldFailPhotos = true;

    await photographPage();

    expect(screen.getByText('Couldn’t take the photo')).toBeOnTheScreen();
  });
});

describe('recognition', () => {
  test('a running recognition shows its status and disables the shutter', async () => {
    const { services } = await renderBookWithCamera();
    services.textRecognizer.responseDelayMs = 3000;

    await photographPage();

    expect(screen.getByText('Reading the page…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test.each([
    ['an empty result', { blocks: [] }],
    ['a rejection', { shouldFail: true }],
  ])('%s shows "No text found — retake or type"', async (_title, behavior) => {
    const { services } = await renderBookWithCamera();
    Object.assign(services.textRecognizer, behavior);

    await photographPage();

    expect(screen.getByText('No text found — retake or type')).toBeOnTheScreen();
  });

  test.each([
    ['success', {}],
    ['an empty result', { blocks: [] }],
    ['a rejection', { shouldFail: true }],
  ])('the photo is deleted after %s', async (_title, behavior) => {
    const { services } = await renderBookWithCamera();
    Object.assign(services.textRecognizer, behavior);

    await photographPage();

    expect(services.temporaryFiles.uris).toEqual([]);
  });

  test('the photo is deleted when the screen is closed during recognition', async () => {
    const { services } = await renderBookWithCamera();
    services.textRecognizer.responseDelayMs = 2000;
    await photographPage();
    expect(services.temporaryFiles.uris).toEqual(['file:///photo.jpg']);

    await pressButton('Close');
    await advanceTimers(2000);

    expect(services.temporaryFiles.uris).toEqual([]);
  });

  test('a result that arrives after Type instead leaves the typed text unchanged', async () => {
    const { services } = await renderBookWithCamera();
    services.textRecognizer.responseDelayMs = 2000;
    await photographPage();

    await pressButton('Type instead');
    fillField('Quote', 'Typed words');
    await advanceTimers(2000);

    expect(getQuoteField()).toHaveDisplayValue('Typed words');
  });
});

test('a launch deletes a photo that remained after a kill', async () => {
  const services = await createDevice();
  services.temporaryFiles.addFile('file:///photo.jpg');

  await launchApp(services);

  expect(services.temporaryFiles.uris).toEqual([]);
});
