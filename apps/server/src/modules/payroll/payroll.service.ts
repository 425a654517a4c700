import { calculateWeeklyPay, sumWeeklyPay } from '@fuel-fleet/domain/pay';
import type { DriverPayroll, Payroll, PayrollQuery } from '@fuel-fleet/domain/payroll';
import { getTaxRate, getWeeklyTax } from '@fuel-fleet/domain/tax';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { listDriverTaxSettings, listTaxRates } from '../tax/tax.repository.ts';
import { listUsers } from '../users/users.repository.ts';
import { listDriverLoadTotals } from './payroll.repository.ts';

/** A driver reads only their own pay. */
function restrictQuery(query: PayrollQuery, caller: Caller): PayrollQuery {
  if (caller.role === 'broker') {
    return query;
  }
  if (query.driverId !== undefined && query.driverId !== caller.userId) {
    throw new ForbiddenError(`userId=${caller.userId} may not read the pay of driverId=${query.driverId}`);
  }
  return { ...query, driverId: caller.userId };
}

export function getPayroll({ database }: Dependencies, caller: Caller, requestedQuery: PayrollQuery): Promise<Payroll> {
  const query = restrictQuery(requestedQuery, caller);
  const { weekStart, driverId } = query;
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const users = await listUsers(scope, driverId === undefined ? undefined : [driverId]);
    const loadTotals = new Map((await listDriverLoadTotals(scope, query)).map((total) => [total.driverId, total]));
    const taxHistory = { taxRates: await listTaxRates(scope), driverTaxSettings: await listDriverTaxSettings(scope) };

    const drivers = users
      .filter((user) => user.role === 'driver' && (user.active || loadTotals.has(user.id)))
      .sort((first, second) => first.fullName.localeCompare(second.fullName))
      .map(({ id, fullName }): DriverPayroll => {
        const { loadCount = 0, loadTotal = '0' } = loadTotals.get(id) ?? {};
        const tax = getWeeklyTax(taxHistory, id, weekStart);
        const pay = calculateWeeklyPay({ approvedAmounts: [loadTotal], bonuses: [], deductions: [], ...tax });
        return { driverId: id, fullName, loadCount, ...tax, ...pay };
      });
    const { taxKind } = getTaxRate(taxHistory.taxRates, weekStart);
    return { weekStart, taxKind, drivers, totals: sumWeeklyPay(drivers) };
  });
}
