import { z } from 'zod';
import { idSchema } from './fields.ts';

export const MAX_IMPORT_BYTES = 10 * 1024 ** 2;

export const importKindSchema = z.enum([
  'terminals',
  'stations',
  'rates',
  'customer-prices',
  'trucks',
  'drivers',
  'companies',
  'zones',
]);
export type ImportKind = z.infer<typeof importKindSchema>;
export type RateImportKind = Extract<ImportKind, 'rates' | 'customer-prices'>;

export function isRateImportKind(kind: ImportKind): kind is RateImportKind {
  return kind === 'rates' || kind === 'customer-prices';
}

export const importFieldSchema = z.enum([
  'name',
  'firstName',
  'contactEmail',
  'unitNumber',
  'plate',
  'capacityLitres',
  'address',
  'city',
  'company',
  'zone',
  'active',
  'terminal',
  'terminalCity',
  'station',
  'basis',
  'amount',
  'addon',
  'deduction',
  'adjustments',
  'effectiveFrom',
]);
export type ImportField = z.infer<typeof importFieldSchema>;
export type ImportValues = Partial<Record<ImportField, string>>;

interface ImportFields {
  required: ImportField[];
  optional: ImportField[];
}

/** `address` and `city` select among stations of one name, and `terminalCity` among terminals. */
const RATE_FIELDS: ImportFields = {
  required: ['terminal', 'station', 'amount'],
  optional: ['basis', 'address', 'city', 'terminalCity', 'addon', 'deduction', 'adjustments', 'effectiveFrom'],
};

export const IMPORT_FIELDS: Record<ImportKind, ImportFields> = {
  terminals: { required: ['name', 'city', 'zone'], optional: ['active'] },
  stations: { required: ['name', 'city', 'company', 'zone'], optional: ['address', 'active'] },
  rates: RATE_FIELDS,
  'customer-prices': RATE_FIELDS,
  trucks: { required: ['unitNumber', 'plate', 'capacityLitres'], optional: ['active'] },
  drivers: { required: ['name'], optional: ['firstName'] },
  companies: { required: ['name'], optional: ['contactEmail', 'active'] },
  zones: { required: ['name'], optional: ['active'] },
};

export function listImportFields(kind: ImportKind): ImportField[] {
  return [...IMPORT_FIELDS[kind].required, ...IMPORT_FIELDS[kind].optional];
}

export const rateUnitSchema = z.enum(['dollars_per_load', 'dollars_per_litre', 'cents_per_litre']);
export type RateUnit = z.infer<typeof rateUnitSchema>;

/** What a column holds: a field, the amounts of the terminal with this id (in a grid), or nothing to import. */
const columnTargetSchema = z.union([importFieldSchema, idSchema]).nullable();
export type ColumnTarget = z.infer<typeof columnTargetSchema>;

export function isTerminalTarget(target: ColumnTarget): target is string {
  return idSchema.safeParse(target).success;
}

/** Lists the required fields that no column supplies. A grid's terminal columns supply `terminal` and `amount`. */
export function listUnmappedFields(kind: ImportKind, targets: ColumnTarget[]): ImportField[] {
  const suppliedFields = targets.some(isTerminalTarget) ? [...targets, 'terminal', 'amount'] : targets;
  return IMPORT_FIELDS[kind].required.filter((field) => !suppliedFields.includes(field));
}

/** Two targets conflict when they would supply the same value. */
export function areTargetsConflicting(first: ColumnTarget, second: ColumnTarget): boolean {
  const pair = [first, second];
  const mixesLayouts = (pair.includes('terminal') || pair.includes('amount')) && pair.some(isTerminalTarget);
  return mixesLayouts || (first !== null && first === second);
}

function hasNoConflicts(targets: ColumnTarget[]): boolean {
  return targets.every(
    (target, index) => !targets.slice(0, index).some((other) => areTargetsConflicting(target, other)),
  );
}

/** The server detects whatever is omitted. */
export const importMappingSchema = z.object({
  sheetName: z.string().max(200).optional(),
  /** 0 for a file without a header. */
  headerRowNumber: z.int().min(0).optional(),
  /** By column index. */
  targets: z.array(columnTargetSchema).max(200).refine(hasNoConflicts, 'INVALID').optional(),
  /** One value for all rows, for each field that has no column. */
  constants: z.partialRecord(importFieldSchema, z.string().max(200, 'TOO_LONG')).optional(),
  /** The unit of the amounts for which the file states none. */
  unit: rateUnitSchema.optional(),
});
export type ImportMapping = z.infer<typeof importMappingSchema>;

export interface ImportColumn {
  /** The header, or the column's letter when it has none. */
  name: string;
  sampleValues: string[];
  target: ColumnTarget;
}

/** How the server read the file. */
export interface ImportLayout {
  /** Empty for a CSV file. */
  sheetNames: string[];
  sheetName?: string;
  headerRowNumber: number;
  /** The candidates for the header row. */
  leadingRows: { rowNumber: number; text: string }[];
  columns: ImportColumn[];
}

export interface ImportPreviewRow {
  rowNumber: number;
  action: 'create' | 'update';
  /** As they are stored: `amount` is in dollars. */
  values: ImportValues;
  previousValues?: ImportValues;
}

export interface ImportRowError {
  rowNumber: number;
  /** The column's name. Null when the cause is the whole row, a constant or a missing column. */
  column: string | null;
  field: ImportField | null;
  value: string;
  /** A validation code. */
  code: string;
  message: string;
  /** For `ROW_CONFLICT`. */
  otherRowNumber?: number;
}

/** The counts cover the whole file. The lists are truncated for a large one. */
export interface ImportResult {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  refusedCount: number;
  previewRows: ImportPreviewRow[];
  errors: ImportRowError[];
  newZoneNames: string[];
  newCompanyNames: string[];
  layout: ImportLayout;
}
