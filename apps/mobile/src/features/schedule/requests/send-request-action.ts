import type { ScheduleRequestRecord } from '@fuel-fleet/domain/schedule-requests';
import type { ApiClient } from '../../../data/api/api-client.ts';

/** Sends the `version` that is on screen, so that the server refuses the action if the request has changed. */
export function sendRequestAction(
  api: ApiClient,
  { id, version }: Pick<ScheduleRequestRecord, 'id' | 'version'>,
  action: 'approve' | 'deny' | 'answer',
  fields: object = {},
): Promise<ScheduleRequestRecord> {
  return api.sendRequest('POST', `/schedule-requests/${id}/${action}`, { body: { ...fields, version } });
}
