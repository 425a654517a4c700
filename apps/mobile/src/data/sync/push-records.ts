import type { PushResponse, PushResult } from '@fuel-fleet/domain/sync';
import { applyServerRecords } from '../database/replica.ts';
import type { RecordEntry } from './outbox-entry.ts';
import type { EntryOutcome } from './outbox.ts';
import type { SyncContext } from './sync-context.ts';

const BATCH_SIZE = 100;

function toPushedRecord(entry: RecordEntry): object {
  const { type, id, updatedAt, editSeriesId, editNumber, clockOffsetMs, isRestored } = entry;
  const envelope = { type, id, updatedAt, editSeriesId, editNumber, clockOffsetMs, isRestored };
  return { ...entry.input, ...envelope, version: entry.baseVersion, deleted: entry.isDeleted };
}

function toOutcome(entry: RecordEntry, result: PushResult | undefined): EntryOutcome {
  if (result?.statusCode !== 200) {
    return { entry, refusal: { code: result?.code ?? 'UNEXPECTED_ERROR', fieldErrors: result?.fieldErrors ?? {} } };
  }
  const { record } = result;
  return { entry, refusal: null, missingFileIds: record && 'missingFileIds' in record ? record.missingFileIds : [] };
}

async function pushBatch({ api, clock, database, outbox }: SyncContext, entries: RecordEntry[]): Promise<void> {
  const body = { records: entries.map(toPushedRecord), sentAt: clock.getDeviceNow() };
  const { results } = await api.sendRequest<PushResponse>('POST', '/sync/push', { body });

  // The replica gets each record before the outbox drops it, so a crash in between only repeats the push.
  await applyServerRecords(
    database,
    results.flatMap((result) => result.record ?? []),
  );
  await outbox.settleEntries(entries.map((entry, index) => toOutcome(entry, results[index])));
}

export async function pushPendingRecords(context: SyncContext): Promise<void> {
  const entries = await context.outbox.listEntries();
  const pendingEntries = entries.filter(
    (entry): entry is RecordEntry => entry.kind === 'record' && entry.refusal === null,
  );
  for (let index = 0; index < pendingEntries.length; index += BATCH_SIZE) {
    await pushBatch(context, pendingEntries.slice(index, index + BATCH_SIZE));
  }
}
