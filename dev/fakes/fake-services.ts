import type { Services } from '@/services';
import type { LifecycleState } from '@/services/system';
import { PurchaseFake } from '../purchase-fake';
import { createCameraPreviewFake, TextRecognizerFake } from './camera-fakes';
import { FilePickerFake, TemporaryFilesFake } from './file-fakes';
import { createImageCaptureFake, PhotoLibraryFake, ShareFake } from './image-fakes';
import { PermissionsFake } from './permissions-fake';
import { StorageFake } from './storage-fake';
import { ClockFake, EventSourceFake, FeedbackFake, LinksFake, WidgetFake } from './system-fakes';

export interface FakeServices extends Services {
  storage: StorageFake;
  clock: ClockFake;
  lifecycle: EventSourceFake<LifecycleState>;
  links: LinksFake;
  feedback: FeedbackFake;
  purchases: PurchaseFake;
  widget: WidgetFake;
  permissions: PermissionsFake;
  textRecognizer: TextRecognizerFake;
  share: ShareFake;
  photoLibrary: PhotoLibraryFake;
  temporaryFiles: TemporaryFilesFake;
  filePicker: FilePickerFake;
}

/** In-memory services that need neither a phone nor a browser. */
export function createFakeServices(getBaseTime: () => number): FakeServices {
  const temporaryFiles = new TemporaryFilesFake();
  return {
    storage: new StorageFake(),
    clock: new ClockFake(getBaseTime),
    lifecycle: new EventSourceFake(),
    links: new LinksFake(),
    feedback: new FeedbackFake(),
    splashScreen: { hide: async () => undefined },
    purchases: new PurchaseFake(),
    widget: new WidgetFake(),
    permissions: new PermissionsFake(),
    CameraPreview: createCameraPreviewFake(temporaryFiles),
    textRecognizer: new TextRecognizerFake(),
    imageCapture: createImageCaptureFake(temporaryFiles),
    share: new ShareFake(),
    photoLibrary: new PhotoLibraryFake(),
    temporaryFiles,
    filePicker: new FilePickerFake(),
  };
}
