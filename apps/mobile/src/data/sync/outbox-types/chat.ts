import type { OutboxTypeDefinitions } from '../outbox-type-definition.ts';

export type ChatOutboxInputs = object;

export const CHAT_OUTBOX_TYPES: OutboxTypeDefinitions<ChatOutboxInputs> = {};
