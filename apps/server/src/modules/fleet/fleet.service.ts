import type { FleetRecord, FleetRecordType } from '@fuel-fleet/domain/fleet';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { toFleetRecord } from './fleet-records.ts';
import { insertFleetRow } from './fleet.repository.ts';

export async function createFleetRecord(
  { database }: Dependencies,
  caller: Caller,
  type: FleetRecordType,
  input: object,
): Promise<FleetRecord> {
  const row = await database.runTenantTransaction(caller.orgId, (scope) => insertFleetRow(scope, type, input));
  return toFleetRecord(type, row, caller.role);
}
