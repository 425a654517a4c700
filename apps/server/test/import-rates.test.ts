import { expect, test } from 'vitest';
import { createFleet, setRate, signUpBroker } from '../../../test/support/test-fleet.ts';
import { importFile } from '../../../test/support/test-imports.ts';
import { createDateCellSchema } from '../src/modules/imports/cells/date-cell.ts';
import { listAuditEntries } from './support/audit-entries.ts';
import { fetchCsvRows } from './support/csv-rows.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const previewFleet = await createFleet(server);

const ROUTE = 'Oakville;Dixie & Derry';
const TOLL = { label: 'Toll', amount: '10.00', kind: 'addon' };

function previewRates(lines, mapping = {}) {
  return importFile(previewFleet.broker, 'rates', lines, { dryRun: true, mapping });
}

test.each([
  ['Rate (¢/L)', '0.55', 'per_litre', '0.0055'],
  ['CPL', '4,125', 'per_litre', '0.04125'],
  ['Rate in cents per litre', '4.5', 'per_litre', '0.045'],
  ['Rate', '4,5 ¢', 'per_litre', '0.045'],
  ['Rate;Basis', '0.2;c/L', 'per_litre', '0.002'],
  ['Rate;Basis', '$1,250.00;Flat rate', 'per_load', '1250'],
  ['$/L', '4.5E-02', 'per_litre', '0.045'],
  ['Rate', '250/load', 'per_load', '250'],
  ['Tarif par voyage', '0', 'per_load', '0'],
])('under %j, %j is %s %s', async (headers, cells, basis, amount) => {
  const { previewRows } = await previewRates([`Terminal;Station;${headers}`, `${ROUTE};${cells}`]);

  expect(previewRows).toMatchObject([{ values: { basis, amount } }]);
});

test.each([
  ['Rate', '250', 'UNIT_MISSING'],
  ['Rate;Basis', '4.5;per_litre', 'CURRENCY_AMBIGUOUS'],
  ['Rate (¢/L)', '$0.045', 'UNIT_CONFLICT'],
  ['Rate;Basis', '2;per km', 'BASIS_INVALID'],
  ['Rate per load', '1,250', 'NUMBER_AMBIGUOUS'],
  ['Rate per load', '-250', 'NUMBER_INVALID'],
  ['Rate per load', '', 'REQUIRED'],
  ['Rate per load;Adjustments', '250;Toll', 'ADJUSTMENTS_INVALID'],
  ['Rate per load;Surcharge (¢/L)', '250;1.5', 'ADJUSTMENT_NOT_FLAT'],
  ['Rate per load;Deduction ($/L)', '250;0.01', 'ADJUSTMENT_NOT_FLAT'],
  ['Rate per load;Surcharge %', '250;12', 'ADJUSTMENT_NOT_FLAT'],
  ['Rate per load;Effective date', '250;01/02/2027', 'DATE_AMBIGUOUS'],
  ['Rate per load;City', '250;Barrie', 'RECORD_NOT_FOUND'],
  ['Customer price ($);Basis', '400;per_load', 'COLUMN_MISSING'],
])('under %j, %j is refused with %s', async (headers, cells, code) => {
  const result = await previewRates([`Terminal;Station;${headers}`, `${ROUTE};${cells}`]);

  expect(result).toMatchObject({ createdCount: 0, errors: [{ code }] });
});

test.each(['2027-02-15', '2027/2/15 0:00', '15/02/2027', '2/15/2027', '15-Feb-27', 'Feb. 15, 2027', '15 février 2027'])(
  'the date %j is February 15',
  (text) => {
    expect(createDateCellSchema([]).parse(text)).toBe('2027-02-15');
  },
);

test('another date of the column decides the order of day and month', () => {
  expect(createDateCellSchema(['15.02.2027']).parse('05.04.2027')).toBe('2027-04-05');
});

test('a column with both orders decides nothing', () => {
  expect(() => createDateCellSchema(['15/02/2027', '02/15/2027']).parse('05/04/2027')).toThrow('DATE_AMBIGUOUS');
});

test('a small amount among unmarked cents is not read as dollars', async () => {
  const { errors } = await previewRates([
    'Terminal;Station;Rate per litre;Start date',
    `${ROUTE};0.55;2027-02-01`,
    `${ROUTE};0.6;2027-03-01`,
    `${ROUTE};0.2;2027-04-01`,
  ]);

  expect(errors.map((error) => error.rowNumber)).toEqual([2, 3, 4]);
});

