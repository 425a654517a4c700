import { downloadFile, files, getFSInfo } from '@dr.pogodin/react-native-fs';
import { open, Storage } from '@op-engineering/op-sqlite';
import * as keychain from 'react-native-keychain';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { FakeKeyValueStorage } from '../dev/fakes/fake-key-value-storage.ts';
import { createKeychainStorage } from '../src/adapters/keychain-storage.ts';
import { createNativePreferences, createSqlDriver } from '../src/adapters/native-database.ts';
import { nativeFileStorage } from '../src/adapters/native-file-storage.ts';
import { StorageFullError } from '../src/services/storage-full-error.ts';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('@dr.pogodin/react-native-fs', async () =>
  (await import('./support/mock-file-system.ts')).createMockFileSystem(),
);
vi.mock('@op-engineering/op-sqlite', () => ({ open: vi.fn(), Storage: vi.fn() }));
vi.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: vi.fn(async () => ({ password: 'token' })),
  resetGenericPassword: vi.fn(),
  setGenericPassword: vi.fn(async () => ({ service: 'session' })),
}));

beforeEach(() => {
  vi.resetAllMocks();
  files.clear();
});

describe('file storage', () => {
  test.each([
    ['file:///tmp/re%C3%A7u%201.jpg', '/tmp/reçu 1.jpg'],
    ['/tmp/100%.jpg', '/tmp/100%.jpg'],
  ])('imports %s from %s', async (sourceUri, sourcePath) => {
    files.set(sourcePath, 'photo');

    await nativeFileStorage.importFile(sourceUri, 'a.jpg');

    expect(files.get('/files/FuelFleet/a.jpg')).toBe('photo');
  });

  test('reports a failed import as full storage when little space is free', async () => {
    getFSInfo.mockResolvedValue({ freeSpace: 4096 });

    await expect(nativeFileStorage.importFile('/tmp/a.jpg', 'a.jpg')).rejects.toBeInstanceOf(StorageFullError);
  });

  test('passes on the error of a failed import when space is free', async () => {
    await expect(nativeFileStorage.importFile('/tmp/a.jpg', 'a.jpg')).rejects.toThrow(/^Cannot copy/);
  });

  test('encodes the reserved characters of a file name in its URI', async () => {
    files.set('/files/FuelFleet/Unit #4?.pdf', 'pdf');

    expect(await nativeFileStorage.findFileUri('Unit #4?.pdf')).toBe('file:///files/FuelFleet/Unit%20%234%3F.pdf');
  });

  test.each([
    ['findFileUri', undefined],
    ['listFileNames', []],
    ['deletePath', undefined],
  ])('%s resolves for a missing path', async (methodName, expectedResult) => {
    expect(await nativeFileStorage[methodName]('missing')).toEqual(expectedResult);
  });
});

describe('a download', () => {
  const request = { url: 'https://api.example/files/a', headers: {}, path: 'a.pdf' };

  test.each([
    [200, 'new'],
    [404, 'old'],
  ])('with status %i leaves only the %s file', async (statusCode, expectedContent) => {
    files.set('/files/FuelFleet/a.pdf', 'old');
    downloadFile.mockImplementation(({ toFile }) => {
      files.set(toFile, 'new');
      return { promise: Promise.resolve({ statusCode }) };
    });

    expect(await nativeFileStorage.downloadFile(request)).toBe(statusCode);
    expect([...files]).toEqual([['/files/FuelFleet/a.pdf', expectedContent]]);
  });

  test('rejects when iOS interrupts it and the library never settles', async () => {
    downloadFile.mockImplementation(({ resumable }) => {
      queueMicrotask(resumable);
      return { promise: new Promise(() => undefined) };
    });

    await expect(nativeFileStorage.downloadFile(request)).rejects.toThrow('was interrupted');
  });
});

describe('SQLite', () => {
  function throwFullError() {
    throw Object.assign(new Error('database or disk is full'), { code: 13 });
  }

  test('returns the rows of a database in the private directory', async () => {
    open.mockReturnValue({ execute: async (_statement, [value]) => ({ rows: [{ value }] }) });

    expect(await createSqlDriver('user-1').executeSql('select ? as value', [7])).toEqual([{ value: 7 }]);
    expect(open).toHaveBeenCalledWith({ name: 'user-1.sqlite', location: '/files/FuelFleet' });
  });

  test('maps SQLITE_FULL to full storage', async () => {
    open.mockReturnValue({ execute: async () => throwFullError() });

    await expect(createSqlDriver('user-1').executeSql('vacuum')).rejects.toBeInstanceOf(StorageFullError);
  });

  test('preferences that cannot open reject on use, not when the app starts', async () => {
    Storage.mockImplementation(throwFullError);

    await expect(createNativePreferences().findValue('theme')).rejects.toBeInstanceOf(StorageFullError);
  });
});

describe('the keychain', () => {
  let storage;
  beforeEach(() => {
    storage = createKeychainStorage(new FakeKeyValueStorage());
  });

  test('returns a value that this installation stored', async () => {
    await storage.setValue('session', 'token');

    expect(await storage.findValue('session')).toBe('token');
  });

  test('clears a value that an earlier installation stored', async () => {
    expect(await storage.findValue('session')).toBeUndefined();
    expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
  });

  test('stores a value for this device only', async () => {
    await storage.setValue('session', 'token');

    expect(keychain.setGenericPassword.mock.lastCall[2].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  });

  test('rejects when the library answers false', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(storage.setValue('session', 'token')).rejects.toThrow('did not store key=session');
  });
});
