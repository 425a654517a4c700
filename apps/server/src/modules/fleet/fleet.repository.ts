import { listUniqueValues } from '@fuel-fleet/domain/collections';
import type { FleetRecordType } from '@fuel-fleet/domain/fleet';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import { splitIntoInsertBatches } from '../../database/insert-batches.ts';
import type { Tables } from '../../database/tables.ts';

export const FLEET_TABLES = {
  zone: 'zones',
  company: 'companies',
  truck: 'trucks',
  terminal: 'terminals',
  station: 'stations',
} as const;

type FleetTableName = (typeof FLEET_TABLES)[FleetRecordType];

export type FleetRow<Type extends FleetRecordType> = Selectable<Tables[(typeof FLEET_TABLES)[Type]]>;

// Kysely cannot correlate a table name with its row type through a type parameter, hence the assertions below.

/** Lists every row when `ids` is omitted. */
export async function listFleetRows<Type extends FleetRecordType>(
  { transaction, orgId }: TenantScope,
  type: Type,
  ids?: string[],
): Promise<FleetRow<Type>[]> {
  const tableName: FleetTableName = FLEET_TABLES[type];
  const query = transaction.selectFrom(tableName).selectAll().where('orgId', '=', orgId);
  const rows = await (ids === undefined ? query : query.where(matchAny('id', ids))).execute();
  return rows as unknown as FleetRow<Type>[];
}

export async function insertFleetRow<Type extends FleetRecordType>(
  { transaction, orgId }: TenantScope,
  type: Type,
  values: object,
): Promise<FleetRow<Type>> {
  const tableName: FleetTableName = FLEET_TABLES[type];
  const row = await transaction
    .insertInto(tableName)
    .values({ ...values, orgId } as Insertable<Tables[FleetTableName]>)
    .returningAll()
    .executeTakeFirstOrThrow();
  return row as unknown as FleetRow<Type>;
}

export async function updateFleetRow<Type extends FleetRecordType>(
  { transaction, orgId }: TenantScope,
  type: Type,
  id: string,
  values: object,
): Promise<FleetRow<Type>> {
  const tableName: FleetTableName = FLEET_TABLES[type];
  const row = await transaction
    .updateTable(tableName)
    .set(values as Updateable<Tables[FleetTableName]>)
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return row as unknown as FleetRow<Type>;
}

/** A row with the id of an existing one replaces it, and must therefore have all of its editable columns. */
export async function upsertFleetRows(
  { transaction, orgId }: TenantScope,
  type: FleetRecordType,
  rows: { id: string }[],
): Promise<void> {
  const tableName: FleetTableName = FLEET_TABLES[type];
  for (const batch of splitIntoInsertBatches(rows)) {
    const columns = listUniqueValues(batch.flatMap((row) => Object.keys(row)));
    const updates = Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
    await transaction
      .insertInto(tableName)
      .values(batch.map((row) => ({ ...row, orgId }) as Insertable<Tables[FleetTableName]>))
      .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(updates))
      .execute();
  }
}

/** Fails with a foreign key violation while a row of any table references the record. */
export async function deleteFleetRow(
  { transaction, orgId }: TenantScope,
  type: FleetRecordType,
  id: string,
): Promise<void> {
  await transaction.deleteFrom(FLEET_TABLES[type]).where('orgId', '=', orgId).where('id', '=', id).execute();
}
