import { isDeepStrictEqual } from 'node:util';
import {
  pickRequestInput,
  scheduleRequestInputSchema,
  type ScheduleRequestInput,
} from '@fuel-fleet/domain/schedule-requests';
import { ForbiddenError, parseInput, ValidationError } from '../../http/errors.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { isEditNewer, isEditReplayed } from '../sync/edit-order.ts';
import type { PushContext, PushedEdit } from '../sync/record-writer.ts';
import { assertActiveDrivers } from './active-drivers.ts';
import { listStoredRequests, upsertRequest, type StoredRequest } from './requests.repository.ts';
import { assertPending } from './requests.service.ts';
import { enqueueBrokerPush } from './schedule-pushes.ts';

function buildPendingRequest(
  driverId: string,
  { id, editSeriesId, editNumber, editedAt }: PushedEdit,
  input: ScheduleRequestInput,
): Omit<StoredRequest, 'orgId'> {
  const editStamp = { version: 1, editSeriesId, editNumber, editedAt };
  return { ...input, ...editStamp, id, driverId, status: 'pending', swapAnswer: null, isWithdrawn: false };
}

async function withdrawRequest(
  { scope, caller }: PushContext,
  edit: PushedEdit,
  stored?: StoredRequest,
): Promise<void> {
  if (stored !== undefined) {
    assertPending(stored);
    await upsertRequest(scope, { ...stored, isWithdrawn: true });
    return;
  }
  // The push that creates the request may still be in transit.
  const { data: input } = scheduleRequestInputSchema.safeParse(edit.fields);
  if (input !== undefined) {
    await upsertRequest(scope, {
      ...buildPendingRequest(caller.userId, edit, input),
      swapWithId: null,
      isWithdrawn: true,
    });
  }
}

/** The edit may undo an earlier one that is still in transit, which its stamp then outranks. */
async function stampUnchangedRequest(
  scope: PushContext['scope'],
  edit: PushedEdit,
  stored: StoredRequest,
): Promise<void> {
  const { editSeriesId, editNumber, editedAt } = edit;
  if (editSeriesId !== null && isEditNewer(edit, stored)) {
    await upsertRequest(scope, { ...stored, editSeriesId, editNumber, editedAt });
  }
}

async function saveRequest({ scope, caller }: PushContext, edit: PushedEdit, stored?: StoredRequest): Promise<void> {
  const input = parseInput(scheduleRequestInputSchema, edit.fields);
  if (stored !== undefined) {
    if (stored.isWithdrawn || isEditReplayed(edit, stored)) {
      return;
    }
    if (isDeepStrictEqual(input, pickRequestInput(stored))) {
      return stampUnchangedRequest(scope, edit, stored);
    }
    assertPending(stored);
    if (!isEditNewer(edit, stored)) {
      return;
    }
  }
  if (input.swapWithId === caller.userId) {
    throw new ValidationError({ swapWithId: 'INVALID' });
  }
  const colleagueIds = input.swapWithId === null ? [] : [input.swapWithId];
  await assertActiveDrivers(scope, colleagueIds, 'swapWithId');

  const isReasonEdit =
    stored?.kind === input.kind && stored.date === input.date && stored.swapWithId === input.swapWithId;
  await upsertRequest(scope, {
    ...buildPendingRequest(caller.userId, edit, input),
    swapAnswer: isReasonEdit ? stored.swapAnswer : null,
    version: (stored?.version ?? 0) + 1,
  });
  if (!isReasonEdit) {
    await enqueueBrokerPush(scope, 'request_created', edit.id);
    await enqueuePush(scope, { event: 'swap_requested', id: edit.id, userIds: colleagueIds });
  }
}

/** Creates, edits or withdraws one of the caller's requests. A decided request keeps the server copy. */
export async function applyRequestEdit(context: PushContext, edit: PushedEdit): Promise<void> {
  const { userId } = context.caller;
  const { status = 'pending', driverId = userId } = edit.fields;
  if (status !== 'pending' || driverId !== userId) {
    throw new ForbiddenError('A driver may not set status or driverId');
  }
  const [stored] = await listStoredRequests(context.scope, [edit.id]);
  if (stored !== undefined && stored.driverId !== userId) {
    throw new ForbiddenError(`Schedule request id=${edit.id} belongs to another driver`);
  }
  await (edit.deleted ? withdrawRequest(context, edit, stored) : saveRequest(context, edit, stored));
}
