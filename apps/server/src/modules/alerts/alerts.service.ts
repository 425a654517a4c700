import { randomUUID } from 'node:crypto';
import {
  isAlertActive,
  listAlertRecipients,
  type AlertRecord,
  type AlertType,
  type EditAlertInput,
  type PublishAlertInput,
} from '@fuel-fleet/domain/alerts';
import type { Instant } from '@fuel-fleet/domain/calendar';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors.ts';
import { enqueuePush, type PushEvent } from '../push/enqueue-push.ts';
import { listUsers } from '../users/users.repository.ts';
import { listAlerts, upsertAlert } from './alerts.repository.ts';

const PUBLICATION_EVENTS: Record<AlertType, PushEvent> = {
  rack_down: 'rack_down_reported',
  arm_issue: 'arm_issue_reported',
  road_closure: 'road_closure_reported',
  other: 'alert_published',
};

function assertFutureExpiry(expiresAt: Instant, now: Instant): void {
  if (expiresAt <= now) {
    throw new ValidationError({ expiresAt: 'ALERT_EXPIRY_IN_PAST' });
  }
}

async function getAlert(scope: TenantScope, alertId: string): Promise<AlertRecord> {
  const [alert] = await listAlerts(scope, [alertId]);
  if (alert === undefined) {
    throw new NotFoundError(`No alert with id=${alertId}`);
  }
  return alert;
}

async function listRecipientIds(scope: TenantScope, caller: Caller, zoneIds: string[]): Promise<string[]> {
  return listAlertRecipients(await listUsers(scope), zoneIds, caller.userId).map((member) => member.id);
}

function enqueueAlertPush(scope: TenantScope, alert: AlertRecord, event: PushEvent, userIds: string[]): Promise<void> {
  return enqueuePush(scope, { event, id: alert.id, userIds, expiresAt: alert.expiresAt });
}

async function applyEdit(
  scope: TenantScope,
  caller: Caller,
  storedAlert: AlertRecord,
  { notifiesAgain, ...input }: EditAlertInput,
  now: Instant,
): Promise<AlertRecord> {
  if (!isAlertActive(storedAlert, now)) {
    throw new ConflictError('ALERT_ENDED', `Alert id=${storedAlert.id} ended at expiresAt=${storedAlert.expiresAt}`);
  }
  assertFutureExpiry(input.expiresAt, now);
  const alert = { ...storedAlert, ...input, editedAt: now };
  await upsertAlert(scope, alert);

  const previousIds = new Set(await listRecipientIds(scope, caller, storedAlert.zoneIds));
  const recipientIds = await listRecipientIds(scope, caller, alert.zoneIds);
  const addedIds = recipientIds.filter((id) => !previousIds.has(id));
  await enqueueAlertPush(scope, alert, PUBLICATION_EVENTS[alert.alertType], addedIds);
  if (notifiesAgain) {
    const retainedIds = recipientIds.filter((id) => previousIds.has(id));
    await enqueueAlertPush(scope, alert, 'alert_updated', retainedIds);
  }
  return alert;
}

export function publishAlert(
  { database, clock }: Dependencies,
  caller: Caller,
  { id = randomUUID(), ...input }: PublishAlertInput,
): Promise<AlertRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const now = clock.getNow();
    const [storedAlert] = await listAlerts(scope, [id]);
    if (storedAlert !== undefined) {
      // The first response was lost, and the broker may have changed the form before submitting it again.
      return applyEdit(scope, caller, storedAlert, { ...input, notifiesAgain: false }, now);
    }

    assertFutureExpiry(input.expiresAt, now);
    const alert: AlertRecord = {
      type: 'alert',
      id,
      orgId: caller.orgId,
      ...input,
      isEndedEarly: false,
      createdBy: caller.userId,
      createdAt: now,
      editedAt: null,
    };
    await upsertAlert(scope, alert);
    const recipientIds = await listRecipientIds(scope, caller, alert.zoneIds);
    await enqueueAlertPush(scope, alert, PUBLICATION_EVENTS[alert.alertType], recipientIds);
    return alert;
  });
}

/** Members that the edit adds to the audience get a push, as for a new alert. */
export function editAlert(
  { database, clock }: Dependencies,
  caller: Caller,
  alertId: string,
  input: EditAlertInput,
): Promise<AlertRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) =>
    applyEdit(scope, caller, await getAlert(scope, alertId), input, clock.getNow()),
  );
}

/** Leaves an alert that has already ended unchanged. */
export function endAlert({ database, clock }: Dependencies, caller: Caller, alertId: string): Promise<AlertRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const now = clock.getNow();
    const storedAlert = await getAlert(scope, alertId);
    if (!isAlertActive(storedAlert, now)) {
      return storedAlert;
    }
    const alert = { ...storedAlert, expiresAt: now, isEndedEarly: true };
    await upsertAlert(scope, alert);
    return alert;
  });
}
