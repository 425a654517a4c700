import { idSchema } from '@fuel-fleet/domain/fields';
import {
  shiftHoursSchema,
  type DriverDay,
  type Shift,
  type ShiftEdit,
  type ShiftHours,
} from '@fuel-fleet/domain/shifts';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

/** The truck picker's value for "No truck". */
export const NO_TRUCK = '';

/** All shifts of one driver on one day. `useFieldArray` reserves the name `id`. */
export const dayFormSchema = z.object({
  shifts: z.array(shiftHoursSchema.safeExtend({ shiftId: idSchema, truckId: z.string() })),
});
export type ShiftFormValues = z.infer<typeof dayFormSchema>['shifts'][number];

export function toShiftFormValues({ id, start, end, truckId }: Shift): ShiftFormValues {
  return { shiftId: id, start, end, truckId: truckId ?? NO_TRUCK };
}

export function createShiftFormValues(hours: ShiftHours): ShiftFormValues {
  return { shiftId: generateUuid(), ...hours, truckId: NO_TRUCK };
}

/** Saves each of `formShifts`, and deletes those of `initialShifts` that were removed from the form. */
export function listDayEdits(
  { driverId, date }: DriverDay,
  initialShifts: Shift[],
  formShifts: ShiftFormValues[],
): ShiftEdit[] {
  const savingEdits = formShifts.map(({ shiftId, start, end, truckId }) => ({
    id: shiftId,
    shift: { driverId, date, start, end, truckId: truckId === NO_TRUCK ? null : truckId },
  }));
  const removedShifts = initialShifts.filter(({ id }) => !formShifts.some(({ shiftId }) => shiftId === id));
  return [...savingEdits, ...removedShifts.map(({ id }) => ({ id, shift: null }))];
}
