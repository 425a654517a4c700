import type { MemberUpdate } from '@fuel-fleet/domain/members';
import type { UserRecord } from '@fuel-fleet/domain/users';
import { isUniqueViolation } from '../../database/database-errors.ts';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, UnprocessableError } from '../../http/errors.ts';
import { revokeUserSessions } from '../auth/sessions.repository.ts';
import { listFleetRows } from '../fleet/fleet.repository.ts';
import { deleteLaterAdjustments } from '../payroll/driver-deactivation.ts';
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

async function assertOtherBrokerExists(scope: TenantScope, brokerId: string): Promise<void> {
  const users = await listUsers(scope);
  if (!users.some((user) => user.role === 'broker' && user.active && user.id !== brokerId)) {
    throw new ConflictError('LAST_BROKER', `userId=${brokerId} is the only active broker`);
  }
}

export function editMember(
  { database }: Dependencies,
  caller: Caller,
  userId: string,
  update: MemberUpdate,
): Promise<UserRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    await assertZonesExist(scope, update.zoneIds ?? []);
    await updateUser(scope, userId, update);
    return getUser(scope, userId);
  });
}

export async function deactivateMember(
  { database, clock }: Dependencies,
  caller: Caller,
  userId: string,
): Promise<UserRecord> {
  const deactivatedMember = await database.runTenantTransaction(caller.orgId, async (scope) => {
    const member = await getUser(scope, userId);
    if (!member.active) {
      return member;
    }
    if (member.role === 'broker') {
      await assertOtherBrokerExists(scope, userId);
    }

    const now = clock.getNow();
    await updateUser(scope, userId, { active: false });
    await revokeUserSessions(scope, userId, now);
    if (member.role === 'driver') {
      await deleteLaterAdjustments(scope, caller, userId, now);
      await deleteFutureSchedule(scope, caller, userId, now);
    }
    return getUser(scope, userId);
  });
  await database.events.publishEvent({ kind: 'sessions_ended', userId });
  return deactivatedMember;
}

/** Revoked sessions stay revoked, so the member signs in again. */
export function reactivateMember({ database }: Dependencies, caller: Caller, userId: string): Promise<UserRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    try {
      await updateUser(scope, userId, { active: true });
    } catch (error) {
      if (isUniqueViolation(error)) {
        throw new ConflictError('MEMBER_EMAIL_TAKEN', `Another active user has the email of userId=${userId}`);
      }
      throw error;
    }
    return getUser(scope, userId);
  });
}
