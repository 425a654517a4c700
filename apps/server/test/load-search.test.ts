import { matchesLoadCriteria } from '@fuel-fleet/domain/load-search';
import { describe, expect, test } from 'vitest';
import { createFleet, inviteMember, rejectLoad, signUpBroker, submitLoad } from '../../../test/support/test-fleet.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

function searchLoads(broker, query) {
  return broker.fetchBody('GET', `/loads?${new URLSearchParams(query)}`);
}

async function searchBolNumbers(broker, query) {
  return (await searchLoads(broker, query)).items.map((load) => load.bolNumber);
}

describe('search', () => {
  test.each([
    [{}, ['X-7', 'BL-20999', 'BL-20931']],
    [{ bolNumber: 'bl-209' }, ['BL-20999', 'BL-20931']],
    [{ bolNumber: ' 20931 ' }, ['BL-20931']],
    [{ bolNumber: '%' }, []],
    [{ status: 'rejected' }, ['BL-20931']],
    [{ firstDate: '2027-01-04' }, ['X-7']],
    [{ firstDate: '2027-01-03', lastDate: '2027-01-03' }, ['BL-20999']],
    [{ bolNumber: 'BL', lastDate: '2026-12-31' }, ['BL-20931']],
  ])('by %j finds %j on the server and in memory', async (criteria, expectedBolNumbers) => {
    const fleet = await createFleet(server);
    const loads = [
      await submitLoad(fleet, { bolNumber: 'X-7', loadedAt: '2027-01-04T05:00:00Z' }),
      await submitLoad(fleet, { bolNumber: 'BL-20999', loadedAt: '2027-01-04T04:59:00Z' }),
      await rejectLoad(fleet, await submitLoad(fleet, { bolNumber: 'BL-20931', loadedAt: '2024-03-01T12:00:00Z' })),
    ];

    const localMatches = loads.filter((load) => matchesLoadCriteria(load, criteria));

    expect(await searchBolNumbers(fleet.broker, criteria)).toEqual(expectedBolNumbers);
    expect(localMatches.map((load) => load.bolNumber)).toEqual(expectedBolNumbers);
  });

  test('by driver leaves out other drivers', async () => {
    const fleet = await createFleet(server);
    await submitLoad(fleet, { bolNumber: 'BL-1' });
    await submitLoad(fleet, { bolNumber: 'BL-2' }, await inviteMember(fleet.broker, 'driver'));

    expect(await searchBolNumbers(fleet.broker, { driverId: fleet.driver.user.id })).toEqual(['BL-1']);
  });

  test('by station leaves out other stations', async () => {
    const fleet = await createFleet(server);
    const { zoneId, companyId } = fleet.station;
    const station = await fleet.broker.fetchBody('POST', '/stations', {
      name: 'Mapleview',
      city: 'Barrie',
      zoneId,
      companyId,
    });
    await submitLoad(fleet, { bolNumber: 'BL-1' });
    await submitLoad(fleet, { bolNumber: 'BL-2', stationId: station.id });

    expect(await searchBolNumbers(fleet.broker, { stationId: station.id })).toEqual(['BL-2']);
  });

  test('pages through loads of the same time once each, while a newer load arrives', async () => {
    const fleet = await createFleet(server);
    for (const bolNumber of ['BL-1', 'BL-2', 'BL-3', 'BL-4']) {
      await submitLoad(fleet, { bolNumber });
    }

    const firstPage = await searchLoads(fleet.broker, { limit: 2 });
    await submitLoad(fleet, { loadedAt: '2027-01-08T14:00:00Z' });
    const lastPage = await searchLoads(fleet.broker, { limit: 2, cursor: firstPage.nextCursor });

    const bolNumbers = [...firstPage.items, ...lastPage.items].map((load) => load.bolNumber);
    expect(bolNumbers.sort()).toEqual(['BL-1', 'BL-2', 'BL-3', 'BL-4']);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('leaves out a deleted load', async () => {
    const fleet = await createFleet(server);
    await fleet.driver.pushRecord({ ...(await submitLoad(fleet)), deleted: true });

    expect(await searchBolNumbers(fleet.broker, {})).toEqual([]);
  });

  test('leaves out another organisation', async () => {
    await submitLoad(await createFleet(server), { bolNumber: 'BL-100' });

    expect(await searchBolNumbers(await signUpBroker(server), { bolNumber: '100' })).toEqual([]);
  });

  test.each([
    'cursor=x',
    'cursor=2027-01-08T00:00:00Z_1',
    'limit=0',
    'firstDate=2027-02-30',
    'driverId=1',
    'bolNumber=%00',
  ])('with %s gets 422', async (query) => {
    const broker = await signUpBroker(server);

    expect((await broker.sendRequest('GET', `/loads?${query}`)).statusCode).toBe(422);
  });
});

test('the duplicates of a load are its exact matches from all history', async () => {
  const fleet = await createFleet(server);
  const oldLoad = await submitLoad(fleet, { bolNumber: 'bl-100', loadedAt: '2024-03-01T12:00:00Z' });
  await submitLoad(fleet, { bolNumber: 'BL-1000' });
  await submitLoad(await createFleet(server), { bolNumber: 'BL-100' });
  const load = await submitLoad(fleet, { bolNumber: 'BL-100' });

  expect(await fleet.broker.fetchBody('GET', `/loads/${load.id}/duplicates`)).toMatchObject({
    loads: [{ id: oldLoad.id }],
  });
});
