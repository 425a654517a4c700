import { exists } from '@dr.pogodin/react-native-fs';
import { open, Storage } from '@op-engineering/op-sqlite';
import NetInfo from '@react-native-community/netinfo';
import { setBackgroundMessageHandler } from '@react-native-firebase/messaging';
import { Platform } from 'react-native';
import { setGenericPassword } from 'react-native-keychain';
import { createNativeServices } from '../src/adapters/native-services.ts';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/files',
  ExternalCachesDirectoryPath: '/external-cache',
  ExternalDirectoryPath: '/external',
  LibraryDirectoryPath: '/Library',
  TemporaryDirectoryPath: '/tmp',
  exists: jest.fn(async () => false),
}));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn(), Storage: jest.fn(() => ({ setItem: jest.fn() })) }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [{ name: '[DEFAULT]' }] }));
jest.mock('@react-native-firebase/messaging', () => ({
  getMessaging: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-inappbrowser-reborn', () => ({}));
jest.mock('react-native-keychain', () => ({ ACCESSIBLE: {}, STORAGE_TYPE: {}, setGenericPassword: jest.fn() }));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createNativeServices('https://api.example');
});

test('creating the services opens no file, since no error boundary exists yet', () => {
  expect(open).not.toHaveBeenCalled();
  expect(Storage).not.toHaveBeenCalled();
});

test('creating the services registers the background push handler', () => {
  expect(setBackgroundMessageHandler).toHaveBeenCalledTimes(1);
});

test('the network monitor gets the API address', () => {
  expect(NetInfo.configure.mock.lastCall).toMatchObject([{ reachabilityUrl: 'https://api.example/health' }]);
});

test('a secret goes to the keychain, and only its marker to the preferences', async () => {
  await services.secureStorage.setValue('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', expect.anything());
  expect(Storage.mock.results[0].value.setItem.mock.calls).toEqual([['keychain:session', 'stored']]);
});

test('the preferences are in the platform’s private directory', async () => {
  const expectedLocation = Platform.select({ ios: '/Library/FuelFleet', android: '/files/FuelFleet' });

  await services.preferences.setValue('theme', 'dark');

  expect(Storage).toHaveBeenCalledWith({ name: 'preferences.sqlite', location: expectedLocation });
});

test('the temporary files include the platform’s photo picker directory', async () => {
  const expectedPath = Platform.select({ ios: '/tmp/react-native-image-crop-picker', android: '/external/Pictures' });

  await services.fileStorage.deleteTemporaryFiles();

  expect(exists).toHaveBeenCalledWith(expectedPath);
});
