import { z } from 'zod';
import { createNumberInputSchema } from './number-input.ts';

export const MAX_LITRES = 200_000;
export const LITRES_DECIMALS = 2;

export const litresSchema = z
  .number('REQUIRED')
  .positive('LITRES_NOT_POSITIVE')
  .max(MAX_LITRES, 'LITRES_TOO_LARGE')
  .refine((litres) => Number(litres.toFixed(LITRES_DECIMALS)) === litres, 'NUMBER_TOO_PRECISE');

/** The form field for a volume: typed text in, litres out. */
export const litresInputSchema = createNumberInputSchema(LITRES_DECIMALS).transform(Number).pipe(litresSchema);
