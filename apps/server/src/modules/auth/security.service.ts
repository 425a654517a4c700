import type { PasswordChangeInput, SignedInDeviceList } from '@fuel-fleet/domain/auth';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { hash as hashPassword } from '@node-rs/argon2';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { NotFoundError } from '../../http/errors.ts';
import { listCallerSessions, revokeSessions } from './devices.repository.ts';
import { confirmIdentity } from './identity.service.ts';
import { getUnrevokedSession } from './sessions.service.ts';
import { replacePasswordHash } from './passwords.service.ts';

export async function listDevices({ database, clock }: Dependencies, caller: Caller): Promise<SignedInDeviceList> {
  const now = clock.getNow();
  return { sessions: await database.runTenantQuery(caller.orgId, (scope) => listCallerSessions(scope, caller, now)) };
}

export async function signOutDevice({ database, clock }: Dependencies, caller: Caller, id: string): Promise<void> {
  const now = clock.getNow();
  await database.runTenantTransaction(caller.orgId, async (scope) => {
    const sessions = await listCallerSessions(scope, caller, now);
    if (!sessions.some((session) => session.id === id)) {
      throw new NotFoundError(`The caller has no valid session with id=${id}`);
    }
    await revokeSessions(scope, [id], now);
  });
  await database.events.publishEvent({ kind: 'sessions_ended', userId: caller.userId });
}

async function revokeOtherSessions(scope: TenantScope, caller: Caller, now: Instant): Promise<void> {
  await getUnrevokedSession(scope, caller.sessionId, now);
  const sessions = await listCallerSessions(scope, caller, now);
  const otherIds = sessions.filter((session) => !session.isCurrent).map((session) => session.id);
  await revokeSessions(scope, otherIds, now);
}

export async function signOutOtherDevices({ database, clock }: Dependencies, caller: Caller): Promise<void> {
  await database.runTenantTransaction(caller.orgId, (scope) => revokeOtherSessions(scope, caller, clock.getNow()));
  await database.events.publishEvent({ kind: 'sessions_ended', userId: caller.userId });
}

/** Also sets a first password. Ends every session except the caller's. */
export async function changePassword(
  dependencies: Dependencies,
  caller: Caller,
  { newPassword, ...proof }: PasswordChangeInput,
  ipAddress: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await confirmIdentity(dependencies, caller, proof, ipAddress);
  const passwordHash = await hashPassword(newPassword);
  await database.runTenantTransaction(caller.orgId, async (scope) => {
    await revokeOtherSessions(scope, caller, clock.getNow());
    await replacePasswordHash(scope, caller.userId, passwordHash, clock.getNow());
  });
  await database.events.publishEvent({ kind: 'sessions_ended', userId: caller.userId });
}
