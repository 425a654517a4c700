import type { Insertable } from 'kysely';
import type { SystemScope, TenantScope } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { Caller } from '../../http/caller.ts';

export interface Credentials {
  id: string;
  orgId: string;
  passwordHash: string | null;
}

export function findActiveCredentials({ transaction }: SystemScope, email: string): Promise<Credentials | undefined> {
  return transaction
    .selectFrom('users')
    .select(['id', 'orgId', 'passwordHash'])
    .where('email', '=', email)
    .where((builder) => builder.ref('active'))
    .executeTakeFirst();
}

/** Includes deactivated users, after the active one. */
export function listAccountsByEmail({ transaction }: SystemScope, email: string): Promise<Omit<Caller, 'sessionId'>[]> {
  return transaction
    .selectFrom('users')
    .select(['id as userId', 'orgId', 'role'])
    .where('email', '=', email)
    .orderBy('active', 'desc')
    .execute();
}

/** Returns the new id, or undefined when an active user has the same e-mail address. */
export async function insertUser(
  { transaction }: SystemScope,
  values: Insertable<Tables['users']>,
): Promise<string | undefined> {
  const row = await transaction
    .insertInto('users')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export async function updatePasswordHash(
  { transaction, orgId }: TenantScope,
  userId: string,
  passwordHash: string | null,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ passwordHash })
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .execute();
}
