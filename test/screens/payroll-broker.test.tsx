import {
  fillField,
  fireEvent,
  openTab,
  pickDateTime,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { setSubscription } from '../support/test-fleet.ts';
import {
  addAdjustment,
  approveLoadOn,
  closeWeek,
  createRatedFleet,
  CURRENT_WEEK,
  fetchPayroll,
  markWeekPaid,
  submitLoadOn,
} from '../support/test-payroll.ts';

async function createFleetWithLoad() {
  const fleet = await createRatedFleet(server);
  await approveLoadOn(fleet, '2026-12-30');
  return fleet;
}

async function openPreviousWeek(fleet) {
  const device = await renderApp(fleet.broker);
  await openTab('Payroll');
  await pressButton('Previous week');
  await screen.findByLabelText('Loads: $250.00');
  return device;
}

async function waitForSharedFile(device, title) {
  await waitFor(() => expect(device.services.shareSheet.sharedDocuments).toMatchObject([{ title }]));
}

test('closing a week warns about pending loads and earlier weeks, then issues the statements', async () => {
  const fleet = await createFleetWithLoad();
  await approveLoadOn(fleet, '2026-12-22');
  await submitLoadOn(fleet, '2026-12-23');
  await openPreviousWeek(fleet);

  await pressButton('Close week · $250.00');
  await screen.findByText(/starting with Dec 21 – 27, 2026, closes too\.\s+1 load is still pending/);
  await pressButton('Close and issue statements');

  expect(await screen.findByText('1 load · PS-00002')).toBeOnTheScreen();
});

test('a week does not close when its total changes during the confirmation', async () => {
  const fleet = await createFleetWithLoad();
  await openPreviousWeek(fleet);
  await pressButton('Close week · $250.00');
  await addAdjustment(fleet);
  await screen.findByText('Close week · $350.00', { includeHiddenElements: true });

  await pressButton('Close and issue statements');

  expect(await screen.findByText(/The total changed a moment ago/)).toBeOnTheScreen();
});

test('a closed week reopens with a reason', async () => {
  const fleet = await createFleetWithLoad();
  await closeWeek(fleet);
  await openPreviousWeek(fleet);

  await pressButton('Reopen');
  await fillField('Reason', 'Missed a bonus');
  await pressButton('Void statements and reopen');

  expect(await screen.findByRole('button', { name: 'Close week · $250.00' })).toBeOnTheScreen();
});

test('a week that is marked paid shows its date and offers no reopening', async () => {
  const fleet = await createFleetWithLoad();
  await closeWeek(fleet);
  await openPreviousWeek(fleet);

  await pressButton('Mark as paid');
  await pressText('Payment date');
  await pickDateTime('2027-01-06');
  await pressButton('Save payment');

  expect(await screen.findByText('Paid Jan 6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
});

test('an unpaid week that closed with a later one is linked from that later week', async () => {
  const fleet = await createFleetWithLoad();
  await addAdjustment(fleet, { weekStart: '2026-12-14' });
  await closeWeek(fleet);
  await markWeekPaid(fleet);
  await openPreviousWeek(fleet);

  await pressText('Dec 14 – 20, 2026 isn’t marked paid');

  expect(await screen.findByLabelText('Total of 1 statement: $100.00')).toBeOnTheScreen();
});

test('a weekly deduction lowers the total of each week up to its end date', async () => {
  const fleet = await createFleetWithLoad();
  await openPreviousWeek(fleet);

  await pressButton('Adjustment');
  await pressText('Deduction');
  await pressText('Driver');
  await pressText('Marc Tremblay');
  await fillField('Description', 'Insurance');
  await fillField('Amount ($)', '$85,50');
  await fireEvent(screen.getByLabelText('Repeat weekly'), 'valueChange', true);
  await pressText('Until');
  await pickDateTime('2027-01-05');
  await screen.findByText('2 weeks, $171.00 in total');
  await pressButton('Add deduction');

  expect(await screen.findByLabelText('Estimate for 1 driver: $164.50')).toBeOnTheScreen();
  expect((await fetchPayroll(fleet.broker, CURRENT_WEEK)).totals.total).toBe('-85.50');
});

test('an adjustment that fails offline keeps what was typed', async () => {
  const device = await openPreviousWeek(await createFleetWithLoad());
  await pressText('Marc Tremblay');
  await screen.findByLabelText('Total: $250.00');
  await pressButton('Adjustment');
  await fillField('Description', 'Holiday shift');
  await fillField('Amount ($)', '200');
  device.network.setAirplaneMode(true);

  await pressButton('Add bonus');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Holiday shift');
});

test('an edit of a series applies from the chosen week', async () => {
  const fleet = await createFleetWithLoad();
  await addAdjustment(fleet, { repeatUntil: '2027-01-31' });
  await openPreviousWeek(fleet);
  await pressText('Marc Tremblay');
  await pressText('Safety bonus');

  await fillField('Amount ($)', '40');
  await pressButton('Next week');
  await pressButton('Save');

  expect(await screen.findByLabelText('Total: $350.00')).toBeOnTheScreen();
  expect((await fetchPayroll(fleet.broker, CURRENT_WEEK)).totals.total).toBe('40.00');
});

test('a deleted adjustment leaves the total', async () => {
  const fleet = await createFleetWithLoad();
  await addAdjustment(fleet);
  await openPreviousWeek(fleet);
  await pressText('Marc Tremblay');
  await pressText('Safety bonus');

  await pressButton('Delete');
  await pressButton('Delete adjustment');

  expect(await screen.findByLabelText('Total: $250.00')).toBeOnTheScreen();
});

describe('deleting an adjustment with unsaved edits', () => {
  let device;

  beforeEach(async () => {
    const fleet = await createFleetWithLoad();
    await addAdjustment(fleet);
    device = await openPreviousWeek(fleet);
    await pressText('Marc Tremblay');
    await pressText('Safety bonus');
    await fillField('Amount ($)', '40');
    await pressButton('Delete');
  });

  test('keeps the edits when the request fails', async () => {
    device.network.setAirplaneMode(true);

    await pressButton('Delete adjustment');

    await screen.findByText(/^Can’t reach the server/);
    expect(screen.getByLabelText('Amount ($)')).toHaveDisplayValue('40');
  });

  test('closes the form without asking about the edits', async () => {
    await pressButton('Delete adjustment');

    expect(await screen.findByLabelText('Total: $250.00')).toBeOnTheScreen();
  });
});

test('Export names the supplier credit that a negative statement needs', async () => {
  const fleet = await createFleetWithLoad();
  await addAdjustment(fleet, { kind: 'deduction', amount: '300.00' });
  await closeWeek(fleet);
  await openPreviousWeek(fleet);

  await pressButton('Export');

  expect(await screen.findByText(/enter a supplier credit for Marc Tremblay \(\$50\.00\)/)).toBeOnTheScreen();
});

test('a read-only organisation is offered Export and no change', async () => {
  const fleet = await createFleetWithLoad();
  await setSubscription(fleet, 'canceled');

  await openPreviousWeek(fleet);

  expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Close week|Adjustment)/ })).not.toBeOnTheScreen();
});

