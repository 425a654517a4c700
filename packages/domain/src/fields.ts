import { z } from 'zod';
import { getWeekdayIndex } from './calendar.ts';
import { roundToCents } from './money.ts';

// Schema messages are codes. The app translates them under `validation` in its message catalogue.

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

function isSupportedYear(dateOrInstant: string): boolean {
  return dateOrInstant >= '2000' && dateOrInstant < '2200';
}

function createTrimmedTextSchema(maxLength: number): z.ZodString {
  return z.string('REQUIRED').trim().max(maxLength, 'TOO_LONG').refine(isStorableText, 'TEXT_INVALID');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return createTrimmedTextSchema(maxLength).min(1, 'REQUIRED');
}

/** Makes a text field optional: a missing or blank value becomes null. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodDefault<z.ZodType<Output | null, string | null>> {
  const blankAsNull: z.ZodType<Output | null, string | null> = z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());
  return blankAsNull.default(null);
}

export const idSchema = z.guid('REQUIRED').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/**
 * A retry with the same client-generated `newId` updates the record of the earlier attempt. The field is not named
 * `id`, so that posting a copy of a record cannot overwrite the original.
 */
export const creationSchema = z.object({ newId: idSchema.optional() });
export type Creation = z.infer<typeof creationSchema>;

export const nameSchema = createTextSchema(120);
export const emailSchema = createTextSchema(254).toLowerCase().pipe(z.email('EMAIL_INVALID'));
export const phoneSchema = createTextSchema(30).regex(/^\+?[\d\s().-]{7,}$/, 'PHONE_INVALID');

export const localDateSchema = z.iso.date('DATE_INVALID').refine(isSupportedYear, 'DATE_INVALID');
export const weekStartSchema = localDateSchema.refine((date) => getWeekdayIndex(date) === 0, 'WEEK_START_INVALID');

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'DATE_INVALID' })
  .refine(isSupportedYear, 'DATE_INVALID')
  .transform((text) => new Date(text).toISOString());

/** A reading of a phone's clock, which can be as far off as 1970 after a battery failure. */
export const deviceInstantSchema = z.iso
  .datetime({ offset: true, error: 'DATE_INVALID' })
  .refine((text) => text >= '1969' && text < '2200', 'DATE_INVALID')
  .transform((text) => new Date(text).toISOString());

/** A non-negative amount below ten million dollars. */
export const moneySchema = z
  .string('REQUIRED')
  .regex(/^\d{1,7}(\.\d{1,2})?$/, 'AMOUNT_INVALID')
  .transform((amount) => roundToCents(amount));

export const signedMoneySchema = z
  .string('REQUIRED')
  .regex(/^-?\d{1,12}(\.\d{1,2})?$/, 'AMOUNT_INVALID')
  .transform((amount) => roundToCents(amount));
