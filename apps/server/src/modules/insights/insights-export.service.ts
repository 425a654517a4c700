import { findStandardCategory } from '@fuel-fleet/domain/expenses';
import {
  BREAKDOWNS,
  type Breakdown,
  type IncomeFilter,
  type IncomeGroup,
  type IncomeLoad,
  type Insights,
  type Period,
} from '@fuel-fleet/domain/insights';
import type { Language } from '@fuel-fleet/domain/language';
import type { PageCursor } from '@fuel-fleet/domain/paging';
import { getWeekEnd } from '@fuel-fleet/domain/pay-weeks';
import { parseRouteKey } from '@fuel-fleet/domain/rates';
import { createCsvStream, type CsvColumn } from '../../csv/write-csv.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import type { Download } from '../../http/send-download.ts';
import { COMMON_MESSAGES } from '../../i18n/common.messages.ts';
import { INSIGHT_MESSAGES } from './insights.messages.ts';
import { fetchRecordNames } from './insights.repository.ts';
import { getInsights, listIncomeLoads } from './insights.service.ts';

const EXPORT_PAGE_SIZE = 2000;

type SummaryRow = Partial<IncomeGroup> & { section: string; name?: string };

function formatExportName(language: Language, title: string, period: Period): string {
  return INSIGHT_MESSAGES[language].formatExportName(title, period.firstWeekStart, getWeekEnd(period.lastWeekStart));
}

function listSummaryColumns(language: Language): CsvColumn<SummaryRow>[] {
  const messages = INSIGHT_MESSAGES[language];
  return [
    { header: messages.section, getValue: (row) => row.section },
    { header: messages.name, getValue: (row) => row.name },
    { header: messages.loads, getValue: (row) => row.loadCount },
    { header: messages.litres, getValue: (row) => row.litres },
    { header: messages.income, getValue: (row) => row.income },
    { header: messages.driverPay, getValue: (row) => row.driverPay },
    { header: messages.margin, getValue: (row) => row.margin },
    { header: messages.expenses, getValue: (row) => row.expenseTotal },
    { header: messages.unpricedLoads, getValue: (row) => row.unpricedLoadCount },
  ];
}

function getGroupName(language: Language, names: Map<string, string>, breakdown: Breakdown, key: string): string {
  if (breakdown === 'routes') {
    const { terminalId, stationId } = parseRouteKey(key);
    return COMMON_MESSAGES[language].formatRouteName(names.get(terminalId) ?? '', names.get(stationId) ?? '');
  }
  return breakdown === 'weeks' ? key : (names.get(key) ?? '');
}

function getCategoryName(language: Language, category: string): string {
  const standardCategory = findStandardCategory(category);
  return standardCategory === undefined ? category : INSIGHT_MESSAGES[language].categories[standardCategory];
}

function listSummaryRows(language: Language, insights: Insights, names: Map<string, string>): SummaryRow[] {
  const messages = INSIGHT_MESSAGES[language];
  const groupRows = BREAKDOWNS.flatMap((breakdown) =>
    insights[breakdown].map((group) => ({
      ...group,
      section: messages.breakdowns[breakdown],
      name: getGroupName(language, names, breakdown, group.key),
    })),
  );
  const expenseRows = insights.expenseCategories.map(({ category, amount }) => ({
    section: messages.expenseCategory,
    name: getCategoryName(language, category),
    expenseTotal: amount,
  }));
  const totalRow = { ...insights.totals, section: messages.total, expenseTotal: insights.expenseTotal };
  return [totalRow, ...groupRows, ...expenseRows];
}

export async function exportInsights(
  dependencies: Dependencies,
  caller: Caller,
  period: Period,
  language: Language,
): Promise<Download> {
  const messages = INSIGHT_MESSAGES[language];
  const insights = await getInsights(dependencies, caller, period);
  const names = await dependencies.database.runTenantQuery(caller.orgId, fetchRecordNames);
  const content = createCsvStream(listSummaryColumns(language), [listSummaryRows(language, insights, names)]);
  return { name: formatExportName(language, messages.insights, period), extension: 'csv', content };
}

function listLoadColumns(language: Language, names: Map<string, string>): CsvColumn<IncomeLoad>[] {
  const messages = INSIGHT_MESSAGES[language];
  return [
    { header: messages.date, getValue: (load) => load.localDate },
    { header: messages.breakdowns.weeks, getValue: (load) => load.payWeekStart },
    { header: messages.bolNumber, getValue: (load) => load.bolNumber },
    { header: messages.breakdowns.drivers, getValue: (load) => names.get(load.driverId) },
    { header: messages.breakdowns.trucks, getValue: (load) => names.get(load.truckId) },
    { header: messages.terminal, getValue: (load) => names.get(load.terminalId) },
    { header: messages.station, getValue: (load) => names.get(load.stationId) },
    { header: messages.litres, getValue: (load) => load.litres },
    { header: messages.billedAmount, getValue: (load) => load.billedAmount },
    { header: messages.driverPay, getValue: (load) => load.payAmount },
    { header: messages.income, getValue: (load) => load.billedAmount ?? load.payAmount },
  ];
}

async function* generateLoadPages(
  dependencies: Dependencies,
  caller: Caller,
  filter: IncomeFilter,
): AsyncGenerator<IncomeLoad[]> {
  let cursor: PageCursor | undefined;
  do {
    const page = await listIncomeLoads(dependencies, caller, { ...filter, cursor, limit: EXPORT_PAGE_SIZE });
    yield page.items;
    const lastLoad = page.nextCursor === null ? undefined : page.items.at(-1);
    cursor = lastLoad && [lastLoad.loadedAt, lastLoad.id];
  } while (cursor !== undefined);
}

export async function exportIncomeLoads(
  dependencies: Dependencies,
  caller: Caller,
  filter: IncomeFilter,
  language: Language,
): Promise<Download> {
  const messages = INSIGHT_MESSAGES[language];
  const names = await dependencies.database.runTenantQuery(caller.orgId, fetchRecordNames);
  const content = createCsvStream(listLoadColumns(language, names), generateLoadPages(dependencies, caller, filter));
  return { name: formatExportName(language, messages.loads, filter), extension: 'csv', content };
}
