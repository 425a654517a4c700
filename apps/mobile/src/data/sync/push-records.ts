import type { PushResponse, PushResult } from '@fuel-fleet/domain/sync';
import { hasStatusCode } from '../api/api-error.ts';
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

/**
 * The server refuses an outdated `clockOffsetMs`, and that response corrects the clock. A response that is too slow to
 * do so must not hold the records back, so the second attempt then omits the offset.
 */
async function sendRecords({ api, clock }: SyncContext, records: object[]): Promise<PushResponse> {
  function sendAttempt(clockOffsetMs: number | undefined): Promise<PushResponse> {
    return api.sendRequest('POST', '/sync/push', { body: { records, sentAt: clock.getDeviceNow(), clockOffsetMs } });
  }

  const firstOffsetMs = clock.offsetMs;
  try {
    return await sendAttempt(firstOffsetMs);
  } catch (error) {
    if (!hasStatusCode(error, 422) || error.fieldErrors.clockOffsetMs === undefined) {
      throw error;
    }
    return sendAttempt(clock.offsetMs === firstOffsetMs ? undefined : clock.offsetMs);
  }
}

async function pushBatch(context: SyncContext, entries: RecordEntry[]): Promise<void> {
  const { database, outbox } = context;
  const { results } = await sendRecords(context, entries.map(toPushedRecord));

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
