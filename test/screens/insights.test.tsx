import {
  fillField,
  pressButton,
  pressText,
  renderApp,
  screen,
  server,
  waitFor,
} from '../../apps/mobile/test/support/render-app.tsx';
import { createFleet, inviteMember, signUpBroker } from '../support/test-fleet.ts';
import { addExpense, createPricedFleet } from '../support/test-insights.ts';
import { approveLoadOn, createRatedFleet } from '../support/test-payroll.ts';
import { submitRequest } from '../support/test-schedule.ts';

async function openTile(broker, name) {
  const device = await renderApp(broker);
  await pressButton(name);
  return device;
}

function listNonFiniteProps() {
  const isNonFinite = (value) => ['number', 'string'].includes(typeof value) && /NaN|Infinity/.test(String(value));
  return screen.container.queryAll(() => true).flatMap((element) => Object.values(element.props).filter(isNonFinite));
}

describe('Dashboard', () => {
  test('a new fleet’s checklist counts a truck once it is added', async () => {
    await openTile(await signUpBroker(server), /^Add a truck/);

    await fillField('Unit number', '007');
    await fillField('Licence plate', 'PA 41207');
    await fillField('Capacity in litres', '58000');
    await pressButton('Save');

    expect(await screen.findByText('1 of 5 steps done')).toBeOnTheScreen();
  });

  test('a new fleet is told that no document is expiring', async () => {
    await renderApp(await signUpBroker(server));

    expect(await screen.findByText('None within 30 days')).toBeOnTheScreen();
  });

  test('the checklist opens the rate form of a fleet’s only route', async () => {
    const fleet = await createFleet(server);

    await openTile(fleet.broker, /^Set what a route pays/);

    expect(await screen.findByLabelText('Dollars per load')).toBeOnTheScreen();
  });

  test('the checklist leads to an unused driver invite', async () => {
    const broker = await signUpBroker(server);
    await broker.fetchBody('POST', '/invites', { role: 'driver', label: 'Zoe Arsenault' });

    await openTile(broker, /1 invite is waiting to be used/);

    expect(await screen.findByText('Zoe Arsenault')).toBeOnTheScreen();
  });

  test('income says how many loads count at their pay', async () => {
    const fleet = await createRatedFleet(server);
    await approveLoadOn(fleet, '2027-01-05');

    await renderApp(fleet.broker);

    expect(await screen.findByLabelText('Income this week: $250')).toBeOnTheScreen();
    expect(screen.getByText('Counts 1 unpriced load at driver pay')).toBeOnTheScreen();
  });

  test('the count of open requests opens the inbox', async () => {
    const fleet = await createFleet(server);
    await submitRequest(fleet, { reason: 'Family visit' });

    await openTile(fleet.broker, 'Open requests: 1');

    expect(await screen.findByText(/Family visit/)).toBeOnTheScreen();
  });
});

