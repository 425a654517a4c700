export type Permission = 'camera' | 'photos' | 'notifications';

/** 'denied' can be requested again; 'blocked' changes only in the system settings. */
export type PermissionStatus = 'granted' | 'limited' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionService {
  /** Android reports 'denied' here for a permission that `requestPermission` reports as 'blocked'. */
  checkPermission(permission: Permission): Promise<PermissionStatus>;
  requestPermission(permission: Permission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
