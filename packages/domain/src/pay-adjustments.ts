import { z } from 'zod';
import { addWeeks, countDaysBetween, type LocalDate } from './calendar.ts';
import { createTextSchema, idSchema, localDateSchema, moneySchema, weekStartSchema } from './fields.ts';
import { ZERO_MONEY } from './money.ts';

/** Three years. Each week of a series is a row that phones store. */
const MAX_SERIES_DAYS = 3 * 366;

export const payAdjustmentTermsSchema = z.object({
  kind: z.enum(['bonus', 'deduction'], 'REQUIRED'),
  label: createTextSchema(120),
  amount: moneySchema.refine((amount) => amount !== ZERO_MONEY, 'AMOUNT_ZERO'),
});
export type PayAdjustmentTerms = z.infer<typeof payAdjustmentTermsSchema>;

export const payAdjustmentInputSchema = payAdjustmentTermsSchema.extend({
  driverId: idSchema,
  weekStart: weekStartSchema,
  /** Repeats in every week up to the one that contains this date. */
  repeatUntil: localDateSchema.nullable().default(null),
  /** A client-generated id makes the request safe to repeat after a lost response. */
  seriesId: idSchema.optional(),
});
export type PayAdjustmentInput = z.infer<typeof payAdjustmentInputSchema>;

export const payAdjustmentEditSchema = payAdjustmentTermsSchema.extend({
  /** The first week of the series to change. Defaults to the week of the addressed row. */
  effectiveFrom: weekStartSchema.optional(),
  /** Null ends the series with the first changed week. When omitted, the series keeps its end. */
  repeatUntil: localDateSchema.nullish(),
});
export type PayAdjustmentEdit = z.infer<typeof payAdjustmentEditSchema>;

export const payAdjustmentDeletionSchema = z.object({ extent: z.enum(['week', 'week_and_later']).default('week') });
export type PayAdjustmentDeletion = z.infer<typeof payAdjustmentDeletionSchema>;

/** One week of a series. A one-off adjustment is a series of one row. */
export interface PayAdjustmentRecord extends PayAdjustmentTerms {
  type: 'pay_adjustment';
  id: string;
  orgId: string;
  driverId: string;
  weekStart: LocalDate;
  seriesId: string;
  /** The Sunday of the last week of the series. Null for a one-off. */
  repeatUntil: LocalDate | null;
}

/** Returns the validation code for the `repeatUntil` of a series that runs from `weekStart`. */
export function findRepeatUntilError(weekStart: LocalDate, repeatUntil: LocalDate): string | undefined {
  if (repeatUntil < weekStart) {
    return 'REPEAT_UNTIL_TOO_EARLY';
  }
  return countDaysBetween(weekStart, repeatUntil) > MAX_SERIES_DAYS ? 'REPEAT_UNTIL_TOO_LATE' : undefined;
}

/** Lists the Mondays from `firstWeekStart` up to and including `lastDate`. */
export function listWeekStarts(firstWeekStart: LocalDate, lastDate: LocalDate): LocalDate[] {
  const weekCount = Math.floor(countDaysBetween(firstWeekStart, lastDate) / 7) + 1;
  return Array.from({ length: Math.max(weekCount, 0) }, (_, weekIndex) => addWeeks(firstWeekStart, weekIndex));
}