describe('charts', () => {
  test('an empty period has an empty state', async () => {
    await openTile((await createRatedFleet(server)).broker, 'Insights');

    expect(await screen.findByText('No approved loads in this period')).toBeOnTheScreen();
    expect(listNonFiniteProps()).toEqual([]);
  });

  test('a series of zeros shows its total without a chart', async () => {
    const fleet = await createPricedFleet(server, { amount: '0' });
    await approveLoadOn(fleet, '2027-01-05');

    await openTile(fleet.broker, 'Insights');

    expect(await screen.findByRole('button', { name: 'Total income: $0' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Bar chart/)).not.toBeOnTheScreen();
    expect(listNonFiniteProps()).toEqual([]);
  });

  test('a single week and a single category are readable', async () => {
    const fleet = await createPricedFleet(server);
    await approveLoadOn(fleet, '2027-01-05');
    await addExpense(fleet);
    await openTile(fleet.broker, 'Insights');

    await pressButton('Week');

    expect(await screen.findByRole('button', { name: 'Total income: $400' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Ring chart of expenses by category, \$100 in all/)).toBeOnTheScreen();
    expect(listNonFiniteProps()).toEqual([]);
  });

  test('a negative week is in the chart’s text alternative', async () => {
    const fleet = await createRatedFleet(server, { adjustments: [{ kind: 'deduction', label: 'Fee', amount: '300' }] });
    await approveLoadOn(fleet, '2027-01-05');

    await openTile(fleet.broker, 'Insights');

    expect(await screen.findByLabelText(/^Bar chart .* Lowest: −\$50, Jan 4 – 10\.$/)).toBeOnTheScreen();
    expect(listNonFiniteProps()).toEqual([]);
  });
});

describe('Insights', () => {
  async function openInsightsOfTwoDrivers() {
    const fleet = await createPricedFleet(server);
    await approveLoadOn(fleet, '2027-01-04', { litres: 10_000, bolNumber: 'BL-1' });
    await approveLoadOn(fleet, '2027-01-05', { litres: 10_000, bolNumber: 'BL-2' });
    await approveLoadOn(
      fleet,
      '2027-01-05',
      { litres: 50_000, bolNumber: 'BL-3' },
      await inviteMember(fleet.broker, 'driver'),
    );
    return openTile(fleet.broker, 'Insights');
  }

  test('top drivers can be ranked by loads instead of litres', async () => {
    await openInsightsOfTwoDrivers();
    expect((await screen.findAllByText(/Hassan|Tremblay/))[0]).toHaveTextContent('Ali Hassan');

    await pressButton(/^By litres/);

    expect(screen.getAllByText(/Hassan|Tremblay/)[0]).toHaveTextContent('Marc Tremblay');
  });

  test('a driver’s figure opens that driver’s loads', async () => {
    await openInsightsOfTwoDrivers();

    await pressButton(/^Ali Hassan/);

    expect(await screen.findByLabelText('Margin: $150.00')).toBeOnTheScreen();
    expect(screen.getByText(/BL-\d/)).toHaveTextContent('BL-3 · Oakville · Ali Hassan');
  });

  test('the export goes to the share sheet', async () => {
    const device = await openInsightsOfTwoDrivers();

    await pressButton('Export as CSV');

    await waitFor(() =>
      expect(device.services.shareSheet.sharedDocuments).toMatchObject([
        { title: 'Insights-2026-11-16-to-2027-01-10.csv' },
      ]),
    );
  });
});

describe('expenses', () => {
  test('a new expense is saved with its own category, a truck and a receipt', async () => {
    const { broker, truck } = await createFleet(server);
    await openTile(broker, 'Expenses');

    await pressButton('Add expense');
    await fillField('Amount ($)', '1 250,5');
    await pressText('Whole fleet');
    await pressText('Unit 214');
    await pressText('Choose');
    await pressText('New category…');
    await fillField('Category name', 'Tires');
    await pressButton('Camera');
    await screen.findByLabelText('Open photo 1');
    await pressButton('Save expense');

    expect(await screen.findByLabelText('1 expense: $1,250.50')).toBeOnTheScreen();
    const [expense] = await broker.pullRecords('expense');
    expect(expense).toMatchObject({ category: 'Tires', date: '2027-01-08', truckId: truck.id });
    expect((await broker.sendRequest('GET', `/${expense.receiptPath}`)).statusCode).toBe(200);
  });

  test('a category in Insights opens only its expenses', async () => {
    const fleet = await createFleet(server);
    await addExpense(fleet);
    await addExpense(fleet, { category: 'TOLLS', amount: '40' });
    await openTile(fleet.broker, 'Insights');

    await pressText('Tolls');

    expect(await screen.findByLabelText('1 expense: $40.00')).toBeOnTheScreen();
  });

  test('an expense is deleted after a confirmation', async () => {
    const fleet = await createFleet(server);
    await addExpense(fleet);
    await openTile(fleet.broker, 'Expenses');

    await pressText('Fuel');
    await pressButton('Delete expense');
    await pressButton('Delete');

    expect(await screen.findByText('No expenses in this period')).toBeOnTheScreen();
  });
});

test('a cell of the customer price matrix sets the price and leaves the driver rate', async () => {
  const { broker } = await createRatedFleet(server);
  await openTile(broker, 'Rates');

  await pressButton('Customer price');
  await pressButton('Oakville to Dixie & Derry: not set');
  await fillField('Dollars per load', '410');
  await screen.findByLabelText('Your margin: $160.00');
  await pressButton('Save price');

  expect(await screen.findByLabelText('Oakville to Dixie & Derry: $410 per load')).toBeOnTheScreen();
  expect(await broker.pullRecords('rate')).toMatchObject([{ amount: '250.00' }]);
});
