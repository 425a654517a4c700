import { z } from 'zod';

/** A wall-clock time, "17:00". Compares correctly as a string. */
export type TimeOfDay = string;

export const timeOfDaySchema = z.iso.time('TIME_INVALID').transform((time): TimeOfDay => time.slice(0, 5));

/** Luxon reads a bare time as today's, which turns 02:30 into 03:30 on the day that daylight saving time starts. */
export function addReferenceDate(time: TimeOfDay): string {
  return `2024-01-15T${time}`;
}
