import {
  fillField,
  openTab,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
} from '../../apps/mobile/test/support/render-app.tsx';
import { dropResponse, interceptRequests, stopIntercepting } from '../support/device-loads.ts';
import { createFleet, signUpBroker, submitLoad } from '../support/test-fleet.ts';

async function openSegment(broker, title) {
  const device = await renderApp(broker);
  await openTab('Fleet');
  await pressButton(new RegExp(`^${title},`));
  return device;
}

test('the first station of a fleet creates its company and zone', async () => {
  const broker = await signUpBroker(server);
  await openSegment(broker, 'Stations');
  await pressButton('Add station');

  await fillField('Name', 'Dixie & Derry');
  await fillField('City', 'Mississauga');
  await fillField('New company’s name', 'Lakeshore Fuels');
  await fillField('New zone’s name', 'GTA West');
  await pressButton('Save');

  expect(await screen.findByText('Mississauga · Lakeshore Fuels')).toBeOnTheScreen();
  expect(await broker.pullRecords('zone')).toMatchObject([{ name: 'GTA West' }]);
});

test('a new zone with the name of an existing one is not created twice', async () => {
  const { broker, zone } = await createFleet(server);
  await openSegment(broker, 'Terminals');
  await pressButton('Add terminal');
  await fillField('Name', 'Finch');
  await fillField('City', 'Toronto');

  await pressText('Zone');
  await pressText('New zone…');
  await fillField('New zone’s name', 'gta west');
  await pressButton('Save');

  await screen.findByText('Toronto · GTA West');
  expect(await broker.pullRecords('zone')).toEqual([zone]);
});

test('"Save and add another" keeps a station’s company', async () => {
  const { broker } = await createFleet(server);
  await broker.fetchBody('POST', '/companies', { name: 'Northway Gas' });
  await openSegment(broker, 'Stations');
  await pressButton('Add station');
  await fillField('Name', 'Guelph Line');
  await fillField('City', 'Burlington');
  await pressButton(/^Company/);
  await pressText('Northway Gas');

  await pressButton('Save and add another');
  await screen.findByText('Guelph Line saved');
  await fillField('Name', 'Mapleview');
  await fillField('City', 'Barrie');
  await pressButton('Save');

  expect(await screen.findByText('Barrie · Northway Gas')).toBeOnTheScreen();
});

test('"Save and add another" opens a form for a second record', async () => {
  const broker = await signUpBroker(server);
  await openSegment(broker, 'Zones');
  await pressButton('Add zone');
  await fillField('Name', 'Niagara');

  await pressButton('Save and add another');
  await screen.findByText('Niagara saved');
  await fillField('Name', 'Peel');
  await pressButton('Save');

  await screen.findByText('Peel saved');
  expect((await broker.pullRecords('zone')).map((zone) => zone.name).sort()).toEqual(['Niagara', 'Peel']);
});

test('saving again after a lost response creates one record', async () => {
  const broker = await signUpBroker(server);
  const device = await openSegment(broker, 'Zones');
  await pressButton('Add zone');
  await fillField('Name', 'Niagara');
  interceptRequests(device, '/zones', dropResponse);
  await pressButton('Save');
  await screen.findByText(/Can’t reach the server/);
  await screen.findByRole('button', { name: 'Save', busy: false });

  stopIntercepting(device);
  await pressButton('Save');

  await screen.findByText('Niagara saved');
  expect(await broker.pullRecords('zone')).toMatchObject([{ name: 'Niagara' }]);
});

test('an ambiguous capacity gets a field error', async () => {
  await openSegment((await createFleet(server)).broker, 'Trucks');
  await pressText('Unit 214');

  await fillField('Capacity in litres', '58.000');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could mean thousands or decimals/);
});

test('an edit that fails offline keeps its values and saves after reconnecting', async () => {
  const { broker } = await createFleet(server);
  const device = await openSegment(broker, 'Trucks');
  await pressText('Unit 214');
  await fillField('Capacity in litres', '61,000');
  device.network.setAirplaneMode(true);
  await pressButton('Save');
  await screen.findByText(/Can’t reach the server/);
  await screen.findByRole('button', { name: 'Save', busy: false });

  device.network.setAirplaneMode(false);
  await pressButton('Save');

  await screen.findByText('Unit 214 saved');
  expect(await broker.pullRecords('truck')).toMatchObject([{ capacityLitres: 61_000 }]);
});

test('a search ignores accents and finds the matches of other segments', async () => {
  const { broker, station } = await createFleet(server);
  await broker.fetchBody('POST', '/stations', { ...station, name: 'Rivière-Beaudette' });
  await openSegment(broker, 'Drivers');

  await fillField('Search the fleet', 'riviere');

  expect(await screen.findByText('Rivière-Beaudette')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stations, 1' })).toBeOnTheScreen();
});

test('an unused station is deleted after a confirmation', async () => {
  await openSegment((await createFleet(server)).broker, 'Stations');
  await pressText('Dixie & Derry');

  await pressButton('Delete');
  await pressButton('Delete for good');

  expect(await screen.findByText('No stations yet')).toBeOnTheScreen();
});

test('deleting a station that has loads offers to archive it', async () => {
  const fleet = await createFleet(server);
  await submitLoad(fleet);
  await openSegment(fleet.broker, 'Stations');
  await pressText('Dixie & Derry');

  await pressButton('Delete');
  await pressButton('Delete for good');
  await pressButton('Archive instead');

  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  expect(await fleet.broker.pullRecords('station')).toMatchObject([{ active: false }]);
});

test('an archived company can be restored', async () => {
  const { broker, company } = await createFleet(server);
  await broker.fetchBody('POST', `/companies/${company.id}/archive`);
  await openSegment(broker, 'Companies');
  await pressText('Lakeshore Fuels');

  await pressButton('Restore');

  await screen.findByText('Lakeshore Fuels restored');
  expect(await broker.pullRecords('company')).toEqual([company]);
});

test('the segment buttons stay mounted when an empty list gets its first row', async () => {
  const { broker } = await createFleet(server);
  await openSegment(broker, 'Mechanics');
  await screen.findByText('No mechanics yet');
  const trucksButton = screen.getByRole('button', { name: /^Trucks,/ });

  await pressButton(/^Companies,/);
  await screen.findByText('Lakeshore Fuels');

  expect(trucksButton).toBeOnTheScreen();
});
