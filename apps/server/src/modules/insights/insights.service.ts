import {
  addMilliseconds,
  addWeeks,
  DAY_MS,
  getLocalDate,
  getWeekStart,
  type Instant,
  type LocalDate,
} from '@fuel-fleet/domain/calendar';
import { indexById, listUniqueValues } from '@fuel-fleet/domain/collections';
import { buildCategoryKey } from '@fuel-fleet/domain/expenses';
import {
  buildPeriod,
  countPeriodWeeks,
  listPeriodWeeks,
  NO_INCOME,
  type Breakdown,
  type CategoryTotal,
  type DashboardIncome,
  type IncomeFilter,
  type IncomeGroup,
  type IncomeLoad,
  type IncomeLoadQuery,
  type IncomeTotals,
  type Insights,
  type Period,
} from '@fuel-fleet/domain/insights';
import { sumMoney, ZERO_MONEY, type Money } from '@fuel-fleet/domain/money';
import type { Page } from '@fuel-fleet/domain/paging';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { toLoadRecord } from '../loads/load-records.ts';
import { getTimeZone } from '../organisations/organisations.repository.ts';
import { listIncomeGroups, type IncomeGroupRow } from './income-summaries.repository.ts';
import {
  findFirstIncomeWeekStart,
  findIncomeTotals,
  getIncomeLoadPage,
  listIncomeToDate,
  sumIncome,
} from './income.repository.ts';
import { sumExpensesByCategory, sumExpensesByTruck } from './insights.repository.ts';

const TREND_WEEK_COUNT = 8;

function pickGroups(rows: IncomeGroupRow[], selectedBreakdown: Breakdown): IncomeGroup[] {
  return rows.flatMap(({ breakdown, ...group }) => (breakdown === selectedBreakdown ? group : []));
}

function pickTotals(rows: IncomeGroupRow[]): IncomeTotals {
  const row = rows.find(({ breakdown }) => breakdown === 'totals');
  if (row === undefined) {
    return NO_INCOME;
  }
  const { breakdown, key, ...totals } = row;
  return totals;
}

/** Returns a group for each of `keys`, with zeros where `groups` has none. */
function fillGroups(groups: IncomeGroup[], keys: string[]): IncomeGroup[] {
  const groupsByKey = new Map(groups.map((group) => [group.key, group]));
  return keys.map((key) => groupsByKey.get(key) ?? { key, ...NO_INCOME });
}

/** Includes the trucks that have expenses but no loads. */
function addTruckExpenses(trucks: IncomeGroup[], expensesByTruck: Map<string, Money>): IncomeGroup[] {
  const truckIds = listUniqueValues([...trucks.map((truck) => truck.key), ...expensesByTruck.keys()]);
  return fillGroups(trucks, truckIds).map((truck) => ({
    ...truck,
    expenseTotal: expensesByTruck.get(truck.key) ?? ZERO_MONEY,
  }));
}

/** Not done in SQL, where the result of `lower` on accented letters depends on the database's locale. */
function mergeCategorySpellings(totals: CategoryTotal[]): CategoryTotal[] {
  const totalsByKey = new Map<string, CategoryTotal>();
  for (const { category, amount } of totals) {
    const key = buildCategoryKey(category);
    totalsByKey.set(key, { category, amount: sumMoney([amount, totalsByKey.get(key)?.amount ?? ZERO_MONEY]) });
  }
  return [...totalsByKey.values()].sort((first, second) => Number(second.amount) - Number(first.amount));
}

export async function fetchCurrentWeekStart(scope: TenantScope, now: Instant): Promise<LocalDate> {
  const timeZone = await getTimeZone(scope);
  return getWeekStart(getLocalDate(now, timeZone));
}

async function sumPreviousIncome(scope: TenantScope, period: Period, now: Instant): Promise<Money | null> {
  const weekCount = countPeriodWeeks(period);
  const previousPeriod = buildPeriod(addWeeks(period.firstWeekStart, -1), weekCount);
  const firstIncomeWeekStart = await findFirstIncomeWeekStart(scope);
  if (firstIncomeWeekStart === undefined || firstIncomeWeekStart > previousPeriod.firstWeekStart) {
    return null;
  }
  const isRunning = period.lastWeekStart >= (await fetchCurrentWeekStart(scope, now));
  const approvedBy = isRunning ? addMilliseconds(now, -weekCount * 7 * DAY_MS) : undefined;
  return sumIncome(scope, previousPeriod, approvedBy);
}

export function getInsights({ database, clock }: Dependencies, caller: Caller, period: Period): Promise<Insights> {
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const rows = await listIncomeGroups(scope, period);
    const expenseCategories = mergeCategorySpellings(await sumExpensesByCategory(scope, period));
    return {
      ...period,
      totals: pickTotals(rows),
      previousIncome: await sumPreviousIncome(scope, period, clock.getNow()),
      expenseTotal: sumMoney(expenseCategories.map((total) => total.amount)),
      expenseCategories,
      weeks: fillGroups(pickGroups(rows, 'weeks'), listPeriodWeeks(period)),
      drivers: pickGroups(rows, 'drivers'),
      trucks: addTruckExpenses(pickGroups(rows, 'trucks'), await sumExpensesByTruck(scope, period)),
      companies: pickGroups(rows, 'companies'),
      routes: pickGroups(rows, 'routes'),
    };
  });
}

export function getDashboardIncome({ database, clock }: Dependencies, caller: Caller): Promise<DashboardIncome> {
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const now = clock.getNow();
    const currentWeekStart = await fetchCurrentWeekStart(scope, now);
    const trendPeriod = buildPeriod(currentWeekStart, TREND_WEEK_COUNT);
    const weeks = await listIncomeToDate(scope, trendPeriod, now);
    return {
      totals: (await findIncomeTotals(scope, buildPeriod(currentWeekStart, 1))) ?? NO_INCOME,
      trend: listPeriodWeeks(trendPeriod).map(
        (weekStart) => weeks.find((week) => week.weekStart === weekStart) ?? { weekStart, income: ZERO_MONEY },
      ),
    };
  });
}

export async function getIncomeTotals(
  { database }: Dependencies,
  caller: Caller,
  filter: IncomeFilter,
): Promise<IncomeTotals> {
  return (await database.runTenantQuery(caller.orgId, (scope) => findIncomeTotals(scope, filter))) ?? NO_INCOME;
}

export function listIncomeLoads(
  { database }: Dependencies,
  caller: Caller,
  query: IncomeLoadQuery,
): Promise<Page<IncomeLoad>> {
  return database.runTenantQuery(caller.orgId, async (scope) => {
    const { items, nextCursor } = await getIncomeLoadPage(scope, query);
    const storedLoads = indexById(items);
    const incomeLoads = items.map(toLoadRecord).map((record) => ({
      ...record,
      payAmount: record.payAmount ?? ZERO_MONEY,
      billedAmount: storedLoads.get(record.id)?.billedAmount ?? null,
    }));
    return { items: incomeLoads, nextCursor };
  });
}
