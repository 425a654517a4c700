import type { ScheduleRequestRecord } from '@fuel-fleet/domain/schedule-requests';
import type { Caller } from '../../http/caller.ts';
import { isBrokerOrOwner } from '../sync/record-reader.ts';
import type { StoredRequest } from './requests.repository.ts';

export function isRequestVisible(request: StoredRequest, caller: Caller): boolean {
  return !request.isWithdrawn && (isBrokerOrOwner(caller, request.driverId) || request.swapWithId === caller.userId);
}

/** Lists each field, so that a new column never reaches the colleague by accident. */
export function toRequestRecord(request: StoredRequest, caller: Caller): ScheduleRequestRecord {
  return {
    type: 'schedule_request',
    id: request.id,
    orgId: request.orgId,
    driverId: request.driverId,
    kind: request.kind,
    date: request.date,
    swapWithId: request.swapWithId,
    ...(isBrokerOrOwner(caller, request.driverId) && { reason: request.reason }),
    status: request.status,
    swapAnswer: request.swapAnswer,
    version: request.version,
    updatedAt: request.editedAt,
  };
}
