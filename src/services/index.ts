import type { CameraPreview, TextRecognizer } from './camera';
import type { FilePicker, TemporaryFiles } from './files';
import type { ImageCapture, PhotoLibrary, ShareService } from './images';
import type { PermissionService } from './permissions';
import type { PurchaseService } from './purchases';
import type { KeyValueStorage } from './storage';
import type {
  AppLifecycle,
  Clock,
  FeedbackService,
  LinkService,
  SplashScreen,
  WidgetService,
} from './system';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  links: LinkService;
  feedback: FeedbackService;
  splashScreen: SplashScreen;
  purchases: PurchaseService;
  widget: WidgetService;
  permissions: PermissionService;
  CameraPreview: CameraPreview;
  textRecognizer: TextRecognizer;
  imageCapture: ImageCapture;
  share: ShareService;
  photoLibrary: PhotoLibrary;
  temporaryFiles: TemporaryFiles;
  filePicker: FilePicker;
}
