import {
  listApprovalEdits,
  type RequestApproval,
  type RequestDecision,
  type ScheduleRequestRecord,
  type SwapAnswerInput,
} from '@fuel-fleet/domain/schedule-requests';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { isRequestVisible, toRequestRecord } from './request-records.ts';
import { listStoredRequests, upsertRequest, type StoredRequest } from './requests.repository.ts';
import { enqueueBrokerPush } from './schedule-pushes.ts';
import { listDriverShifts } from './shifts.repository.ts';
import { writeShiftEdits } from './shifts.service.ts';

export function assertPending({ id, status }: StoredRequest): void {
  if (status !== 'pending') {
    throw new ConflictError('SCHEDULE_REQUEST_DECIDED', `Schedule request id=${id} has status=${status}`);
  }
}

async function getPendingRequest(
  scope: TenantScope,
  caller: Caller,
  id: string,
  expectedVersion: number | undefined,
): Promise<StoredRequest> {
  const [request] = await listStoredRequests(scope, [id]);
  if (request === undefined || !isRequestVisible(request, caller)) {
    throw new NotFoundError(`No schedule request with id=${id}`);
  }
  assertPending(request);
  if (expectedVersion !== undefined && expectedVersion !== request.version) {
    throw new ConflictError(
      'SCHEDULE_REQUEST_CHANGED',
      `Expected version=${expectedVersion}, found ${request.version}`,
    );
  }
  return request;
}

function listAffectedDriverIds({ driverId, swapWithId }: StoredRequest): string[] {
  return swapWithId === null ? [driverId] : [driverId, swapWithId];
}

async function saveDecision(
  scope: TenantScope,
  caller: Caller,
  request: StoredRequest,
): Promise<ScheduleRequestRecord> {
  await upsertRequest(scope, request);
  await enqueuePush(scope, { event: 'request_decided', id: request.id, userIds: listAffectedDriverIds(request) });
  return toRequestRecord(request, caller);
}

export function approveRequest(
  { database, clock }: Dependencies,
  caller: Caller,
  id: string,
  { version, edits = [] }: RequestApproval,
): Promise<ScheduleRequestRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const request = await getPendingRequest(scope, caller, id, version);
    const shifts = await listDriverShifts(scope, listAffectedDriverIds(request), request.date, request.date);
    const record = await saveDecision(scope, caller, { ...request, status: 'approved' });
    await writeShiftEdits(scope, [...listApprovalEdits(record, shifts), ...edits], clock.getNow());
    return record;
  });
}

export function denyRequest(
  { database }: Dependencies,
  caller: Caller,
  id: string,
  { version }: RequestDecision,
): Promise<ScheduleRequestRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const request = await getPendingRequest(scope, caller, id, version);
    return saveDecision(scope, caller, { ...request, status: 'denied' });
  });
}

/** The colleague can change the answer until the broker decides. */
export function answerSwap(
  { database }: Dependencies,
  caller: Caller,
  id: string,
  { version, swapAnswer }: SwapAnswerInput,
): Promise<ScheduleRequestRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const request = await getPendingRequest(scope, caller, id, version);
    if (request.swapWithId !== caller.userId) {
      throw new ForbiddenError(`Schedule request id=${id} does not name userId=${caller.userId} as swapWithId`);
    }
    if (request.swapAnswer !== swapAnswer) {
      await upsertRequest(scope, { ...request, swapAnswer });
      await enqueueBrokerPush(scope, 'request_answered', id);
      await enqueuePush(scope, { event: 'request_answered', id, userIds: [request.driverId] });
    }
    return toRequestRecord({ ...request, swapAnswer }, caller);
  });
}
