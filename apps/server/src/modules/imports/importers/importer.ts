import type { Readable } from 'node:stream';
import type { Instant, LocalDate } from '@fuel-fleet/domain/calendar';
import type { RateUnit } from '@fuel-fleet/domain/imports';
import type { TenantScope } from '../../../database/database.ts';
import type { Caller } from '../../../http/caller.ts';
import type { ImportReport } from '../import-report.ts';
import type { ImportRow } from '../import-row.ts';

export interface ImportContext {
  scope: TenantScope;
  caller: Caller;
  now: Instant;
  today: LocalDate;
}

export interface ImportSource {
  rows: ImportRow[];
  /** The text above the header. */
  title: string;
  defaultUnit: RateUnit | undefined;
}

export type WriteChanges = () => Promise<unknown>;

/** Imports and exports one kind of list. */
export interface Importer {
  /** Adds each row's outcome to `report`. Nothing is written until the returned function is called. */
  planImport(context: ImportContext, source: ImportSource, report: ImportReport): Promise<WriteChanges>;
  /** Returns a CSV file whose import changes nothing. */
  exportList(context: ImportContext): Promise<Readable>;
}
