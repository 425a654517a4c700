import type { Instant } from '@fuel-fleet/domain/calendar';
import { idSchema } from '@fuel-fleet/domain/fields';
import { litresInputSchema } from '@fuel-fleet/domain/litres';
import {
  isTooFarInFuture,
  loadFieldsSchema,
  productSchema,
  summarizeProductLines,
  type LoadInput,
} from '@fuel-fleet/domain/loads';
import { sumLitres } from '@fuel-fleet/domain/money';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { LoadFormValues } from '../../data/mutations/load-draft.ts';
import type { ReferenceData } from '../../data/queries/reference-data.ts';

export type LoadFormHandle = UseFormReturn<LoadFormValues, unknown, LoadInput>;

/** Sums the lines whose litres are valid so far. */
export function sumTypedLitres(productLines: LoadFormValues['productLines']): number {
  return sumLitres(productLines.map((line) => ({ litres: litresInputSchema.safeParse(line.litres).data ?? 0 })));
}

export function createLoadFormSchema(
  referenceData: ReferenceData,
  getNow: () => Instant,
): z.ZodType<LoadInput, LoadFormValues> {
  const { terminals, stations, trucks } = referenceData;
  const { bolNumber, loadedAt, notes, photoPaths } = loadFieldsSchema.shape;
  const createReferenceSchema = (records: Map<string, unknown>): typeof idSchema =>
    idSchema.refine((id) => records.has(id), 'REFERENCE_NOT_FOUND');

  return z
    .object({
      terminalId: createReferenceSchema(terminals),
      stationId: createReferenceSchema(stations),
      truckId: createReferenceSchema(trucks),
      bolNumber,
      productLines: z.array(z.object({ product: productSchema, litres: litresInputSchema })),
      loadedAt: loadedAt.refine((instant) => !isTooFarInFuture(instant, getNow()), 'LOADED_AT_IN_FUTURE'),
      notes: z.string().pipe(notes.unwrap() as z.ZodType<string | null, string>),
      photoPaths: photoPaths.unwrap(),
    })
    .transform((values, context) => {
      const summary = summarizeProductLines(values.productLines);
      if (summary.litres > (trucks.get(values.truckId)?.capacityLitres ?? 0)) {
        context.addIssue({ code: 'custom', path: ['productLines', 0, 'litres'], message: 'CAPACITY_EXCEEDED' });
      }
      return { ...values, ...summary };
    });
}

export function toLoadFormValues(load: LoadInput): LoadFormValues {
  const { terminalId, stationId, truckId, bolNumber, loadedAt, photoPaths } = load;
  const productLines = load.productLines.map((line) => ({ product: line.product, litres: String(line.litres) }));
  return { terminalId, stationId, truckId, bolNumber, productLines, loadedAt, notes: load.notes ?? '', photoPaths };
}
