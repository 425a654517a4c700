import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  approveLoad,
  buildLoad,
  createFleet,
  inviteMember,
  setRate,
  submitLoad,
} from '../../../test/support/test-fleet.ts';
import { buildJpeg, createImage } from './support/test-images.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

async function uploadPhoto(client, bytes) {
  const { path } = await client.fetchBody('PUT', `/files/${randomUUID()}`, bytes ?? (await buildJpeg()));
  return path;
}

async function submitLoadWithPhoto(fleet) {
  const path = await uploadPhoto(fleet.driver);
  await submitLoad(fleet, { photoPaths: [path] });
  return path;
}

test('the broker opens the photo of a load', async () => {
  const fleet = await createFleet(server);
  const path = await submitLoadWithPhoto(fleet);

  const content = await fleet.broker.fetchBody('GET', `/${path}`);

  expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
});

test('another driver cannot open the photo of a load', async () => {
  const fleet = await createFleet(server);
  const path = await submitLoadWithPhoto(fleet);
  const colleague = await inviteMember(fleet.broker, 'driver');

  expect((await colleague.sendRequest('GET', `/${path}`)).statusCode).toBe(404);
});

test('the broker of another organisation cannot open the photo of a load', async () => {
  const path = await submitLoadWithPhoto(await createFleet(server));
  const otherFleet = await createFleet(server);

  expect((await otherFleet.broker.sendRequest('GET', `/${path}`)).statusCode).toBe(404);
});

test('the broker cannot open a file that no record references', async () => {
  const fleet = await createFleet(server);
  const path = await uploadPhoto(fleet.driver);

  expect((await fleet.broker.sendRequest('GET', `/${path}`)).statusCode).toBe(404);
});

test('a load that names the file of a colleague is refused', async () => {
  const fleet = await createFleet(server);
  const path = await uploadPhoto(await inviteMember(fleet.broker, 'driver'));

  expect((await fleet.driver.pushRecord(buildLoad(fleet, { photoPaths: [path] }))).statusCode).toBe(403);
});

test('a load that names the file of another organisation is refused', async () => {
  const fleet = await createFleet(server);
  const path = await submitLoadWithPhoto(await createFleet(server));

  expect((await fleet.driver.pushRecord(buildLoad(fleet, { photoPaths: [path] }))).statusCode).toBe(403);
});

test('a colleague cannot upload to an id that a load has claimed', async () => {
  const fleet = await createFleet(server);
  const path = `files/${randomUUID()}`;
  await submitLoad(fleet, { photoPaths: [path] });
  const colleague = await inviteMember(fleet.broker, 'driver');

  expect((await colleague.sendRequest('PUT', `/${path}`, await buildJpeg())).statusCode).toBe(403);
});

test('a repeated upload of the same bytes succeeds', async () => {
  const { driver } = await createFleet(server);
  const path = await uploadPhoto(driver);

  expect(await driver.fetchBody('PUT', `/${path}`, await buildJpeg())).toEqual({ path });
});

test('a second upload with different bytes is refused', async () => {
  const { driver } = await createFleet(server);
  const path = await uploadPhoto(driver);

  const response = await driver.sendRequest('PUT', `/${path}`, await buildJpeg({ background: 'blue' }));

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'FILE_CONTENT_MISMATCH' } });
});

test('a load reports the photos that have not arrived', async () => {
  const fleet = await createFleet(server);
  const fileId = randomUUID();

  const load = await submitLoad(fleet, { photoPaths: [await uploadPhoto(fleet.driver), `files/${fileId}`] });

  expect(load).toMatchObject({ missingFileIds: [fileId], reviewFlags: ['photos_uploading'] });
});

test('a load that is edited after its deletion does not wait for a photo that arrived meanwhile', async () => {
  const fleet = await createFleet(server);
  const path = `files/${randomUUID()}`;
  const load = await submitLoad(fleet, { photoPaths: [path] });
  await fleet.driver.pushRecord({ ...load, deleted: true });
  await fleet.driver.fetchBody('PUT', `/${path}`, await buildJpeg());

  expect((await fleet.driver.pushRecord({ ...load, version: 2 })).record.missingFileIds).toEqual([]);
});

test('an upload after approval reaches the broker without changing the version', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet);
  const path = `files/${randomUUID()}`;
  await approveLoad(fleet, await submitLoad(fleet, { photoPaths: [path] }));
  const { cursor } = await fleet.broker.pullChanges();

  await fleet.driver.fetchBody('PUT', `/${path}`, await buildJpeg());

  expect((await fleet.broker.pullChanges(cursor)).records).toMatchObject([{ missingFileIds: [], version: 2 }]);
});

test('a photo with EXIF orientation 6 is stored upright', async () => {
  const { driver } = await createFleet(server);
  const path = await uploadPhoto(driver, await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer());

  const content = await driver.fetchBody('GET', `/${path}`);

  expect(await sharp(content).metadata()).toMatchObject({ width: 32, height: 64 });
});

test('a photo with GPS coordinates is stored without EXIF data', async () => {
  const { driver } = await createFleet(server);
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 39/1 0/1' } };
  const path = await uploadPhoto(driver, await createImage().withExif(exif).jpeg().toBuffer());

  const content = await driver.fetchBody('GET', `/${path}`);

  expect((await sharp(content).metadata()).exif).toBeUndefined();
});

test('a thumbnail is at most 400 px wide', async () => {
  const { driver } = await createFleet(server);
  const path = await uploadPhoto(driver, await buildJpeg({ width: 1600, height: 1200 }));

  const content = await driver.fetchBody('GET', `/${path}?variant=thumbnail`);

  expect(await sharp(content).metadata()).toMatchObject({ width: 400, height: 300 });
});

test.each([
  ['HEIC', Buffer.from('000000186674797068656963000000006d69663168656963', 'hex')],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['empty', Buffer.alloc(0)],
])('%s content gets 415', async (_name, bytes) => {
  const { driver } = await createFleet(server);

  const response = await driver.sendRequest('PUT', `/files/${randomUUID()}`, bytes);

  expect(response).toMatchObject({ statusCode: 415, body: { code: 'FILE_TYPE_UNSUPPORTED' } });
});
