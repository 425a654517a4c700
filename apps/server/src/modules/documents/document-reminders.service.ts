import { getLocalDate, type Instant, type LocalDate } from '@fuel-fleet/domain/calendar';
import { listUniqueValues } from '@fuel-fleet/domain/collections';
import {
  findReminderThreshold,
  getDocumentState,
  groupByOwnerId,
  listComplianceItems,
  listUrgentItems,
} from '@fuel-fleet/domain/compliance';
import { getDocumentOwner, type DocumentRequestResult } from '@fuel-fleet/domain/documents';
import { DateTime } from 'luxon';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { NotFoundError } from '../../http/errors.ts';
import { findOrganisation, getTimeZone } from '../organisations/organisations.repository.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { listUsers } from '../users/users.repository.ts';
import { insertNewReminders, upsertDocumentRequests, type Reminder } from './document-reminders.repository.ts';
import { listCurrentStoredDocuments, listDocumentOwners, type StoredDocument } from './documents.repository.ts';

/** Reminders are due at this hour in the organisation's time zone. */
const REMINDER_HOUR = 8;
/** From this hour on, a reminder that downtime delayed waits for the next morning. */
const CUTOFF_HOUR = 20;

/** Returns when today's reminders became due, or undefined outside the hours in which they are sent. */
function findDueTime(now: Instant, timeZone: string): Instant | undefined {
  const localTime = DateTime.fromISO(now, { zone: timeZone });
  if (localTime.hour < REMINDER_HOUR || localTime.hour >= CUTOFF_HOUR) {
    return undefined;
  }
  return localTime.set({ hour: REMINDER_HOUR }).startOf('hour').toJSDate().toISOString();
}

async function listRemindableDocuments(scope: TenantScope, dueAt: Instant): Promise<StoredDocument[]> {
  const owners = await listDocumentOwners(scope);
  const activeOwnerIds = new Set(owners.filter((owner) => owner.active).map((owner) => owner.id));
  return (await listCurrentStoredDocuments(scope)).filter(
    (document) => document.uploadedAt < dueAt && activeOwnerIds.has(getDocumentOwner(document).id),
  );
}

function listDueReminders(documents: StoredDocument[], today: LocalDate): Reminder[] {
  return documents.flatMap(({ id, expiresOn }) => {
    const thresholdDays = findReminderThreshold(expiresOn, today);
    return thresholdDays === undefined ? [] : { documentId: id, expiresOn, thresholdDays };
  });
}

/** A reminder and its push job commit together, so concurrent or repeated runs enqueue each push once. */
export function sendExpiryReminders({ database, clock }: Dependencies, orgId: string): Promise<void> {
  return database.runTenantTransaction(orgId, async (scope) => {
    // The organisation can have been deleted since the job was enqueued.
    const organisation = await findOrganisation(scope);
    if (organisation === undefined) {
      return;
    }
    const { timeZone } = organisation;
    const dueAt = findDueTime(clock.getNow(), timeZone);
    if (dueAt === undefined) {
      return;
    }
    const today = getLocalDate(dueAt, timeZone);
    const documents = await listRemindableDocuments(scope, dueAt);
    const remindedIds = await insertNewReminders(scope, listDueReminders(documents, today));

    const users = await listUsers(scope);
    for (const document of documents.filter(({ id }) => remindedIds.has(id))) {
      const recipients = users.filter((user) => user.active && (user.role === 'broker' || user.id === document.userId));
      await enqueuePush(scope, {
        event: getDocumentState(document.expiresOn, today) === 'expired' ? 'document_expired' : 'document_expiring',
        id: document.id,
        userIds: recipients.map((user) => user.id),
      });
    }
  });
}

/** Reminds those of `userIds` who are active and have an expired, expiring or missing document. */
export function requestDocuments(
  { database, clock }: Dependencies,
  caller: Caller,
  userIds: string[],
): Promise<DocumentRequestResult> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const drivers = (await listUsers(scope, userIds)).filter((user) => user.role === 'driver');
    if (drivers.length < listUniqueValues(userIds).length) {
      throw new NotFoundError('userIds includes an id that is not a driver of this organisation');
    }
    const now = clock.getNow();
    const today = getLocalDate(now, await getTimeZone(scope));
    const documentsByOwnerId = groupByOwnerId(await listCurrentStoredDocuments(scope));

    const remindedIds: string[] = [];
    for (const { id } of drivers.filter((driver) => driver.active)) {
      const [urgentItem] = listUrgentItems(listComplianceItems('driver', documentsByOwnerId.get(id) ?? [], today));
      if (urgentItem !== undefined) {
        await enqueuePush(scope, { event: 'document_requested', id: urgentItem.document?.id ?? id, userIds: [id] });
        remindedIds.push(id);
      }
    }
    await upsertDocumentRequests(scope, remindedIds, now);
    return { remindedCount: remindedIds.length };
  });
}
