import { normalizeBolNumber, type DuplicateBolQuery } from '@fuel-fleet/domain/loads';
import { sql, type Selectable } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';

type LoadRow = Selectable<Tables['loads']>;

export type StoredLoad = Omit<LoadRow, 'litres' | 'normalizedBolNumber' | 'reversedBolNumber'> & { litres: number };

export function toStoredLoad({ normalizedBolNumber, reversedBolNumber, ...row }: LoadRow): StoredLoad {
  return { ...row, litres: Number(row.litres) };
}

/** Includes deleted loads. */
export async function listStoredLoads({ transaction, orgId }: TenantScope, ids: string[]): Promise<StoredLoad[]> {
  const rows = await transaction
    .selectFrom('loads')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
  return rows.map(toStoredLoad);
}

export async function upsertLoads({ transaction, orgId }: TenantScope, loads: StoredLoad[]): Promise<void> {
  const [firstLoad] = loads;
  if (firstLoad === undefined) {
    return;
  }
  const rows = loads.map((load) => ({
    ...load,
    orgId,
    productLines: JSON.stringify(load.productLines),
    accessorials: JSON.stringify(load.accessorials),
    accessorialAmounts: JSON.stringify(load.accessorialAmounts),
    payBreakdown: load.payBreakdown && JSON.stringify(load.payBreakdown),
  }));
  const replacedColumns = Object.fromEntries(
    Object.keys(firstLoad).map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  await transaction
    .insertInto('loads')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(replacedColumns))
    .execute();
}

/** Recomputes `is_duplicate_bol` on every load that has one of `bolNumbers`. */
export async function refreshDuplicateFlags({ transaction, orgId }: TenantScope, bolNumbers: string[]): Promise<void> {
  await sql`
    with matches as materialized (
      select id, is_duplicate_bol, count(*) over (partition by normalized_bol_number) > 1 as is_duplicate
      from loads
      where org_id = ${orgId} and normalized_bol_number = any(${bolNumbers.map(normalizeBolNumber)}) and not is_deleted
    )
    update loads set is_duplicate_bol = not is_duplicate_bol
    where org_id = ${orgId} and id = any(array(select id from matches where is_duplicate_bol <> is_duplicate))
  `.execute(transaction);
}

export async function hasLoadWithBolNumber(
  { transaction, orgId }: TenantScope,
  query: DuplicateBolQuery,
): Promise<boolean> {
  const row = await transaction
    .selectFrom('loads')
    .select('id')
    .where('orgId', '=', orgId)
    .where('normalizedBolNumber', '=', normalizeBolNumber(query.bolNumber))
    .where('isDeleted', '=', false)
    .where('id', 'is distinct from', query.excludedLoadId ?? null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
