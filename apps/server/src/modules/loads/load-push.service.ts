import type { LoadAction } from '@fuel-fleet/domain/audit';
import { indexById } from '@fuel-fleet/domain/collections';
import { loadInputSchema, pickLoadInput, type LoadInput } from '@fuel-fleet/domain/loads';
import { z } from 'zod';
import type { Caller } from '../../http/caller.ts';
import { ForbiddenError, parseInput, type HttpError } from '../../http/errors.ts';
import { insertAuditEntries, type NewAuditEntry } from '../audit/audit.repository.ts';
import { addFileReferences, claimFiles, replaceFileReferences } from '../files/file-references.service.ts';
import { getTimeZone } from '../organisations/organisations.repository.ts';
import { toRefusal, type PushContext, type PushedEdit, type WriteOutcome } from '../sync/record-writer.ts';
import { isRejectionUnseen, resolveLoadEdit, type LoadEdit, type LoadEditContext } from './load-edits.ts';
import { listVisibleLoadRecords } from './load-records.ts';
import { fetchLoadReferences } from './load-references.ts';
import {
  insertLoads,
  listStoredLoads,
  refreshDuplicateFlags,
  upsertLoads,
  type StoredLoad,
} from './loads.repository.ts';

const compiledInputSchema = z.compile(loadInputSchema, { strict: true });

interface LoadChange {
  previous: StoredLoad | undefined;
  next: StoredLoad;
  action: LoadAction;
}

function parseLoadEdit(edit: PushedEdit, caller: Caller): LoadEdit {
  const { status = 'submitted', payAmount = null, driverId = caller.userId } = edit.fields;
  if (status === 'approved' || status === 'rejected' || payAmount !== null || driverId !== caller.userId) {
    throw new ForbiddenError('A driver may not set status, payAmount or driverId');
  }
  if (edit.deleted) {
    return { edit, input: compiledInputSchema.safeParse(edit.fields).data ?? null };
  }
  return { edit, input: parseInput(compiledInputSchema, edit.fields) };
}

export async function fetchEditContext(
  { scope, caller, now }: PushContext,
  inputs: LoadInput[],
): Promise<LoadEditContext> {
  const photoPaths = inputs.flatMap((input) => input.photoPaths);
  return {
    caller,
    now,
    timeZone: await getTimeZone(scope),
    references: await fetchLoadReferences(scope, inputs),
    fileClaims: await claimFiles(scope, caller.userId, photoPaths, now),
  };
}

function getAuditAction(edit: PushedEdit, previous: StoredLoad | undefined): LoadAction {
  if (previous === undefined) {
    return 'created';
  }
  if (edit.deleted) {
    return 'deleted';
  }
  if (isRejectionUnseen(edit, previous)) {
    return 'stale_edit';
  }
  return previous.status === 'rejected' ? 'resubmitted' : 'edited';
}

/** False for the writes that only order edits: a new stamp, and the deletion of a load that never arrived. */
function isAuditedChange({ previous, next }: LoadChange): boolean {
  return previous === undefined ? !next.isDeleted : next.version !== previous.version;
}

/** Returns the ids of the loads whose `isDuplicateBol` was inverted after they were written. */
export async function saveLoadChanges(
  { scope, caller, now }: PushContext,
  changes: LoadChange[],
): Promise<Set<string>> {
  // A batch can edit one load several times; its last state is stored.
  const loads = [...indexById(changes.map((change) => change.next)).values()];
  const bolNumbers = changes.flatMap(({ previous, next }) =>
    previous ? [previous.bolNumber, next.bolNumber] : next.bolNumber,
  );
  const photoReferences = loads.map((load) => ({ id: load.id, filePaths: load.isDeleted ? [] : load.photoPaths }));
  const auditEntries = changes.filter(isAuditedChange).map((change): NewAuditEntry => ({
    actorId: caller.userId,
    recordType: 'load',
    recordId: change.next.id,
    action: change.action,
    details: pickLoadInput(change.next),
    createdAt: now,
  }));

  if (changes.every((change) => change.previous === undefined)) {
    await insertLoads(scope, loads);
    await addFileReferences(scope, 'load', photoReferences);
  } else {
    await upsertLoads(scope, loads);
    await replaceFileReferences(scope, 'load', photoReferences);
  }
  await insertAuditEntries(scope, auditEntries);
  return refreshDuplicateFlags(scope, bolNumbers);
}

/** Uses a fixed number of queries for any batch size: it fetches once, decides in memory and writes once. */
export async function applyLoadEdits(context: PushContext, edits: PushedEdit[]): Promise<WriteOutcome> {
  const refusals = new Map<PushedEdit, HttpError>();
  const loadEdits: LoadEdit[] = [];
  for (const edit of edits) {
    try {
      loadEdits.push(parseLoadEdit(edit, context.caller));
    } catch (error) {
      refusals.set(edit, toRefusal(error));
    }
  }

  const inputs = loadEdits.flatMap(({ input }) => input ?? []);
  const editContext = await fetchEditContext(context, inputs);
  const loadsById = indexById(
    await listStoredLoads(
      context.scope,
      edits.map((edit) => edit.id),
    ),
  );
  const changes: LoadChange[] = [];
  for (const loadEdit of loadEdits) {
    try {
      const previous = loadsById.get(loadEdit.edit.id);
      const next = resolveLoadEdit(editContext, loadEdit, previous);
      if (next !== undefined) {
        loadsById.set(next.id, next);
        changes.push({ previous, next, action: getAuditAction(loadEdit.edit, previous) });
      }
    } catch (error) {
      refusals.set(loadEdit.edit, toRefusal(error));
    }
  }

  const invertedIds = await saveLoadChanges(context, changes);
  const savedLoads = [...loadsById.values()].map((load) =>
    invertedIds.has(load.id) ? { ...load, isDuplicateBol: !load.isDuplicateBol } : load,
  );
  return { refusals, records: listVisibleLoadRecords(savedLoads, context.caller) };
}
