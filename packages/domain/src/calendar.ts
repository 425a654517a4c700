import { DateTime } from 'luxon';

/** A calendar date, "2027-01-08". Compares correctly as a string. */
export type LocalDate = string;

/** A UTC timestamp with milliseconds, "2027-01-08T11:42:00.000Z". Compares correctly as a string. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Instant, durationMs: number): Instant {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

export function countMillisecondsBetween(start: Instant, end: Instant): number {
  return Date.parse(end) - Date.parse(start);
}

export function getLocalDate(instant: Instant, timeZone: string): LocalDate {
  const localDate = DateTime.fromMillis(Date.parse(instant), { zone: timeZone }).toISODate();
  if (localDate === null) {
    throw new RangeError(`Invalid instant=${instant} or timeZone=${timeZone}`);
  }
  return localDate;
}

/** Date-only ISO strings parse as UTC midnight, so day arithmetic never meets daylight saving time. */
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return addMilliseconds(date, dayCount * DAY_MS).slice(0, 10);
}

export function addWeeks(date: LocalDate, weekCount: number): LocalDate {
  return addDays(date, weekCount * 7);
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return countMillisecondsBetween(start, end) / DAY_MS;
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

export function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return Array.from({ length: 7 }, (_, dayIndex) => addDays(weekStart, dayIndex));
}
