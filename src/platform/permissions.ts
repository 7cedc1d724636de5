import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission as SystemPermission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionName, PermissionService, PermissionStatus } from '@/services/permissions';

/** From this Android API level, adding an image to the gallery needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

/** Returns null when the system requires no permission for `name`. */
function getSystemPermission(name: PermissionName): SystemPermission | null {
  if (Platform.OS !== 'android') {
    return name === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY;
  }
  if (name === 'camera') {
    return PERMISSIONS.ANDROID.CAMERA;
  }
  return Platform.Version < SCOPED_STORAGE_API_LEVEL
    ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
    : null;
}

export const permissions: PermissionService = {
  async checkPermission(name) {
    const permission = getSystemPermission(name);
    return permission === null ? 'granted' : STATUSES[await check(permission)];
  },

  async requestPermission(name) {
    const permission = getSystemPermission(name);
    return permission === null ? 'granted' : STATUSES[await request(permission)];
  },

  openSettings: () => openSettings('application'),
};
