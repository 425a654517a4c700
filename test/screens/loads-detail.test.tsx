import { fillField, pressText, renderApp, screen, server } from '../../apps/mobile/test/support/render-app.tsx';
import { openLoad } from '../support/load-screens.ts';
import { approveLoad, createFleet, rejectLoad, reopenLoad, setRate, submitLoad } from '../support/test-fleet.ts';

let fleet;
let load;

beforeEach(async () => {
  fleet = await createFleet(server);
  await setRate(fleet);
  load = await submitLoad(fleet, { bolNumber: 'BL-100', updatedAt: '2027-01-08T12:00:00Z' });
});

async function openDetail(bolNumber = 'BL-100') {
  const device = await renderApp(fleet.driver);
  await openLoad(bolNumber);
  return device;
}

async function editLitres(litres) {
  await pressText('Edit');
  await fillField('Litres', litres);
  await pressText('Save load');
  await screen.findByText('History');
}

test('an edit reaches the broker', async () => {
  const device = await openDetail();

  await editLitres('31000');

  await device.account.syncEngine.flushOutbox();
  expect(await fleet.broker.pullRecords('load')).toMatchObject([{ id: load.id, litres: 31_000 }]);
});

test('the history shows the driver what an edit changed', async () => {
  await submitLoad(fleet, { id: load.id, version: 1, bolNumber: 'BL-100', litres: 31_000 });
  await openDetail();

  await pressText('History');

  expect(await screen.findByText('Litres: 30,000 L Diesel → 31,000 L Diesel')).toBeOnTheScreen();
});

test('a confirmed deletion removes the load for the broker', async () => {
  const device = await openDetail();

  await pressText('Delete');
  await screen.findByText('Delete load BL-100?');
  await pressText('Delete load');

  await screen.findByText('No loads yet, tap + to log one');
  await device.account.syncEngine.flushOutbox();
  expect(await fleet.broker.pullRecords('load')).toEqual([]);
});

test('a rejected load is left out of its day’s totals', async () => {
  await submitLoad(fleet, { bolNumber: 'BL-200', litres: 41_000 });
  await rejectLoad(fleet, load);

  await renderApp(fleet.driver);

  expect(await screen.findByText('1 load · 41,000 L')).toBeOnTheScreen();
});

test('a rejected load is fixed and resubmitted under the same id', async () => {
  await rejectLoad(fleet, load, 'Wrong BOL number');
  const device = await openDetail();
  await screen.findByText('Wrong BOL number');

  await pressText('Fix and resubmit');
  await fillField('BOL number', 'BL-101');
  await pressText('Resubmit');

  await screen.findByText('Submitted');
  await device.account.syncEngine.flushOutbox();
  expect(await fleet.broker.pullRecords('load')).toMatchObject([
    { id: load.id, bolNumber: 'BL-101', status: 'submitted', reviewFlags: [] },
  ]);
});

test('an offline edit that an approval overrules shows a conflict with the typed values', async () => {
  const device = await openDetail();
  device.network.setAirplaneMode(true);
  await editLitres('31000');
  await approveLoad(fleet, load);

  device.network.setAirplaneMode(false);

  await screen.findByText('Conflict');
  expect(screen.getByText(/31,000 L Diesel/)).toBeOnTheScreen();
  expect(screen.getByText('30,000 L')).toBeOnTheScreen();
});

test('an offline edit that crosses a rejection still shows the driver its reason', async () => {
  const device = await openDetail();
  device.network.setAirplaneMode(true);
  await editLitres('31000');
  await rejectLoad(fleet, load, 'Wrong station');

  device.network.setAirplaneMode(false);

  expect(await screen.findByText('Reason: Wrong station')).toBeOnTheScreen();
});

test('a reopened load shows the driver the reason', async () => {
  await reopenLoad(fleet, await approveLoad(fleet, load), 'Wrong toll');

  await openDetail();

  expect(await screen.findByText('Reason: Wrong toll')).toBeOnTheScreen();
});

test('an approved load shows which accessorials were paid and which declined', async () => {
  const accessorials = [{ kind: 'wait_time', minutes: 95 }, { kind: 'split_drop' }];
  await approveLoad(fleet, await submitLoad(fleet, { bolNumber: 'BL-200', accessorials }), {
    accessorialAmounts: ['50.00', null],
  });

  await openDetail('BL-200');

  expect(await screen.findByLabelText('Wait time, 95 min: +$50.00')).toBeOnTheScreen();
  expect(screen.getByText('Declined')).toBeOnTheScreen();
});

describe('leaving an unsaved edit', () => {
  beforeEach(async () => {
    await openDetail();
    await pressText('Edit');
    await fillField('Litres', '31000');
    await pressText('Cancel');
  });

  test('keeps the typed value after "Keep editing"', async () => {
    await pressText('Keep editing');

    expect(await screen.findByLabelText('Litres')).toHaveDisplayValue('31000');
  });

  test('returns to the unchanged load after "Discard"', async () => {
    await pressText('Discard');

    expect(await screen.findByText('30,000 L')).toBeOnTheScreen();
  });
});

test('a push for a load that the offline phone has not pulled says so', async () => {
  const device = await renderApp(fleet.driver);
  device.network.setAirplaneMode(true);
  const { id } = await submitLoad(fleet, { bolNumber: 'BL-200' });

  device.services.pushService.tapPush({ type: 'load', id });

  expect(await screen.findByText('This hasn’t reached your phone yet')).toBeOnTheScreen();
});
