import { hash, randomUUID } from 'node:crypto';
import { pickLoadInput } from '@fuel-fleet/domain/loads';
import { ApiError } from '../../apps/mobile/src/data/api/api-error.ts';
import { PHOTO_URI } from '../../apps/mobile/test/support/test-device.ts';
import { importPhoto, listDeviceLoads } from '../support/device-loads.ts';
import { buildLoadInput } from '../support/test-fleet.ts';

// Each action makes the calls that its screen makes, and writes what the user did to the phone's journal.

const PNG_BYTES = Buffer.from(PHOTO_URI.split(',')[1], 'base64');

function ignoreApiError(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

/** A decoder ignores the bytes after the image, which make each photo unique. */
async function takePhoto({ device, journal }) {
  const bytes = Buffer.concat([PNG_BYTES, Buffer.from(randomUUID())]);
  const photoPath = await importPhoto(device, `data:image/png;base64,${bytes.toString('base64')}`);
  journal.photoHashes[photoPath] = hash('sha256', bytes);
  return photoPath;
}

/** About one volume in ten exceeds the truck's capacity, which the server refuses. */
function drawLoadFields({ random }) {
  const litres = 100 * random.drawInteger(10, 640);
  return { litres, productLines: [{ product: 'diesel', litres }], notes: `Note ${random.drawCount}` };
}

/** A save that a kill interrupts stays unconfirmed: the user saw no result, so either outcome is correct. */
async function saveLoad(phone, id, input, isDeleted = false) {
  const { outbox } = phone.device.account;
  await (isDeleted ? outbox.deleteRecord('load', id, input) : outbox.saveRecord('load', id, input));
  phone.journal.saves.push({ id, input, isDeleted, isConfirmed: !phone.isKilled });
}

/** Prefers the load of the last save, because successive writes to one load have the most interleavings. */
async function drawEditableLoad({ device, journal, random }) {
  const loads = (await listDeviceLoads(device)).filter((load) => load.status !== 'approved');
  const lastLoad = loads.find((load) => load.id === journal.saves.at(-1)?.id);
  return lastLoad !== undefined && random.drawBoolean(0.7) ? lastLoad : random.drawItem(loads);
}

async function drawSubmittedLoad({ device, random }) {
  const loads = await listDeviceLoads(device, { status: 'submitted' });
  return random.drawItem(loads.filter((load) => load.pay !== undefined));
}

/** Returns undefined when the command fails. */
function sendCommand({ device }, path, body) {
  return device.account.api.sendRequest('POST', path, { body }).catch(ignoreApiError);
}

export async function createLoad(phone) {
  const photoPaths = phone.random.drawBoolean(0.5) ? [await takePhoto(phone)] : [];
  const fields = { ...drawLoadFields(phone), photoPaths, loadedAt: new Date().toISOString() };
  await saveLoad(phone, randomUUID(), buildLoadInput(phone.fleet, fields));
}

export async function editLoad(phone) {
  const load = await drawEditableLoad(phone);
  if (load === undefined) {
    return createLoad(phone);
  }
  const photoPaths = phone.random.drawBoolean(0.4) ? [await takePhoto(phone)] : load.photoPaths;
  await saveLoad(phone, load.id, { ...pickLoadInput(load), ...drawLoadFields(phone), photoPaths });
}

export async function editLoadAndUndo(phone) {
  const load = await drawEditableLoad(phone);
  if (load === undefined) {
    return createLoad(phone);
  }
  await saveLoad(phone, load.id, { ...pickLoadInput(load), ...drawLoadFields(phone) });
  await phone.device.account.syncEngine.synchronize();
  await saveLoad(phone, load.id, pickLoadInput(load));
}

export async function deleteLoad(phone) {
  const load = await drawEditableLoad(phone);
  if (load === undefined) {
    return createLoad(phone);
  }
  await saveLoad(phone, load.id, pickLoadInput(load), true);
}

export async function approveLoad(phone) {
  const load = await drawSubmittedLoad(phone);
  if (load === undefined) {
    return;
  }
  const { id, version, pay } = load;
  phone.journal.requestedApprovals.push({ id, input: pickLoadInput(load), payAmount: pay.payAmount });
  const approvedLoad = await sendCommand(phone, `/loads/${id}/approve`, { version, expectedPayAmount: pay.payAmount });
  if (approvedLoad !== undefined) {
    phone.journal.seenApprovals.push({ id, payAmount: approvedLoad.payAmount });
  }
}

export async function rejectLoad(phone) {
  const load = await drawSubmittedLoad(phone);
  if (load !== undefined) {
    await sendCommand(phone, `/loads/${load.id}/reject`, { version: load.version, reason: 'Photo is blurry' });
  }
}

export async function changeRate(phone) {
  const { fleet, random } = phone;
  const route = { terminalId: fleet.terminal.id, stationId: fleet.station.id };
  await sendCommand(phone, '/rates', {
    ...route,
    basis: 'per_litre',
    amount: `0.0${random.drawInteger(10_000, 99_999)}`,
  });
}

/** The download continues during the user's next actions. */
export async function openPhoto({ device, random }) {
  const photoPath = random.drawItem((await listDeviceLoads(device)).flatMap((load) => load.photoPaths));
  if (photoPath !== undefined) {
    device.account.fileStore.getFileUri(photoPath, 'original').catch(() => undefined);
  }
}

export async function signOut(phone) {
  phone.unsentWorkAtSignOut = JSON.stringify(await phone.device.account.outbox.listEntries());
  await phone.device.sessionManager.signOut();
}
