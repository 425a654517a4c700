import { addWeeks, getWeekStart, type LocalDate } from './calendar.ts';
import { buildDriverDayKey, pickShiftInput, type Shift, type ShiftInput } from './shifts.ts';

export interface CopyContext {
  /** The shifts of both weeks. */
  shifts: readonly Shift[];
  dayOffKeys: ReadonlySet<string>;
  /** Takes the id of a driver or truck. */
  isActive: (ownerId: string) => boolean;
}

/**
 * Repeats the previous week in the week of `weekStart`. It fills empty days only, skips approved days off and
 * deactivated drivers, and leaves out archived trucks.
 */
export function listCopiedShifts(weekStart: LocalDate, { shifts, dayOffKeys, isActive }: CopyContext): ShiftInput[] {
  const previousWeekStart = addWeeks(weekStart, -1);
  const unavailableKeys = new Set([...dayOffKeys, ...shifts.map(buildDriverDayKey)]);
  return shifts
    .filter((shift) => getWeekStart(shift.date) === previousWeekStart && isActive(shift.driverId))
    .map((shift) => ({
      ...pickShiftInput(shift),
      date: addWeeks(shift.date, 1),
      truckId: shift.truckId !== null && isActive(shift.truckId) ? shift.truckId : null,
    }))
    .filter((shift) => !unavailableKeys.has(buildDriverDayKey(shift)));
}
