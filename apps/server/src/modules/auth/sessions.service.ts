import type { AuthResponse } from '@fuel-fleet/domain/auth';
import { addMilliseconds, DAY_MS, type Instant } from '@fuel-fleet/domain/calendar';
import type { Subscription } from '@fuel-fleet/domain/organisation';
import type { SystemScope, TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { UnauthorizedError } from '../../http/errors.ts';
import { getUser } from '../users/users.repository.ts';
import { hasSessionTombstone } from './session-tombstones.repository.ts';
import { findSession, insertSession, updateSession, type StoredSession } from './sessions.repository.ts';
import { generateSecretToken, hashSecretToken, signAccessToken, verifyAccessToken } from './tokens.ts';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

function assertSessionUnrevoked(session: StoredSession | undefined, now: Instant): asserts session is StoredSession {
  if (session === undefined || session.revokedAt !== null || session.expiresAt <= now) {
    throw new UnauthorizedError('SESSION_EXPIRED', 'The session is unknown, revoked or expired');
  }
}

function assertSessionValid(session: StoredSession | undefined, now: Instant): asserts session is StoredSession {
  if (session?.isUserActive === false) {
    throw new UnauthorizedError('ACCOUNT_DEACTIVATED', `userId=${session.userId} is deactivated`);
  }
  assertSessionUnrevoked(session, now);
}

/** Under the organisation's lock, this stops a request whose phone was signed out after it was authenticated. */
export async function getUnrevokedSession(scope: SystemScope, sessionId: string, now: Instant): Promise<StoredSession> {
  const session = await findSession(scope, 'id', sessionId);
  assertSessionUnrevoked(session, now);
  return session;
}

export async function startSession(
  { clock, settings }: Dependencies,
  scope: TenantScope,
  userId: string,
  deviceName?: string,
): Promise<AuthResponse> {
  const now = clock.getNow();
  const user = await getUser(scope, userId);
  const refreshToken = generateSecretToken();
  const sessionId = await insertSession(scope, {
    orgId: user.orgId,
    userId,
    deviceName,
    refreshTokenHash: hashSecretToken(refreshToken),
    createdAt: now,
    lastUsedAt: now,
    expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
  });
  const caller = { userId, orgId: user.orgId, role: user.role, sessionId };
  return { accessToken: await signAccessToken(caller, settings.jwtSecret, now), refreshToken, user };
}

/** The refresh token does not rotate, so a lost response cannot sign a driver out. */
export function refreshSession(
  { database, clock, settings }: Dependencies,
  refreshToken: string,
): Promise<AuthResponse> {
  const now = clock.getNow();
  return database.runSystemTransaction(async (scope) => {
    const refreshTokenHash = hashSecretToken(refreshToken);
    const session = await findSession(scope, 'refreshTokenHash', refreshTokenHash);
    if (session === undefined && (await hasSessionTombstone(scope, refreshTokenHash))) {
      throw new UnauthorizedError('ACCOUNT_DEACTIVATED', 'The account or organisation of refreshToken was deleted');
    }
    assertSessionValid(session, now);
    await updateSession(scope, session.sessionId, {
      lastUsedAt: now,
      expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
    });
    const user = await getUser({ ...scope, orgId: session.orgId }, session.userId);
    return { accessToken: await signAccessToken(session, settings.jwtSecret, now), refreshToken, user };
  });
}

/** Reads the session on every call, so that revocation and deactivation apply at once. */
export async function authenticateAccessToken(
  { database, clock, settings }: Dependencies,
  accessToken: string,
): Promise<{ caller: Caller; subscription: Subscription }> {
  const now = clock.getNow();
  const sessionId = await verifyAccessToken(accessToken, settings.jwtSecret, now);
  const session = await database.runSystemQuery((scope) => findSession(scope, 'id', sessionId));
  assertSessionValid(session, now);
  const { userId, orgId, role, subscriptionStatus, trialEndsAt } = session;
  return { caller: { userId, orgId, role, sessionId }, subscription: { subscriptionStatus, trialEndsAt } };
}

export async function endSession({ database, clock }: Dependencies, caller: Caller): Promise<void> {
  await database.runSystemTransaction((scope) => updateSession(scope, caller.sessionId, { revokedAt: clock.getNow() }));
  await database.events.publishEvent({ kind: 'sessions_ended', userId: caller.userId });
}
