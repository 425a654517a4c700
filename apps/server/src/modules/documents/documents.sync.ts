import {
  getDocumentOwner,
  pickDocumentInput,
  type DocumentRecord,
  type DocumentSyncRecord,
} from '@fuel-fleet/domain/documents';
import { getFileId } from '@fuel-fleet/domain/files';
import { fetchUploadedFiles, type UploadedFile } from '../files/file-references.service.ts';
import { isBrokerOrOwner, type RecordReaders } from '../sync/record-reader.ts';
import { createRecordWriter, type RecordWriter } from '../sync/record-writer.ts';
import { applyDocumentEdit } from './document-push.service.ts';
import { listDocumentRequests } from './document-reminders.repository.ts';
import { listStoredDocuments, type StoredDocument } from './documents.repository.ts';

function toDocumentRecord(document: StoredDocument, file: UploadedFile | undefined): DocumentRecord {
  return {
    type: 'compliance_doc',
    id: document.id,
    orgId: document.orgId,
    ...pickDocumentInput(document),
    fileFormat: file?.format ?? document.fileFormat,
    uploadedBy: document.uploadedBy,
    isReplaced: !document.isCurrent,
    missingFileIds: file === undefined ? [getFileId(document.filePath)] : [],
    version: document.version,
    updatedAt: document.updatedAt,
  };
}

export const DOCUMENT_READERS: RecordReaders<DocumentSyncRecord['type']> = {
  compliance_doc: {
    roles: ['broker', 'driver'],
    async listVisibleRecords(scope, ids, caller) {
      const documents = (await listStoredDocuments(scope, ids)).filter(
        (document) => !document.isDeleted && isBrokerOrOwner(caller, getDocumentOwner(document).id),
      );
      const filePaths = documents.map((document) => document.filePath);
      const filesByPath = await fetchUploadedFiles(scope, filePaths);
      return documents.map((document) => toDocumentRecord(document, filesByPath.get(document.filePath)));
    },
  },
  document_request: {
    roles: ['broker', 'driver'],
    listVisibleRecords(scope, driverIds, caller) {
      const visibleIds = driverIds.filter((driverId) => isBrokerOrOwner(caller, driverId));
      return listDocumentRequests(scope, visibleIds);
    },
  },
};

export const DOCUMENT_WRITERS: Record<'compliance_doc', RecordWriter> = {
  compliance_doc: createRecordWriter(['broker', 'driver'], applyDocumentEdit),
};
