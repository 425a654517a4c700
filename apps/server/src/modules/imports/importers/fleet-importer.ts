import { randomUUID } from 'node:crypto';
import type { Instant } from '@fuel-fleet/domain/calendar';
import type { FleetRecordType } from '@fuel-fleet/domain/fleet';
import type { ImportField, ImportKind } from '@fuel-fleet/domain/imports';
import type { TenantScope } from '../../../database/database.ts';
import { upsertFleetRows } from '../../fleet/fleet.repository.ts';
import { listFleetRecords } from '../../fleet/fleet.service.ts';
import type { ImportReport } from '../import-report.ts';
import { EXPORT_HEADERS } from '../imports.messages.ts';
import { buildRecordIndex } from '../record-index.ts';
import { addMatchKeys, matchFleetRows, type MatchedRow } from './fleet-matching.ts';
import { pickChangedValues, readFleetValues, toFleetColumns, toFleetValues, type References } from './fleet-values.ts';
import type { Importer } from './importer.ts';
import { createListCsv } from './list-csv.ts';
import { ReferenceResolver } from './reference-resolver.ts';

interface PlannedRow {
  id: string;
  updatedAt: Instant | null;
  zoneId?: string;
  companyId?: string;
}

async function readReferences(scope: TenantScope): Promise<References> {
  return {
    zone: new ReferenceResolver('zone', await buildRecordIndex(await listFleetRecords(scope, 'zone'))),
    company: new ReferenceResolver('company', await buildRecordIndex(await listFleetRecords(scope, 'company'))),
  };
}

/** Returns the table row to write, or undefined when the stored record already has the values. */
function planRow(
  { row, values, match }: MatchedRow,
  references: References,
  now: Instant,
  report: ImportReport,
): PlannedRow | undefined {
  const { rowNumber } = row;
  const changedValues = match === undefined ? values : pickChangedValues(values, match.values);
  const columns = toFleetColumns(row, changedValues, references);
  if (match === undefined) {
    report.addChange({ rowNumber, values });
    return { ...columns, id: randomUUID(), updatedAt: null };
  }
  if (Object.keys(changedValues).length === 0) {
    report.unchangedCount += 1;
    return undefined;
  }
  report.addChange({ rowNumber, values: { ...match.values, ...changedValues }, previousValues: match.values });
  const { type, ...storedColumns } = match.record;
  return { ...storedColumns, ...columns, updatedAt: now };
}

export function createFleetImporter(kind: ImportKind, type: FleetRecordType): Importer {
  return {
    async planImport({ scope, now }, { rows }, report) {
      const references = await readReferences(scope);
      const storedRecords = await report.mapRows(await listFleetRecords(scope, type), (record) => ({
        record,
        active: record.active,
        ...addMatchKeys(toFleetValues(record, references)),
      }));
      const fileRecords = await report.mapRows(rows, (row) => ({
        row,
        ...addMatchKeys(readFleetValues(kind, row, references)),
      }));
      const matchedRows = await report.removeDuplicates(await matchFleetRows(fileRecords, storedRecords, report));
      const outcomes = await report.mapRows(matchedRows, (row) => planRow(row, references, now, report));
      const plannedRows = outcomes.filter((row) => row !== undefined);

      const newZones = references.zone.listNewRecords(plannedRows.map((row) => row.zoneId));
      const newCompanies = references.company.listNewRecords(plannedRows.map((row) => row.companyId));
      report.newZoneNames = newZones.map((zone) => zone.name);
      report.newCompanyNames = newCompanies.map((company) => company.name);
      return async () => {
        await upsertFleetRows(scope, 'zone', newZones);
        await upsertFleetRows(scope, 'company', newCompanies);
        await upsertFleetRows(scope, type, plannedRows);
      };
    },

    async exportList({ scope }) {
      const references = await readReferences(scope);
      const rows = (await listFleetRecords(scope, type)).map((record) => toFleetValues(record, references));
      return createListCsv<ImportField>(EXPORT_HEADERS[kind], rows);
    },
  };
}
