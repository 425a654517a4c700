import type { Instant } from '@fuel-fleet/domain/calendar';
import type { Subscription } from '@fuel-fleet/domain/organisation';
import type { Insertable, Updateable } from 'kysely';
import type { SystemScope, TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';
import type { Caller } from '../../http/caller.ts';

export interface StoredSession extends Caller, Subscription {
  isUserActive: boolean;
  expiresAt: Instant;
  revokedAt: Instant | null;
}

export async function insertSession(
  { transaction }: SystemScope,
  values: Insertable<Tables['sessions']>,
): Promise<string> {
  const { id } = await transaction.insertInto('sessions').values(values).returning('id').executeTakeFirstOrThrow();
  return id;
}

export function findSession(
  { transaction }: SystemScope,
  column: 'id' | 'refreshTokenHash',
  value: string,
): Promise<StoredSession | undefined> {
  return transaction
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('organisations', 'organisations.id', 'sessions.orgId')
    .select(['sessions.id as sessionId', 'userId', 'sessions.orgId', 'expiresAt', 'revokedAt'])
    .select(['role', 'users.active as isUserActive', 'subscriptionStatus', 'trialEndsAt'])
    .where(`sessions.${column}`, '=', value)
    .executeTakeFirst();
}

export async function listValidSessionIds(
  { transaction }: SystemScope,
  ids: string[],
  now: Instant,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('sessions')
    .select('id')
    .where(matchAny('id', ids))
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', now)
    .execute();
  return rows.map((row) => row.id);
}

export async function updateSession(
  { transaction }: SystemScope,
  id: string,
  values: Updateable<Tables['sessions']>,
): Promise<void> {
  await transaction.updateTable('sessions').set(values).where('id', '=', id).execute();
}

/** After the commit, publish a `sessions_ended` event so that the user's sockets close. */
export async function revokeUserSessions(
  { transaction, orgId }: TenantScope,
  userId: string,
  now: Instant,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ revokedAt: now })
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .execute();
}
