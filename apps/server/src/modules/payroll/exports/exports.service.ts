import { addWeeks, getWeekStart } from '@fuel-fleet/domain/calendar';
import type { Language } from '@fuel-fleet/domain/language';
import { isWeekClosed } from '@fuel-fleet/domain/pay';
import type { PayrollQuery, RangeExportQuery, WeekExportQuery } from '@fuel-fleet/domain/payroll';
import { getTaxRate } from '@fuel-fleet/domain/tax';
import { createCsvStream } from '../../../csv/write-csv.ts';
import type { Database, TenantScope } from '../../../database/database.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Caller } from '../../../http/caller.ts';
import { ConflictError, NotFoundError } from '../../../http/errors.ts';
import type { Download } from '../../../http/send-download.ts';
import { renderPdf } from '../../../pdf/render-pdf.ts';
import { getOrganisation } from '../../organisations/organisations.repository.ts';
import { listTaxRates } from '../../tax/tax.repository.ts';
import { listItemizedPayrolls } from '../driver-payrolls.ts';
import { findFirstWeekWithLines } from '../payroll.repository.ts';
import { getYearlyTotals, restrictQuery } from '../payroll.service.ts';
import type { ExportedWeek } from './exported-week.ts';
import { listPayRows, PAY_COLUMNS, type PayRow } from './pay-csv.ts';
import { buildDriverPdf, buildFleetPdf } from './payroll-pdf.ts';
import { BILL_COLUMNS, listBills } from './quickbooks-csv.ts';
import { YEARLY_TOTAL_COLUMNS } from './yearly-totals-csv.ts';

async function readWeek(scope: TenantScope, query: PayrollQuery): Promise<ExportedWeek> {
  const { weekStart } = query;
  const organisation = await getOrganisation(scope);
  const drivers = await listItemizedPayrolls(scope, query);
  const statement = drivers.find((driver) => driver.statement !== null)?.statement;
  return {
    weekStart,
    organisationName: statement?.organisationName ?? organisation.name,
    isClosed: isWeekClosed(weekStart, organisation.firstOpenWeekStart),
    paidOn: statement?.paidOn ?? null,
    taxKind: getTaxRate(await listTaxRates(scope), weekStart).taxKind,
    drivers,
  };
}

export async function exportWeek(
  { database }: Dependencies,
  caller: Caller,
  requestedQuery: WeekExportQuery,
  language: Language,
): Promise<Download> {
  const { format, ...query } = restrictQuery(requestedQuery, caller);
  const week = await database.runTenantQuery(caller.orgId, (scope) => readWeek(scope, query));
  const driver = week.drivers.find(({ driverId }) => driverId === query.driverId);
  if (query.driverId !== undefined && driver === undefined) {
    throw new NotFoundError(`No driver with id=${query.driverId}`);
  }

  const name = `payroll-${week.weekStart}`;
  switch (format) {
    case 'pdf':
      return {
        name,
        extension: 'pdf',
        content: await renderPdf(driver ? buildDriverPdf(language, week, driver) : buildFleetPdf(language, week)),
      };
    case 'csv':
      return { name, extension: 'csv', content: createCsvStream(PAY_COLUMNS, [listPayRows(language, week)]) };
    case 'quickbooks':
      if (!week.isClosed) {
        throw new ConflictError('WEEK_NOT_CLOSED', `weekStart=${week.weekStart} is open, so it has no bill numbers`);
      }
      return {
        name: `${name}-bills`,
        extension: 'csv',
        content: createCsvStream(BILL_COLUMNS, [listBills(language, week)]),
      };
  }
}

/** Reads each week in its own transaction, so a slow client holds one week in memory and no database connection. */
async function* generateRangePages(
  database: Database,
  orgId: string,
  { from, to, driverId }: RangeExportQuery,
  language: Language,
): AsyncGenerator<PayRow[]> {
  let firstWeekStart = getWeekStart(from);
  while (firstWeekStart <= to) {
    const week = await database.runTenantQuery(orgId, async (scope) => {
      const weekStart = await findFirstWeekWithLines(scope, firstWeekStart, getWeekStart(to));
      return weekStart === undefined ? undefined : readWeek(scope, { weekStart, driverId });
    });
    if (week === undefined) {
      return;
    }
    yield listPayRows(language, week).filter((row) => row.postingDate >= from && row.postingDate <= to);
    firstWeekStart = addWeeks(week.weekStart, 1);
  }
}

export function exportRange(
  { database }: Dependencies,
  caller: Caller,
  requestedQuery: RangeExportQuery,
  language: Language,
): Download {
  const query = restrictQuery(requestedQuery, caller);
  const content = createCsvStream(PAY_COLUMNS, generateRangePages(database, caller.orgId, query, language));
  return { name: `payroll-${query.from}-to-${query.to}`, extension: 'csv', content };
}

export async function exportYearlyTotals(dependencies: Dependencies, caller: Caller, year: number): Promise<Download> {
  const { drivers } = await getYearlyTotals(dependencies, caller, year);
  return { name: `paid-totals-${year}`, extension: 'csv', content: createCsvStream(YEARLY_TOTAL_COLUMNS, [drivers]) };
}
