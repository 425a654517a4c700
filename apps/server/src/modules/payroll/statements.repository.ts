import type { Instant, LocalDate } from '@fuel-fleet/domain/calendar';
import type { Money } from '@fuel-fleet/domain/money';
import type { PayLines, PayStatementRecord } from '@fuel-fleet/domain/pay-statements';
import type { PayrollQuery, YearlyDriverTotal } from '@fuel-fleet/domain/payroll';
import { sql, type RawBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import { matchDriver } from './payroll.repository.ts';

export type NewStatement = Omit<PayStatementRecord, 'type' | 'id' | 'orgId' | 'paidOn'> & { lines: PayLines };

function matchWeek({ weekStart, driverId }: PayrollQuery): RawBuilder<boolean> {
  return sql<boolean>`week_start = ${weekStart} and ${matchDriver(driverId)}`;
}

function matchValidStatements(orgId: string): RawBuilder<boolean> {
  return sql<boolean>`org_id = ${orgId} and voided_at is null`;
}

async function listMatchingStatements(
  { transaction, orgId }: TenantScope,
  condition: RawBuilder<boolean>,
): Promise<PayStatementRecord[]> {
  const rows = await transaction
    .selectFrom('payStatements')
    .select(['id', 'orgId', 'number', 'weekStart', 'driverId', 'fullName', 'organisationName', 'issuedOn', 'paidOn'])
    .select(['hstRegistered', 'hstRate', 'hstNumber', 'isZeroRated', 'taxKind'])
    .select(['loadCount', 'loadTotal', 'bonusTotal', 'deductionTotal', 'subtotal', 'hst', 'total'])
    .where(matchValidStatements(orgId))
    .where(condition)
    .orderBy('number')
    .execute();
  return rows.map((row) => ({ type: 'pay_statement', ...row }));
}

export function listStatements(scope: TenantScope, ids: string[]): Promise<PayStatementRecord[]> {
  return listMatchingStatements(scope, matchAny('id', ids));
}

export function listWeekStatements(scope: TenantScope, query: PayrollQuery): Promise<PayStatementRecord[]> {
  return listMatchingStatements(scope, matchWeek(query));
}

export function listStatementLines(
  { transaction, orgId }: TenantScope,
  query: PayrollQuery,
): Promise<{ driverId: string; lines: PayLines }[]> {
  return transaction
    .selectFrom('payStatements')
    .select(['driverId', 'lines'])
    .where(matchValidStatements(orgId))
    .where(matchWeek(query))
    .execute();
}

/** Counts voided statements and those that a restore lost, so that no number is issued twice. */
export async function getLastStatementNumber({ transaction, orgId }: TenantScope): Promise<number> {
  const { lastNumber } = await transaction
    .selectFrom('payStatements')
    .select(
      sql<number>`greatest(max(number), (select statement_number_bound from organisations where id = ${orgId}))`.as(
        'lastNumber',
      ),
    )
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  return lastNumber;
}

export async function insertStatements({ transaction, orgId }: TenantScope, statements: NewStatement[]): Promise<void> {
  await transaction
    .insertInto('payStatements')
    .values(statements.map((statement) => ({ ...statement, orgId, lines: JSON.stringify(statement.lines) })))
    .execute();
}

export async function updateWeekStatements(
  { transaction, orgId }: TenantScope,
  weekStart: LocalDate,
  values: { paidOn: LocalDate } | { voidedAt: Instant },
): Promise<void> {
  await transaction
    .updateTable('payStatements')
    .set(values)
    .where(matchValidStatements(orgId))
    .where('weekStart', '=', weekStart)
    .execute();
}

/** Sums the statements paid between two dates. A driver's name and number are those of their newest statement. */
export function listPaidTotals(
  { transaction, orgId }: TenantScope,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<YearlyDriverTotal[]> {
  return transaction
    .selectFrom('payStatements')
    .select([
      'driverId',
      sql<string>`(array_agg(full_name order by number desc))[1]`.as('fullName'),
      sql<string | null>`(array_agg(hst_number order by number desc))[1]`.as('hstNumber'),
      sql<number>`count(*)::integer`.as('statementCount'),
      sql<Money>`sum(subtotal)`.as('subtotal'),
      sql<Money>`sum(hst)`.as('hst'),
      sql<Money>`sum(total)`.as('total'),
    ])
    .where(matchValidStatements(orgId))
    .where('paidOn', '>=', firstDate)
    .where('paidOn', '<=', lastDate)
    .groupBy('driverId')
    .execute();
}

export async function listUnpaidWeekStarts(
  { transaction, orgId }: TenantScope,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<LocalDate[]> {
  const rows = await transaction
    .selectFrom('payStatements')
    .select('weekStart')
    .distinct()
    .where(matchValidStatements(orgId))
    .where('paidOn', 'is', null)
    .where('weekStart', '>=', firstDate)
    .where('weekStart', '<=', lastDate)
    .orderBy('weekStart')
    .execute();
  return rows.map((row) => row.weekStart);
}

export async function findFirstUnpaidWeek(
  { transaction, orgId }: TenantScope,
  lastWeekStart: LocalDate,
): Promise<LocalDate | undefined> {
  const row = await transaction
    .selectFrom('payStatements')
    .select('weekStart')
    .where(matchValidStatements(orgId))
    .where('paidOn', 'is', null)
    .where('weekStart', '<=', lastWeekStart)
    .orderBy('weekStart')
    .limit(1)
    .executeTakeFirst();
  return row?.weekStart;
}
