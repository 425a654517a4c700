import { pickDocumentInput, type DocumentInput } from '@fuel-fleet/domain/documents';
import type { OutboxTypeDefinitions } from '../outbox-type-definition.ts';

export interface DocumentOutboxInputs {
  compliance_doc: DocumentInput;
}

export const DOCUMENT_OUTBOX_TYPES: OutboxTypeDefinitions<DocumentOutboxInputs> = {
  compliance_doc: {
    listFilePaths: (input) => [input.filePath],
    findAuthoredInput: (record, userId) => (record.uploadedBy === userId ? pickDocumentInput(record) : undefined),
  },
};
