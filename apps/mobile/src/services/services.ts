import type { RxStorage } from 'rxdb/plugins/core';
import type { AppLifecycle } from './app-lifecycle.ts';
import type { BillingServiceFactory } from './billing-service.ts';
import type { Clock } from './clock.ts';
import type { DateTimePicker } from './date-time-picker.ts';
import type { DeviceLocale } from './device-locale.ts';
import type { DocumentPicker, DocumentViewer } from './documents.ts';
import type { FileStorage } from './file-storage.ts';
import type { Haptics } from './haptics.ts';
import type { InAppBrowser } from './in-app-browser.ts';
import type { KeyValueStorage } from './key-value-storage.ts';
import type { NetworkMonitor, Transport } from './network.ts';
import type { PermissionService } from './permission-service.ts';
import type { PhotoPicker } from './photo-picker.ts';
import type { PushService } from './push-service.ts';
import type { ShareSheet } from './share-sheet.ts';

/** What an entry point passes to the app: native adapters on a phone, fakes in the preview and in tests. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  appLifecycle: AppLifecycle;
  clock: Clock;
  createBillingService: BillingServiceFactory;
  databaseStorage: RxStorage<unknown, unknown>;
  dateTimePicker: DateTimePicker;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  documentViewer: DocumentViewer;
  fileStorage: FileStorage;
  haptics: Haptics;
  inAppBrowser: InAppBrowser;
  networkMonitor: NetworkMonitor;
  permissions: PermissionService;
  photoPicker: PhotoPicker;
  /** Device settings that are not secret. Removed with the app. */
  preferences: KeyValueStorage;
  pushService: PushService;
  /** The keychain or keystore. */
  secureStorage: KeyValueStorage;
  shareSheet: ShareSheet;
  transport: Transport;
}
