import {
  importMappingSchema,
  isRateImportKind,
  listUnmappedFields,
  rateUnitSchema,
  type ImportField,
  type ImportKind,
  type ImportMapping,
} from '@fuel-fleet/domain/imports';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const UNIT_CHOICES = ['from_file', ...rateUnitSchema.options] as const;

const formValuesSchema = importMappingSchema
  .pick({ targets: true, constants: true })
  .required()
  .extend({ unit: z.string().min(1, 'REQUIRED') });

export type MappingFormValues = z.input<typeof formValuesSchema>;
export type MappingFormHandle = UseFormReturn<MappingFormValues, unknown, ImportMapping>;

/** These fields tell rows apart, so one value for all rows cannot replace their column. */
export function requiresColumn(field: ImportField): boolean {
  return field === 'name' || field === 'unitNumber' || field === 'station';
}

export function createMappingFormSchema(kind: ImportKind): z.ZodType<ImportMapping, MappingFormValues> {
  return formValuesSchema
    .superRefine(({ targets, constants }, context) => {
      for (const field of listUnmappedFields(kind, targets).filter((name) => !constants[name]?.trim())) {
        context.addIssue({ code: 'custom', message: 'REQUIRED', path: ['constants', field] });
      }
    })
    .transform(({ targets, constants, unit }) => {
      const constantFields = listUnmappedFields(kind, targets).concat(isRateImportKind(kind) ? 'effectiveFrom' : []);
      return {
        targets,
        constants: Object.fromEntries(constantFields.map((field) => [field, constants[field]])),
        unit: rateUnitSchema.safeParse(unit).data,
      };
    });
}
