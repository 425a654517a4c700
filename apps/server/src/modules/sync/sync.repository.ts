import type { RecordReference } from '@fuel-fleet/domain/records';
import type { CollectionName } from '@fuel-fleet/domain/sync';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';
import { selectLatestLoadSequence } from '../loads/load-feed.repository.ts';
import type { Cursor } from './cursor.ts';

export interface Change extends RecordReference {
  sequence: string;
}

export interface ChangeFeed {
  channels: string[];
  historyLimitedChannels: string[];
  collections: CollectionName[];
}

export interface SyncState {
  epoch: string;
  /** The newest change to a load of the caller's feed. */
  latestLoadSequence: number;
}

export async function getSyncState({ transaction, orgId }: TenantScope, caller: Caller): Promise<SyncState> {
  const { syncEpoch, sequence } = await transaction
    .selectFrom('organisations')
    .select(['syncEpoch', selectLatestLoadSequence(caller).as('sequence')])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return { epoch: syncEpoch, latestLoadSequence: Number(sequence) };
}

export async function getLatestSequence({ transaction, orgId }: TenantScope, feed: ChangeFeed): Promise<string> {
  const { rows } = await sql<{ sequence: string | null }>`
    select max((
      select max(sequence) from sync_changes
      where org_id = ${orgId} and channel = feed_channel and collection = feed_collection
    )) as sequence
    from unnest(${feed.channels}::text[]) as feed_channel, unnest(${feed.collections}::text[]) as feed_collection
  `.execute(transaction);
  return rows[0]?.sequence ?? '0';
}

/** The lateral join reads at most `limit` rows of each channel, in index order. */
export async function listChanges(
  { transaction, orgId }: TenantScope,
  feed: ChangeFeed,
  cursor: Cursor,
  limit: number,
): Promise<Change[]> {
  if (feed.collections.length === 0) {
    return [];
  }
  const { rows } = await sql<Change>`
    select changes.*
    from unnest(${feed.channels}::text[]) as feed_channel, unnest(${feed.collections}::text[]) as feed_collection,
    lateral (
      select record_type as type, record_id as id, sequence from sync_changes
      where org_id = ${orgId} and channel = feed_channel and collection = feed_collection
        and sequence > ${cursor.sequence}
        and (
          sequence > ${cursor.historySequence} or history_date is null or history_date >= ${cursor.historyStart}
          or feed_channel <> all(${feed.historyLimitedChannels}::text[])
        )
      order by sequence limit ${limit}
    ) as changes
    order by sequence limit ${limit}
  `.execute(transaction);
  return rows;
}

/** Makes phones pull a record again after a change to a field that is derived from another table. */
export async function markRecordChanged({ transaction, orgId }: TenantScope, record: RecordReference): Promise<void> {
  await transaction
    .updateTable('syncChanges')
    .set({ sequence: sql`nextval('sync_sequence')` })
    .where('orgId', '=', orgId)
    .where('recordId', '=', record.id)
    .where('recordType', '=', record.type)
    .execute();
}
