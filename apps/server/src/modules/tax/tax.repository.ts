import type { DriverTaxSettingRecord, TaxRateRecord } from '@fuel-fleet/domain/tax';
import type { Insertable } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';

export async function listTaxRates({ transaction, orgId }: TenantScope, ids?: string[]): Promise<TaxRateRecord[]> {
  const query = transaction.selectFrom('taxRates').selectAll().where('orgId', '=', orgId);
  const rows = await (ids === undefined ? query : query.where(matchAny('id', ids))).execute();
  return rows.map((row) => ({ type: 'tax_rate', ...row }));
}

export async function listDriverTaxSettings(
  { transaction, orgId }: TenantScope,
  ids?: string[],
): Promise<DriverTaxSettingRecord[]> {
  const query = transaction.selectFrom('driverTaxSettings').selectAll().where('orgId', '=', orgId);
  const rows = await (ids === undefined ? query : query.where(matchAny('id', ids))).execute();
  return rows.map((row) => ({ type: 'driver_tax_setting', ...row }));
}

export async function upsertTaxRate(
  { transaction, orgId }: TenantScope,
  values: Pick<TaxRateRecord, 'hstRate' | 'taxKind' | 'effectiveFrom'>,
): Promise<TaxRateRecord> {
  const row = await transaction
    .insertInto('taxRates')
    .values({ ...values, orgId })
    .onConflict((conflict) => conflict.columns(['orgId', 'effectiveFrom']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { type: 'tax_rate', ...row };
}

export async function upsertDriverTaxSetting(
  { transaction, orgId }: TenantScope,
  values: Omit<Insertable<Tables['driverTaxSettings']>, 'orgId' | 'id'>,
): Promise<DriverTaxSettingRecord> {
  const row = await transaction
    .insertInto('driverTaxSettings')
    .values({ ...values, orgId })
    .onConflict((conflict) => conflict.columns(['orgId', 'driverId', 'effectiveFrom']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { type: 'driver_tax_setting', ...row };
}
