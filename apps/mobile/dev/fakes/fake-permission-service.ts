import type { Permission, PermissionService, PermissionStatus } from '../../src/services/permission-service.ts';

export class FakePermissionService implements PermissionService {
  /** What `checkPermission` reports until the permission is requested. */
  readonly statuses: Record<Permission, PermissionStatus> = {
    camera: 'granted',
    photos: 'granted',
    notifications: 'granted',
  };
  /** The outcome of the system prompt. */
  readonly requestResults: Record<Permission, PermissionStatus> = { ...this.statuses };
  settingsOpenCount = 0;

  async checkPermission(permission: Permission): Promise<PermissionStatus> {
    return this.statuses[permission];
  }

  async requestPermission(permission: Permission): Promise<PermissionStatus> {
    this.statuses[permission] = this.requestResults[permission];
    return this.statuses[permission];
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
