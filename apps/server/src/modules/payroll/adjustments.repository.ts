import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { PayAdjustmentRecord, PayAdjustmentTerms } from '@fuel-fleet/domain/pay-adjustments';
import type { PayrollQuery } from '@fuel-fleet/domain/payroll';
import { sql, type RawBuilder } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import { matchDriver } from './payroll.repository.ts';

export type SeriesValues = PayAdjustmentTerms & Pick<PayAdjustmentRecord, 'driverId' | 'seriesId'>;

async function listMatchingAdjustments(
  { transaction, orgId }: TenantScope,
  condition: RawBuilder<boolean>,
): Promise<PayAdjustmentRecord[]> {
  const rows = await transaction
    .selectFrom('payAdjustments')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(condition)
    .orderBy(sql`week_start, kind, label, id`)
    .execute();
  return rows.map((row) => ({ type: 'pay_adjustment', ...row }));
}

export function listAdjustments(scope: TenantScope, ids: string[]): Promise<PayAdjustmentRecord[]> {
  return listMatchingAdjustments(scope, matchAny('id', ids));
}

export function listWeekAdjustments(scope: TenantScope, query: PayrollQuery): Promise<PayAdjustmentRecord[]> {
  return listMatchingAdjustments(scope, sql`week_start = ${query.weekStart} and ${matchDriver(query.driverId)}`);
}

/** Oldest first. */
export function listSeriesAdjustments(scope: TenantScope, seriesId: string): Promise<PayAdjustmentRecord[]> {
  return listMatchingAdjustments(scope, sql`series_id = ${seriesId}`);
}

export function listAdjustmentsAfterWeek(
  scope: TenantScope,
  driverId: string,
  weekStart: LocalDate,
): Promise<PayAdjustmentRecord[]> {
  return listMatchingAdjustments(scope, sql`week_start > ${weekStart} and driver_id = ${driverId}`);
}

export async function insertAdjustments(
  { transaction, orgId }: TenantScope,
  values: SeriesValues,
  weekStarts: LocalDate[],
): Promise<void> {
  await transaction
    .insertInto('payAdjustments')
    .values(weekStarts.map((weekStart) => ({ ...values, orgId, weekStart })))
    .execute();
}

export async function updateAdjustments(
  { transaction, orgId }: TenantScope,
  adjustments: PayAdjustmentRecord[],
  terms: PayAdjustmentTerms,
): Promise<void> {
  const ids = adjustments.map((adjustment) => adjustment.id);
  await transaction
    .updateTable('payAdjustments')
    .set(terms)
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
}

export async function deleteAdjustments(
  { transaction, orgId }: TenantScope,
  adjustments: PayAdjustmentRecord[],
): Promise<void> {
  const ids = adjustments.map((adjustment) => adjustment.id);
  await transaction.deleteFrom('payAdjustments').where('orgId', '=', orgId).where(matchAny('id', ids)).execute();
}

/** Recomputes `repeat_until` on every row of a series that gained or lost rows. */
export async function refreshRepeatUntil({ transaction, orgId }: TenantScope, seriesId: string): Promise<void> {
  await sql`
    update pay_adjustments set repeat_until = series.last_date
    from (
      select case when count(*) > 1 then max(week_start) + 6 end as last_date
      from pay_adjustments where org_id = ${orgId} and series_id = ${seriesId}
    ) as series
    where org_id = ${orgId} and series_id = ${seriesId} and repeat_until is distinct from series.last_date
  `.execute(transaction);
}
