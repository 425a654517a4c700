import {
  fillField,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { openLoad, pressLabel } from '../support/load-screens.ts';
import { approveLoad, createFleet, setRate, submitLoad } from '../support/test-fleet.ts';

const SEARCH_LABEL = 'BOL or last digits';
const OLD_LOAD = { bolNumber: 'BL-100', loadedAt: '2026-03-03T15:00:00Z' };

let fleet;

beforeEach(async () => {
  fleet = await createFleet(server);
  await setRate(fleet);
});

async function openSearch() {
  const device = await renderApp(fleet.broker);
  await pressText('Find a load');
  return device;
}

async function openAuditLog() {
  await openSearch();
  await pressLabel('Audit log');
}

test.each([
  ['online', false],
  ['offline', true],
])('the last digits of a BOL number find its load %s', async (_, isAirplaneMode) => {
  await submitLoad(fleet, { bolNumber: 'BL-100' });
  await submitLoad(fleet, { bolNumber: 'BL-200' });
  const device = await openSearch();
  await screen.findByText(/BL-200/);
  device.network.setAirplaneMode(isAirplaneMode);

  await fillField(SEARCH_LABEL, '100');

  await waitFor(() => expect(screen.getByText(/BL-\d+/)).toHaveTextContent(/BL-100/));
});

test('a load that is not on the phone opens from the server', async () => {
  await approveLoad(fleet, await submitLoad(fleet, OLD_LOAD));
  const device = await openSearch();

  await openLoad('BL-100');

  expect(await screen.findByLabelText('Driver pay: $250.00')).toBeOnTheScreen();
  expect(await device.account.database.loads.find().exec()).toEqual([]);
});

test('a reopened load shows its reason and can be approved again', async () => {
  await approveLoad(fleet, await submitLoad(fleet, OLD_LOAD));
  await openSearch();
  await openLoad('BL-100');

  await pressText('Reopen');
  await fillField('Reason', 'Wrong toll');
  await pressText('Reopen load');

  await screen.findByText('Reason: Wrong toll');
  await waitFor(() => expect(screen.getByText('Approve')).toBeOnTheScreen());
});

test('a load of a closed week cannot be reopened', async () => {
  await approveLoad(fleet, await submitLoad(fleet, { bolNumber: 'BL-100', loadedAt: '2026-12-30T15:00:00Z' }));
  await fleet.broker.fetchBody('POST', '/payroll/weeks/2026-12-28/close');
  await openSearch();

  await openLoad('BL-100');

  await screen.findByText(/Dec 28 – Jan 3, is closed/);
  expect(screen.queryByText('Reopen')).toBeNull();
});

describe('the audit log', () => {
  test('describes an approval and a rate', async () => {
    await approveLoad(fleet, await submitLoad(fleet, { bolNumber: 'BL-100' }));

    await openAuditLog();

    expect(await screen.findByText('BL-100 approved')).toBeOnTheScreen();
    expect(screen.getByText('$250.00 in the pay week of Jan 4 – 10')).toBeOnTheScreen();
    expect(await screen.findByText('$250.00 a load')).toBeOnTheScreen();
  });

  test('describes tax changes', async () => {
    await fleet.broker.fetchBody('PUT', '/organisation/tax-rate', { hstRate: '0.15' });
    await fleet.broker.fetchBody('PUT', `/users/${fleet.driver.user.id}/tax-settings`, { hstRegistered: true });

    await openAuditLog();

    expect(await screen.findByText('HST set to 15%')).toBeOnTheScreen();
    expect(screen.getByText('Tax setting changed for Marc Tremblay')).toBeOnTheScreen();
  });

  test('describes an adjustment and a closed week', async () => {
    const bonus = { driverId: fleet.driver.user.id, kind: 'bonus', label: 'Safety', amount: '150' };
    await fleet.broker.fetchBody('POST', '/pay-adjustments', { ...bonus, weekStart: '2026-12-28' });
    await fleet.broker.fetchBody('POST', '/payroll/weeks/2026-12-28/close');

    await openAuditLog();

    expect(await screen.findByText('Safety +\u2060$150.00')).toBeOnTheScreen();
    expect(screen.getByText('Week of Dec 28 – Jan 3 closed')).toBeOnTheScreen();
  });

  test('leads to the history of a deleted load', async () => {
    await fleet.driver.pushRecord({ ...(await submitLoad(fleet, { bolNumber: 'BL-100' })), deleted: true });
    await openAuditLog();

    await pressText('BL-100 deleted');
    await pressText('History');

    expect(await screen.findByText('Deleted by Marc Tremblay')).toBeOnTheScreen();
  });
});
