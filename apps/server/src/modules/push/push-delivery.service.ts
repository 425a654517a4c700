import type { Instant } from '@fuel-fleet/domain/calendar';
import { DEFAULT_LANGUAGE, type Language } from '@fuel-fleet/domain/language';
import type { PushType } from '@fuel-fleet/domain/push';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listValidSessionIds } from '../auth/sessions.repository.ts';
import { findMemberSync } from '../users/member-syncs.repository.ts';
import type { PushEvent, PushJobPayload } from './enqueue-push.ts';
import { PUSH_MESSAGES } from './push.messages.ts';
import { deletePushToken, findPushSettings, findSessionPushToken } from './push.repository.ts';

const EVENT_PUSH_TYPES: Record<PushEvent, PushType> = {
  alert_published: 'alert',
  alert_updated: 'alert',
  rack_down_reported: 'alert',
  arm_issue_reported: 'alert',
  road_closure_reported: 'alert',
  document_expiring: 'doc_expiry',
  document_expired: 'doc_expiry',
  document_requested: 'doc_expiry',
  request_created: 'request',
  request_answered: 'request',
  request_decided: 'request',
  swap_requested: 'request',
  message_received: 'chat',
  load_rejected: 'load',
  statement_issued: 'statement',
  schedule_changed: 'schedule',
};

interface Recipient {
  token: string;
  disabledTypes: PushType[];
  language: Language;
}

/** Returns undefined when the session has ended, its user is deactivated, or its token moved to another session. */
async function findRecipient(scope: TenantScope, sessionId: string, now: Instant): Promise<Recipient | undefined> {
  const registration = await findSessionPushToken(scope, sessionId);
  const validSessionIds = await listValidSessionIds(scope, [sessionId], now);
  if (!registration?.isUserActive || validSessionIds.length === 0) {
    return undefined;
  }
  const settings = await findPushSettings(scope, registration.userId);
  const lastSync = await findMemberSync(scope, registration.userId);
  return {
    token: registration.token,
    disabledTypes: settings?.disabledTypes ?? [],
    language: lastSync?.language ?? DEFAULT_LANGUAGE,
  };
}

/** Reads the recipient on every attempt, so a sign-out or a changed switch also stops a queued push. */
export async function deliverPush({ database, clock, pushService }: Dependencies, job: PushJobPayload): Promise<void> {
  const { orgId, sessionId, event, id, expiresAt } = job;
  const now = clock.getNow();
  const recipient = await database.runTenantQuery(orgId, (scope) => findRecipient(scope, sessionId, now));
  if (recipient === undefined) {
    await database.runTenantTransaction(orgId, (scope) => deletePushToken(scope, 'sessionId', sessionId));
    return;
  }

  const { token, disabledTypes, language } = recipient;
  const type = EVENT_PUSH_TYPES[event];
  const isExpired = expiresAt !== undefined && expiresAt <= now;
  if (isExpired || disabledTypes.includes(type)) {
    return;
  }

  const text = PUSH_MESSAGES[language][event];
  const outcome = await pushService.sendPush({ token, ...text, payload: { type, id } }, expiresAt);
  if (outcome === 'invalid_token') {
    await database.runTenantTransaction(orgId, (scope) => deletePushToken(scope, 'token', token));
  }
}
