import type { Instant } from '@fuel-fleet/domain/calendar';
import type { Insertable, Selectable } from 'kysely';
import type { SystemScope } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

/** One sent e-mail. Its link and its typed code are two ways to redeem the same row. */
export type MagicLink = Selectable<Tables['magicLinks']>;

export async function insertMagicLink(
  { transaction }: SystemScope,
  values: Insertable<Tables['magicLinks']>,
): Promise<void> {
  await transaction.insertInto('magicLinks').values(values).execute();
}

export function findMagicLink(
  { transaction }: SystemScope,
  tokenHash: string,
  now: Instant,
): Promise<MagicLink | undefined> {
  return transaction
    .selectFrom('magicLinks')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export function listNewestMagicLinks(
  { transaction }: SystemScope,
  email: string,
  now: Instant,
  maxCount: number,
): Promise<MagicLink[]> {
  return transaction
    .selectFrom('magicLinks')
    .selectAll()
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .orderBy('id', 'desc')
    .limit(maxCount)
    .execute();
}

/** Returns the ids of the deleted rows. */
export async function deleteMagicLinks({ transaction }: SystemScope, email: string): Promise<string[]> {
  const rows = await transaction.deleteFrom('magicLinks').where('email', '=', email).returning('id').execute();
  return rows.map((row) => row.id);
}

export async function deleteExpiredMagicLinks({ transaction }: SystemScope, now: Instant): Promise<void> {
  await transaction.deleteFrom('magicLinks').where('expiresAt', '<=', now).execute();
}
