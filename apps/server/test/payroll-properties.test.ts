import { addDays } from '@fuel-fleet/domain/calendar';
import { sumMoney } from '@fuel-fleet/domain/money';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { inviteMember, setRate } from '../../../test/support/test-fleet.ts';
import { approveLoadOn, buildAdjustment, createRatedFleet, submitLoadOn } from '../../../test/support/test-payroll.ts';
import { fetchCsvRows } from './support/csv-rows.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

const WEEK_STARTS = ['2026-12-07', '2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04'];

/** The rules refuse many random commands, such as a change to a closed week. */
async function sendCommand({ broker }, method, path, body) {
  const { statusCode } = await broker.sendRequest(method, path, body);
  expect([200, 409]).toContain(statusCode);
}

async function decideLoad(fleet, index, status, action) {
  const loads = (await fleet.broker.pullRecords('load')).filter((load) => load.status === status);
  const load = loads[index % loads.length];
  if (load !== undefined) {
    await sendCommand(fleet, 'POST', `/loads/${load.id}/${action}`, { version: load.version, reason: 'Check again' });
  }
}

const OPERATIONS = {
  submitLoad: (fleet, { localDate, litres }) => submitLoadOn(fleet, localDate, { litres }),
  addApprovedLoad: (fleet, { localDate, litres }) => approveLoadOn(fleet, localDate, { litres }),
  approveLoad: (fleet, { index }) => decideLoad(fleet, index, 'submitted', 'approve'),
  reopenLoad: (fleet, { index }) => decideLoad(fleet, index, 'approved', 'reopen'),
  changeRate: (fleet, { localDate, index }) =>
    setRate(fleet, { basis: 'per_litre', amount: `0.01${index}`, effectiveFrom: localDate }),
  changeTaxRate: (fleet, { weekStart, index }) =>
    sendCommand(fleet, 'PUT', '/organisation/tax-rate', { hstRate: `0.1${index}`, effectiveFrom: weekStart }),
  changeRegistration: (fleet, { weekStart, index }) =>
    sendCommand(fleet, 'PUT', `/users/${fleet.driver.user.id}/tax-settings`, {
      hstRegistered: index % 3 > 0,
      effectiveFrom: weekStart,
    }),
  addDeduction: (fleet, { weekStart }) =>
    sendCommand(
      fleet,
      'POST',
      '/pay-adjustments',
      buildAdjustment(fleet, { kind: 'deduction', weekStart, repeatUntil: '2027-01-10' }),
    ),
  closeWeek: (fleet, { weekStart }) => sendCommand(fleet, 'POST', `/payroll/weeks/${weekStart}/close`),
  markWeekPaid: (fleet, { weekStart }) =>
    sendCommand(fleet, 'POST', `/payroll/weeks/${weekStart}/mark-paid`, { paidOn: '2027-01-08' }),
  async reopenLastClosedWeek(fleet) {
    const [{ firstOpenWeekStart }] = await fleet.broker.pullRecords('organisation');
    const weekStart = addDays(firstOpenWeekStart ?? WEEK_STARTS[0], -7);
    await sendCommand(fleet, 'POST', `/payroll/weeks/${weekStart}/reopen`, { reason: 'Correction' });
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS), 'addApprovedLoad', 'addApprovedLoad'),
  driverIndex: fc.nat(1),
  index: fc.nat(999),
  litres: fc.integer({ min: 1, max: 58_000 }),
  weekStart: fc.constantFrom(...WEEK_STARTS),
  localDate: fc.nat(32).map((dayCount) => addDays(WEEK_STARTS[0], dayCount)),
});

async function fetchState({ broker }) {
  const { records } = await broker.pullChanges();
  const rows = await fetchCsvRows(broker, '/payroll/export/range?from=2026-01-01&to=2027-12-31');
  return {
    firstOpenWeekStart: records.find((record) => record.type === 'organisation').firstOpenWeekStart ?? '',
    approvedLoads: records.filter((record) => record.type === 'load' && record.status === 'approved'),
    rows: rows.map(({ 'Paid on': paidOn, ...row }) => row),
  };
}

function assertEachLoadIsInOneWeek({ approvedLoads, rows }) {
  const loadLines = rows
    .filter((row) => row['BOL number'])
    .map((row) => [row['BOL number'], row['Pay week'], row.Amount]);
  expect(loadLines.sort()).toEqual(
    approvedLoads.map((load) => [load.bolNumber, load.payWeekStart, load.payAmount]).sort(),
  );
}

function assertLinesAddUp({ rows }) {
  for (const driverRows of Map.groupBy(rows, (row) => row['Pay week'] + row.Driver).values()) {
    expect(sumMoney(driverRows.slice(0, -1).map((row) => row.Amount))).toBe(driverRows.at(-1).Subtotal);
  }
}

function assertClosedWeeksAreUnchanged(previous, current) {
  const remainsClosed = (row) =>
    row['Pay week'] < previous.firstOpenWeekStart && row['Pay week'] < current.firstOpenWeekStart;
  expect(current.rows.filter(remainsClosed)).toEqual(previous.rows.filter(remainsClosed));
}

function assertOnlyClosedWeeksHaveStatements({ rows, firstOpenWeekStart }) {
  expect(rows.filter((row) => row.Statement !== '')).toEqual(
    rows.filter((row) => row['Pay week'] < firstOpenWeekStart),
  );
}

test(
  'after any operations, each approved load is in exactly one pay week and no closed statement changes',
  { timeout: 240_000 },
  async () => {
    const issuedLineTypes = new Set();
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }), async (steps) => {
      const fleet = await createRatedFleet(server);
      const drivers = [fleet.driver, await inviteMember(fleet.broker, 'driver')];
      let previous = await fetchState(fleet);

      for (const step of steps) {
        await OPERATIONS[step.operation]({ ...fleet, driver: drivers[step.driverIndex] }, step);

        const current = await fetchState(fleet);
        assertEachLoadIsInOneWeek(current);
        assertLinesAddUp(current);
        assertOnlyClosedWeeksHaveStatements(current);
        assertClosedWeeksAreUnchanged(previous, current);
        previous = current;
      }
      previous.rows.filter((row) => row.Statement !== '').forEach((row) => issuedLineTypes.add(row.Type));
    });

    await fc.assert(property, { seed: 20_270_108, numRuns: 8, endOnFailure: true });

    // Guards against a seed whose runs never reach the cases that matter.
    expect(issuedLineTypes).toEqual(new Set(['Load', 'Late load', 'Deduction', 'Week total']));
  },
);
