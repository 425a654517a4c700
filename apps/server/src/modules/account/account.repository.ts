import type { UserRecord } from '@fuel-fleet/domain/users';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

export async function countZones({ transaction, orgId }: TenantScope, ids: string[]): Promise<number> {
  const rows = await transaction
    .selectFrom('zones')
    .select('id')
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
  return rows.length;
}

export async function updateProfile(
  { transaction, orgId }: TenantScope,
  { id, fullName, phone, zoneIds }: UserRecord,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ fullName, phone, zoneIds })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
}
