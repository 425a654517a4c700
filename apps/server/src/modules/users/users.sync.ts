import type { OrganisationRecord } from '@fuel-fleet/domain/organisation';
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

/** Lists each field, so that no pay or tax setting reaches a mechanic by accident. */
function toMechanicOrganisation(organisation: OrganisationRecord): OrganisationRecord {
  const { type, id, name, province, timeZone, subscriptionStatus, trialEndsAt, createdAt } = organisation;
  return { type, id, name, province, timeZone, subscriptionStatus, trialEndsAt, createdAt, firstOpenWeekStart: null };
}

export const USER_READERS: RecordReaders<'organisation' | 'user' | 'colleague' | 'broker_contact' | 'invite'> = {
  organisation: {
    roles: ['broker', 'driver', 'mechanic'],
    async listVisibleRecords(scope, _ids, caller) {
      const organisation = await getOrganisation(scope);
      return [caller.role === 'mechanic' ? toMechanicOrganisation(organisation) : organisation];
    },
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
