import { downloadFile, files, getFSInfo } from '@dr.pogodin/react-native-fs';
import { open, Storage } from '@op-engineering/op-sqlite';
import * as keychain from 'react-native-keychain';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { FakeKeyValueStorage } from '../dev/fakes/fake-key-value-storage.ts';
import { createKeychainStorage } from '../src/adapters/keychain-storage.ts';
import { createNativePreferences, createSqlDriver } from '../src/adapters/native-database.ts';
import { nativeFileStorage } from '../src/adapters/native-file-storage.ts';
import { fromFileUri, toFileUri } from '../src/adapters/native-paths.ts';
import { detectFullStorage } from '../src/adapters/storage-errors.ts';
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

describe.each([
  ['/files/a.jpg', 'file:///files/a.jpg'],
  ['/files/reçu 1.pdf', 'file:///files/re%C3%A7u%201.pdf'],
  ['/files/100%.pdf', 'file:///files/100%25.pdf'],
])('the path %s', (path, uri) => {
  test('is encoded in its URI', () => {
    expect(toFileUri(path)).toBe(uri);
  });

  test('is decoded from its URI', () => {
    expect(fromFileUri(uri)).toBe(path);
  });

  test('is not decoded when it comes without a scheme', () => {
    expect(fromFileUri(path)).toBe(path);
  });
});

describe('a failed operation', () => {
  const cause = new Error('Invalid image selected');

  test.each([13, 'NSPOSIXErrorDomain:28', 'NSCocoaErrorDomain:640'])(
    'with code %s counts as full storage although space is free again',
    async (code) => {
      await expect(detectFullStorage(() => Promise.reject({ code }))).rejects.toBeInstanceOf(StorageFullError);
    },
  );

  test('counts as full storage below 50 MiB, and keeps its cause', async () => {
    getFSInfo.mockResolvedValue({ freeSpace: 52_428_799 });

    const error = await detectFullStorage(() => Promise.reject(cause)).catch((reason) => reason);

    expect(error).toBeInstanceOf(StorageFullError);
    expect(error.cause).toBe(cause);
  });

  test.each([
    ['50 MiB are free', () => getFSInfo.mockResolvedValue({ freeSpace: 52_428_800 })],
    ['the free space is unknown', () => getFSInfo.mockRejectedValue(new Error('No volume'))],
  ])('keeps its error when %s', async (_title, mockFreeSpace) => {
    mockFreeSpace();

    await expect(detectFullStorage(() => Promise.reject(cause))).rejects.toBe(cause);
  });
});

describe('file storage', () => {
  test('replaces an existing file, which iOS does not overwrite', async () => {
    files.set('/tmp/a.jpg', 'new').set('/files/FuelFleet/a.jpg', 'old');

    await nativeFileStorage.importFile('/tmp/a.jpg', 'a.jpg');

    expect(files.get('/files/FuelFleet/a.jpg')).toBe('new');
  });

  test('lists the file names of a directory', async () => {
    files.set('/files/FuelFleet/originals/a.jpg', 'photo');

    expect(await nativeFileStorage.listFileNames('originals')).toEqual(['a.jpg']);
  });

  test('reads a file through its URI', async () => {
    vi.stubGlobal('fetch', async (uri) => new Response(files.get(fromFileUri(uri))));
    onTestFinished(() => void vi.unstubAllGlobals());
    files.set('/files/FuelFleet/a.jpg', 'photo');

    expect(await (await nativeFileStorage.readFile('a.jpg')).text()).toBe('photo');
  });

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

  test('that fills the disk is reported as full storage, although deleting its partial file frees space', async () => {
    getFSInfo.mockImplementation(async () => ({ freeSpace: files.size > 0 ? 0 : 1024 ** 3 }));
    downloadFile.mockImplementation(({ toFile }) => {
      files.set(toFile, 'partial');
      return { promise: Promise.reject(new Error('write failed: ENOSPC')) };
    });

    await expect(nativeFileStorage.downloadFile(request)).rejects.toBeInstanceOf(StorageFullError);
    expect(files.size).toBe(0);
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
  const executeSync = vi.fn();

  function throwFullError() {
    throw Object.assign(new Error('database or disk is full'), { code: 13 });
  }

  test('returns the rows of a database in the private directory', async () => {
    open.mockReturnValue({ executeSync, execute: async (_statement, [value]) => ({ rows: [{ value }] }) });

    expect(await createSqlDriver('user-1').executeSql('select ? as value', [7])).toEqual([{ value: 7 }]);
    expect(open).toHaveBeenCalledWith({ name: 'user-1.sqlite', location: '/files/FuelFleet' });
  });

  test('flushes each commit past the drive’s cache', async () => {
    open.mockReturnValue({ executeSync, execute: async () => ({ rows: [] }) });

    await createSqlDriver('user-1').executeSql('vacuum');

    expect(executeSync).toHaveBeenCalledWith('pragma fullfsync = ON');
  });

  test('maps SQLITE_FULL to full storage', async () => {
    open.mockReturnValue({ executeSync, execute: async () => throwFullError() });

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

  test('returns nothing for an entry that the keychain no longer has', async () => {
    await storage.setValue('session', 'token');
    keychain.getGenericPassword.mockResolvedValue(false);

    expect(await storage.findValue('session')).toBeUndefined();
  });

  test('deletes only the entry of the key', async () => {
    await storage.deleteValue('session');

    expect(keychain.resetGenericPassword.mock.calls).toEqual([[{ service: 'session' }]]);
  });

  test('rejects when the library answers false', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(storage.setValue('session', 'token')).rejects.toThrow('did not store key=session');
  });
});
