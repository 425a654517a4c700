import { DateTime } from 'luxon';
import { z } from 'zod';
import { addDays, type Instant, type LocalDate } from './calendar.ts';
import { indexById } from './collections.ts';
import { creationSchema, idSchema, localDateSchema } from './fields.ts';
import { timeOfDaySchema, type TimeOfDay } from './time-of-day.ts';

export const MAX_SHIFT_TEMPLATES = 8;
const MAX_SHIFT_EDITS = 5000;

export const shiftHoursSchema = z
  .object({ start: timeOfDaySchema, end: timeOfDaySchema })
  .refine((hours) => hours.start !== hours.end, { path: ['end'], error: 'SHIFT_END_EQUALS_START' });
export type ShiftHours = z.infer<typeof shiftHoursSchema>;

export const shiftInputSchema = shiftHoursSchema.safeExtend({
  driverId: idSchema,
  date: localDateSchema,
  truckId: idSchema.nullable().default(null),
});
export type ShiftInput = z.infer<typeof shiftInputSchema>;

export const newShiftSchema = shiftInputSchema.safeExtend(creationSchema.shape);
export type NewShift = z.infer<typeof newShiftSchema>;

/** Creates or replaces the shift `id`, or deletes it when `shift` is null. Applying an edit twice changes nothing. */
export const shiftEditSchema = z.object({ id: idSchema, shift: shiftInputSchema.nullable() });
export type ShiftEdit = z.infer<typeof shiftEditSchema>;

export const shiftEditsSchema = z.array(shiftEditSchema).max(MAX_SHIFT_EDITS, 'TOO_MANY');
export const shiftBatchSchema = z.object({ edits: shiftEditsSchema });

export const shiftTemplatesSchema = z.object({
  templates: z.array(shiftHoursSchema).min(1, 'REQUIRED').max(MAX_SHIFT_TEMPLATES, 'TOO_MANY'),
});

/** Offered until the organisation saves its own. */
export const DEFAULT_SHIFT_TEMPLATES: [ShiftHours, ...ShiftHours[]] = [
  { start: '05:00', end: '15:00' },
  { start: '17:00', end: '03:00' },
];

export interface Shift extends ShiftInput {
  id: string;
}

export interface ShiftRecord extends Shift {
  type: 'shift';
  orgId: string;
}

export interface ShiftTemplateRecord extends ShiftHours {
  type: 'shift_template';
  id: string;
}

/** One cell of the week × driver grid. */
export type DriverDay = Pick<ShiftInput, 'driverId' | 'date'>;

export function buildDriverDayKey({ driverId, date }: DriverDay): string {
  return `${driverId}:${date}`;
}

export function listDayShifts(shifts: readonly Shift[], { driverId, date }: DriverDay): Shift[] {
  return sortShifts(shifts.filter((shift) => shift.driverId === driverId && shift.date === date));
}

export function pickShiftInput({ driverId, date, start, end, truckId }: ShiftInput): ShiftInput {
  return { driverId, date, start, end, truckId };
}

export function areHoursEqual(first: ShiftHours, second: ShiftHours): boolean {
  return first.start === second.start && first.end === second.end;
}

export function isOvernight({ start, end }: ShiftHours): boolean {
  return end < start;
}

export function getShiftEndDate(shift: ShiftInput): LocalDate {
  return isOvernight(shift) ? addDays(shift.date, 1) : shift.date;
}

function toInstant(date: LocalDate, time: TimeOfDay, timeZone: string): Instant {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate().toISOString();
}

/** Both ends are wall-clock times, so a shift across a daylight saving change is an hour shorter or longer. */
export function getShiftInterval(shift: ShiftInput, timeZone: string): { startsAt: Instant; endsAt: Instant } {
  const startsAt = toInstant(shift.date, shift.start, timeZone);
  const endsAt = toInstant(getShiftEndDate(shift), shift.end, timeZone);
  // A start within the skipped hour moves forward, possibly past the end.
  return { startsAt, endsAt: endsAt < startsAt ? startsAt : endsAt };
}

/** A key that orders shifts by their start. */
export function getLocalStart(shift: ShiftInput): string {
  return `${shift.date}T${shift.start}`;
}

export function sortShifts<Item extends ShiftInput>(shifts: readonly Item[]): Item[] {
  const getStartMs = (shift: Item): number => Date.parse(`${getLocalStart(shift)}Z`);
  return [...shifts].sort((first, second) => getStartMs(first) - getStartMs(second));
}

export function applyShiftEdits(shifts: readonly Shift[], edits: Iterable<ShiftEdit>): Shift[] {
  const shiftsById = indexById(shifts);
  for (const { id, shift } of edits) {
    if (shift === null) {
      shiftsById.delete(id);
    } else {
      shiftsById.set(id, { ...shift, id });
    }
  }
  return [...shiftsById.values()];
}

/** Returns the edits that restore `shifts` after `edits`. */
export function invertShiftEdits(shifts: readonly Shift[], edits: readonly ShiftEdit[]): ShiftEdit[] {
  const shiftsById = indexById(shifts);
  return edits.map(({ id }) => {
    const shift = shiftsById.get(id);
    return { id, shift: shift === undefined ? null : pickShiftInput(shift) };
  });
}
