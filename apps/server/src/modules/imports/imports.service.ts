import { getLocalDate } from '@fuel-fleet/domain/calendar';
import { isRateImportKind, type ImportKind, type ImportMapping, type ImportResult } from '@fuel-fleet/domain/imports';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import type { Download } from '../../http/send-download.ts';
import { listFleetRecords } from '../fleet/fleet.service.ts';
import { getTimeZone } from '../organisations/organisations.repository.ts';
import { ImportReport } from './import-report.ts';
import { driverImporter } from './importers/driver-importer.ts';
import { createFleetImporter } from './importers/fleet-importer.ts';
import type { ImportContext, Importer } from './importers/importer.ts';
import { createRateImporter } from './importers/rate-importer.ts';
import { listImportRows } from './table/list-import-rows.ts';
import { mapTable } from './table/map-table.ts';
import { readTable } from './table/read-table.ts';

const IMPORTERS: Record<ImportKind, Importer> = {
  zones: createFleetImporter('zones', 'zone'),
  companies: createFleetImporter('companies', 'company'),
  trucks: createFleetImporter('trucks', 'truck'),
  terminals: createFleetImporter('terminals', 'terminal'),
  stations: createFleetImporter('stations', 'station'),
  drivers: driverImporter,
  rates: createRateImporter('rates', 'rate'),
  'customer-prices': createRateImporter('customer-prices', 'customer_price'),
};

interface ImportRequest {
  kind: ImportKind;
  bytes: Buffer;
  mapping: ImportMapping;
  dryRun: boolean;
}

async function buildContext({ clock }: Dependencies, caller: Caller, scope: TenantScope): Promise<ImportContext> {
  const now = clock.getNow();
  const timeZone = await getTimeZone(scope);
  return { scope, caller, now, today: getLocalDate(now, timeZone) };
}

/** Writes the rows that are not refused, in one transaction. A dry run gives the same result and writes nothing. */
export async function importFile(
  dependencies: Dependencies,
  caller: Caller,
  { kind, bytes, mapping, dryRun }: ImportRequest,
): Promise<ImportResult> {
  const { database } = dependencies;
  const table = await readTable({ kind, bytes, sheetName: mapping.sheetName });

  async function importTable(scope: TenantScope): Promise<ImportResult> {
    const context = await buildContext(dependencies, caller, scope);
    const terminals = isRateImportKind(kind) ? await listFleetRecords(scope, 'terminal') : [];
    const mappedTable = mapTable(kind, table, mapping, terminals);
    const report = new ImportReport();
    const rows = await listImportRows(kind, mappedTable, mapping, report);
    const source = { rows, title: mappedTable.title, defaultUnit: mapping.unit };
    const writeChanges = await IMPORTERS[kind].planImport(context, source, report);
    if (!dryRun) {
      await writeChanges();
    }
    return report.buildResult(mappedTable.layout);
  }

  return dryRun
    ? database.runTenantQuery(caller.orgId, importTable)
    : database.runTenantTransaction(caller.orgId, importTable);
}

export function exportList(dependencies: Dependencies, caller: Caller, kind: ImportKind): Promise<Download> {
  return dependencies.database.runTenantQuery(caller.orgId, async (scope) => ({
    name: kind,
    extension: 'csv',
    content: await IMPORTERS[kind].exportList(await buildContext(dependencies, caller, scope)),
  }));
}