test('the unit of the mapping applies to amounts without one', async () => {
  const { previewRows } = await previewRates(['Station,Oakville', 'Dixie & Derry,0.55'], { unit: 'cents_per_litre' });

  expect(previewRows).toMatchObject([{ values: { amount: '0.0055' } }]);
});

test('a grid takes its unit from the title, and reports an unknown terminal', async () => {
  const result = await previewRates(['Rates in cents per litre,,', ',Oakville,Sarnia', 'Dixie & Derry,0.55,0.9']);

  expect(result).toMatchObject({
    previewRows: [{ values: { terminal: 'Oakville', amount: '0.0055' } }],
    errors: [{ rowNumber: 2, column: 'Sarnia', code: 'RECORD_NOT_FOUND' }],
  });
});

test.each(['CPL Transport', 'Wait time $40 per load', 'All in CAD'])('the title %j gives no unit', async (title) => {
  const { errors } = await previewRates([title, 'Terminal;Station;Rate', `${ROUTE};0.55`, `${ROUTE};0.55/L`]);

  expect(errors.map((error) => error.code)).toEqual(['UNIT_MISSING', 'CURRENCY_AMBIGUOUS']);
});

test('a station name that two stations have is refused', async () => {
  const { broker, station } = await createFleet(server);
  await broker.fetchBody('POST', '/stations', { ...station, address: '9 Bay St' });

  const { errors } = await importFile(broker, 'rates', ['Terminal;Station;$/load', `${ROUTE};250`]);

  expect(errors).toMatchObject([{ rowNumber: 2, column: 'Station', code: 'RECORD_AMBIGUOUS' }]);
});

test('a changed amount is an audited version from today that keeps the add-ons', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet, { adjustments: [TOLL] });

  await importFile(fleet.broker, 'rates', ['Terminal;Station;$/load', `${ROUTE};260`]);

  expect(await listAuditEntries(fleet, 'rate')).toMatchObject([
    { details: { amount: '250.00', effectiveFrom: null } },
    { actorId: fleet.broker.user.id, details: { amount: '260', effectiveFrom: '2027-01-08', adjustments: [TOLL] } },
  ]);
});

test('add-on and deduction columns are labelled by their headers', async () => {
  const { previewRows } = await previewRates(['Terminal;Station;$/load;Toll;Deduction', `${ROUTE};250;10;(2,50)`]);

  expect(previewRows).toMatchObject([{ values: { adjustments: 'Toll +10.00; Deduction -2.50' } }]);
});

test('a second import of dated versions changes nothing', async () => {
  const { broker } = await createFleet(server);
  const lines = ['Terminal;Station;$/load;Applies from', `${ROUTE};260;2027-03-01`, `${ROUTE};250;2026-06-01`];
  await importFile(broker, 'rates', lines);

  expect(await importFile(broker, 'rates', lines)).toMatchObject({ updatedCount: 0, unchangedCount: 2 });
});

test('an imported customer price reaches no driver', async () => {
  const { broker, driver } = await createFleet(server);

  await importFile(broker, 'customer-prices', ['Terminal;Station;Price per load', `${ROUTE};412.34`]);

  expect(await broker.pullRecords('customer_price')).toMatchObject([{ amount: '412.34' }]);
  expect(JSON.stringify(await driver.pullChanges())).not.toContain('412.34');
});

test('a grid of 400 stations and 6 terminals gives 2,400 rates', async () => {
  const broker = await signUpBroker(server);
  const terminalNames = ['T1', 'T2', 'T3', 'T4', 'T5', 'Flat Rock'];
  const stationNames = Array.from({ length: 400 }, (_, index) => `Site ${index}`);
  await importFile(broker, 'terminals', ['name,city,zone', ...terminalNames.map((name) => `${name},Toronto,GTA`)]);
  await importFile(broker, 'stations', ['name,city,company,zone', ...stationNames.map((name) => `${name},Ajax,A,GTA`)]);
  const grid = [`Station,${terminalNames}`, ...stationNames.map((name) => `${name},1,2,3,4,5,6`)];

  await importFile(broker, 'rates', grid, { mapping: { unit: 'cents_per_litre' } });

  expect(await fetchCsvRows(broker, '/exports/rates')).toHaveLength(2400);
});
