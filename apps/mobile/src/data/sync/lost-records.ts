import { addMilliseconds, type Instant } from '@fuel-fleet/domain/calendar';
import { isTombstone, type RecordOfType, type SyncRecord, type Tombstone } from '@fuel-fleet/domain/records';
import type { LastRestore } from '@fuel-fleet/domain/restore';
import { listReplicaRecords } from '../database/replica.ts';
import { isOutboxType, OUTBOX_TYPES, type OutboxInputs, type OutboxType } from './outbox-types.ts';
import type { SyncContext } from './sync-context.ts';

function findAuthoredInput<Type extends OutboxType>(
  type: Type,
  record: SyncRecord,
  userId: string,
): OutboxInputs[Type] | undefined {
  return OUTBOX_TYPES[type].findAuthoredInput(record as RecordOfType<Type>, userId);
}

function isCompleteRecord(record: SyncRecord | Tombstone | undefined): record is SyncRecord {
  if (record === undefined || isTombstone(record)) {
    return false;
  }
  return !('missingFileIds' in record) || record.missingFileIds.length === 0;
}

/** Queues a record that the user authored, unless the restored server has the same values and all of its files. */
export async function enqueueIfLost(
  { userId, clock, outbox }: SyncContext,
  localRecord: SyncRecord,
  serverRecord?: SyncRecord | Tombstone,
): Promise<void> {
  const { type, id } = localRecord;
  if (!isOutboxType(type)) {
    return;
  }
  const input = findAuthoredInput(type, localRecord, userId);
  const serverInput = isCompleteRecord(serverRecord) ? findAuthoredInput(type, serverRecord, userId) : undefined;
  if (input !== undefined && JSON.stringify(input) !== JSON.stringify(serverInput)) {
    const { updatedAt = clock.getNow() } = localRecord as { updatedAt?: Instant };
    await outbox.saveRecord(type, id, input, { restoredUpdatedAt: addMilliseconds(updatedAt, -clock.offsetMs) });
  }
}

/** Call before the replica is erased. If no pull has followed the last restore, it may hold the only copies. */
export async function enqueueIfRestoredSince(
  context: SyncContext,
  lastSyncedAt: Instant | null,
  { restoredAt }: LastRestore,
): Promise<void> {
  if (restoredAt === null || lastSyncedAt === null || restoredAt <= lastSyncedAt) {
    return;
  }
  for (const record of await listReplicaRecords(context.database)) {
    await enqueueIfLost(context, record);
  }
}
