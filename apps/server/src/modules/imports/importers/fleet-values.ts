import { nameSchema } from '@fuel-fleet/domain/fields';
import { companyInputSchema, stationInputSchema, truckInputSchema, type FleetRecord } from '@fuel-fleet/domain/fleet';
import { IMPORT_FIELDS, type ImportField, type ImportKind, type ImportValues } from '@fuel-fleet/domain/imports';
import { litresInputSchema } from '@fuel-fleet/domain/litres';
import { z } from 'zod';
import { buildMatchKey } from '../cells/cell-text.ts';
import { expandExponent } from '../cells/number-cell.ts';
import { findCellText, readCell, type ImportRow } from '../import-row.ts';
import type { ReferenceResolver } from './reference-resolver.ts';

export type References = Record<'zone' | 'company', ReferenceResolver>;

const capacityCellSchema = z
  .string()
  .transform((text) => text.replace(/ ?(l|litres?|liters?)$/i, ''))
  .transform(expandExponent)
  .pipe(litresInputSchema)
  .transform(String);

const activeCellSchema = z
  .stringbool({
    truthy: ['yes', 'y', 'true', '1', 'x', 'active', 'oui', 'o', 'vrai', 'actif'],
    falsy: ['no', 'n', 'false', '0', 'inactive', 'archived', 'non', 'faux', 'inactif', 'archivé'],
    error: 'BOOLEAN_INVALID',
  })
  .transform(formatBoolean);

/** The fields that are not plain names. */
const CELL_SCHEMAS: Partial<Record<ImportField, z.ZodType<string | null>>> = {
  unitNumber: truckInputSchema.shape.unitNumber,
  plate: truckInputSchema.shape.plate,
  capacityLitres: capacityCellSchema,
  contactEmail: companyInputSchema.shape.contactEmail,
  address: stationInputSchema.shape.address,
  active: activeCellSchema,
};

function formatBoolean(value: boolean): string {
  return value ? 'yes' : 'no';
}

/** A blank optional cell is left out, so that it keeps the stored value. */
export function readFleetValues(kind: ImportKind, row: ImportRow, references: References): ImportValues {
  const { required, optional } = IMPORT_FIELDS[kind];
  const values: ImportValues = {};
  for (const field of [...required, ...optional.filter((name) => findCellText(row, name) !== undefined)]) {
    values[field] =
      field === 'zone' || field === 'company'
        ? references[field].readName(row)
        : (readCell(row, field, CELL_SCHEMAS[field] ?? nameSchema) ?? undefined);
  }
  return values;
}

/** Gives a record's fields in the form that `readFleetValues` returns. */
export function toFleetValues(record: FleetRecord, { zone, company }: References): ImportValues {
  const active = formatBoolean(record.active);
  switch (record.type) {
    case 'zone':
      return { name: record.name, active };
    case 'company':
      return { name: record.name, contactEmail: record.contactEmail ?? undefined, active };
    case 'truck':
      return { unitNumber: record.unitNumber, plate: record.plate, capacityLitres: `${record.capacityLitres}`, active };
    case 'terminal':
      return { name: record.name, city: record.city, zone: zone.findName(record.zoneId), active };
    case 'station':
      return {
        name: record.name,
        address: record.address ?? undefined,
        city: record.city,
        company: company.findName(record.companyId),
        zone: zone.findName(record.zoneId),
        active,
      };
  }
}

/** Keeps the values that differ from `previousValues` by more than case, accents or spacing. */
export function pickChangedValues(values: ImportValues, previousValues: ImportValues): ImportValues {
  const entries = Object.entries(values) as [ImportField, string][];
  return Object.fromEntries(
    entries.filter(
      ([field, value]) =>
        value !== previousValues[field] && buildMatchKey(value) !== buildMatchKey(previousValues[field]),
    ),
  );
}

/** Converts the values of `row` to table columns. */
export function toFleetColumns(row: ImportRow, values: ImportValues, references: References): object {
  const { zone, company, active, ...textColumns } = values;
  return {
    ...textColumns,
    ...(zone !== undefined && { zoneId: references.zone.resolveId(row) }),
    ...(company !== undefined && { companyId: references.company.resolveId(row) }),
    ...(active !== undefined && { active: active === formatBoolean(true) }),
  };
}
