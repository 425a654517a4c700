import type { UserRecord } from '@fuel-fleet/domain/users';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import { NotFoundError } from '../../http/errors.ts';

/** Lists the whole organisation when `ids` is omitted. */
export async function listUsers({ transaction, orgId }: TenantScope, ids?: string[]): Promise<UserRecord[]> {
  const query = transaction
    .selectFrom('users')
    .select(['id', 'orgId', 'role', 'fullName', 'email', 'phone', 'zoneIds', 'active', 'erasedAt'])
    .select((builder) =>
      builder
        .selectFrom('driverTaxSettings')
        .select('hstRegistered')
        .where('driverTaxSettings.orgId', '=', orgId)
        .whereRef('driverId', '=', 'users.id')
        .orderBy('effectiveFrom', 'desc')
        .limit(1)
        .as('hstRegistered'),
    )
    .where('orgId', '=', orgId);
  const rows = await (ids === undefined ? query : query.where(matchAny('id', ids))).execute();
  return rows.map(({ erasedAt, ...row }) => ({
    type: 'user',
    ...row,
    hstRegistered: row.hstRegistered ?? false,
    isErased: erasedAt !== null,
  }));
}

export async function getUser(scope: TenantScope, userId: string): Promise<UserRecord> {
  const [user] = await listUsers(scope, [userId]);
  if (user === undefined) {
    throw new NotFoundError(`No user with id=${userId}`);
  }
  return user;
}

export async function updateUser(
  { transaction, orgId }: TenantScope,
  userId: string,
  values: Partial<Pick<UserRecord, 'fullName' | 'phone' | 'zoneIds' | 'active'>>,
): Promise<void> {
  if (Object.keys(values).length === 0) {
    return;
  }
  await transaction.updateTable('users').set(values).where('orgId', '=', orgId).where('id', '=', userId).execute();
}

export async function removeZoneFromUsers({ transaction, orgId }: TenantScope, zoneId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ zoneIds: sql`array_remove(zone_ids, ${zoneId})` })
    .where('orgId', '=', orgId)
    .where(sql<boolean>`${zoneId} = any(zone_ids)`)
    .execute();
}
