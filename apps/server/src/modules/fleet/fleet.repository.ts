import type { FleetRecordType } from '@fuel-fleet/domain/fleet';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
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

export async function listFleetRows<Type extends FleetRecordType>(
  { transaction, orgId }: TenantScope,
  type: Type,
  ids: string[],
): Promise<FleetRow<Type>[]> {
  const tableName: FleetTableName = FLEET_TABLES[type];
  const rows = await transaction
    .selectFrom(tableName)
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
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

/** Fails with a foreign key violation while a row of any table references the record. */
export async function deleteFleetRow(
  { transaction, orgId }: TenantScope,
  type: FleetRecordType,
  id: string,
): Promise<void> {
  await transaction.deleteFrom(FLEET_TABLES[type]).where('orgId', '=', orgId).where('id', '=', id).execute();
}
