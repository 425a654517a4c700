import type { LocalDate } from '@fuel-fleet/domain/calendar';
import type { Shift, ShiftHours, ShiftRecord, ShiftTemplateRecord } from '@fuel-fleet/domain/shifts';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';

export async function listShifts({ transaction, orgId }: TenantScope, ids: string[]): Promise<ShiftRecord[]> {
  const rows = await transaction
    .selectFrom('shifts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
  return rows.map((row) => ({ type: 'shift', ...row }));
}

/** Both dates are inclusive. Without `lastDate` the range has no end. */
export function listDriverShifts(
  { transaction, orgId }: TenantScope,
  driverIds: string[],
  firstDate: LocalDate,
  lastDate: LocalDate = 'infinity',
): Promise<Shift[]> {
  return transaction
    .selectFrom('shifts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny('driverId', driverIds))
    .where((builder) => builder.between('date', firstDate, lastDate))
    .execute();
}

export async function upsertShifts({ transaction, orgId }: TenantScope, shifts: Shift[]): Promise<void> {
  if (shifts.length === 0) {
    return;
  }
  await transaction
    .insertInto('shifts')
    .values(shifts.map((shift) => ({ ...shift, orgId })))
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'id']).doUpdateSet((builder) => ({
        driverId: builder.ref('excluded.driverId'),
        date: builder.ref('excluded.date'),
        start: builder.ref('excluded.start'),
        end: builder.ref('excluded.end'),
        truckId: builder.ref('excluded.truckId'),
      })),
    )
    .execute();
}

export async function deleteShifts({ transaction, orgId }: TenantScope, ids: string[]): Promise<void> {
  await transaction.deleteFrom('shifts').where('orgId', '=', orgId).where(matchAny('id', ids)).execute();
}

export async function listShiftTemplates({ transaction, orgId }: TenantScope): Promise<ShiftTemplateRecord[]> {
  const rows = await transaction
    .selectFrom('shiftTemplates')
    .select(['id', 'start', 'end'])
    .where('orgId', '=', orgId)
    .orderBy('start')
    .execute();
  return rows.map((row) => ({ type: 'shift_template', ...row }));
}

export async function deleteShiftTemplates({ transaction, orgId }: TenantScope): Promise<void> {
  await transaction.deleteFrom('shiftTemplates').where('orgId', '=', orgId).execute();
}

/** Stores repeated hours once. */
export async function insertShiftTemplates(
  { transaction, orgId }: TenantScope,
  templates: ShiftHours[],
): Promise<void> {
  await transaction
    .insertInto('shiftTemplates')
    .values(templates.map((template) => ({ ...template, orgId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
