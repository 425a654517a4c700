import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission as NativePermission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionService } from '../services/permission-service.ts';

const ANDROID_10_API_LEVEL = 29;

function listNativePermissions(permission: 'camera' | 'photos'): NativePermission[] {
  if (Platform.OS !== 'android') {
    return [permission === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.PHOTO_LIBRARY];
  }
  // Up to Android 10, react-native-image-crop-picker opens neither source without storage access.
  const storage = Platform.Version <= ANDROID_10_API_LEVEL ? [PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE] : [];
  return permission === 'camera' ? [PERMISSIONS.ANDROID.CAMERA, ...storage] : storage;
}

/** Returns the first status other than 'granted', without asking for the permissions after it. */
async function getCombinedStatus(
  permission: 'camera' | 'photos',
  getStatus: (nativePermission: NativePermission) => Promise<PermissionStatus>,
): Promise<PermissionStatus> {
  for (const nativePermission of listNativePermissions(permission)) {
    const status = await getStatus(nativePermission);
    if (status !== 'granted') {
      return status;
    }
  }
  return 'granted';
}

export const nativePermissionService: PermissionService = {
  async checkPermission(permission) {
    if (permission === 'notifications') {
      return (await checkNotifications()).status;
    }
    return getCombinedStatus(permission, check);
  },
  async requestPermission(permission) {
    if (permission === 'notifications') {
      return (await requestNotifications(['alert', 'sound', 'badge'])).status;
    }
    return getCombinedStatus(permission, request);
  },
  openSettings: () => openSettings('application'),
};
