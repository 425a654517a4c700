import { addMilliseconds, countMillisecondsBetween, HOUR_MS, type Instant } from '@fuel-fleet/domain/calendar';
import { groupItems, indexById } from '@fuel-fleet/domain/collections';
import type { RecordType } from '@fuel-fleet/domain/records';
import { pushEnvelopeSchema, type PushRequest, type PushResponse, type PushResult } from '@fuel-fleet/domain/sync';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ForbiddenError, parseInput, type HttpError } from '../../http/errors.ts';
import { measureDeviceOffsetMs } from './edit-order.ts';
import { listVisibleRecords } from './record-readers.ts';
import { toRefusal, type PushContext, type PushedEdit } from './record-writer.ts';
import { RECORD_WRITERS } from './record-writers.ts';

const compiledEnvelopeSchema = z.compile(pushEnvelopeSchema, { strict: true });

interface BatchEdit extends PushedEdit {
  type: RecordType;
  batchIndex: number;
}

function parseWritableType(type: unknown, caller: Caller): RecordType {
  const isKnownType = typeof type === 'string' && Object.hasOwn(RECORD_WRITERS, type);
  if (!isKnownType || !RECORD_WRITERS[type as RecordType]?.roles.includes(caller.role)) {
    throw new ForbiddenError(`role=${caller.role} may not push type=${JSON.stringify(type)}`);
  }
  return type as RecordType;
}

/** `deviceOffsetMs` is the server's clock less the phone's uncorrected clock. */
function parseEdit(fields: Record<string, unknown>, deviceOffsetMs: number, now: Instant): PushedEdit {
  const { updatedAt, clockOffsetMs, ...envelope } = parseInput(compiledEnvelopeSchema, fields);
  const correctedAt = addMilliseconds(updatedAt, deviceOffsetMs);
  // A time far in the future would win against every later edit.
  const editedAt = countMillisecondsBetween(now, correctedAt) > HOUR_MS ? now : correctedAt;
  return { ...envelope, fields, editedAt, clockSkewMs: deviceOffsetMs - clockOffsetMs };
}

function toRefusedResult(id: string, error: HttpError): PushResult {
  return { id, statusCode: error.statusCode, ...error.toResponse() };
}

/** Returns the result of each edit by its `batchIndex`. */
async function applyBatch(context: PushContext, edits: BatchEdit[]): Promise<Map<number, PushResult>> {
  const results = new Map<number, PushResult>();
  for (const [type, editsOfType] of groupItems(edits, (edit) => edit.type)) {
    const outcome = await RECORD_WRITERS[type]?.applyEdits(context, editsOfType);
    const ids = editsOfType.map((edit) => edit.id);
    const records = indexById(outcome?.records ?? (await listVisibleRecords(context.scope, context.caller, type, ids)));
    for (const edit of editsOfType) {
      const { id, batchIndex } = edit;
      const refusal = outcome?.refusals.get(edit);
      const record = records.get(id);
      results.set(
        batchIndex,
        refusal === undefined
          ? { id, statusCode: 200, record: record ?? { type, id, deleted: true } }
          : { ...toRefusedResult(id, refusal), record },
      );
    }
  }
  return results;
}

export async function pushRecords(
  { database, clock }: Dependencies,
  caller: Caller,
  request: PushRequest,
): Promise<PushResponse> {
  const now = clock.getNow();
  const deviceOffsetMs = measureDeviceOffsetMs(request, now);
  const results: PushResult[] = [];

  const edits: BatchEdit[] = [];
  for (const [batchIndex, fields] of request.records.entries()) {
    try {
      edits.push({
        type: parseWritableType(fields.type, caller),
        batchIndex,
        ...parseEdit(fields, deviceOffsetMs, now),
      });
    } catch (error) {
      results[batchIndex] = toRefusedResult(fields.id, toRefusal(error));
    }
  }

  const appliedResults = await database.runTenantTransaction(caller.orgId, (scope) =>
    applyBatch({ scope, caller, now }, edits),
  );
  for (const [batchIndex, result] of appliedResults) {
    results[batchIndex] = result;
  }
  return { results };
}
