import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission as NativePermission,
} from 'react-native-permissions';
import type { PermissionService } from '../services/permission-service.ts';

/** Android's system photo picker needs no permission. */
function findNativePermission(permission: 'camera' | 'photos'): NativePermission | undefined {
  if (Platform.OS === 'ios') {
    return permission === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.PHOTO_LIBRARY;
  }
  return permission === 'camera' ? PERMISSIONS.ANDROID.CAMERA : undefined;
}

export const nativePermissionService: PermissionService = {
  async checkPermission(permission) {
    if (permission === 'notifications') {
      return (await checkNotifications()).status;
    }
    const nativePermission = findNativePermission(permission);
    return nativePermission === undefined ? 'granted' : check(nativePermission);
  },
  async requestPermission(permission) {
    if (permission === 'notifications') {
      return (await requestNotifications(['alert', 'sound', 'badge'])).status;
    }
    const nativePermission = findNativePermission(permission);
    return nativePermission === undefined ? 'granted' : request(nativePermission);
  },
  openSettings: () => openSettings('application'),
};
