import { groupItems } from '@fuel-fleet/domain/collections';
import { ZERO_MONEY } from '@fuel-fleet/domain/money';
import { hasPayLines, type PayStatementRecord } from '@fuel-fleet/domain/pay-statements';
import {
  calculateDriverWeek,
  type DriverPayroll,
  type ItemizedDriverPayroll,
  type PayrollQuery,
} from '@fuel-fleet/domain/payroll';
import { getWeeklyTax } from '@fuel-fleet/domain/tax';
import type { TenantScope } from '../../database/database.ts';
import { listDriverTaxSettings, listTaxRates } from '../tax/tax.repository.ts';
import { listUsers } from '../users/users.repository.ts';
import { listWeekAdjustments } from './adjustments.repository.ts';
import { listDriverLoadTotals, listLoadPayLines } from './payroll.repository.ts';
import { listStatementLines, listWeekStatements } from './statements.repository.ts';

// Payroll, closing and every export read a week through this file, which is why they agree to the cent.

export function compareFullNames(first: { fullName: string }, second: { fullName: string }): number {
  return first.fullName.localeCompare(second.fullName, 'en-CA');
}

function indexByDriverId<Item extends { driverId: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.driverId, item]));
}

function toDriverPayroll(record: PayStatementRecord): DriverPayroll {
  const { type, orgId, weekStart, id, number, organisationName, issuedOn, paidOn, ...pay } = record;
  return { ...pay, statement: { id, number, organisationName, issuedOn, paidOn } };
}

/**
 * Lists, by name, the requested driver, or else every driver who is active or has lines. The figures come from the
 * driver's statement where there is one.
 */
export async function listDriverPayrolls(scope: TenantScope, query: PayrollQuery): Promise<DriverPayroll[]> {
  const users = await listUsers(scope, query.driverId === undefined ? undefined : [query.driverId]);
  const statements = indexByDriverId(await listWeekStatements(scope, query));
  const loadTotals = indexByDriverId(await listDriverLoadTotals(scope, query));
  const adjustments = groupItems(await listWeekAdjustments(scope, query), (adjustment) => adjustment.driverId);
  const taxHistory = { taxRates: await listTaxRates(scope), driverTaxSettings: await listDriverTaxSettings(scope) };

  function calculateDriverPayroll(driverId: string, fullName: string): DriverPayroll {
    const { loadCount = 0, loadTotal = ZERO_MONEY } = loadTotals.get(driverId) ?? {};
    const tax = getWeeklyTax(taxHistory, driverId, query.weekStart);
    const pay = calculateDriverWeek([loadTotal], adjustments.get(driverId) ?? [], tax);
    return { driverId, fullName, loadCount, ...tax, ...pay, statement: null };
  }

  return users
    .filter((user) => user.role === 'driver')
    .flatMap(({ id, fullName, active }) => {
      const statement = statements.get(id);
      const payroll = statement ? toDriverPayroll(statement) : calculateDriverPayroll(id, fullName);
      return active || hasPayLines(payroll) || id === query.driverId ? payroll : [];
    })
    .sort(compareFullNames);
}

/** Adds the lines to `listDriverPayrolls`: frozen ones in a closed week, and current ones otherwise. */
export async function listItemizedPayrolls(scope: TenantScope, query: PayrollQuery): Promise<ItemizedDriverPayroll[]> {
  const payrolls = await listDriverPayrolls(scope, query);
  if (payrolls.some((payroll) => payroll.statement !== null)) {
    const statements = indexByDriverId(await listStatementLines(scope, query));
    return payrolls.map((payroll) => ({
      ...payroll,
      loads: [],
      adjustments: [],
      ...statements.get(payroll.driverId)?.lines,
    }));
  }
  const loads = groupItems(await listLoadPayLines(scope, query), (load) => load.driverId);
  const adjustments = groupItems(await listWeekAdjustments(scope, query), (adjustment) => adjustment.driverId);
  return payrolls.map((payroll) => ({
    ...payroll,
    loads: loads.get(payroll.driverId) ?? [],
    adjustments: adjustments.get(payroll.driverId) ?? [],
  }));
}
