import { addMilliseconds } from '@fuel-fleet/domain/calendar';
import { buildRecordKey, type RecordOfType, type Tombstone } from '@fuel-fleet/domain/records';
import type { PullResponse } from '@fuel-fleet/domain/sync';
import { getErrorCode } from '../api/api-error.ts';
import { applyServerRecords, listReplicaRecords } from '../database/replica.ts';
import { isOutboxType, OUTBOX_TYPES, type OutboxType } from './outbox-types.ts';
import type { SyncContext } from './sync-context.ts';

const CURSOR_KEY = 'cursor';

async function pullPages(
  { api, database }: SyncContext,
  cursor: string | undefined,
  onPage: (page: PullResponse) => Promise<void> | void,
): Promise<string> {
  let page: PullResponse | undefined;
  do {
    page = await api.sendRequest<PullResponse>('GET', '/sync/changes', { query: { since: page?.cursor ?? cursor } });
    await applyServerRecords(database, page.records);
    await onPage(page);
  } while (page.hasMore);
  return page.cursor;
}

async function enqueueIfAuthored<Type extends OutboxType>(
  { userId, clock, outbox }: SyncContext,
  type: Type,
  record: RecordOfType<Type>,
): Promise<void> {
  const input = OUTBOX_TYPES[type].findAuthoredInput(record, userId);
  if (input !== undefined) {
    const { id, updatedAt = clock.getNow() } = record as { id: string; updatedAt?: string };
    await outbox.saveRecord(type, id, input, { restoredUpdatedAt: addMilliseconds(updatedAt, -clock.offsetMs) });
  }
}

/**
 * The server was restored from a backup, so this phone may hold the only copy of what its user entered. The cursor is
 * saved last: after an interruption the recovery starts again, and the app stays usable throughout.
 */
async function recoverFromRestore(context: SyncContext): Promise<void> {
  const { database, cache } = context;
  const localRecords = new Map((await listReplicaRecords(database)).map((record) => [buildRecordKey(record), record]));
  for (const record of localRecords.values()) {
    if (isOutboxType(record.type)) {
      await enqueueIfAuthored(context, record.type, record as RecordOfType<OutboxType>);
    }
  }

  const cursor = await pullPages(context, undefined, (page) => {
    page.records.forEach((record) => localRecords.delete(buildRecordKey(record)));
  });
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
