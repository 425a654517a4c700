import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildLoad, createFleet, submitLoad } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

test('a push returns the same record as a later pull', async () => {
  const fleet = await createFleet(server);

  const record = await submitLoad(fleet, {
    litres: 30_000.3,
    productLines: [
      { product: 'diesel', litres: 20_000.1 },
      { product: 'regular', litres: 10_000.2 },
    ],
    loadedAt: '2027-01-08T06:42:00.05-05:00',
    notes: 'Gate "B" \\ côté nord {null} 🚛',
    photoPaths: [`files/${randomUUID()}`],
    accessorials: [{ kind: 'wait_time', minutes: 45 }],
  });

  expect(await fleet.driver.pullRecords('load')).toEqual([record]);
});

test('a replayed load is flagged when a new load in its batch repeats the BOL number', async () => {
  const fleet = await createFleet(server);
  const replayedLoad = buildLoad(fleet, { bolNumber: 'BL-100' });
  await fleet.driver.pushRecord(replayedLoad);

  const records = [replayedLoad, buildLoad(fleet, { bolNumber: 'bl-100' })];
  const { results } = await fleet.driver.fetchBody('POST', '/sync/push', { records });

  expect(results.map((result) => result.record.reviewFlags)).toEqual([['duplicate_bol'], ['duplicate_bol']]);
});

test('the result of an edit that corrects a repeated BOL number has no flag', async () => {
  const fleet = await createFleet(server);
  await submitLoad(fleet, { bolNumber: 'BL-100' });
  const { id, version } = await submitLoad(fleet, { bolNumber: 'BL-100' });

  const record = await submitLoad(fleet, { id, version, bolNumber: 'BL-101' });

  expect(record.reviewFlags).toEqual([]);
});
