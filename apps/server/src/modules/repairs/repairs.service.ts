import { randomUUID } from 'node:crypto';
import type {
  NewRepairRequest,
  RepairRequestInput,
  RepairRequestRecord,
  RepairStatusChange,
} from '@fuel-fleet/domain/repairs';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ValidationError } from '../../http/errors.ts';
import { reconcileRepairExpense } from '../expenses/expenses.service.ts';
import { listFleetRows } from '../fleet/fleet.repository.ts';
import { listUsers } from '../users/users.repository.ts';
import {
  deleteRepairRequest,
  getRepairRequest,
  insertRepairRequest,
  listRepairRequests,
  updateRepairRequest,
} from './repairs.repository.ts';

/** An edit may keep a truck that has since been archived, or a mechanic who has since been deactivated. */
async function assertReferencesUsable(
  scope: TenantScope,
  { truckId, mechanicId }: RepairRequestInput,
  previous?: RepairRequestInput,
): Promise<void> {
  if (truckId !== previous?.truckId) {
    const [truck] = await listFleetRows(scope, 'truck', [truckId]);
    if (!truck?.active) {
      throw new ValidationError({ truckId: 'REPAIR_TRUCK_UNAVAILABLE' });
    }
  }
  if (mechanicId !== null && mechanicId !== previous?.mechanicId) {
    const [mechanic] = await listUsers(scope, [mechanicId]);
    if (mechanic?.role !== 'mechanic' || !mechanic.active) {
      throw new ValidationError({ mechanicId: 'REPAIR_MECHANIC_UNAVAILABLE' });
    }
  }
}

/** Updates a request together with the expense of its invoice. */
export async function applyRepairChanges(
  scope: TenantScope,
  id: string,
  changes: RepairRequestInput | Pick<RepairRequestRecord, 'status' | 'invoiceAmount' | 'completedAt'>,
): Promise<RepairRequestRecord> {
  await updateRepairRequest(scope, id, changes);
  const request = await getRepairRequest(scope, id);
  await reconcileRepairExpense(scope, request);
  return request;
}

export function createRepairRequest(
  { database, clock }: Dependencies,
  caller: Caller,
  { newId: id = randomUUID(), ...input }: NewRepairRequest,
): Promise<RepairRequestRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const [earlierRequest] = await listRepairRequests(scope, [id]);
    await assertReferencesUsable(scope, input, earlierRequest);
    if (earlierRequest !== undefined) {
      return applyRepairChanges(scope, id, input);
    }
    return getRepairRequest(scope, await insertRepairRequest(scope, { ...input, id }, clock.getNow()));
  });
}

export function editRepairRequest(
  { database }: Dependencies,
  caller: Caller,
  id: string,
  input: RepairRequestInput,
): Promise<RepairRequestRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    await assertReferencesUsable(scope, input, await getRepairRequest(scope, id));
    return applyRepairChanges(scope, id, input);
  });
}

/** Any status can follow any other. Repeating 'done' corrects the invoice amount and keeps the completion time. */
export function changeRepairStatus(
  { database, clock }: Dependencies,
  caller: Caller,
  id: string,
  change: RepairStatusChange,
): Promise<RepairRequestRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const previous = await getRepairRequest(scope, id);
    const completedAt = change.status === 'done' ? (previous.completedAt ?? clock.getNow()) : null;
    return applyRepairChanges(scope, id, { ...change, completedAt });
  });
}

export function removeRepairRequest({ database }: Dependencies, caller: Caller, id: string): Promise<void> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const request = await getRepairRequest(scope, id);
    await deleteRepairRequest(scope, request.id);
  });
}
