import { buildRecordKey, type Tombstone } from '@fuel-fleet/domain/records';
import type { PullResponse } from '@fuel-fleet/domain/sync';
import { getErrorCode } from '../api/api-error.ts';
import { applyServerRecords, listReplicaRecords } from '../database/replica.ts';
import { enqueueIfLost } from './lost-records.ts';
import type { SyncContext } from './sync-context.ts';

const CURSOR_KEY = 'cursor';

async function pullPages(
  { api }: SyncContext,
  cursor: string | undefined,
  storePage: (page: PullResponse) => Promise<void>,
): Promise<string> {
  let page: PullResponse | undefined;
  do {
    page = await api.sendRequest<PullResponse>('GET', '/sync/changes', { query: { since: page?.cursor ?? cursor } });
    await storePage(page);
  } while (page.hasMore);
  return page.cursor;
}

/**
 * The server was restored from a backup, so this phone may hold the only copy of what its user entered. Each such copy
 * is queued before the replica loses it. The cursor is saved last, so after an interruption the recovery starts again.
 */
async function recoverFromRestore(context: SyncContext): Promise<void> {
  const { database, cache } = context;
  const localRecords = new Map((await listReplicaRecords(database)).map((record) => [buildRecordKey(record), record]));
  const cursor = await pullPages(context, undefined, async (page) => {
    for (const serverRecord of page.records) {
      const key = buildRecordKey(serverRecord);
      const localRecord = localRecords.get(key);
      if (localRecord !== undefined) {
        await enqueueIfLost(context, localRecord, serverRecord);
        localRecords.delete(key);
      }
    }
    await applyServerRecords(database, page.records);
  });

  for (const localRecord of localRecords.values()) {
    await enqueueIfLost(context, localRecord);
  }
  const tombstones = [...localRecords.values()].map(({ type, id }): Tombstone => ({ type, id, deleted: true }));
  await applyServerRecords(database, tombstones);
  await cache.setValue(CURSOR_KEY, cursor);
}

/** Brings the replica up to date. Each page is stored before its cursor, so an interruption skips nothing. */
export async function pullChanges(context: SyncContext, onRecordsPulled: (recordCount: number) => void): Promise<void> {
  const cursor = await context.cache.findValue<string>(CURSOR_KEY);
  try {
    await pullPages(context, cursor, async (page) => {
      if (page.records.length > 0) {
        await applyServerRecords(context.database, page.records);
        await context.cache.setValue(CURSOR_KEY, page.cursor);
        onRecordsPulled(page.records.length);
      }
    });
  } catch (error) {
    if (getErrorCode(error) !== 'CURSOR_EPOCH_CHANGED') {
      throw error;
    }
    await recoverFromRestore(context);
  }
}
