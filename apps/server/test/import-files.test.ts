import { buffer } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import yazl from 'yazl';
import { createFleet, setSubscription } from '../../../test/support/test-fleet.ts';
import { importFile, sendImport } from '../../../test/support/test-imports.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();
const { broker, driver } = await createFleet(server);

const STATIONS_TEXT = 'Nom;Ville;Société;Région\r\nDépanneur de la Rivière;Trois-Rivières;Pétroles Côté;Mauricie\r\n';

function previewFile(kind, content, mapping = {}) {
  return importFile(broker, kind, content, { dryRun: true, mapping });
}

test.each([
  ['the field names', ['terminalId,stationId,basis,amount', 'Oakville,Dixie & Derry,per_litre,0.045']],
  ['semicolons and a decimal comma', ['Terminal;Station;Base;Taux', 'Oakville;Dixie & Derry;au litre;0,045 $']],
  ['tabs and a currency sign', ['Terminal\tStation\tRate per litre', 'Oakville\tDixie & Derry\tCA$0.045']],
  ['other case and stray spaces', [' TERMINAL ,station, RATE ($/L)', ' OAKVILLE , dixie  &\u00a0derry , 0.045 ']],
  ['a title and empty rows', ['Rates, 2027, final', '', 'Terminal;Station;$/L', ';;', 'Oakville;Dixie & Derry;0,045']],
  ['an unknown column', ['Notes,Terminal,Station,$/L', '"Gate, north",Oakville,Dixie & Derry,0.045']],
  ['a repeated header', ['Terminal,Station,$/L', 'Oakville,Dixie & Derry,0.045', 'Terminal,Station,$/L']],
])('a file with %s gives the rate 0.045', async (_description, lines) => {
  expect(await previewFile('rates', lines)).toMatchObject({
    errors: [],
    previewRows: [{ values: { station: 'Dixie & Derry', basis: 'per_litre', amount: '0.045' } }],
  });
});

test.each(['utf-8', 'windows-1252', 'utf-16le', 'utf-16be'])('a file in %s keeps its accents', async (encoding) => {
  const { previewRows } = await previewFile('stations', iconv.encode(STATIONS_TEXT, encoding, { addBOM: true }));

  expect(previewRows.map((row) => row.values)).toEqual([
    { name: 'Dépanneur de la Rivière', city: 'Trois-Rivières', company: 'Pétroles Côté', zone: 'Mauricie' },
  ]);
});

test('row numbers count the title and empty rows', async () => {
  const { previewRows } = await previewFile('zones', ['Our areas', '', 'Name', '', 'Niagara']);

  expect(previewRows).toMatchObject([{ rowNumber: 5 }]);
});

test('an unquoted decimal comma in a comma-separated file refuses its row', async () => {
  const result = await previewFile('rates', ['Terminal,Station,$/L', 'Oakville,Dixie & Derry,0,045']);

  expect(result).toMatchObject({ createdCount: 0, errors: [{ rowNumber: 2, code: 'EXTRA_CELLS' }] });
});

test('a missing required column imports nothing and names the field', async () => {
  const result = await previewFile('terminals', ['Name,City', 'Finch,Toronto']);

  expect(result).toMatchObject({ createdCount: 0, errors: [{ field: 'zone', code: 'COLUMN_MISSING' }] });
});

test('a constant stands in for a missing column', async () => {
  const result = await previewFile('terminals', ['Name,City', 'Finch,Toronto'], { constants: { zone: 'North' } });

  expect(result).toMatchObject({ createdCount: 1, newZoneNames: ['North'] });
});

test('two columns for one field import nothing', async () => {
  const result = await previewFile('rates', ['Terminal,Station,$/L,$/load', 'Oakville,Dixie & Derry,0.045,250']);

  expect(result).toMatchObject({ createdCount: 0, errors: [{ field: 'amount', code: 'COLUMN_AMBIGUOUS' }] });
});

test('a mapping reads a file without a header', async () => {
  const mapping = { headerRowNumber: 0, targets: ['plate', null, 'unitNumber', 'capacityLitres'] };

  const { previewRows } = await previewFile('trucks', ['PA 1,Volvo,007,"58,000 L"'], mapping);

  expect(previewRows).toMatchObject([{ values: { unitNumber: '007', plate: 'PA 1', capacityLitres: '58000' } }]);
});

