import {
  fillField,
  openTab,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { createFleet, setRate, signUpBroker } from '../support/test-fleet.ts';

async function openFleet(broker, buttonName) {
  const device = await renderApp(broker);
  await openTab('Fleet');
  await pressButton(buttonName);
  return device;
}

async function chooseFile(device, lines) {
  device.services.documentPicker.setNextDocument('list.csv', new Blob([lines.join('\n')]));
  await pressButton('Choose a file');
}

test('an empty list imports stations, with one zone for all rows', async () => {
  const broker = await signUpBroker(server);
  const device = await openFleet(broker, /^Stations,/);
  await pressButton('Import a spreadsheet');
  await chooseFile(device, ['Site;Ville;Client', 'Dixie & Derry;Mississauga;Lakeshore Fuels']);

  await fillField('Zone for all rows', 'GTA West');
  await pressButton('Preview import');
  await pressButton('Import 1 entry');

  expect(await screen.findByText('Mississauga · Lakeshore Fuels')).toBeOnTheScreen();
  expect(await broker.pullRecords('zone')).toMatchObject([{ name: 'GTA West' }]);
});

test('a refused value of a column that the broker matched is named with its row and cause', async () => {
  const { broker } = await createFleet(server);
  const device = await openFleet(broker, /^Trucks,/);
  await pressButton('Import');
  await chooseFile(device, ['Unit,Plate,Holds', '007,PA 1,30.000']);

  await pressText('Holds');
  await pressText('Capacity in litres');
  await pressButton('Preview import');

  expect(await screen.findByText('Row 2 · Holds: “30.000”')).toBeOnTheScreen();
  expect(screen.getByText(/could mean thousands or decimals/)).toBeOnTheScreen();
});

test('a grid without a unit is previewed in the unit that the broker chose', async () => {
  const { broker } = await createFleet(server);
  const device = await openFleet(broker, 'Rates');
  await screen.findByText('Dixie & Derry');
  await pressButton('Import');
  await chooseFile(device, ['Station,Oakville', 'Dixie & Derry,0.55']);

  await pressText('Amounts are in');
  await pressText('Cents per litre');
  await pressButton('Preview import');

  expect(await screen.findByText('0.55¢/L')).toBeOnTheScreen();
});

test('a changed capacity is previewed in litres', async () => {
  const broker = await signUpBroker(server);
  await broker.fetchBody('POST', '/trucks', { unitNumber: '007', plate: 'PA 1', capacityLitres: 58_000 });
  const device = await openFleet(broker, /^Trucks,/);
  await pressButton('Import');
  await chooseFile(device, ['Unit,Plate,Capacity', '007,PA 1,61000']);

  await pressButton('Preview import');

  expect(await screen.findByText(/Capacity in litres: 58,000 L → 61,000 L/)).toBeOnTheScreen();
});

test('a file that changes nothing ends with Done', async () => {
  const { broker } = await createFleet(server);
  const device = await openFleet(broker, /^Zones,/);
  await pressButton('Import');
  await chooseFile(device, ['Name', 'GTA West']);
  await pressButton('Preview import');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Add zone' })).toBeOnTheScreen();
});

test('a file over 10 MB is refused on the phone', async () => {
  const device = await openFleet(await signUpBroker(server), 'Import a spreadsheet');

  await chooseFile(device, ['x'.repeat(11 * 1024 ** 2)]);

  expect(await screen.findByText(/This file is too large/)).toBeOnTheScreen();
});

test('Export shares the list as a CSV file', async () => {
  const { broker } = await createFleet(server);
  const device = await openFleet(broker, /^Trucks,/);

  await pressButton('Export');

  await waitFor(() =>
    expect(device.services.shareSheet.sharedDocuments).toMatchObject([{ title: 'Trucks-2027-01-08.csv' }]),
  );
});

test('a bulk change per litre is typed in cents', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet, { basis: 'per_litre', amount: '0.0055' });
  await openFleet(fleet.broker, 'Rates');
  await pressButton('Bulk change');

  await pressText('Lower');
  await pressText('¢ per litre');
  await fillField('Cents per litre', '0,05');
  await pressButton('Preview change');
  await pressButton('Change 1 route');

  expect(await screen.findByRole('button', { name: 'Oakville to Dixie & Derry: 0.50¢ per L' })).toBeOnTheScreen();
});

test('the preview of a bulk change names the terminal that the routes start from', async () => {
  const fleet = await createFleet(server);
  await setRate(fleet, { basis: 'per_litre', amount: '0.0055' });
  await openFleet(fleet.broker, 'Rates');
  await pressButton('Bulk change');

  await fillField('Percentage', '3');
  await pressButton('Preview change');

  expect(await screen.findByText('From Oakville')).toBeOnTheScreen();
});
