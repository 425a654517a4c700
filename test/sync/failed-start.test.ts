import fs from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { disposeTestDevices, readDatabaseFiles } from '../../apps/mobile/test/support/test-device.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { createDriverDevice, importPhoto, saveLoad, signInAgain } from '../support/device-loads.ts';
import { submitLoad } from '../support/test-fleet.ts';

const server = await createTestServer();

let fleet;
let device;
let databasePath;

// The closed app holds a synced load, a download, and an unsent load with a photo.
beforeEach(async () => {
  ({ fleet, device } = await createDriverDevice(server));
  databasePath = path.join(device.directory, `user-${fleet.driver.user.id}`);
  await submitLoad(fleet, { bolNumber: 'BL-SYNCED' });
  await device.account.syncEngine.synchronize();
  await device.account.fileStore.downloadFile('/config', {}, 'download.json');
  device.network.setAirplaneMode(true);
  await saveLoad(device, fleet, { bolNumber: 'BL-UNSENT', photoPaths: [await importPhoto(device)] });
  await device.sessionManager.close();
  device.network.setAirplaneMode(false);
});

afterEach(disposeTestDevices);

// Each of these returns a function that removes whatever part of its fault a sign-out leaves.

function corruptReplica() {
  const database = new DatabaseSync(databasePath);
  database.exec(`update "plugin-local-documents-records-0" set data = 'null'`);
  database.close();
  return () => undefined;
}

function failKeychainReads() {
  const findValue = vi.spyOn(device.services.secureStorage, 'findValue').mockRejectedValue(new Error('No key'));
  return () => findValue.mockRestore();
}

function corruptDatabaseHeader() {
  const content = fs.readFileSync(databasePath);
  fs.writeFileSync(databasePath, 'X', { flag: 'r+' });
  return () => fs.writeFileSync(databasePath, content.subarray(0, 1), { flag: 'r+' });
}

async function expectFailedStart() {
  await device.sessionManager.restoreSession();
  expect(device.sessionManager.state.value.status).toBe('failed');
}

async function signOutAfterFailedStart(injectFault) {
  const removeFault = injectFault();
  await expectFailedStart();
  await device.sessionManager.signOut();
  removeFault();
}

describe('a sign-out after a failed start', () => {
  const damagedReplica = ['the replica is damaged', corruptReplica];
  const unreadableKeychain = ['the keychain cannot be read', failKeychainReads];
  const unreadableDatabase = ['the database cannot be opened', corruptDatabaseHeader];

  test.each([damagedReplica, unreadableKeychain])('erases synced records when %s', async (_title, injectFault) => {
    await signOutAfterFailedStart(injectFault);

    expect(readDatabaseFiles(device).includes('BL-SYNCED')).toBe(false);
  });

  test.each([damagedReplica, unreadableDatabase])('ends the server’s session when %s', async (_title, injectFault) => {
    await signOutAfterFailedStart(injectFault);

    expect((await fleet.driver.sendRequest('GET', '/sync/changes')).statusCode).toBe(401);
  });

  describe.each([damagedReplica, unreadableKeychain, unreadableDatabase])('when %s', (_title, injectFault) => {
    test('deletes the downloads', async () => {
      await signOutAfterFailedStart(injectFault);

      expect([...device.files.keys()]).toEqual([expect.stringContaining('/originals/')]);
    });

    test('keeps unsent work for its author', async () => {
      await signOutAfterFailedStart(injectFault);

      await device.signIn(await signInAgain(fleet.driver));
      await device.account.syncEngine.flushOutbox();

      expect(await fleet.broker.pullRecords('load')).toContainEqual(
        expect.objectContaining({ bolNumber: 'BL-UNSENT', missingFileIds: [] }),
      );
    });
  });
});

test('a repeated start fails for its own reason, not because the first left the database open', async () => {
  corruptReplica();
  await expectFailedStart();

  await expectFailedStart();

  expect(device.sessionManager.state.value.error).toBeInstanceOf(TypeError);
});

test('a sign-out leaves no record in the database’s log after a start that succeeded on the second try', async () => {
  const removeFault = corruptDatabaseHeader();
  await expectFailedStart();
  removeFault();
  await device.sessionManager.restoreSession();

  await device.sessionManager.signOut();

  expect(readDatabaseFiles(device).includes('BL-SYNCED')).toBe(false);
});
