import { getLocalDate } from '@fuel-fleet/domain/calendar';
import { groupByOwnerId } from '@fuel-fleet/domain/compliance';
import { getDocumentOwner, type DocumentExportQuery, type DocumentOwner } from '@fuel-fleet/domain/documents';
import type { Language } from '@fuel-fleet/domain/language';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { Download } from '../../http/send-download.ts';
import { createZipStream } from '../../zip/write-zip.ts';
import { fetchUploadedFiles } from '../files/file-references.service.ts';
import { readUploadedFile } from '../files/files.service.ts';
import { getOrganisation } from '../organisations/organisations.repository.ts';
import { renderAuditIndex } from './audit-index.ts';
import { buildAuditSections, formatOwnerName, type AuditRecords } from './audit-sections.ts';
import { DOCUMENT_MESSAGES } from './documents.messages.ts';
import { listDocumentOwners, listOwnerDocuments, type StoredOwner } from './documents.repository.ts';

async function getStoredOwner(scope: TenantScope, { kind, id }: DocumentOwner): Promise<StoredOwner> {
  const storedOwner = (await listDocumentOwners(scope)).find((owner) => owner.kind === kind && owner.id === id);
  if (storedOwner === undefined) {
    throw new NotFoundError(`No ${kind} with id=${id}`);
  }
  return storedOwner;
}

/** Without `selectedOwner`, covers every active owner, and every former one whose documents the fleet retains. */
async function fetchAuditRecords(scope: TenantScope, selectedOwner: StoredOwner | undefined): Promise<AuditRecords> {
  const documents = await listOwnerDocuments(scope, selectedOwner);
  const filePaths = documents.map((document) => document.filePath);
  const filesByPath = await fetchUploadedFiles(scope, filePaths);
  if (selectedOwner !== undefined) {
    return { owners: [selectedOwner], documents, filesByPath };
  }
  const documentsByOwnerId = groupByOwnerId(documents);
  const owners = (await listDocumentOwners(scope)).filter((owner) => owner.active || documentsByOwnerId.has(owner.id));
  return { owners, documents, filesByPath };
}

export async function exportDocuments(
  dependencies: Dependencies,
  caller: Caller,
  query: DocumentExportQuery,
  language: Language,
): Promise<Download> {
  const messages = DOCUMENT_MESSAGES[language];
  const { database, clock } = dependencies;
  const { organisation, owner, records } = await database.runTenantQuery(caller.orgId, async (scope) => {
    const isFleetExport = query.userId === undefined && query.truckId === undefined;
    const owner = isFleetExport ? undefined : await getStoredOwner(scope, getDocumentOwner(query));
    return { organisation: await getOrganisation(scope), owner, records: await fetchAuditRecords(scope, owner) };
  });

  const today = getLocalDate(clock.getNow(), organisation.timeZone);
  const sections = buildAuditSections(language, records, today);
  const files = sections.flatMap((section) => section.rows).flatMap((row) => row.file ?? []);
  const index = await renderAuditIndex(language, sections, organisation, today);
  const entries = [
    { path: messages.indexFileName, readContent: async () => index },
    ...files.map((file) => ({ path: file.archivePath, readContent: () => readUploadedFile(dependencies, file) })),
  ];
  return {
    name: messages.formatArchiveName(owner ? formatOwnerName(language, owner) : organisation.name, today),
    extension: 'zip',
    content: createZipStream(entries, clock.getNow()),
  };
}
