import { createBackendBillingService } from '../../src/adapters/backend-billing-service.ts';
import { systemTransport } from '../../src/adapters/system-transport.ts';
import type { Services } from '../../src/services/services.ts';
import { FakeAppLifecycle } from './fake-app-lifecycle.ts';
import { FakeDeviceLocale } from './fake-device-locale.ts';
import { FakeFileStorage, type BlobStore } from './fake-file-storage.ts';
import { FakeInAppBrowser } from './fake-in-app-browser.ts';
import { FakeKeyValueStorage } from './fake-key-value-storage.ts';
import { FakeNetwork } from './fake-network.ts';
import { FakePermissionService } from './fake-permission-service.ts';
import { FakeDocumentPicker, FakePhotoPicker } from './fake-pickers.ts';
import { FakePushService } from './fake-push-service.ts';
import { FakeDocumentViewer, FakeShareSheet } from './fake-share-sheet.ts';

export interface FakeDeviceServices extends Omit<Services, 'apiUrl' | 'clock' | 'databaseStorage' | 'dateTimePicker'> {
  deviceLocale: FakeDeviceLocale;
  permissions: FakePermissionService;
  pushService: FakePushService;
  transport: FakeNetwork;
}

/** The fakes that the preview and the tests share. This module does not import React Native. */
export function createFakeDeviceServices(blobs: BlobStore, createPhotoUri: () => Promise<string>): FakeDeviceServices {
  const network = new FakeNetwork(systemTransport);
  return {
    appLifecycle: new FakeAppLifecycle(),
    createBillingService: createBackendBillingService,
    deviceLocale: new FakeDeviceLocale(),
    documentPicker: new FakeDocumentPicker(),
    documentViewer: new FakeDocumentViewer(),
    fileStorage: new FakeFileStorage(blobs, network),
    haptics: { playFeedback: () => undefined },
    inAppBrowser: new FakeInAppBrowser(),
    networkMonitor: network,
    permissions: new FakePermissionService(),
    photoPicker: new FakePhotoPicker(createPhotoUri),
    preferences: new FakeKeyValueStorage(),
    pushService: new FakePushService(network),
    secureStorage: new FakeKeyValueStorage(),
    shareSheet: new FakeShareSheet(),
    transport: network,
  };
}
