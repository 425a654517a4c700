import type { OutboxTypeDefinitions } from '../outbox-type-definition.ts';

export type DocumentOutboxInputs = object;

export const DOCUMENT_OUTBOX_TYPES: OutboxTypeDefinitions<DocumentOutboxInputs> = {};
