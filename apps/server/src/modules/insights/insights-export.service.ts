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
import type { PageCursor } from '@fuel-fleet/domain/paging';
import { parseRouteKey } from '@fuel-fleet/domain/rates';
import { createCsvStream, type CsvColumn } from '../../csv/write-csv.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import type { Download } from '../../http/send-download.ts';
import { BREAKDOWN_LABELS, CATEGORY_LABELS, formatExportName, formatRouteName, LABELS } from './insights.messages.ts';
import { fetchRecordNames } from './insights.repository.ts';
import { getInsights, listIncomeLoads } from './insights.service.ts';

const EXPORT_PAGE_SIZE = 2000;

type SummaryRow = Partial<IncomeGroup> & { section: string; name?: string };

const SUMMARY_COLUMNS: CsvColumn<SummaryRow>[] = [
  { header: LABELS.section, getValue: (row) => row.section },
  { header: LABELS.name, getValue: (row) => row.name },
  { header: LABELS.loads, getValue: (row) => row.loadCount },
  { header: LABELS.litres, getValue: (row) => row.litres },
  { header: LABELS.income, getValue: (row) => row.income },
  { header: LABELS.driverPay, getValue: (row) => row.driverPay },
  { header: LABELS.margin, getValue: (row) => row.margin },
  { header: LABELS.expenses, getValue: (row) => row.expenseTotal },
  { header: LABELS.unpricedLoads, getValue: (row) => row.unpricedLoadCount },
];

function getGroupName(names: Map<string, string>, breakdown: Breakdown, key: string): string {
  if (breakdown === 'routes') {
    const { terminalId, stationId } = parseRouteKey(key);
    return formatRouteName(names.get(terminalId) ?? '', names.get(stationId) ?? '');
  }
  return breakdown === 'weeks' ? key : (names.get(key) ?? '');
}

function getCategoryName(category: string): string {
  const standardCategory = findStandardCategory(category);
  return standardCategory === undefined ? category : CATEGORY_LABELS[standardCategory];
}

function listSummaryRows(insights: Insights, names: Map<string, string>): SummaryRow[] {
  const groupRows = BREAKDOWNS.flatMap((breakdown) =>
    insights[breakdown].map((group) => ({
      ...group,
      section: BREAKDOWN_LABELS[breakdown],
      name: getGroupName(names, breakdown, group.key),
    })),
  );
  const expenseRows = insights.expenseCategories.map(({ category, amount }) => ({
    section: LABELS.expenseCategory,
    name: getCategoryName(category),
    expenseTotal: amount,
  }));
  const totalRow = { ...insights.totals, section: LABELS.total, expenseTotal: insights.expenseTotal };
  return [totalRow, ...groupRows, ...expenseRows];
}

export async function exportInsights(dependencies: Dependencies, caller: Caller, period: Period): Promise<Download> {
  const insights = await getInsights(dependencies, caller, period);
  const names = await dependencies.database.runTenantQuery(caller.orgId, fetchRecordNames);
  const content = createCsvStream(SUMMARY_COLUMNS, [listSummaryRows(insights, names)]);
  return { name: formatExportName(LABELS.insights, period), extension: 'csv', content };
}

function listLoadColumns(names: Map<string, string>): CsvColumn<IncomeLoad>[] {
  return [
    { header: LABELS.date, getValue: (load) => load.localDate },
    { header: BREAKDOWN_LABELS.weeks, getValue: (load) => load.payWeekStart },
    { header: LABELS.bolNumber, getValue: (load) => load.bolNumber },
    { header: BREAKDOWN_LABELS.drivers, getValue: (load) => names.get(load.driverId) },
    { header: BREAKDOWN_LABELS.trucks, getValue: (load) => names.get(load.truckId) },
    { header: LABELS.terminal, getValue: (load) => names.get(load.terminalId) },
    { header: LABELS.station, getValue: (load) => names.get(load.stationId) },
    { header: LABELS.litres, getValue: (load) => load.litres },
    { header: LABELS.billedAmount, getValue: (load) => load.billedAmount },
    { header: LABELS.driverPay, getValue: (load) => load.payAmount },
    { header: LABELS.income, getValue: (load) => load.billedAmount ?? load.payAmount },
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
): Promise<Download> {
  const names = await dependencies.database.runTenantQuery(caller.orgId, fetchRecordNames);
  const content = createCsvStream(listLoadColumns(names), generateLoadPages(dependencies, caller, filter));
  return { name: formatExportName(LABELS.loads, filter), extension: 'csv', content };
}
