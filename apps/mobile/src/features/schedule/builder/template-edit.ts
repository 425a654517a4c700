import {
  areHoursEqual,
  listDayShifts,
  pickShiftInput,
  sortShifts,
  type DriverDay,
  type Shift,
  type ShiftEdit,
  type ShiftHours,
} from '@fuel-fleet/domain/shifts';
import { v4 as generateUuid } from 'uuid';

/**
 * The edit that tapping `day` with `template` makes: it fills an empty day, with the driver's latest active truck,
 * clears a day that has the template's hours, and replaces other hours. Undefined for a day with several shifts.
 */
export function findTemplateEdit(
  shifts: readonly Shift[],
  day: DriverDay,
  template: ShiftHours,
  isTruckActive: (truckId: string) => boolean,
): ShiftEdit | undefined {
  const [shift, ...otherShifts] = listDayShifts(shifts, day);
  if (otherShifts.length > 0) {
    return undefined;
  }
  if (shift !== undefined) {
    return { id: shift.id, shift: areHoursEqual(shift, template) ? null : { ...pickShiftInput(shift), ...template } };
  }
  const truckIds = sortShifts(shifts.filter(({ driverId }) => driverId === day.driverId)).flatMap(
    ({ truckId }) => truckId ?? [],
  );
  return { id: generateUuid(), shift: { ...day, ...template, truckId: truckIds.filter(isTruckActive).at(-1) ?? null } };
}
