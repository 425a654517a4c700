import { buildFilePath } from '@fuel-fleet/domain/files';
import type { Language } from '@fuel-fleet/domain/language';
import type { OrganisationExportQuery } from '@fuel-fleet/domain/privacy';
import type { TenantScope } from '../../../database/database.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Caller } from '../../../http/caller.ts';
import type { Download } from '../../../http/send-download.ts';
import { fetchUploadedFiles, type UploadedFile } from '../../files/file-references.service.ts';
import { getOrganisation } from '../../organisations/organisations.repository.ts';
import { buildExportArchive, type ExportRow, type ExportSheet } from './export-archive.ts';
import { EXPORTED_TABLES, type ExportedTable } from './exported-tables.ts';
import { listFleetFileIds, listTablePage } from './organisation-export.repository.ts';

/** Each further page has its own transaction, so a slow download holds no connection. */
async function* generatePages(
  { database }: Dependencies,
  orgId: string,
  table: ExportedTable,
  firstPage: ExportRow[],
): AsyncGenerator<ExportRow[]> {
  let page = firstPage;
  while (page.length > 0) {
    yield page;
    const lastRow = page.at(-1);
    page = await database.runTenantQuery(orgId, (scope) => listTablePage(scope, table, lastRow));
  }
}

async function listTableSheets(dependencies: Dependencies, scope: TenantScope): Promise<ExportSheet[]> {
  const sheets: ExportSheet[] = [];
  for (const table of EXPORTED_TABLES) {
    const firstPage = await listTablePage(scope, table);
    if (firstPage[0] !== undefined) {
      sheets.push({
        name: table.name,
        columnNames: Object.keys(firstPage[0]).filter((column) => !table.secretColumns?.includes(column)),
        pages: generatePages(dependencies, scope.orgId, table, firstPage),
      });
    }
  }
  return sheets;
}

async function listFleetFiles(scope: TenantScope): Promise<UploadedFile[]> {
  const filePaths = (await listFleetFileIds(scope)).map(buildFilePath);
  return [...(await fetchUploadedFiles(scope, filePaths)).values()];
}

export async function exportOrganisation(
  dependencies: Dependencies,
  caller: Caller,
  { includesFiles }: OrganisationExportQuery,
  language: Language,
): Promise<Download> {
  const content = await dependencies.database.runTenantQuery(caller.orgId, async (scope) => ({
    ownerName: (await getOrganisation(scope)).name,
    sheets: await listTableSheets(dependencies, scope),
    files: includesFiles ? await listFleetFiles(scope) : [],
  }));
  return buildExportArchive(dependencies, content, language);
}
