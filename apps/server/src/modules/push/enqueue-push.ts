import type { TenantScope } from '../../database/database.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';

export const SEND_PUSH_JOB = 'send_push';

/** Selects a push's type and its fixed text, which holds no pay, medical or message content. */
export type PushEvent =
  | 'alert_published'
  | 'document_expiring'
  | 'document_expired'
  | 'document_requested'
  | 'request_created'
  | 'request_answered'
  | 'request_decided'
  | 'swap_requested'
  | 'message_received'
  | 'load_rejected'
  | 'statement_issued'
  | 'schedule_changed';

export interface PushRequest {
  event: PushEvent;
  /** The payload's `id`. */
  id: string;
  userIds: string[];
}

/** A job sends the push after the commit, so a push failure never fails the action. */
export async function enqueuePush(scope: TenantScope, request: PushRequest): Promise<void> {
  if (request.userIds.length > 0) {
    await enqueueJob(scope, SEND_PUSH_JOB, { ...request, orgId: scope.orgId });
  }
}
