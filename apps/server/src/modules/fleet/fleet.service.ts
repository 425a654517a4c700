import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Creation } from '@fuel-fleet/domain/fields';
import type { FleetRecord, FleetRecordType } from '@fuel-fleet/domain/fleet';
import type { RecordOfType } from '@fuel-fleet/domain/records';
import { isForeignKeyViolation } from '../../database/database-errors.ts';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { deleteSiteRates } from '../rates/rates.service.ts';
import { listUsers, removeZoneFromUsers } from '../users/users.repository.ts';
import { toFleetRecord } from './fleet-records.ts';
import { deleteFleetRow, listFleetRows, updateFleetRow, upsertFleetRows } from './fleet.repository.ts';

interface FleetReference {
  type: FleetRecordType;
  id: string;
}

async function getFleetRecord(scope: TenantScope, caller: Caller, { type, id }: FleetReference): Promise<FleetRecord> {
  const [row] = await listFleetRows(scope, type, [id]);
  if (row === undefined) {
    throw new NotFoundError(`No ${type} with id=${id}`);
  }
  return toFleetRecord(type, row, caller.role);
}

/** Lists every record of `type` as a broker sees it, archived ones included. */
export async function listFleetRecords<Type extends FleetRecordType>(
  scope: TenantScope,
  type: Type,
): Promise<RecordOfType<Type>[]> {
  return (await listFleetRows(scope, type)).map((row) => toFleetRecord(type, row, 'broker'));
}

export function createFleetRecord(
  { database }: Dependencies,
  caller: Caller,
  type: FleetRecordType,
  { newId: id = randomUUID(), ...input }: Creation & Record<string, unknown>,
): Promise<FleetRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    await upsertFleetRows(scope, type, [{ ...input, id }]);
    return getFleetRecord(scope, caller, { type, id });
  });
}

/** `updatedAt` flags the loads that offline phones entered earlier, so an edit that changes nothing leaves it. */
export function editFleetRecord(
  { database, clock }: Dependencies,
  caller: Caller,
  { type, id }: FleetReference,
  input: object,
): Promise<FleetRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const record = await getFleetRecord(scope, caller, { type, id });
    if (isDeepStrictEqual(record, { ...record, ...input })) {
      return record;
    }
    const row = await updateFleetRow(scope, type, id, { ...input, updatedAt: clock.getNow() });
    return toFleetRecord(type, row, caller.role);
  });
}

export function setFleetRecordActive(
  { database }: Dependencies,
  caller: Caller,
  reference: FleetReference,
  active: boolean,
): Promise<FleetRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const { type, id } = await getFleetRecord(scope, caller, reference);
    return toFleetRecord(type, await updateFleetRow(scope, type, id, { active }), caller.role);
  });
}

/** A member without zones gets every alert, so removing their last zone would widen their audience. */
async function assertMembersHaveOtherZones(scope: TenantScope, zoneId: string): Promise<void> {
  const member = (await listUsers(scope)).find(
    ({ active, zoneIds }) => active && zoneIds.length > 0 && zoneIds.every((id) => id === zoneId),
  );
  if (member !== undefined) {
    throw new ConflictError('RECORD_IN_USE', `The zone with id=${zoneId} is the only zone of userId=${member.id}`);
  }
}

export function deleteFleetRecord(
  { database, clock }: Dependencies,
  caller: Caller,
  reference: FleetReference,
): Promise<void> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const { type, id } = await getFleetRecord(scope, caller, reference);
    if (type === 'zone') {
      await assertMembersHaveOtherZones(scope, id);
      await removeZoneFromUsers(scope, id);
    }
    if (type === 'terminal' || type === 'station') {
      await deleteSiteRates({ scope, caller, now: clock.getNow() }, `${type}Id`, id);
    }
    try {
      await deleteFleetRow(scope, type, id);
    } catch (error) {
      if (isForeignKeyViolation(error)) {
        throw new ConflictError('RECORD_IN_USE', `The ${type} with id=${id} is referenced by table=${error.table}`);
      }
      throw error;
    }
  });
}