test('a workbook is read from the sheet named for the list, without binary rounding errors', async () => {
  const workbook = await writeXlsxFile([
    { sheet: 'Notes', data: [['Updated in January']] },
    {
      sheet: 'Rates',
      data: [[], ['Terminal', 'Station', '$/L'], ['Oakville', 'Dixie & Derry', 0.1 - 0.055]],
    },
  ]).toBuffer();

  expect(await previewFile('rates', workbook)).toMatchObject({
    layout: { sheetName: 'Rates', sheetNames: ['Notes', 'Rates'] },
    previewRows: [{ rowNumber: 3, values: { amount: '0.045' } }],
  });
});

test.each([
  ['rates', 'Driver rates', 'Customer rates'],
  ['customer-prices', 'Tarifs clients', 'Tarifs chauffeurs'],
])('an import of %s reads the sheet %j, not the earlier %j', async (kind, sheetName, otherSheetName) => {
  const data = [['Terminal', 'Station', 'Rate per load']];
  const workbook = await writeXlsxFile([otherSheetName, sheetName].map((sheet) => ({ sheet, data }))).toBuffer();

  expect(await previewFile(kind, workbook)).toMatchObject({ layout: { sheetName } });
});

test('a unit number that a workbook shows as 007 keeps its zeros', async () => {
  const workbook = await writeXlsxFile([
    { sheet: 'Notes', data: [['Updated in January']] },
    {
      sheet: 'Trucks',
      data: [[], [null, 'Plate', 'Unit', 'Capacity'], [null, 'PA 1', { value: 7, format: '000' }, 58_000]],
    },
  ]).toBuffer();

  const { previewRows } = await previewFile('trucks', workbook);

  expect(previewRows).toMatchObject([{ values: { unitNumber: '007', capacityLitres: '58000' } }]);
});

test('a workbook that expands beyond the limit is refused', async () => {
  const archive = new yazl.ZipFile();
  archive.addBuffer(Buffer.alloc(65 * 1024 ** 2), 'xl/worksheets/sheet1.xml', { compressionLevel: 1 });
  archive.end();

  const response = await sendImport(broker, 'zones', await buffer(archive.outputStream));

  expect(response).toMatchObject({ statusCode: 413, body: { code: 'IMPORT_FILE_TOO_LARGE' } });
});

test('a body over 10 MiB is refused', async () => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/imports/zones',
    headers: { authorization: `Bearer ${broker.session.accessToken}` },
    payload: Buffer.alloc(10 * 1024 ** 2 + 1),
  });

  expect(response.json().code).toBe('PAYLOAD_TOO_LARGE');
});

test.each([
  ['IMPORT_FILE_EMPTY', 422, []],
  ['IMPORT_FILE_EMPTY', 422, [' ', ',,']],
  ['IMPORT_FILE_UNREADABLE', 422, Buffer.from('PK\x03\x04 truncated')],
  ['IMPORT_QUOTE_UNCLOSED', 422, ['Name', '"Niagara', 'Peel']],
  ['IMPORT_TOO_MANY_ROWS', 413, ['Name', ...Array(50_001).fill('A')]],
  ['IMPORT_TOO_MANY_COLUMNS', 413, [`Name${',x'.repeat(200)}`]],
])('a file is refused with %s', async (code, statusCode, content) => {
  expect(await sendImport(broker, 'zones', content)).toMatchObject({ statusCode, body: { code } });
});

test('a dry run writes nothing', async () => {
  await previewFile('zones', ['Name', 'Niagara']);

  expect(await broker.pullRecords('zone')).toMatchObject([{ name: 'GTA West' }]);
});

test('a driver cannot import', async () => {
  expect((await sendImport(driver, 'zones', ['Name', 'Niagara'], { dryRun: true })).statusCode).toBe(403);
});

test('a driver cannot export', async () => {
  expect((await driver.sendRequest('GET', '/exports/customer-prices')).statusCode).toBe(403);
});

test('a read-only organisation can export but not import', async () => {
  const fleet = await createFleet(server);
  await setSubscription(fleet, 'canceled');

  expect((await fleet.broker.sendRequest('GET', '/exports/zones')).statusCode).toBe(200);
  expect((await sendImport(fleet.broker, 'zones', ['Name', 'Niagara'])).statusCode).toBe(402);
});
