import { describe, expect, test } from 'vitest';
import {
  createFleet,
  inviteMember,
  rejectLoad,
  setRate,
  submitLoad,
  TEST_NOW,
} from '../../../test/support/test-fleet.ts';
import {
  addExpense,
  createPricedFleet,
  fetchIncomeLoads,
  fetchInsights,
  THREE_WEEKS,
} from '../../../test/support/test-insights.ts';
import {
  addAdjustment,
  approveLoadOn,
  closeWeek,
  CURRENT_WEEK,
  fetchPayroll,
} from '../../../test/support/test-payroll.ts';
import { fetchCsvRows } from './support/csv-rows.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

/** Marc has two loads that bill $400.00 and pay $250.00. Ali has one, for another company, that only pays $300.00. */
async function createFleetWithIncome() {
  const fleet = await createPricedFleet(server);
  const colleague = await inviteMember(fleet.broker, 'driver');
  const otherCompany = await fleet.broker.fetchBody('POST', '/companies', { name: '=Northline' });
  const otherStation = await fleet.broker.fetchBody('POST', '/stations', {
    ...fleet.station,
    name: 'Mapleview',
    companyId: otherCompany.id,
  });
  await setRate(fleet, { stationId: otherStation.id, amount: '300' });
  await approveLoadOn(fleet, '2026-12-22', { bolNumber: 'BL-1', litres: 30_000.1 });
  await approveLoadOn(fleet, '2027-01-05', { bolNumber: 'BL-2', litres: 30_000.2 });
  await approveLoadOn(fleet, '2027-01-06', { bolNumber: 'BL-3', stationId: otherStation.id }, colleague);
  return { ...fleet, colleague, otherCompany };
}

describe('GET /insights', () => {
  test('income counts a load without a price at its pay, and margin leaves it out', async () => {
    const { totals } = await fetchInsights(await createFleetWithIncome());

    expect(totals).toEqual({
      loadCount: 3,
      unpricedLoadCount: 1,
      litres: 90_000.3,
      income: '1100.00',
      driverPay: '800.00',
      billedAmount: '800.00',
      margin: '300.00',
    });
  });

  test('a week without loads is listed with zeros', async () => {
    const { weeks } = await fetchInsights(await createFleetWithIncome());

    expect(weeks).toMatchObject([
      { key: '2026-12-21', income: '400.00' },
      { key: '2026-12-28', income: '0.00' },
      { key: '2027-01-04', income: '700.00' },
    ]);
  });

  test('a company or route without prices has no margin', async () => {
    const fleet = await createFleetWithIncome();

    const { companies, routes } = await fetchInsights(fleet);

    expect(companies).toMatchObject([
      { key: fleet.company.id, margin: '300.00' },
      { key: fleet.otherCompany.id, margin: null },
    ]);
    expect(routes).toMatchObject([
      { key: `${fleet.terminal.id}:${fleet.station.id}`, margin: '300.00' },
      { margin: null },
    ]);
  });

  test('submitted and rejected loads do not count', async () => {
    const fleet = await createPricedFleet(server);
    await submitLoad(fleet);
    await rejectLoad(fleet, await submitLoad(fleet));

    expect((await fetchInsights(fleet)).totals).toMatchObject({ loadCount: 0, income: '0.00', margin: null });
  });

  test('another organisation’s loads and expenses do not count', async () => {
    await addExpense(await createFleetWithIncome());

    const insights = await fetchInsights(await createFleet(server));

    expect(insights).toMatchObject({ totals: { loadCount: 0 }, expenseTotal: '0.00', drivers: [] });
  });

  test('driver pay equals Payroll’s load total in each week, also for a load approved after its week closed', async () => {
    const fleet = await createFleetWithIncome();
    await addAdjustment(fleet);
    await closeWeek(fleet);
    await approveLoadOn(fleet, '2026-12-30');

    const { weeks } = await fetchInsights(fleet);

    const payrolls = await Promise.all(weeks.map((week) => fetchPayroll(fleet.broker, week.key)));
    expect(weeks.map((week) => week.driverPay)).toEqual(['250.00', '0.00', '800.00']);
    expect(payrolls.map((payroll) => payroll.totals.loadTotal)).toEqual(['250.00', '0.00', '800.00']);
  });

  test('expenses count from the first Monday to the last Sunday, by category in any letter case', async () => {
    const fleet = await createFleet(server);
    await addExpense(fleet, { date: '2026-12-20' });
    await addExpense(fleet, { date: '2026-12-21', category: 'Équipement' });
    await addExpense(fleet, { date: '2027-01-10', category: 'équipement' });
    await addExpense(fleet, { date: '2027-01-11' });

    expect(await fetchInsights(fleet)).toMatchObject({
      expenseTotal: '200.00',
      expenseCategories: [{ amount: '200.00' }],
    });
  });

  test('a truck with expenses and no loads is listed', async () => {
    const fleet = await createFleetWithIncome();
    const idleTruck = await fleet.broker.fetchBody('POST', '/trucks', { ...fleet.truck, unitNumber: '007' });
    await addExpense(fleet, { truckId: idleTruck.id });

    expect((await fetchInsights(fleet)).trucks).toMatchObject([
      { key: fleet.truck.id, loadCount: 3, income: '1100.00', expenseTotal: '0.00' },
      { key: idleTruck.id, loadCount: 0, income: '0.00', expenseTotal: '100.00' },
    ]);
  });

  test.each([
    'firstWeekStart=2027-01-05&lastWeekStart=2027-01-11',
    'firstWeekStart=2027-01-11&lastWeekStart=2027-01-04',
    'firstWeekStart=2020-01-06&lastWeekStart=2027-01-04',
    'firstWeekStart=soon',
  ])('the period %s is refused', async (query) => {
    const { broker } = await createFleet(server);

    expect((await broker.sendRequest('GET', `/insights?${query}`)).statusCode).toBe(422);
  });
});

