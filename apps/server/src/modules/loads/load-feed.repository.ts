import { sql } from 'kysely';
import { selectAsField } from '../../database/column-names.ts';
import type { TenantScope } from '../../database/database.ts';
import type { Cursor } from '../sync/cursor.ts';
import { SYNCED_LOAD_COLUMNS, type SyncedLoad } from './loads.repository.ts';

// A load never changes its audience and its row outlives its deletion, so it needs no row in `sync_changes`. It holds
// its own sequence, and a page of changes is one index range.

type ChangedLoad = SyncedLoad & { syncSequence: string };

const CHANGED_LOAD_COLUMNS = [...SYNCED_LOAD_COLUMNS, 'syncSequence'].map((column) =>
  typeof column === 'string' ? selectAsField(column) : column,
);

export async function getLatestLoadSequence({ transaction, orgId }: TenantScope): Promise<number> {
  const { sequence } = await transaction
    .selectFrom('loads')
    .select(({ fn }) => fn.max('syncSequence').as('sequence'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  return Number(sequence ?? 0);
}

/** Without `driverId`, lists the whole organisation's loads except its old history. Includes deleted loads. */
export function listChangedLoads(
  { transaction, orgId }: TenantScope,
  driverId: string | undefined,
  cursor: Cursor,
  limit: number,
): Promise<ChangedLoad[]> {
  const isOutsideSkippedHistory = sql<boolean>`(
    sync_sequence > ${cursor.historySequence}
    or (status = 'submitted' and not is_deleted)
    or greatest(local_date, pay_week_start) >= ${cursor.historyStart}
  )`;
  return transaction
    .selectFrom('loads')
    .select(CHANGED_LOAD_COLUMNS)
    .$castTo<ChangedLoad>()
    .where('orgId', '=', orgId)
    .where('syncSequence', '>', cursor.sequence)
    .where(driverId === undefined ? isOutsideSkippedHistory : sql<boolean>`driver_id = ${driverId}`)
    .orderBy('syncSequence')
    .limit(limit)
    .execute();
}
