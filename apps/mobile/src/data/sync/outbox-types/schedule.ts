import { pickRequestInput, type ScheduleRequestInput } from '@fuel-fleet/domain/schedule-requests';
import type { OutboxTypeDefinitions } from '../outbox-type-definition.ts';

export interface ScheduleOutboxInputs {
  schedule_request: ScheduleRequestInput;
}

export const SCHEDULE_OUTBOX_TYPES: OutboxTypeDefinitions<ScheduleOutboxInputs> = {
  schedule_request: {
    listFilePaths: () => [],
    // A request that the restore lost returns as pending, which would reopen a denied one.
    findAuthoredInput: (request, userId) =>
      request.driverId === userId && request.status !== 'denied' ? pickRequestInput(request) : undefined,
  },
};
