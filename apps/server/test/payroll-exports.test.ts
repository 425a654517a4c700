import { describe, expect, test } from 'vitest';
import { inviteMember } from '../../../test/support/test-fleet.ts';
import {
  addAdjustment,
  approveLoadOn,
  closeWeek,
  createRatedFleet,
  CURRENT_WEEK,
  EARLIER_WEEK,
  fetchPayroll,
  markWeekPaid,
  PREVIOUS_WEEK,
  registerForHst,
} from '../../../test/support/test-payroll.ts';
import { fetchCsvRows } from './support/csv-rows.ts';
import { extractPdfPages } from './support/pdf-text.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

/** In the previous week, Marc has a load, a bonus, a deduction and HST; Amélie has one load. */
async function createFleetWithPay() {
  const adjustments = [{ kind: 'addon', label: 'Toll', amount: '25.00' }];
  const fleet = await createRatedFleet(server, { basis: 'per_litre', amount: '0.0115', adjustments });
  const colleague = await inviteMember(fleet.broker, 'driver', { fullName: 'Amélie Côté' });
  await registerForHst(fleet);
  await approveLoadOn(fleet, '2026-12-30', { bolNumber: 'BL-100', litres: 44_570 });
  await approveLoadOn(fleet, '2027-01-02', { bolNumber: 'BL-200' }, colleague);
  await addAdjustment(fleet, { label: '=1+1' });
  await addAdjustment(fleet, { kind: 'deduction', label: 'Fuel card', amount: '75.00' });
  return fleet;
}

async function fetchPdfPages(client, weekStart = PREVIOUS_WEEK) {
  return extractPdfPages(await client.fetchBody('GET', `/payroll/export?weekStart=${weekStart}&format=pdf`));
}

function fetchWeekRows(client, format = 'csv') {
  return fetchCsvRows(client, `/payroll/export?weekStart=${PREVIOUS_WEEK}&format=${format}`);
}

test('the estimate, the statement, the PDF and the CSV agree to the cent', async () => {
  const fleet = await createFleetWithPay();
  const expected = { subtotal: '562.56', hst: '73.13', total: '635.69' };
  const estimate = await fetchPayroll(fleet.broker);

  await closeWeek(fleet);

  expect(estimate.drivers[1]).toMatchObject(expected);
  expect(await fleet.driver.pullRecords('pay_statement')).toMatchObject([expected]);
  expect((await fetchPdfPages(fleet.driver))[0]).toContain(
    '1 load $537.56 Bonuses $100.00 Deductions −$75.00 Subtotal $562.56 HST 13% on $562.56 $73.13 Total $635.69',
  );
  expect(await fetchWeekRows(fleet.driver)).toMatchObject([
    { Type: 'Load', Amount: '537.56' },
    { Type: 'Bonus', Amount: '100.00' },
    { Type: 'Deduction', Amount: '-75.00' },
    { Type: 'Week total', Amount: '', Subtotal: '562.56', Tax: '73.13', Total: '635.69' },
  ]);
});

describe('a PDF', () => {
  test('statement has both names, its number, the HST number, the period and the arithmetic', async () => {
    const fleet = await createFleetWithPay();
    await closeWeek(fleet);

    const [page] = await fetchPdfPages(fleet.driver);

    expect(page).toContain('Marc Tremblay Sandhu Petroleum Dec 28, 2026 – Jan 3, 2027');
    expect(page).toContain('PS-00002 · Issued Jan 8, 2027 Estimate');
    expect(page).toContain('123456782RT0001');
    expect(page).toContain('44,570 L × $0.0115 + $25.00 Toll');
  });

  test('of a driver contains nobody else', async () => {
    const fleet = await createFleetWithPay();

    expect(await fetchPdfPages(fleet.driver)).toEqual([expect.not.stringMatching(/Côté|BL-200|370\.00/)]);
  });

  test('of the fleet has a summary page, then a page for each driver', async () => {
    const fleet = await createFleetWithPay();

    expect(await fetchPdfPages(fleet.broker)).toEqual([
      expect.stringMatching(
        /^Payroll summary.*Draft.*Total \$907\.56 \$25\.00 \$932\.56 \$73\.13 \$1,005\.69.*Page 1 of 3$/,
      ),
      expect.stringMatching(/^Amélie Côté.*Page 2 of 3$/),
      expect.stringMatching(/^Marc Tremblay.*Page 3 of 3$/),
    ]);
  });

  test('prints a Chinese name in the page header and under its label', async () => {
    const fleet = await createRatedFleet(server);
    const driver = await inviteMember(fleet.broker, 'driver', { fullName: '陳大文' });

    expect((await fetchPdfPages(driver))[0]).toMatch(/^陳大文 · .*Driver.*陳大文/);
  });

  test('labels a late load with its own date', async () => {
    const fleet = await createRatedFleet(server);
    await closeWeek(fleet);
    await approveLoadOn(fleet, '2026-12-22');

    expect((await fetchPdfPages(fleet.driver, CURRENT_WEEK))[0]).toMatch(/Dec 22, 2026.*Late load/);
  });

  test('prints HST at 0% for a zero-rated driver', async () => {
    const fleet = await createFleetWithPay();
    await registerForHst(fleet, { isZeroRated: true });

    expect((await fetchPdfPages(fleet.driver))[0]).toContain('HST 0% on $562.56 (zero-rated) $0.00 Total $562.56');
  });

  test.each(['broker', 'driver'])('of an empty week has one page for a %s', async (role) => {
    const fleet = await createRatedFleet(server);

    expect(await fetchPdfPages(fleet[role])).toEqual([expect.stringContaining('Total $0.00')]);
  });
});

