import { randomUUID } from 'node:crypto';
import { firstValueFrom } from 'rxjs';
import { observeLoads } from '../../apps/mobile/src/data/queries/loads.ts';
import { createTestDevice, PHOTO_URI } from '../../apps/mobile/test/support/test-device.ts';
import { sendRequest, TestClient } from './test-client.ts';
import { buildLoadInput, createFleet, TEST_PASSWORD } from './test-fleet.ts';

/** Creates a fleet, and a phone on which its driver is signed in. */
export async function createDriverDevice(server) {
  const fleet = await createFleet(server);
  const device = createTestDevice(server);
  await device.signIn(fleet.driver);
  return { fleet, device };
}

/** Starts another session for the user of `client`. */
export async function signInAgain(client) {
  const response = await sendRequest(client.server, 'POST', '/auth/sign-in', {
    email: client.user.email,
    password: TEST_PASSWORD,
  });
  return new TestClient(client.server, response.body);
}

export function importPhoto(device, uri = PHOTO_URI) {
  return device.account.fileStore.importFile(uri, 'jpg');
}

/** Returns the load's id. */
export async function saveLoad(device, fleet, { id = randomUUID(), ...fields } = {}) {
  await device.account.outbox.saveRecord('load', id, buildLoadInput(fleet, fields));
  return id;
}

/** The loads as the phone's screens see them. */
export function listDeviceLoads(device, filter = {}) {
  return firstValueFrom(observeLoads(device.account, 'America/Toronto', filter));
}

/** Passes the requests whose URL contains `path` to `handleRequest`, and forwards the others. */
export function interceptRequests(device, path, handleRequest) {
  device.network.interceptRequest = (request) =>
    request.url.includes(path) ? handleRequest(request) : request.forwardRequest();
}

export function stopIntercepting(device) {
  device.network.interceptRequest = (request) => request.forwardRequest();
}

export async function dropRequest() {
  throw new TypeError('Network request failed');
}

export async function dropResponse(request) {
  await (await request.forwardRequest()).text();
  return dropRequest();
}
