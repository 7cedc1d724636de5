import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '@/services';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { StorageFake } from '../fakes/storage-fake';
import { createBrowserCameraPreview } from './camera-preview';
import { browserFilePicker } from './file-picker';
import { createBrowserImageCapture } from './image-capture';
import { browserTextRecognizer } from './text-recognizer';

const DEVICE_STATE_KEY = 'spinery-preview-device';

export type PreviewServices = Services &
  Omit<FakeServices, 'feedback' | 'textRecognizer' | 'filePicker'>;

declare global {
  interface Window {
    /** The running app's stand-ins, for the panel and the end-to-end tests. */
    previewServices?: PreviewServices;
  }
}

/** A reload is an app restart, so the store account and the clock offset persist across it. */
function persistDeviceState({ purchases, clock }: PreviewServices): void {
  const state: { isEntitled?: boolean; offsetMs?: number } = JSON.parse(
    localStorage.getItem(DEVICE_STATE_KEY) ?? '{}',
  );
  purchases.isEntitled = state.isEntitled ?? false;
  clock.offsetMs = state.offsetMs ?? 0;
  window.addEventListener('pagehide', () => {
    localStorage.setItem(
      DEVICE_STATE_KEY,
      JSON.stringify({ isEntitled: purchases.isEntitled, offsetMs: clock.offsetMs }),
    );
  });
}

export function isFirstVisit(): boolean {
  return localStorage.getItem(DEVICE_STATE_KEY) === null;
}

/** The fakes, with browser implementations wherever the browser can do the real work. */
export function createPreviewServices(): PreviewServices {
  const fakes = createFakeServices(Date.now);
  const clickSound = new Audio('/preview/assets/sounds/book_click.wav');
  const services: PreviewServices = {
    ...fakes,
    storage: new StorageFake(createAsyncStorage('spinery')),
    feedback: {
      // Browsers refuse to play audio before the first completed tap.
      playClick: () => void clickSound.play().catch(() => undefined),
      triggerHapticTick: () => undefined,
    },
    CameraPreview: createBrowserCameraPreview(fakes.temporaryFiles),
    textRecognizer: browserTextRecognizer,
    imageCapture: createBrowserImageCapture(fakes.temporaryFiles),
    filePicker: browserFilePicker,
  };
  persistDeviceState(services);
  document.addEventListener('visibilitychange', () =>
    services.lifecycle.emitEvent(document.hidden ? 'background' : 'active'),
  );
  return services;
}