test('offline, a week that was opened before shows its figures with their time', async () => {
  const device = await openPreviousWeek(await createFleetWithLoad());
  device.network.setAirplaneMode(true);
  await pressButton('Previous week');
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Next week');

  expect(await screen.findByLabelText('Loads: $250.00')).toBeOnTheScreen();
  expect(screen.getByText(/Figures as of: Today, 10:00/)).toBeOnTheScreen();
});

test.each([
  [['Share PDF'], 'Payroll-2026-12-28.pdf'],
  [['Spreadsheet (CSV)'], 'Payroll-2026-12-28.csv'],
  [['QuickBooks Online bills'], 'QuickBooks-bills-2026-12-28.csv'],
  [['Date range', 'Last year', 'Export CSV'], 'Payroll-2026-01-01-to-2026-12-31.csv'],
  [['Yearly totals for T4A', '2027', 'Export CSV'], 'Paid-totals-2027.csv'],
])('pressing %j in Export shares %s', async (labels, expectedTitle) => {
  const fleet = await createFleetWithLoad();
  await closeWeek(fleet);
  await markWeekPaid(fleet);
  const device = await openPreviousWeek(fleet);
  await pressButton('Export');

  for (const label of labels) {
    await pressText(label);
  }

  await waitForSharedFile(device, expectedTitle);
});
