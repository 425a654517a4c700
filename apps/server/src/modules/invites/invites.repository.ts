import type { Instant } from '@fuel-fleet/domain/calendar';
import type { InviteRecord } from '@fuel-fleet/domain/invites';
import type { Role } from '@fuel-fleet/domain/users';
import type { SystemScope, TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

/** Skips each invite whose code is taken, and returns the others. `invites` must not be empty. */
export async function insertInvites(
  { transaction, orgId }: TenantScope,
  invites: Pick<InviteRecord, 'id' | 'code' | 'role' | 'label' | 'expiresAt'>[],
): Promise<InviteRecord[]> {
  const rows = await transaction
    .insertInto('invites')
    .values(invites.map((invite) => ({ ...invite, orgId })))
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
  return rows.map((row) => ({ type: 'invite', ...row }));
}

export async function listRoleInvites({ transaction, orgId }: TenantScope, role: Role): Promise<InviteRecord[]> {
  const rows = await transaction
    .selectFrom('invites')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('role', '=', role)
    .execute();
  return rows.map((row) => ({ type: 'invite', ...row }));
}

export async function listInvites({ transaction, orgId }: TenantScope, ids: string[]): Promise<InviteRecord[]> {
  const rows = await transaction
    .selectFrom('invites')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
  return rows.map((row) => ({ type: 'invite', ...row }));
}

export function findUsableInvite(
  { transaction }: SystemScope,
  code: string,
  now: Instant,
): Promise<Pick<InviteRecord, 'id' | 'orgId' | 'role'> | undefined> {
  return transaction
    .selectFrom('invites')
    .select(['id', 'orgId', 'role'])
    .where('code', '=', code)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Returns false when a concurrent transaction used or revoked the invite first. */
export async function markInviteUsed(
  { transaction, orgId }: TenantScope,
  id: string,
  usedBy: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('invites')
    .set({ usedBy })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .where('usedBy', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

export async function deleteInvite({ transaction, orgId }: TenantScope, id: string): Promise<void> {
  await transaction.deleteFrom('invites').where('orgId', '=', orgId).where('id', '=', id).execute();
}

export async function deleteUnusedInvites({ transaction, orgId }: TenantScope, role: Role): Promise<void> {
  await transaction
    .deleteFrom('invites')
    .where('orgId', '=', orgId)
    .where('role', '=', role)
    .where('usedBy', 'is', null)
    .execute();
}
