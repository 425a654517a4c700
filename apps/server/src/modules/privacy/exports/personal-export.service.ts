import { groupItems, listUniqueValues } from '@fuel-fleet/domain/collections';
import { buildFilePath } from '@fuel-fleet/domain/files';
import type { Language } from '@fuel-fleet/domain/language';
import { buildRecordKey, type SyncRecord } from '@fuel-fleet/domain/records';
import type { TenantScope } from '../../../database/database.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Caller } from '../../../http/caller.ts';
import type { Download } from '../../../http/send-download.ts';
import { fetchUploadedFiles, type UploadedFile } from '../../files/file-references.service.ts';
import { readVisibleRecords } from '../../sync/record-readers.ts';
import { findMemberSync } from '../../users/member-syncs.repository.ts';
import { getUser } from '../../users/users.repository.ts';
import { buildExportArchive, type ExportContent, type ExportRow, type ExportSheet } from './export-archive.ts';
import {
  listActions,
  listConsents,
  listPersonalRecordReferences,
  listRecordFileReferences,
  listSignIns,
} from './personal-export.repository.ts';

function buildSheet(name: string, rows: object[]): ExportSheet {
  return { name, columnNames: listUniqueValues(rows.flatMap(Object.keys)), pages: [rows as ExportRow[]] };
}

async function listRecordFiles(scope: TenantScope, recordsByKey: Map<string, SyncRecord>): Promise<UploadedFile[]> {
  const recordIds = [...recordsByKey.values()].map((record) => record.id);
  const filePaths = (await listRecordFileReferences(scope, recordIds))
    .filter((reference) => recordsByKey.has(buildRecordKey(reference)))
    .map((reference) => buildFilePath(reference.fileId));
  return [...(await fetchUploadedFiles(scope, filePaths)).values()];
}

/** Reads records through the sync readers, so the export holds no field that a pull would withhold. */
async function fetchPersonalContent(scope: TenantScope, caller: Caller): Promise<ExportContent> {
  const { userId } = caller;
  const user = await getUser(scope, userId);
  const recordsByKey = await readVisibleRecords(scope, caller, await listPersonalRecordReferences(scope, userId));
  const lastSync = await findMemberSync(scope, userId);
  const rowsByName: Record<string, object[]> = {
    ...Object.fromEntries(groupItems([...recordsByKey.values()], (record) => record.type)),
    user: [{ ...user, lastSyncedAt: lastSync?.syncedAt, language: lastSync?.language }],
    sign_in: await listSignIns(scope, userId),
    privacy_consent: await listConsents(scope, userId),
    action: await listActions(scope, userId),
  };
  return {
    ownerName: user.fullName,
    sheets: Object.entries(rowsByName).flatMap(([name, rows]) => (rows.length === 0 ? [] : buildSheet(name, rows))),
    files: await listRecordFiles(scope, recordsByKey),
  };
}

export async function exportPersonalData(
  dependencies: Dependencies,
  caller: Caller,
  language: Language,
): Promise<Download> {
  const { database } = dependencies;
  const content = await database.runTenantQuery(caller.orgId, (scope) => fetchPersonalContent(scope, caller));
  return buildExportArchive(dependencies, content, language);
}
