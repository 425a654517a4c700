import { randomUUID } from 'node:crypto';
import { sendRequest, TestClient } from './test-client.ts';

/** Friday, 10:00 a.m. in Toronto. Server and phone clocks start here in every test. */
export const TEST_NOW = '2027-01-08T15:00:00.000Z';
export const TEST_PASSWORD = 'correct horse battery';

export function buildEmail() {
  return `${randomUUID()}@test.example`;
}

export async function signUpUser(server, fields) {
  const response = await sendRequest(server, 'POST', '/auth/sign-up', {
    email: buildEmail(),
    password: TEST_PASSWORD,
    ...fields,
  });
  if (response.statusCode !== 200) {
    throw new Error(`Sign-up returned ${response.statusCode}: ${JSON.stringify(response.body)}`);
  }
  return new TestClient(server, response.body);
}

export function signUpBroker(server, fields = {}) {
  return signUpUser(server, { fullName: 'Priya Sandhu', organisationName: 'Sandhu Petroleum', ...fields });
}

export async function inviteMember(broker, role, fields = {}) {
  const { code } = await broker.fetchBody('POST', '/invites', { role });
  return signUpUser(broker.server, { fullName: 'Ali Hassan', inviteCode: code, ...fields });
}

/** Creates an organisation with a broker, a driver and one of each fleet record. Its route has no rate. */
export async function createFleet(server) {
  const broker = await signUpBroker(server);
  const driver = await inviteMember(broker, 'driver', { fullName: 'Marc Tremblay' });
  const zone = await broker.fetchBody('POST', '/zones', { name: 'GTA West' });
  const company = await broker.fetchBody('POST', '/companies', {
    name: 'Lakeshore Fuels',
    contactEmail: 'orders@lakeshore.example',
  });
  const truck = await broker.fetchBody('POST', '/trucks', {
    unitNumber: '214',
    plate: 'PA 41207',
    capacityLitres: 58_000,
  });
  const terminal = await broker.fetchBody('POST', '/terminals', { name: 'Oakville', city: 'Halton', zoneId: zone.id });
  const station = await broker.fetchBody('POST', '/stations', {
    name: 'Dixie & Derry',
    city: 'Mississauga',
    zoneId: zone.id,
    companyId: company.id,
  });
  return { server, orgId: broker.user.orgId, broker, driver, zone, company, truck, terminal, station };
}

/** Sets the rate of the fleet's route: $250.00 a load unless `fields` says otherwise. */
export function setRate(fleet, fields = {}) {
  const route = { terminalId: fleet.terminal.id, stationId: fleet.station.id };
  return fleet.broker.fetchBody('POST', '/rates', { ...route, basis: 'per_load', amount: '250.00', ...fields });
}

export function setSubscription(fleet, subscriptionStatus, trialDaysLeft = 0) {
  return fleet.broker.fetchBody('PUT', `/dev/organisations/${fleet.orgId}/subscription`, {
    subscriptionStatus,
    trialDaysLeft,
  });
}

/** The fields that a driver enters. */
export function buildLoadInput(fleet, fields = {}) {
  const { product = 'diesel', litres = 30_000 } = fields;
  return {
    truckId: fleet.truck.id,
    terminalId: fleet.terminal.id,
    stationId: fleet.station.id,
    bolNumber: `BL-${randomUUID().slice(0, 8)}`,
    product,
    litres,
    productLines: [{ product, litres }],
    loadedAt: '2027-01-08T11:42:00.000Z',
    notes: null,
    photoPaths: [],
    accessorials: [],
    ...fields,
  };
}

/** A load as `POST /sync/push` takes it. */
export function buildLoad(fleet, fields = {}) {
  return { type: 'load', id: randomUUID(), updatedAt: TEST_NOW, ...buildLoadInput(fleet), productLines: [], ...fields };
}

/** Pushes a load and returns the server's record. */
export async function submitLoad(fleet, fields = {}, driver = fleet.driver) {
  const result = await driver.pushRecord(buildLoad(fleet, fields));
  if (result.statusCode !== 200) {
    throw new Error(`Push returned ${JSON.stringify(result)}`);
  }
  return result.record;
}

export function approveLoad(fleet, load, fields = {}) {
  return fleet.broker.fetchBody('POST', `/loads/${load.id}/approve`, { version: load.version, ...fields });
}

export function rejectLoad(fleet, load, reason = 'Photo is blurry') {
  return fleet.broker.fetchBody('POST', `/loads/${load.id}/reject`, { version: load.version, reason });
}

export function reopenLoad(fleet, load, reason = 'Wrong rate') {
  return fleet.broker.fetchBody('POST', `/loads/${load.id}/reopen`, { version: load.version, reason });
}
