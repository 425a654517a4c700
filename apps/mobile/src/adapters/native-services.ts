import type { Services } from '../services/services.ts';
import { createBackendBillingService } from './backend-billing-service.ts';
import { createFirebasePushService } from './firebase-push-service.ts';
import { createKeychainStorage } from './keychain-storage.ts';
import { nativeAppLifecycle } from './native-app-lifecycle.ts';
import { createNativeDatabaseStorage, createNativePreferences } from './native-database.ts';
import { nativeDeviceLocale } from './native-device-locale.ts';
import { nativeDocumentPicker, nativeDocumentViewer } from './native-documents.ts';
import { nativeFileStorage } from './native-file-storage.ts';
import { nativeHaptics } from './native-haptics.ts';
import { createNativeInAppBrowser } from './native-in-app-browser.ts';
import { createNativeNetworkMonitor } from './native-network-monitor.ts';
import { nativePermissionService } from './native-permission-service.ts';
import { nativePhotoPicker } from './native-photo-picker.ts';
import { nativeShareSheet } from './native-share-sheet.ts';
import { NativeDateTimeDialog } from './NativeDateTimeDialog.tsx';
import { systemClock } from './system-clock.ts';
import { systemTransport } from './system-transport.ts';

export function createNativeServices(apiUrl: string): Services {
  const preferences = createNativePreferences();
  return {
    apiUrl,
    appLifecycle: nativeAppLifecycle,
    clock: systemClock,
    createBillingService: createBackendBillingService,
    databaseStorage: createNativeDatabaseStorage(),
    dateTimePicker: { Dialog: NativeDateTimeDialog },
    deviceLocale: nativeDeviceLocale,
    documentPicker: nativeDocumentPicker,
    documentViewer: nativeDocumentViewer,
    fileStorage: nativeFileStorage,
    haptics: nativeHaptics,
    inAppBrowser: createNativeInAppBrowser(),
    networkMonitor: createNativeNetworkMonitor(apiUrl),
    permissions: nativePermissionService,
    photoPicker: nativePhotoPicker,
    preferences,
    pushService: createFirebasePushService(),
    secureStorage: createKeychainStorage(preferences),
    shareSheet: nativeShareSheet,
    transport: systemTransport,
  };
}
