import type { ProfileChanges, UserRecord } from '@fuel-fleet/domain/users';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { UnprocessableError } from '../../http/errors.ts';
import { getUser } from '../users/users.repository.ts';
import { countZones, updateProfile } from './account.repository.ts';

export function changeProfile(
  { database }: Dependencies,
  caller: Caller,
  changes: ProfileChanges,
): Promise<UserRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const { zoneIds = [] } = changes;
    if ((await countZones(scope, zoneIds)) < zoneIds.length) {
      throw new UnprocessableError('REFERENCE_NOT_FOUND', `zoneIds names a zone outside orgId=${caller.orgId}`, {
        zoneIds: 'REFERENCE_NOT_FOUND',
      });
    }
    const user = { ...(await getUser(scope, caller.userId)), ...changes };
    await updateProfile(scope, user);
    return user;
  });
}
