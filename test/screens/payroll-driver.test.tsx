import { Settings } from 'luxon';
import {
  launchApp,
  openTab,
  pickDateTime,
  pressButton,
  pressText,
  quitApp,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { approveLoad } from '../support/test-fleet.ts';
import {
  addAdjustment,
  approveLoadOn,
  closeWeek,
  createRatedFleet,
  CURRENT_WEEK,
  EARLIER_WEEK,
  fetchPayroll,
  markWeekPaid,
  registerForHst,
  reopenWeek,
  submitLoadOn,
} from '../support/test-payroll.ts';

afterEach(() => {
  Settings.defaultZone = 'system';
});

async function openPay(fleet) {
  const device = await renderApp(fleet.driver);
  await openTab('Pay');
  return device;
}

async function createFleetWithStatement() {
  const fleet = await createRatedFleet(server);
  await approveLoadOn(fleet, '2026-12-30');
  await closeWeek(fleet);
  return fleet;
}

test('after a restart offline, Pay shows every line and the total that the server computes', async () => {
  const fleet = await createRatedFleet(server, { basis: 'per_litre', amount: '0.0115' });
  await registerForHst(fleet);
  await approveLoadOn(fleet, '2027-01-06', { litres: 44_570 });
  await addAdjustment(fleet, { weekStart: CURRENT_WEEK });
  await addAdjustment(fleet, { weekStart: CURRENT_WEEK, kind: 'deduction', label: 'Fuel card', amount: '75.00' });
  const device = await renderApp(fleet.driver);
  await quitApp(device);
  device.network.setAirplaneMode(true);

  await launchApp(device);
  await openTab('Pay');

  expect(await screen.findByLabelText('Total: $607.44')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 approved load: $512.56')).toBeOnTheScreen();
  expect(screen.getByLabelText('Safety bonus: +$100.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fuel card: −$75.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('HST 13% on $537.56: $69.88')).toBeOnTheScreen();
  expect((await fetchPayroll(fleet.broker, CURRENT_WEEK)).totals.total).toBe('607.44');
});

test('a pending load of a closed week joins the current total as a late load once it is approved', async () => {
  const fleet = await createRatedFleet(server);
  const load = await submitLoadOn(fleet, '2026-12-30');
  await closeWeek(fleet);
  await openPay(fleet);
  await screen.findByText('$250.00 pending');
  expect(screen.getByLabelText('Total: $0.00')).toBeOnTheScreen();

  await approveLoad(fleet, load);

  expect(await screen.findByLabelText('Total: $250.00')).toBeOnTheScreen();
  expect(await screen.findByText('Late load')).toBeOnTheScreen();
});

test('pressing a line opens its load', async () => {
  const fleet = await createRatedFleet(server);
  await approveLoadOn(fleet, '2027-01-06');
  await openPay(fleet);

  await pressText(/\$250\.00 flat rate/);

  expect(await screen.findByText('Approved and locked')).toBeOnTheScreen();
});

test.each(['Pacific/Auckland', 'America/Montreal'])(
  'on a phone in %s, the weeks across New Year keep their totals',
  async (timeZone) => {
    Settings.defaultZone = timeZone;
    const fleet = await createRatedFleet(server, { basis: 'per_litre', amount: '0.01' });
    await approveLoadOn(fleet, '2026-12-27', { loadedAt: '2026-12-27T23:59:00-05:00', litres: 10_000 });
    await approveLoadOn(fleet, '2027-01-03', { loadedAt: '2027-01-03T23:59:00-05:00', litres: 20_000 });
    await approveLoadOn(fleet, '2027-01-04', { loadedAt: '2027-01-04T00:00:00-05:00', litres: 40_000 });
    await openPay(fleet);

    for (const [week, total] of [
      ['Jan 4 – 10', '$400.00'],
      ['Dec 28 – Jan 3', '$200.00'],
      ['Dec 21 – 27, 2026', '$100.00'],
    ]) {
      expect(await screen.findByLabelText(`Total: ${total}`)).toBeOnTheScreen();
      expect(screen.getByText(week)).toBeOnTheScreen();
      await pressButton('Previous week');
    }
  },
);

test('picking a date opens its week', async () => {
  await openPay(await createRatedFleet(server));

  await pressText('Jan 4 – 10');
  await pickDateTime('2026-03-12');

  expect(await screen.findByText('Mar 9 – 15, 2026')).toBeOnTheScreen();
});

test('the statement of a closed week opens as a PDF', async () => {
  const device = await openPay(await createFleetWithStatement());
  await pressButton('Previous week');

  await pressText('Statement PS-00001');

  await waitFor(() =>
    expect(device.services.documentViewer.viewedDocuments).toMatchObject([
      { title: 'Statement-PS-00001.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

test('the year to date leaves out a statement that was paid last year', async () => {
  const fleet = await createRatedFleet(server);
  await addAdjustment(fleet, { weekStart: EARLIER_WEEK });
  await approveLoadOn(fleet, '2026-12-30');
  await closeWeek(fleet);
  await markWeekPaid(fleet, EARLIER_WEEK, '2026-12-31');
  await openPay(fleet);

  await pressText('Year to date');

  expect(await screen.findByLabelText('Year to date: $250.00')).toBeOnTheScreen();
});

test('an open statement is withdrawn when its week is reopened', async () => {
  const fleet = await createFleetWithStatement();
  await openPay(fleet);
  await pressText('Year to date');
  await pressText('Dec 28 – Jan 3');
  await screen.findByLabelText('Statement total: $250.00');

  await reopenWeek(fleet);

  expect(await screen.findByText('This statement isn’t available')).toBeOnTheScreen();
});
