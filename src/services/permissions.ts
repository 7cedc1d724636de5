/** `photos` is add-only access to the photo library. */
export type PermissionName = 'camera' | 'photos';

/** `requestable` can still show the system dialog; `unavailable` means no such hardware. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface PermissionService {
  /** Never shows a dialog. On Android a blocked permission is reported as `requestable`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Any result other than `granted` is a refusal. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
