import type { Services } from '@/services';
import { CameraPreview } from './CameraPreview';
import { clock } from './clock';
import { createFeedbackService } from './feedback';
import { createFilePicker } from './file-picker';
import { createImageCapture } from './image-capture';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { mlKitTextRecognizer } from './ml-kit-text-recognizer';
import { permissions } from './permissions';
import { photoLibrary } from './photo-library';
import { createPurchaseService } from './purchases';
import { share } from './share';
import NativeBilling from './specs/NativeBilling';
import NativeFiles from './specs/NativeFiles';
import NativeTextRecognitionIOS from './specs/NativeTextRecognitionIOS';
import NativeWidget from './specs/NativeWidget';
import { splashScreen } from './splash-screen';
import { createStorage } from './storage';
import { createTemporaryFiles } from './temporary-files';
import { createVisionTextRecognizer } from './vision-text-recognizer';
import { createWidgetService } from './widget';

export function createPlatformServices(): Services {
  return {
    storage: createStorage(),
    clock,
    lifecycle,
    links,
    feedback: createFeedbackService(),
    splashScreen,
    purchases: createPurchaseService(NativeBilling),
    widget: createWidgetService(NativeWidget),
    permissions,
    CameraPreview,
    textRecognizer: NativeTextRecognitionIOS
      ? createVisionTextRecognizer(NativeTextRecognitionIOS)
      : mlKitTextRecognizer,
    imageCapture: createImageCapture(),
    share,
    photoLibrary,
    temporaryFiles: createTemporaryFiles(NativeFiles),
    filePicker: createFilePicker(NativeFiles),
  };
}
