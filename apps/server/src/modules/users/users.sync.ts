import type { Role } from '@fuel-fleet/domain/users';
import type { TenantScope } from '../../database/database.ts';
import { listInvites } from '../invites/invites.repository.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { isBrokerOrOwner, type RecordReaders } from '../sync/record-reader.ts';
import { listUsers } from './users.repository.ts';

async function listActiveNames(
  scope: TenantScope,
  ids: string[],
  role: Role,
): Promise<{ id: string; fullName: string }[]> {
  const users = await listUsers(scope, ids);
  return users.filter((user) => user.active && user.role === role).map(({ id, fullName }) => ({ id, fullName }));
}

export const USER_READERS: RecordReaders<'organisation' | 'user' | 'colleague' | 'broker_contact' | 'invite'> = {
  organisation: {
    roles: ['broker', 'driver', 'mechanic'],
    listVisibleRecords: async (scope) => [await getOrganisation(scope)],
  },
  user: {
    roles: ['broker', 'driver', 'mechanic'],
    async listVisibleRecords(scope, ids, caller) {
      const users = await listUsers(scope, ids);
      return users.filter((user) => isBrokerOrOwner(caller, user.id));
    },
  },
  colleague: {
    roles: ['driver'],
    async listVisibleRecords(scope, ids) {
      const names = await listActiveNames(scope, ids, 'driver');
      return names.map((name) => ({ type: 'colleague', ...name }));
    },
  },
  broker_contact: {
    roles: ['driver', 'mechanic'],
    async listVisibleRecords(scope, ids) {
      const names = await listActiveNames(scope, ids, 'broker');
      return names.map((name) => ({ type: 'broker_contact', ...name }));
    },
  },
  invite: { roles: ['broker'], listVisibleRecords: listInvites },
};
