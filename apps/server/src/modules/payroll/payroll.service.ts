import { addWeeks, getWeekStart, type LocalDate } from '@fuel-fleet/domain/calendar';
import { getPayWeekStart, sumWeeklyPay } from '@fuel-fleet/domain/pay';
import { getPayWeekStatus } from '@fuel-fleet/domain/pay-weeks';
import type { DriverPayrollReport, Payroll, PayrollQuery, YearlyTotals } from '@fuel-fleet/domain/payroll';
import { getTaxRate } from '@fuel-fleet/domain/tax';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { listTaxRates } from '../tax/tax.repository.ts';
import { compareFullNames, listDriverPayrolls, listItemizedPayrolls } from './driver-payrolls.ts';
import { findFirstWeekWithLines, listPendingLoadCounts, type WeeklyLoadCount } from './payroll.repository.ts';
import { findFirstUnpaidWeek, listPaidTotals, listUnpaidWeekStarts } from './statements.repository.ts';

type EarlierWeeks = Pick<Payroll, 'earlierOpenWeekStart' | 'earlierUnpaidWeekStart'>;

const NO_EARLIER_WEEKS: EarlierWeeks = { earlierOpenWeekStart: null, earlierUnpaidWeekStart: null };

/** A driver reads only their own pay. */
export function restrictQuery<Query extends { driverId?: string }>(query: Query, caller: Caller): Query {
  if (caller.role === 'broker') {
    return query;
  }
  if (query.driverId !== undefined && query.driverId !== caller.userId) {
    throw new ForbiddenError(`userId=${caller.userId} may not read the pay of driverId=${query.driverId}`);
  }
  return { ...query, driverId: caller.userId };
}

function sumLoadCounts(weeks: WeeklyLoadCount[]): number {
  return weeks.reduce((sum, week) => sum + week.loadCount, 0);
}

async function countPendingLoads(
  scope: TenantScope,
  query: PayrollQuery,
  firstOpenWeekStart: LocalDate | null,
): Promise<Pick<Payroll, 'pendingLoadCount' | 'cumulativePendingLoadCount'>> {
  const weeks = await listPendingLoadCounts(scope, query);
  const payableWeeks = weeks.filter((week) => getPayWeekStart(week.weekStart, firstOpenWeekStart) === query.weekStart);
  return { pendingLoadCount: sumLoadCounts(payableWeeks), cumulativePendingLoadCount: sumLoadCounts(weeks) };
}

async function findEarlierWeeks(
  scope: TenantScope,
  weekStart: LocalDate,
  firstOpenWeekStart: LocalDate | null,
): Promise<EarlierWeeks> {
  const previousWeekStart = addWeeks(weekStart, -1);
  return {
    earlierOpenWeekStart: (await findFirstWeekWithLines(scope, firstOpenWeekStart, previousWeekStart)) ?? null,
    earlierUnpaidWeekStart: (await findFirstUnpaidWeek(scope, previousWeekStart)) ?? null,
  };
}

export function getPayroll({ database }: Dependencies, caller: Caller, requestedQuery: PayrollQuery): Promise<Payroll> {
  const query = restrictQuery(requestedQuery, caller);
  const { weekStart } = query;
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const { firstOpenWeekStart } = await getOrganisation(scope);
    const drivers = await listDriverPayrolls(scope, query);
    const paidOn = drivers.find((driver) => driver.statement !== null)?.statement?.paidOn ?? null;
    return {
      weekStart,
      status: getPayWeekStatus(weekStart, firstOpenWeekStart, paidOn),
      paidOn,
      taxKind: getTaxRate(await listTaxRates(scope), weekStart).taxKind,
      drivers,
      totals: sumWeeklyPay(drivers),
      ...(await countPendingLoads(scope, query, firstOpenWeekStart)),
      ...(caller.role === 'broker' ? await findEarlierWeeks(scope, weekStart, firstOpenWeekStart) : NO_EARLIER_WEEKS),
    };
  });
}

export function getDriverPayroll(
  { database }: Dependencies,
  caller: Caller,
  requestedQuery: Required<PayrollQuery>,
): Promise<DriverPayrollReport> {
  const query = restrictQuery(requestedQuery, caller);
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const [payroll] = await listItemizedPayrolls(scope, query);
    if (payroll === undefined) {
      throw new NotFoundError(`No driver with id=${query.driverId}`);
    }
    const { firstOpenWeekStart } = await getOrganisation(scope);
    const { pendingLoadCount } = await countPendingLoads(scope, query, firstOpenWeekStart);
    const status = getPayWeekStatus(query.weekStart, firstOpenWeekStart, payroll.statement?.paidOn ?? null);
    return { ...payroll, status, pendingLoadCount };
  });
}

export function getYearlyTotals({ database }: Dependencies, caller: Caller, year: number): Promise<YearlyTotals> {
  const firstDate = `${year}-01-01`;
  const lastDate = `${year}-12-31`;
  return database.runTenantQuery(caller.orgId, async (scope) => ({
    drivers: (await listPaidTotals(scope, firstDate, lastDate)).sort(compareFullNames),
    unpaidWeekStarts: await listUnpaidWeekStarts(scope, getWeekStart(firstDate), lastDate),
  }));
}
