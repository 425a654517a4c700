import { z } from 'zod';
import { accessorialSchema, MAX_ACCESSORIALS, type AccessorialAmounts } from './accessorials.ts';
import { countMillisecondsBetween, HOUR_MS, type Instant, type LocalDate } from './calendar.ts';
import { allowBlank, createTextSchema, idSchema, instantSchema } from './fields.ts';
import { filePathSchema } from './files.ts';
import { litresSchema } from './litres.ts';
import { sumLitres, type Money } from './money.ts';
import type { PayBreakdown } from './pay.ts';

export const MAX_LOAD_PHOTOS = 5;
export const MAX_PRODUCT_LINES = 8;
export const MAX_NOTES_LENGTH = 2000;

export const productSchema = z.enum(['regular', 'premium', 'diesel', 'other'], 'REQUIRED');
export type Product = z.infer<typeof productSchema>;

export const bolNumberSchema = z
  .string('REQUIRED')
  .trim()
  .min(1, 'REQUIRED')
  .regex(/^[A-Za-z0-9-]{3,30}$/, 'BOL_FORMAT');

export const productLineSchema = z.object({ product: productSchema, litres: litresSchema });
export type ProductLine = z.infer<typeof productLineSchema>;

/** A load's `litres` is the sum of its lines, and its `product` is that of the largest line. */
export function summarizeProductLines(productLines: readonly ProductLine[]): ProductLine {
  const largestLine = productLines.reduce((largest, line) => (line.litres > largest.litres ? line : largest));
  return { product: largestLine.product, litres: sumLitres(productLines) };
}

export const loadFieldsSchema = z.object({
  truckId: idSchema,
  terminalId: idSchema,
  stationId: idSchema,
  bolNumber: bolNumberSchema,
  product: productSchema,
  litres: litresSchema,
  productLines: z.array(productLineSchema).max(MAX_PRODUCT_LINES, 'TOO_MANY').default([]),
  loadedAt: instantSchema,
  notes: allowBlank(createTextSchema(MAX_NOTES_LENGTH)),
  photoPaths: z.array(filePathSchema).max(MAX_LOAD_PHOTOS, 'TOO_MANY').default([]),
  accessorials: z.array(accessorialSchema).max(MAX_ACCESSORIALS, 'TOO_MANY').default([]),
});

/** The fields that a load's author enters. */
export type LoadInput = z.infer<typeof loadFieldsSchema>;

/** The output always has at least one product line. */
function normalizeProductLines<Input extends LoadInput>(input: Input, context: z.RefinementCtx): Input {
  const productLines =
    input.productLines.length > 0 ? input.productLines : [{ product: input.product, litres: input.litres }];
  const summary = summarizeProductLines(productLines);
  if (summary.litres !== input.litres) {
    context.addIssue({ code: 'custom', path: ['litres'], message: 'LITRES_SUM_MISMATCH' });
  }
  return { ...input, ...summary, productLines };
}

export const loadInputSchema = loadFieldsSchema.transform(normalizeProductLines);

/** A load that a broker enters for a driver. A client-generated `id` makes a retry idempotent. */
export const loadEntrySchema = loadFieldsSchema
  .extend({ id: idSchema.optional(), driverId: idSchema })
  .transform(normalizeProductLines);
export type LoadEntry = z.infer<typeof loadEntrySchema>;

export const loadStatusSchema = z.enum(['submitted', 'approved', 'rejected']);
export type LoadStatus = z.infer<typeof loadStatusSchema>;

export type ReviewFlag =
  | 'duplicate_bol'
  | 'no_rate'
  | 'photos_uploading'
  | 'unpriced_accessorials'
  | 'negative_pay'
  | 'archived_reference'
  | 'changed_reference'
  | 'clock_skew'
  | 'restored'
  | 'reopened'
  | 'stale_edit';

/** These mark a load that is back from an earlier decision. They outlast edits, and the next decision clears them. */
export const PENDING_DECISION_FLAGS: readonly ReviewFlag[] = ['reopened', 'stale_edit'];

export interface LoadRecord extends LoadInput {
  type: 'load';
  id: string;
  orgId: string;
  driverId: string;
  localDate: LocalDate;
  /** The week of `localDate` until approval fixes it. */
  payWeekStart: LocalDate;
  status: LoadStatus;
  rejectReason: string | null;
  payAmount: Money | null;
  payBreakdown: PayBreakdown | null;
  /** Empty unless the load is approved. */
  accessorialAmounts: AccessorialAmounts;
  /** Omits the flags that depend on the current rate; `listReviewFlags` adds them. */
  reviewFlags: ReviewFlag[];
  missingFileIds: string[];
  version: number;
  updatedAt: Instant;
}

/** Copies the entered fields in a fixed key order, which makes their JSON comparable. */
export function pickLoadInput(load: LoadInput): LoadInput {
  const { truckId, terminalId, stationId, bolNumber, product, litres, loadedAt, notes, photoPaths } = load;
  const productLines = load.productLines.map((line) => ({ product: line.product, litres: line.litres }));
  const accessorials = load.accessorials.map((accessorial) => accessorialSchema.parse(accessorial));
  return {
    truckId,
    terminalId,
    stationId,
    bolNumber,
    product,
    litres,
    productLines,
    loadedAt,
    notes,
    photoPaths,
    accessorials,
  };
}

export function areLoadInputsEqual(first: LoadInput, second: LoadInput): boolean {
  return JSON.stringify(pickLoadInput(first)) === JSON.stringify(pickLoadInput(second));
}

/** Duplicate matching ignores case and keeps leading zeros. */
export function normalizeBolNumber(bolNumber: string): string {
  return bolNumber.trim().toUpperCase();
}

export function isTooFarInFuture(loadedAt: Instant, now: Instant): boolean {
  return countMillisecondsBetween(now, loadedAt) > HOUR_MS;
}

export const duplicateBolQuerySchema = z.object({ bolNumber: bolNumberSchema, excludedLoadId: idSchema.optional() });
export type DuplicateBolQuery = z.infer<typeof duplicateBolQuerySchema>;
