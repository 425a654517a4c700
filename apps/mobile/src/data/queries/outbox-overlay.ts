import { groupItems } from '@fuel-fleet/domain/collections';
import { buildRecordKey } from '@fuel-fleet/domain/records';
import type { OutboxEntry, RecordEntry, Refusal } from '../sync/outbox-entry.ts';
import type { OutboxType } from '../sync/outbox-types.ts';
import { getRecordKey } from '../sync/outbox.ts';

/** 'synced' means that the record and all of its files are on the server. */
export type SyncState = 'local' | 'synced' | 'conflict';

export interface SyncFields<Type extends OutboxType> {
  syncState: SyncState;
  /** Why the server refused the record or one of its files. */
  refusal: Refusal | null;
  /** The unsent or refused edit. */
  outboxEntry: RecordEntry<Type> | null;
}

interface OverlaidRecord {
  id: string;
  missingFileIds?: string[];
}

export function listRecordEntries<Type extends OutboxType>(entries: OutboxEntry[], type: Type): RecordEntry<Type>[] {
  return entries.filter((entry) => entry.kind === 'record' && entry.type === type) as RecordEntry<Type>[];
}

function getSyncState(record: OverlaidRecord, entries: OutboxEntry[]): SyncState {
  if (entries.some((entry) => entry.refusal !== null)) {
    return 'conflict';
  }
  return entries.length > 0 || record.missingFileIds?.length ? 'local' : 'synced';
}

/**
 * Applies the user's unsent edits to a query's result. Every unsent record of `type` is included, so the caller
 * filters and sorts afterwards. `applyEntry` returns the record as the edit would leave it.
 */
export function overlayOutbox<Type extends OutboxType, Item extends OverlaidRecord>(
  type: Type,
  records: Item[],
  entries: OutboxEntry[],
  applyEntry: (entry: RecordEntry<Type>, record: Item | undefined) => Item,
): (Item & SyncFields<Type>)[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const entry of listRecordEntries(entries, type)) {
    if (entry.isDeleted && entry.refusal === null) {
      recordsById.delete(entry.id);
    } else {
      recordsById.set(entry.id, applyEntry(entry, recordsById.get(entry.id)));
    }
  }

  const entriesByRecordKey = groupItems(entries, getRecordKey);
  return [...recordsById.values()].map((record) => {
    const ownEntries = entriesByRecordKey.get(buildRecordKey({ type, id: record.id })) ?? [];
    const [outboxEntry = null] = listRecordEntries(ownEntries, type);
    const refusal = outboxEntry?.refusal ?? ownEntries.find((entry) => entry.refusal !== null)?.refusal ?? null;
    return { ...record, syncState: getSyncState(record, ownEntries), refusal, outboxEntry };
  });
}
