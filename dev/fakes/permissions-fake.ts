import type { PermissionName, PermissionService, PermissionStatus } from '@/services/permissions';

export class PermissionsFake implements PermissionService {
  statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'requestable',
    photos: 'requestable',
  };
  /** What the reader answers in the system dialog. */
  dialogResult: PermissionStatus = 'granted';
  settingsOpenCount = 0;

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'requestable') this.statuses[name] = this.dialogResult;
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount++;
  }
}
