import type { DocumentSyncRecord } from '@fuel-fleet/domain/documents';
import type { RecordReaders } from '../sync/record-reader.ts';

export const DOCUMENT_READERS: RecordReaders<DocumentSyncRecord['type']> = {};

export const DOCUMENT_WRITERS = {};
