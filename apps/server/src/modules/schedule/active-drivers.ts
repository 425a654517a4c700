import { indexById } from '@fuel-fleet/domain/collections';
import type { UserRecord } from '@fuel-fleet/domain/users';
import type { TenantScope } from '../../database/database.ts';
import { UnprocessableError } from '../../http/errors.ts';
import { listUsers } from '../users/users.repository.ts';

/** Returns those of `ids` that are active drivers of the organisation, by id. */
export async function fetchActiveDrivers(scope: TenantScope, ids: string[]): Promise<Map<string, UserRecord>> {
  const users = await listUsers(scope, ids);
  return indexById(users.filter((user) => user.active && user.role === 'driver'));
}

export async function assertActiveDrivers(scope: TenantScope, ids: string[], fieldName: string): Promise<void> {
  const drivers = await fetchActiveDrivers(scope, ids);
  const invalidId = ids.find((id) => !drivers.has(id));
  if (invalidId !== undefined) {
    throw new UnprocessableError('SCHEDULE_DRIVER_INACTIVE', `${fieldName}=${invalidId} is not an active driver`);
  }
}
