import { expect, test } from 'vitest';
import { createFleet, setRate, signUpBroker, signUpUser } from '../../../test/support/test-fleet.ts';
import { importFile } from '../../../test/support/test-imports.ts';
import { fetchCsvRows } from './support/csv-rows.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

const STATION_HEADER = 'Name,Address,City,Company,Zone';
const NAMESAKE_LINES = [STATION_HEADER, 'Esso,1 Main St,Barrie,Imperial,North', 'Esso,9 Bay St,Barrie,IMPERIAL,north'];
const NO_CHANGE = { createdCount: 0, updatedCount: 0, errors: [] };

test('stations of one name at different addresses stay two', async () => {
  const broker = await signUpBroker(server);

  await importFile(broker, 'stations', NAMESAKE_LINES);

  expect((await broker.pullRecords('station')).map(({ address }) => address).sort()).toEqual(['1 Main St', '9 Bay St']);
});

test('a company or zone that a file names is created once', async () => {
  const broker = await signUpBroker(server);

  await importFile(broker, 'stations', NAMESAKE_LINES);

  expect(await broker.pullRecords('company')).toMatchObject([{ name: 'Imperial' }]);
  expect(await broker.pullRecords('zone')).toMatchObject([{ name: 'North' }]);
});

test('two concurrent imports of one file create its stations once', async () => {
  const broker = await signUpBroker(server);

  const results = await Promise.all([1, 2].map(() => importFile(broker, 'stations', NAMESAKE_LINES)));

  expect(results.map((result) => result.createdCount).sort()).toEqual([0, 2]);
});

test('a row adds its address to the one station without an address', async () => {
  const { broker, station } = await createFleet(server);

  await importFile(broker, 'stations', [
    STATION_HEADER,
    'DIXIE & DERRY,7000 Dixie,Mississauga,Lakeshore Fuels,GTA West',
  ]);

  expect(await broker.pullRecords('station')).toEqual([{ ...station, address: '7000 Dixie' }]);
});

test('one file creates, updates and refuses rows', async () => {
  const { broker } = await createFleet(server);

  const result = await importFile(broker, 'trucks', [
    'Unit #,Plate,Capacity',
    '214,PB 9,58000',
    '007,A,9000',
    '8,B,30.000',
  ]);

  expect(result.errors).toMatchObject([
    { rowNumber: 4, column: 'Capacity', value: '30.000', code: 'NUMBER_AMBIGUOUS' },
  ]);
  expect(await fetchCsvRows(broker, '/exports/trucks')).toEqual([
    { 'Unit number': '007', Plate: 'A', 'Capacity (L)': '9000', Active: 'yes' },
    { 'Unit number': '214', Plate: 'PB 9', 'Capacity (L)': '58000', Active: 'yes' },
  ]);
});

test('a unit number that lost its leading zeros matches the truck with its plate', async () => {
  const broker = await signUpBroker(server);
  await importFile(broker, 'trucks', ['unitNumber,plate,capacityLitres', '007,PA 1,9000']);

  await importFile(broker, 'trucks', ['unitNumber,plate,capacityLitres', '7,PA 1,9500']);

  expect(await broker.pullRecords('truck')).toMatchObject([{ unitNumber: '007', capacityLitres: 9500 }]);
});

test('a blank optional cell keeps the stored value', async () => {
  const { broker } = await createFleet(server);

  expect(await importFile(broker, 'companies', ['name,contactEmail', 'Lakeshore Fuels,'])).toMatchObject(NO_CHANGE);
});

test('rows that disagree about one record are all refused, and create no zone', async () => {
  const broker = await signUpBroker(server);

  const { errors } = await importFile(broker, 'terminals', ['Name,City,Zone', 'Finch,Toronto,A', 'Finch,Toronto,B']);

  expect(errors).toMatchObject([
    { rowNumber: 2, code: 'ROW_CONFLICT', otherRowNumber: 3 },
    { rowNumber: 3, code: 'ROW_CONFLICT', otherRowNumber: 2 },
  ]);
  expect(await broker.pullRecords('zone')).toEqual([]);
});

test('the zone id of another organisation is not found', async () => {
  const { zone } = await createFleet(server);

  const { errors } = await importFile(await signUpBroker(server), 'terminals', ['name,city,zoneId', `A,B,${zone.id}`]);

  expect(errors).toMatchObject([{ code: 'RECORD_NOT_FOUND' }]);
});

test('an export holds no record of another organisation', async () => {
  await createFleet(server);

  expect(await fetchCsvRows(await signUpBroker(server), '/exports/stations')).toEqual([]);
});

test('each driver who has not joined gets a labelled invite, namesakes included', async () => {
  const { broker } = await createFleet(server);

  await importFile(broker, 'drivers', ['Prénom,Nom,Tél', 'Marc,Tremblay,1', 'Harjit,Singh,2', 'Harjit,Singh,3']);

  expect((await broker.pullRecords('invite')).filter((invite) => invite.usedBy === null)).toMatchObject([
    { role: 'driver', label: 'Harjit Singh' },
    { role: 'driver', label: 'Harjit Singh' },
  ]);
});

test('a driver who joined under another name is not invited again', async () => {
  const broker = await signUpBroker(server);
  await importFile(broker, 'drivers', ['fullName', 'Robert Roy']);
  const [{ code }] = await broker.pullRecords('invite');
  await signUpUser(server, { fullName: 'Bob Roy', inviteCode: code });

  expect(await importFile(broker, 'drivers', ['fullName', 'Robert Roy'])).toMatchObject(NO_CHANGE);
});

/** Adds what an export must escape or tell apart: formulas, delimiters, equal names, archived records, later rates. */
async function createIrregularFleet() {
  const fleet = await createFleet(server);
  const { broker, terminal, station, truck } = fleet;
  const zone = await broker.fetchBody('POST', '/zones', { name: '=Nord;  "Est", Québec' });
  await broker.fetchBody('POST', '/companies', { name: 'Lakeshore Fuels', contactEmail: 'west@lakeshore.example' });
  await broker.fetchBody('POST', '/trucks', { ...truck, plate: '-007', capacityLitres: 1234.5 });
  await broker.fetchBody('POST', '/terminals', { ...terminal, city: 'Ottawa' });
  await broker.fetchBody('POST', `/trucks/${truck.id}/archive`);
  await broker.fetchBody('POST', '/invites', { role: 'driver', label: 'Roy, Luc' });
  const namesake = await broker.fetchBody('POST', '/stations', { ...station, zoneId: zone.id });
  const adjustments = [
    { label: 'Toll; 407-east', amount: '48.50', kind: 'addon' },
    { label: 'Card fee', amount: '1200', kind: 'deduction' },
  ];
  const rate = await setRate(fleet, { amount: '1.250', adjustments });
  await setRate(fleet, { amount: '260', effectiveFrom: '2027-02-01' });
  await setRate(fleet, { stationId: namesake.id, basis: 'per_litre', amount: '0.55' });
  await broker.fetchBody('POST', '/customer-prices', { ...rate, amount: '400' });
  return fleet;
}

test.each([
  ['zones', 2],
  ['companies', 2],
  ['trucks', 2],
  ['terminals', 2],
  ['stations', 2],
  ['drivers', 2],
  ['rates', 3],
  ['customer-prices', 1],
])('importing the export of %s changes nothing', async (kind, unchangedCount) => {
  const { broker } = await createIrregularFleet();

  const result = await importFile(broker, kind, await broker.fetchBody('GET', `/exports/${kind}`));

  expect(result).toMatchObject({ ...NO_CHANGE, unchangedCount });
});