describe('comparison with this time last week', () => {
  /** Last Friday, one load was approved a minute before the time of `TEST_NOW` and one a minute after. */
  async function createFleetWithLastWeek() {
    const fleet = await createPricedFleet(server);
    for (const approvalTime of ['2027-01-01T14:59:00.000Z', '2027-01-01T15:01:00.000Z', TEST_NOW]) {
      server.clock.setNow(approvalTime);
      await approveLoadOn(fleet, approvalTime.slice(0, 10));
    }
    return fleet;
  }

  test('the Dashboard leaves out what was approved later in that week', async () => {
    const { broker } = await createFleetWithLastWeek();

    const { totals, trend } = await broker.fetchBody('GET', '/insights/dashboard');

    expect(totals.income).toBe('400.00');
    expect(trend.slice(-3).map((week) => week.income)).toEqual(['0.00', '400.00', '400.00']);
  });

  test('a running period leaves out what was approved later in the previous one', async () => {
    const fleet = await createFleetWithLastWeek();

    const insights = await fetchInsights(fleet, `firstWeekStart=${CURRENT_WEEK}&lastWeekStart=${CURRENT_WEEK}`);

    expect(insights.previousIncome).toBe('400.00');
  });

  test('a previous period that starts before the first load is not compared', async () => {
    const insights = await fetchInsights(await createFleetWithLastWeek());

    expect(insights.previousIncome).toBeNull();
  });
});

describe('the loads behind a figure', () => {
  test.each([
    ['a driver', (fleet) => `driverId=${fleet.colleague.user.id}`, ['BL-3']],
    ['a truck', (fleet) => `truckId=${fleet.truck.id}`, ['BL-3', 'BL-2', 'BL-1']],
    ['a company', (fleet) => `companyId=${fleet.company.id}`, ['BL-2', 'BL-1']],
    ['a route', (fleet) => `terminalId=${fleet.terminal.id}&stationId=${fleet.station.id}`, ['BL-2', 'BL-1']],
    ['a missing price', () => 'hasCustomerPrice=false', ['BL-3']],
  ])('can be filtered by %s', async (_title, buildConditions, expectedBolNumbers) => {
    const fleet = await createFleetWithIncome();

    const loads = await fetchIncomeLoads(fleet, buildConditions(fleet));

    expect(loads.map((load) => load.bolNumber)).toEqual(expectedBolNumbers);
  });

  test('have the totals of that figure', async () => {
    const { broker, company } = await createFleetWithIncome();

    const totals = await broker.fetchBody('GET', `/insights/totals?${THREE_WEEKS}&companyId=${company.id}`);

    expect(totals).toMatchObject({ loadCount: 2, income: '800.00', margin: '300.00' });
  });

  test('export with a blank billed amount where there was no price', async () => {
    const { broker } = await createFleetWithIncome();

    const rows = await fetchCsvRows(broker, `/insights/loads/export?${THREE_WEEKS}`);

    expect(rows).toMatchObject([
      { 'BOL number': 'BL-3', Driver: 'Ali Hassan', Billed: '', Income: '300.00' },
      { 'BOL number': 'BL-2', Driver: 'Marc Tremblay', Billed: '400.00', Income: '400.00' },
      { 'BOL number': 'BL-1', 'Pay week': '2026-12-21' },
    ]);
  });
});

test('the CSV export has the figures of each section', async () => {
  const fleet = await createFleetWithIncome();
  await addExpense(fleet, { truckId: fleet.truck.id });

  const rows = await fetchCsvRows(fleet.broker, `/insights/export?${THREE_WEEKS}`);

  expect(rows.map((row) => [row.Section, row.Name, row.Income, row.Margin, row.Expenses])).toEqual([
    ['Total', '', '1100.00', '300.00', '100.00'],
    ['Pay week', '2026-12-21', '400.00', '150.00', ''],
    ['Pay week', '2026-12-28', '0.00', '', ''],
    ['Pay week', '2027-01-04', '700.00', '150.00', ''],
    ['Driver', 'Marc Tremblay', '800.00', '300.00', ''],
    ['Driver', 'Ali Hassan', '300.00', '', ''],
    ['Truck', '214', '1100.00', '300.00', '100.00'],
    ['Company', 'Lakeshore Fuels', '800.00', '300.00', ''],
    ['Company', "'=Northline", '300.00', '', ''],
    ['Route', 'Oakville to Dixie & Derry, Mississauga', '800.00', '300.00', ''],
    ['Route', 'Oakville to Mapleview, Mississauga', '300.00', '', ''],
    ['Expense category', 'Fuel', '', '', '100.00'],
  ]);
});
