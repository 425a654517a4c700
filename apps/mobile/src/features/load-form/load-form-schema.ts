import { otherAccessorialSchema, splitDropSchema, waitTimeSchema } from '@fuel-fleet/domain/accessorials';
import type { Instant } from '@fuel-fleet/domain/calendar';
import { idSchema } from '@fuel-fleet/domain/fields';
import type { TruckRecord } from '@fuel-fleet/domain/fleet';
import { litresInputSchema } from '@fuel-fleet/domain/litres';
import {
  isTooFarInFuture,
  loadFieldsSchema,
  productSchema,
  summarizeProductLines,
  type LoadEntry,
  type LoadInput,
  type LoadRecord,
} from '@fuel-fleet/domain/loads';
import { sumLitres } from '@fuel-fleet/domain/money';
import { createNumberInputSchema } from '@fuel-fleet/domain/number-input';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { LoadFormValues } from '../../data/mutations/load-draft.ts';
import type { ReferenceData } from '../../data/queries/reference-data.ts';
import type { Formatter } from '../../i18n/formatter.ts';

export type LoadFormHandle = UseFormReturn<LoadFormValues, unknown, LoadEntry>;

const accessorialFormSchema = z.discriminatedUnion('kind', [
  waitTimeSchema.extend({ minutes: createNumberInputSchema(0).transform(Number).pipe(waitTimeSchema.shape.minutes) }),
  splitDropSchema,
  otherAccessorialSchema,
]);

/** Sums the lines whose litres are valid so far. */
export function sumTypedLitres(productLines: LoadFormValues['productLines']): number {
  return sumLitres(productLines.map((line) => ({ litres: litresInputSchema.safeParse(line.litres).data ?? 0 })));
}

export function createLoadFormSchema(
  referenceData: ReferenceData,
  getNow: () => Instant,
): z.ZodType<LoadEntry, LoadFormValues> {
  const { terminals, stations, trucks } = referenceData;
  const { bolNumber, loadedAt, notes, photoPaths } = loadFieldsSchema.shape;
  const createReferenceSchema = (records: Map<string, unknown>): typeof idSchema =>
    idSchema.refine((id) => records.has(id), 'REFERENCE_NOT_FOUND');

  return z
    .object({
      driverId: idSchema,
      terminalId: createReferenceSchema(terminals),
      stationId: createReferenceSchema(stations),
      truckId: createReferenceSchema(trucks),
      bolNumber,
      productLines: z.array(z.object({ product: productSchema, litres: litresInputSchema })),
      loadedAt: loadedAt.refine((instant) => !isTooFarInFuture(instant, getNow()), 'LOADED_AT_IN_FUTURE'),
      notes: z.string().pipe(notes.unwrap() as z.ZodType<string | null, string>),
      photoPaths: photoPaths.unwrap(),
      accessorials: z.array(accessorialFormSchema),
    })
    .transform((values, context) => {
      const summary = summarizeProductLines(values.productLines);
      if (summary.litres > (trucks.get(values.truckId)?.capacityLitres ?? 0)) {
        context.addIssue({ code: 'custom', path: ['productLines', 0, 'litres'], message: 'CAPACITY_EXCEEDED' });
      }
      return { ...values, ...summary };
    });
}

/** The truck defaults to the last one used, or to the fleet's only one. */
export function createEmptyFormValues(
  driverId: string,
  trucks: Map<string, TruckRecord>,
  recentLoads: LoadInput[],
  now: Instant,
): LoadFormValues {
  const activeTrucks = [...trucks.values()].filter((truck) => truck.active);
  const truck = activeTrucks.find(({ id }) => id === recentLoads[0]?.truckId || activeTrucks.length === 1);
  return {
    driverId,
    terminalId: '',
    stationId: '',
    truckId: truck?.id ?? '',
    bolNumber: '',
    productLines: [{ product: 'regular', litres: '' }],
    loadedAt: now,
    notes: '',
    photoPaths: [],
    accessorials: [],
  };
}

export function toLoadFormValues(load: LoadRecord, formatter: Formatter): LoadFormValues {
  const { driverId, terminalId, stationId, truckId, bolNumber, loadedAt, photoPaths } = load;
  const productLines = load.productLines.map((line) => ({
    product: line.product,
    litres: formatter.formatNumberInput(line.litres),
  }));
  const accessorials = load.accessorials.map((accessorial) =>
    accessorial.kind === 'wait_time' ? { ...accessorial, minutes: String(accessorial.minutes) } : accessorial,
  );
  return {
    driverId,
    terminalId,
    stationId,
    truckId,
    bolNumber,
    productLines,
    loadedAt,
    notes: load.notes ?? '',
    photoPaths,
    accessorials,
  };
}
