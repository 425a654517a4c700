import { addWeeks, getWeekStart, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { insertIncomeSummary, listSummarizedMonths } from './income-summaries.repository.ts';
import { findFirstIncomeWeekStart } from './income.repository.ts';
import { fetchCurrentWeekStart } from './insights.service.ts';
import { getMonthStart, listWholeMonths } from './summary-months.ts';

/** Lists the months without a summary whose pay weeks have all ended, from that of the first approved load. */
async function listUnsummarizedMonths(scope: TenantScope, now: Instant): Promise<LocalDate[]> {
  const firstIncomeWeekStart = await findFirstIncomeWeekStart(scope);
  if (firstIncomeWeekStart === undefined) {
    return [];
  }
  const endedMonths = listWholeMonths({
    firstWeekStart: getWeekStart(getMonthStart(firstIncomeWeekStart)),
    lastWeekStart: addWeeks(await fetchCurrentWeekStart(scope, now), -1),
  });
  const summarizedMonths = await listSummarizedMonths(scope, endedMonths);
  return endedMonths.filter((monthStart) => !summarizedMonths.includes(monthStart));
}

/** Each month has its own transaction, so that the organisation's other writes wait for one month at most. */
export async function summarizeIncome({ database, clock }: Dependencies, orgId: string): Promise<void> {
  const monthStarts = await database.runTenantQuery(orgId, (scope) => listUnsummarizedMonths(scope, clock.getNow()));
  for (const monthStart of monthStarts) {
    await database.runTenantTransaction(orgId, (scope) => insertIncomeSummary(scope, monthStart));
  }
}
