import type { Instant } from '@fuel-fleet/domain/calendar';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/database.ts';

export const SEND_PUSH_JOB = 'send_push';

/** Selects a push's type and its fixed text, which holds no pay, medical or message content. */
export type PushEvent =
  | 'alert_published'
  | 'alert_updated'
  | 'rack_down_reported'
  | 'arm_issue_reported'
  | 'road_closure_reported'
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
  /** A push that is undelivered at this time is dropped. */
  expiresAt?: Instant;
}

export interface PushJobPayload extends Omit<PushRequest, 'userIds'> {
  orgId: string;
  sessionId: string;
}

/**
 * Jobs send the push after the commit, so a push failure never fails the action. Each registered phone has its own
 * job, so a retry repeats nothing for the others.
 */
export async function enqueuePush(
  { transaction, orgId }: TenantScope,
  { userIds, ...request }: PushRequest,
): Promise<void> {
  const sharedPayload = JSON.stringify({ ...request, orgId });
  await sql`
    select enqueue_job(${SEND_PUSH_JOB}, (${sharedPayload}::jsonb || jsonb_build_object('sessionId', session_id))::json)
    from push_tokens where org_id = ${orgId} and user_id = any(${userIds})
  `.execute(transaction);
}
