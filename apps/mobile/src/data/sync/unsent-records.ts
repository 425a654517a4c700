import type { OutboxEntry } from './outbox-entry.ts';
import { getRecordKey } from './outbox.ts';

/** A record and its files count as one. */
export function countUnsentRecords(entries: OutboxEntry[]): number {
  return new Set(entries.map(getRecordKey)).size;
}
