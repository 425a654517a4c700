import type { Instant } from '@fuel-fleet/domain/calendar';
import { sql } from 'kysely';
import type { SystemScope, TenantScope } from '../../database/database.ts';

export async function hasTables({ transaction }: SystemScope): Promise<boolean> {
  const { rows } = await sql`select 1 from pg_stat_user_tables limit 1`.execute(transaction);
  return rows.length > 0;
}

/** Roles belong to the cluster, so a dump holds the grants to this role but not the role itself. */
export async function createTenantRoleIfAbsent({ transaction }: SystemScope): Promise<void> {
  const { rows } = await sql<{ isMember: boolean }>`
    select pg_has_role(oid, 'member') as is_member from pg_roles where rolname = 'fuel_fleet_tenant'
  `.execute(transaction);
  if (rows.length === 0) {
    await sql`create role fuel_fleet_tenant nologin`.execute(transaction);
  }
  if (!rows[0]?.isMember) {
    await sql`grant fuel_fleet_tenant to current_user`.execute(transaction);
  }
}

/** Returns the number of organisations. */
export async function rotateSyncEpochs({ transaction }: SystemScope): Promise<number> {
  const { numUpdatedRows } = await transaction
    .updateTable('organisations')
    .set({ syncEpoch: sql`gen_random_uuid()` })
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** Any of these may have been used or revoked after the backup. */
export async function revokeAllCredentials({ transaction }: SystemScope, now: Instant): Promise<void> {
  await transaction.updateTable('sessions').set({ revokedAt: now }).where('revokedAt', 'is', null).execute();
  await transaction.deleteFrom('magicLinks').execute();
  await transaction.deleteFrom('invites').where('usedBy', 'is', null).execute();
}

/** A load that is pending in the backup may have been approved and paid after it. Returns the number flagged. */
export async function flagPendingLoads({ transaction }: SystemScope): Promise<number> {
  const { numAffectedRows } = await sql`
    update loads set entry_flags = array_append(entry_flags, 'restored')
    where status = 'submitted' and not is_deleted and 'restored' <> all(entry_flags)
  `.execute(transaction);
  return Number(numAffectedRows);
}

/** Makes every later statement number greater than `lowerBound`. The bound never moves backwards. */
export async function advanceStatementNumbers({ transaction }: SystemScope, lowerBound: number): Promise<void> {
  await transaction
    .updateTable('organisations')
    .set({ statementNumberBound: lowerBound })
    .where('statementNumberBound', '<', lowerBound)
    .execute();
}

export function findMemberAccess(
  { transaction, orgId }: TenantScope,
  userId: string,
): Promise<{ active: boolean; erasedAt: Instant | null; passwordHash: string | null } | undefined> {
  return transaction
    .selectFrom('users')
    .select(['active', 'erasedAt', 'passwordHash'])
    .where('orgId', '=', orgId)
    .where('id', '=', userId)
    .executeTakeFirst();
}

export async function listOrganisationIdsWithoutBroker({ transaction }: SystemScope): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from organisations except select org_id from users where role = 'broker' and active
  `.execute(transaction);
  return rows.map((row) => row.id);
}

export async function insertRestore({ transaction }: SystemScope, restoredAt: Instant): Promise<void> {
  await transaction.insertInto('restores').values({ restoredAt }).execute();
}

export async function findLastRestoredAt({ transaction }: SystemScope): Promise<Instant | undefined> {
  const row = await transaction.selectFrom('restores').selectAll().orderBy('restoredAt', 'desc').executeTakeFirst();
  return row?.restoredAt;
}
