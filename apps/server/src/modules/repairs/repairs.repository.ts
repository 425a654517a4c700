import type { Instant } from '@fuel-fleet/domain/calendar';
import type { RepairRequestInput, RepairRequestRecord } from '@fuel-fleet/domain/repairs';
import type { Updateable } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';
import { NotFoundError } from '../../http/errors.ts';

export async function listRepairRequests(
  { transaction, orgId }: TenantScope,
  ids: string[],
): Promise<RepairRequestRecord[]> {
  const rows = await transaction
    .selectFrom('repairRequests')
    .innerJoin('trucks', (join) => join.on('trucks.orgId', '=', orgId).onRef('trucks.id', '=', 'truckId'))
    .selectAll('repairRequests')
    .select(['unitNumber', 'plate'])
    .where('repairRequests.orgId', '=', orgId)
    .where(matchAny('repairRequests.id', ids))
    .execute();
  return rows.map((row) => ({ type: 'repair_request', ...row }));
}

export async function getRepairRequest(scope: TenantScope, id: string): Promise<RepairRequestRecord> {
  const [request] = await listRepairRequests(scope, [id]);
  if (request === undefined) {
    throw new NotFoundError(`No repair request with id=${id}`);
  }
  return request;
}

export async function insertRepairRequest(
  { transaction, orgId }: TenantScope,
  input: RepairRequestInput & { id?: string },
  createdAt: Instant,
): Promise<string> {
  const { id } = await transaction
    .insertInto('repairRequests')
    .values({ ...input, orgId, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateRepairRequest(
  { transaction, orgId }: TenantScope,
  id: string,
  values: Updateable<Tables['repairRequests']>,
): Promise<void> {
  await transaction.updateTable('repairRequests').set(values).where('orgId', '=', orgId).where('id', '=', id).execute();
}

export async function deleteRepairRequest({ transaction, orgId }: TenantScope, id: string): Promise<void> {
  await transaction.deleteFrom('repairRequests').where('orgId', '=', orgId).where('id', '=', id).execute();
}