describe('a range CSV', () => {
  test('has a late load in the range of the week that pays it, and not in that of its own date', async () => {
    const fleet = await createRatedFleet(server);
    await approveLoadOn(fleet, '2026-03-10', { bolNumber: 'MARCH' });
    await approveLoadOn(fleet, '2026-12-31', { bolNumber: 'DECEMBER' });
    await approveLoadOn(fleet, '2027-01-01', { bolNumber: 'JANUARY' });
    await closeWeek(fleet);
    await approveLoadOn(fleet, '2026-12-22', { bolNumber: 'LATE' });
    async function fetchBolNumbers(year) {
      const rows = await fetchCsvRows(fleet.broker, `/payroll/export/range?from=${year}-01-01&to=${year}-12-31`);
      return rows.map((row) => row['BOL number']).filter(Boolean);
    }

    expect(await fetchBolNumbers(2026)).toEqual(['MARCH', 'DECEMBER']);
    expect(await fetchBolNumbers(2027)).toEqual(['JANUARY', 'LATE']);
  });

  test('from Monday to Sunday equals the CSV of that week', async () => {
    const fleet = await createFleetWithPay();

    const rows = await fetchCsvRows(fleet.broker, '/payroll/export/range?from=2026-12-28&to=2027-01-03');

    expect(rows).toHaveLength(6);
    expect(rows).toEqual(await fetchWeekRows(fleet.broker));
  });
});

test('the QuickBooks CSV has one bill for each statement', async () => {
  const fleet = await createFleetWithPay();
  await closeWeek(fleet);

  expect(await fetchWeekRows(fleet.broker, 'quickbooks')).toMatchObject([
    { 'Bill no.': 'PS-00001', Supplier: 'Amélie Côté', 'Line Amount': '370.00', 'Line Tax Code': 'Out of Scope' },
    {
      'Bill Date': '03/01/2027',
      'Due Date': '08/01/2027',
      'Line Amount': '562.56',
      'Line Tax Code': 'HST',
      'Line Tax Amount': '73.13',
    },
  ]);
});

test('the QuickBooks CSV has a negative statement as a bill of zero that names the credit to enter', async () => {
  const fleet = await createRatedFleet(server);
  await registerForHst(fleet);
  await addAdjustment(fleet, { kind: 'deduction', amount: '100.00' });
  await closeWeek(fleet);

  expect(await fetchWeekRows(fleet.broker, 'quickbooks')).toMatchObject([
    {
      Supplier: 'Marc Tremblay',
      'Line Description': expect.stringContaining(
        'Enter a supplier credit of $113.00 by hand ($100.00 plus $13.00 tax).',
      ),
      'Line Amount': '0.00',
      'Line Tax Amount': '0.00',
    },
  ]);
});

test('yearly totals count a statement in the year of its payment, and list the unpaid weeks', async () => {
  const fleet = await createRatedFleet(server);
  await registerForHst(fleet);
  for (const localDate of ['2026-12-15', '2026-12-22', '2026-12-23', '2026-12-29']) {
    await approveLoadOn(fleet, localDate);
  }
  await closeWeek(fleet);
  await markWeekPaid(fleet, '2026-12-14', '2026-12-31');
  await markWeekPaid(fleet, EARLIER_WEEK, '2027-01-01');

  expect(await fleet.broker.fetchBody('GET', '/payroll/yearly-totals?year=2027')).toMatchObject({
    drivers: [{ fullName: 'Marc Tremblay', statementCount: 1, subtotal: '500.00', hst: '65.00', total: '565.00' }],
    unpaidWeekStarts: ['2026-12-28'],
  });
});

test.each([
  ['/payroll/export?weekStart=2026-12-28&format=csv', 'Driver'],
  ['/payroll/export?weekStart=2026-12-28&format=quickbooks', 'Supplier'],
  ['/payroll/export/range?from=2027-01-01&to=2027-01-31', 'Driver'],
  ['/payroll/export/yearly-totals?year=2027', 'Driver'],
])('%s keeps a name that looks like a formula as text', async (path, header) => {
  const fleet = await createRatedFleet(server);
  const driver = await inviteMember(fleet.broker, 'driver', { fullName: '=1+1' });
  await addAdjustment(fleet, { driverId: driver.user.id });
  await closeWeek(fleet);
  await markWeekPaid(fleet);

  const [row] = await fetchCsvRows(fleet.broker, path);

  expect(row[header]).toBe("'=1+1");
});

test.each([
  ['/payroll?weekStart=2027-01-05', 422],
  ['/payroll/export?weekStart=2026-12-28&format=xls', 422],
  ['/payroll/export?weekStart=2026-12-28&format=quickbooks', 409],
  ['/payroll/export/range?from=2027-01-02&to=2027-01-01', 422],
  ['/payroll/export/range?from=2000-01-01&to=2199-12-31', 200],
  ['/payroll/yearly-totals?year=99999', 422],
])('GET %s answers %i', async (path, expectedStatusCode) => {
  const fleet = await createRatedFleet(server);

  expect((await fleet.broker.sendRequest('GET', path)).statusCode).toBe(expectedStatusCode);
});
