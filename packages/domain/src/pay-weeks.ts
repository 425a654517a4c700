import { z } from 'zod';
import { addDays, addWeeks, getWeekdayIndex, getWeekStart, type LocalDate } from './calendar.ts';
import { createTextSchema, localDateSchema, signedMoneySchema, weekStartSchema } from './fields.ts';
import { isWeekClosed } from './pay.ts';

const TUESDAY_INDEX = 1;
/** A direct deposit is often dated ahead. */
const MAX_PAYMENT_LEAD_DAYS = 30;
/** Keeps a statement's year within one of its week's, which lets a phone read one year by `weekStart`. */
const MAX_PAYMENT_DELAY_DAYS = 365;

export type PayWeekStatus = 'open' | 'closed' | 'paid';

export const payWeekSchema = z.object({ weekStart: weekStartSchema });

/** `expectedTotal` is the fleet total that the broker saw. */
export const closeWeekSchema = z.object({ expectedTotal: signedMoneySchema.optional() });
export type CloseWeekInput = z.infer<typeof closeWeekSchema>;

export const reopenWeekSchema = z.object({ reason: createTextSchema(500) });
export type ReopenWeekInput = z.infer<typeof reopenWeekSchema>;

export const markWeekPaidSchema = z.object({ paidOn: localDateSchema });
export type MarkWeekPaidInput = z.infer<typeof markWeekPaidSchema>;

export function getWeekEnd(weekStart: LocalDate): LocalDate {
  return addDays(weekStart, 6);
}

export function hasWeekEnded(weekStart: LocalDate, today: LocalDate): boolean {
  return getWeekEnd(weekStart) < today;
}

export function isLastClosedWeek(weekStart: LocalDate, firstOpenWeekStart: LocalDate | null): boolean {
  return addWeeks(weekStart, 1) === firstOpenWeekStart;
}

export function getPayWeekStatus(
  weekStart: LocalDate,
  firstOpenWeekStart: LocalDate | null,
  paidOn: LocalDate | null,
): PayWeekStatus {
  if (paidOn !== null) {
    return 'paid';
  }
  return isWeekClosed(weekStart, firstOpenWeekStart) ? 'closed' : 'open';
}

/** On Monday and Tuesday, Payroll opens on the previous week while that week is open. */
export function getInitialPayrollWeekStart(today: LocalDate, firstOpenWeekStart: LocalDate | null): LocalDate {
  const currentWeekStart = getWeekStart(today);
  const previousWeekStart = addWeeks(currentWeekStart, -1);
  const isPayrollDue = getWeekdayIndex(today) <= TUESDAY_INDEX && !isWeekClosed(previousWeekStart, firstOpenWeekStart);
  return isPayrollDue ? previousWeekStart : currentWeekStart;
}

/** Returns the validation code for the date on which a week was paid. */
export function findPaidOnError(weekStart: LocalDate, paidOn: LocalDate, today: LocalDate): string | undefined {
  if (paidOn < weekStart) {
    return 'PAID_ON_TOO_EARLY';
  }
  const isTooLate =
    paidOn > addDays(today, MAX_PAYMENT_LEAD_DAYS) || paidOn > addDays(weekStart, MAX_PAYMENT_DELAY_DAYS);
  return isTooLate ? 'PAID_ON_TOO_LATE' : undefined;
}
