import { sql, type RawBuilder } from 'kysely';
import { selectAsField } from '../../database/column-names.ts';
import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';
import type { Cursor } from '../sync/cursor.ts';
import { SYNCED_LOAD_COLUMNS, type SyncedLoad } from './loads.repository.ts';

// A load never changes its audience and its row outlives its deletion, so it needs no row in `sync_changes`. It holds
// its own sequence, and a page of changes is one index range.

type ChangedLoad = SyncedLoad & { syncSequence: string };

const CHANGED_LOAD_COLUMNS = [...SYNCED_LOAD_COLUMNS, 'syncSequence'].map((column) =>
  typeof column === 'string' ? selectAsField(column) : column,
);

function matchCallerLoads({ role, orgId, userId }: Caller): RawBuilder<boolean> {
  return role === 'broker' ? sql`org_id = ${orgId}` : sql`org_id = ${orgId} and driver_id = ${userId}`;
}

export function selectLatestLoadSequence(caller: Caller): RawBuilder<string> {
  return sql`(select coalesce(max(sync_sequence), 0) from loads where ${matchCallerLoads(caller)})`;
}

/** Includes deleted loads. A broker's first pull skips old history. */
export function listChangedLoads(
  { transaction }: TenantScope,
  caller: Caller,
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
    .where(matchCallerLoads(caller))
    .where('syncSequence', '>', cursor.sequence)
    .$if(caller.role === 'broker', (query) => query.where(isOutsideSkippedHistory))
    .orderBy('syncSequence')
    .limit(limit)
    .execute();
}
