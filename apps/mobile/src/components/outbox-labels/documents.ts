import type { DocumentOutboxInputs } from '../../data/sync/outbox-types/documents.ts';
import type { OutboxLabelBuilders } from './outbox-label.ts';

export const DOCUMENT_OUTBOX_LABELS: OutboxLabelBuilders<DocumentOutboxInputs> = {};
