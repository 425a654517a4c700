import { randomUUID } from 'node:crypto';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { indexById, listUniqueValues } from '@fuel-fleet/domain/collections';
import {
  applyShiftEdits,
  type NewShift,
  type ShiftEdit,
  type ShiftHours,
  type ShiftRecord,
  type ShiftTemplateRecord,
} from '@fuel-fleet/domain/shifts';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { assertActiveDrivers } from './active-drivers.ts';
import { enqueueShiftPushes } from './schedule-pushes.ts';
import {
  deleteShifts,
  deleteShiftTemplates,
  insertShiftTemplates,
  listShifts,
  listShiftTemplates,
  upsertShifts,
} from './shifts.repository.ts';

/** Overlaps are stored: the builder warns about them, and the broker decides. */
export async function writeShiftEdits(scope: TenantScope, edits: ShiftEdit[], now: Instant): Promise<void> {
  const editedIds = edits.map((edit) => edit.id);
  const previousShifts = await listShifts(scope, editedIds);
  const nextShifts = applyShiftEdits([], edits);
  await assertActiveDrivers(scope, listUniqueValues(nextShifts.map((shift) => shift.driverId)), 'driverId');

  const nextShiftsById = indexById(nextShifts);
  const deletedIds = editedIds.filter((id) => !nextShiftsById.has(id));
  await deleteShifts(scope, deletedIds);
  await upsertShifts(scope, nextShifts);
  await enqueueShiftPushes(scope, previousShifts, nextShifts, now);
}

export function saveShiftEdits({ database, clock }: Dependencies, caller: Caller, edits: ShiftEdit[]): Promise<void> {
  return database.runTenantTransaction(caller.orgId, (scope) => writeShiftEdits(scope, edits, clock.getNow()));
}

export async function createShift(
  dependencies: Dependencies,
  caller: Caller,
  { newId: id = randomUUID(), ...shift }: NewShift,
): Promise<ShiftRecord> {
  await saveShiftEdits(dependencies, caller, [{ id, shift }]);
  return { type: 'shift', id, orgId: caller.orgId, ...shift };
}

export function replaceShiftTemplates(
  { database }: Dependencies,
  caller: Caller,
  templates: ShiftHours[],
): Promise<{ templates: ShiftTemplateRecord[] }> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    await deleteShiftTemplates(scope);
    await insertShiftTemplates(scope, templates);
    return { templates: await listShiftTemplates(scope) };
  });
}
