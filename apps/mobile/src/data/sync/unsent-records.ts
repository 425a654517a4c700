import { groupItems } from '@fuel-fleet/domain/collections';
import { combineLatest, type Observable } from 'rxjs';
import { observeUnsentShiftEditCount } from '../mutations/unsent-shift-edits.ts';
import type { Account } from '../session/account.ts';
import type { OutboxEntry } from './outbox-entry.ts';
import { getRecordKey } from './outbox.ts';

/** Omits queued read markers, which the app writes by itself. A refused one stays, so that it can be discarded. */
function listUnsentWork(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.filter((entry) => entry.kind === 'upload' || entry.type !== 'conversation' || entry.refusal !== null);
}

/** Groups each record's edit with its uploads, by record key. */
export function groupUnsentWork(entries: OutboxEntry[]): Map<string, OutboxEntry[]> {
  return groupItems(listUnsentWork(entries), getRecordKey);
}

/** Counts the outbox's records and the schedule builder's edits. A record and its files count as one. */
export function observeUnsentItemCount({ outbox, drafts }: Account): Observable<number> {
  return combineLatest(
    [outbox.observeEntries(), observeUnsentShiftEditCount(drafts)],
    (entries, shiftEditCount) => groupUnsentWork(entries).size + shiftEditCount,
  );
}
