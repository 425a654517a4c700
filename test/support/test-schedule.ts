import { randomUUID } from 'node:crypto';
import { createFleet, inviteMember, TEST_NOW } from './test-fleet.ts';

/** The day after TEST_NOW. */
export const SATURDAY = '2027-01-09';

/** Adds a second driver, Ali Hassan, as `colleague`. */
export async function createTwoDriverFleet(server) {
  const fleet = await createFleet(server);
  return { ...fleet, colleague: await inviteMember(fleet.broker, 'driver') };
}

export function buildShiftInput(fleet, fields = {}) {
  return { driverId: fleet.driver.user.id, date: SATURDAY, start: '05:00', end: '15:00', ...fields };
}

export function createShift(fleet, fields = {}) {
  return fleet.broker.fetchBody('POST', '/shifts', buildShiftInput(fleet, fields));
}

/** A request as `POST /sync/push` takes it. */
export function buildRequest(fields = {}) {
  const input = { kind: 'day_off', date: SATURDAY, reason: 'Dentist' };
  return { type: 'schedule_request', id: randomUUID(), updatedAt: TEST_NOW, ...input, ...fields };
}

/** Pushes a request as the fleet's driver and returns the server's record. */
export async function submitRequest(fleet, fields = {}) {
  const { record, ...result } = await fleet.driver.pushRecord(buildRequest(fields));
  if (record === undefined) {
    throw new Error(`Push returned ${JSON.stringify(result)}`);
  }
  return record;
}

export function submitSwap(fleet) {
  return submitRequest(fleet, { kind: 'swap', swapWithId: fleet.colleague.user.id });
}

/** `action` is 'approve', 'deny' or 'answer'. Returns the response. */
export function sendRequestAction(client, request, action, body) {
  return client.sendRequest('POST', `/schedule-requests/${request.id}/${action}`, body);
}
