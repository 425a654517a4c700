import type { Instant } from '@fuel-fleet/domain/calendar';
import type { MemberUpdate } from '@fuel-fleet/domain/members';
import { isLastBroker, type UserRecord } from '@fuel-fleet/domain/users';
import { isUniqueViolation } from '../../database/database-errors.ts';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, UnprocessableError } from '../../http/errors.ts';
import { revokeUserSessions } from '../auth/sessions.repository.ts';
import { listFleetRows } from '../fleet/fleet.repository.ts';
import { deleteUnusedInvites } from '../invites/invites.repository.ts';
import { deleteLaterAdjustments } from '../payroll/driver-deactivation.ts';
import { enqueueJournalEntry } from '../restore/access-journal.ts';
import { deleteFutureSchedule } from '../schedule/driver-deactivation.ts';
import { getUser, listUsers, updateUser } from './users.repository.ts';

async function assertZonesExist(scope: TenantScope, zoneIds: string[]): Promise<void> {
  const zones = await listFleetRows(scope, 'zone', zoneIds);
  if (zones.length < zoneIds.length) {
    throw new UnprocessableError('REFERENCE_NOT_FOUND', `A zone in zoneIds=${zoneIds.join()} does not exist`, {
      zoneIds: 'REFERENCE_NOT_FOUND',
    });
  }
}

async function assertAccountNotErased(scope: TenantScope, userId: string): Promise<void> {
  if ((await getUser(scope, userId)).isErased) {
    throw new ConflictError('ACCOUNT_ERASED', `userId=${userId} deleted their account`);
  }
}

export function editMember(
  { database }: Dependencies,
  caller: Caller,
  userId: string,
  update: MemberUpdate,
): Promise<UserRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    await assertAccountNotErased(scope, userId);
    await assertZonesExist(scope, update.zoneIds ?? []);
    await updateUser(scope, userId, update);
    return getUser(scope, userId);
  });
}

export async function assertNotLastBroker(scope: TenantScope, member: UserRecord): Promise<void> {
  if (isLastBroker(member, await listUsers(scope))) {
    throw new ConflictError('LAST_BROKER', `userId=${member.id} is the only active broker`);
  }
}

/** After the commit, publish a `sessions_ended` event so that the member's sockets close. */
export async function applyDeactivation(
  scope: TenantScope,
  caller: Caller,
  member: UserRecord,
  now: Instant,
): Promise<void> {
  await updateUser(scope, member.id, { active: false });
  await enqueueJournalEntry(scope, { userId: member.id, actorId: caller.userId }, now);
  await revokeUserSessions(scope, member.id, now);
  if (member.role === 'broker') {
    // Every broker receives the unused codes, and could sign up again with one.
    await deleteUnusedInvites(scope, 'broker');
  }
  if (member.role === 'driver') {
    await deleteLaterAdjustments(scope, caller, member.id, now);
    await deleteFutureSchedule(scope, caller, member.id, now);
  }
}

export async function deactivateMember(
  { database, clock }: Dependencies,
  caller: Caller,
  userId: string,
): Promise<UserRecord> {
  const deactivatedMember = await database.runTenantTransaction(caller.orgId, async (scope) => {
    const member = await getUser(scope, userId);
    if (member.active) {
      await assertNotLastBroker(scope, member);
      await applyDeactivation(scope, caller, member, clock.getNow());
    }
    return getUser(scope, userId);
  });
  await database.events.publishEvent({ kind: 'sessions_ended', userId });
  return deactivatedMember;
}

/** Revoked sessions stay revoked, so the member signs in again. */
export function reactivateMember(
  { database, clock }: Dependencies,
  caller: Caller,
  userId: string,
): Promise<UserRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    await assertAccountNotErased(scope, userId);
    try {
      await updateUser(scope, userId, { active: true });
    } catch (error) {
      if (isUniqueViolation(error)) {
        throw new ConflictError('MEMBER_EMAIL_TAKEN', `Another active user has the email of userId=${userId}`);
      }
      throw error;
    }
    await enqueueJournalEntry(scope, { userId, actorId: caller.userId }, clock.getNow());
    return getUser(scope, userId);
  });
}
