import type { LocalDate } from '@fuel-fleet/domain/calendar';
import { groupByOwnerId, listComplianceItems, listSeries, type DocumentState } from '@fuel-fleet/domain/compliance';
import type { DocumentType } from '@fuel-fleet/domain/documents';
import type { Language } from '@fuel-fleet/domain/language';
import { COMMON_MESSAGES } from '../../i18n/common.messages.ts';
import type { UploadedFile } from '../files/file-references.service.ts';
import { DOCUMENT_MESSAGES } from './documents.messages.ts';
import type { StoredDocument, StoredOwner } from './documents.repository.ts';

const MAX_PATH_SEGMENT_LENGTH = 50;

export interface ArchivedFile extends UploadedFile {
  /** Starts the file's name, which makes the name unique and ties it to a row of the index. */
  serialNumber: string;
  archivePath: string;
}

export interface AuditRow {
  title: string;
  status: DocumentState | 'replaced';
  document: StoredDocument | undefined;
  /** Undefined for a missing document, and for one whose bytes have not arrived. */
  file?: ArchivedFile;
}

export interface AuditSection {
  owner: StoredOwner;
  rows: AuditRow[];
}

export interface AuditRecords {
  owners: StoredOwner[];
  documents: StoredDocument[];
  filesByPath: Map<string, UploadedFile>;
}

export function formatOwnerName(language: Language, { kind, name }: StoredOwner): string {
  return kind === 'truck' ? COMMON_MESSAGES[language].formatTruckName(name) : name;
}

/** Keeps only letters and digits, so that user text is one valid path segment on any file system. */
function toPathSegment(text: string): string {
  const words = text.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['_'];
  return [...words.join('-')].slice(0, MAX_PATH_SEGMENT_LENGTH).join('');
}

function buildRow(
  language: Language,
  documentType: DocumentType,
  status: AuditRow['status'],
  document?: StoredDocument,
): AuditRow {
  const messages = DOCUMENT_MESSAGES[language];
  const customTitle = documentType === 'other' ? document?.name : null;
  return { title: customTitle ?? messages.types[documentType], status, document };
}

function listOwnerRows(
  language: Language,
  owner: StoredOwner,
  documents: StoredDocument[],
  today: LocalDate,
): AuditRow[] {
  return listComplianceItems(owner.kind, documents, today).flatMap(({ documentType, state, document }) => {
    const replacedDocuments = document === undefined ? [] : listSeries(documents, document).slice(1);
    return [
      buildRow(language, documentType, state, document),
      ...replacedDocuments.map((replacedDocument) => buildRow(language, documentType, 'replaced', replacedDocument)),
    ];
  });
}

/** Lists each owner's current documents, each followed by those that it replaced, and numbers their files in order. */
export function buildAuditSections(
  language: Language,
  { owners, documents, filesByPath }: AuditRecords,
  today: LocalDate,
): AuditSection[] {
  const messages = DOCUMENT_MESSAGES[language];
  const documentsByOwnerId = groupByOwnerId(documents);
  let fileCount = 0;

  function attachFile(owner: StoredOwner, row: AuditRow): AuditRow {
    const file = row.document && filesByPath.get(row.document.filePath);
    if (file === undefined) {
      return row;
    }
    fileCount += 1;
    const serialNumber = String(fileCount).padStart(3, '0');
    const directory = `${messages.ownerDirectories[owner.kind]}/${toPathSegment(formatOwnerName(language, owner))}`;
    const archivePath = `${directory}/${serialNumber}-${toPathSegment(row.title)}.${file.format}`;
    return { ...row, file: { ...file, serialNumber, archivePath } };
  }

  return owners.map((owner) => ({
    owner,
    rows: listOwnerRows(language, owner, documentsByOwnerId.get(owner.id) ?? [], today).map((row) =>
      attachFile(owner, row),
    ),
  }));
}
