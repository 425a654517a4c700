import type { OutboxTypeDefinition } from './outbox-type-definition.ts';
import { LOAD_OUTBOX_TYPES, type LoadOutboxInputs } from './outbox-types/loads.ts';
import { DOCUMENT_OUTBOX_TYPES, type DocumentOutboxInputs } from './outbox-types/documents.ts';
import { SCHEDULE_OUTBOX_TYPES, type ScheduleOutboxInputs } from './outbox-types/schedule.ts';
import { CHAT_OUTBOX_TYPES, type ChatOutboxInputs } from './outbox-types/chat.ts';

/** The fields that the author enters, for each record type that can be written offline. */
export type OutboxInputs = LoadOutboxInputs & DocumentOutboxInputs & ScheduleOutboxInputs & ChatOutboxInputs;
export type OutboxType = keyof OutboxInputs;

export const OUTBOX_TYPES: { [Type in OutboxType]: OutboxTypeDefinition<Type, OutboxInputs[Type]> } = {
  ...LOAD_OUTBOX_TYPES,
  ...DOCUMENT_OUTBOX_TYPES,
  ...SCHEDULE_OUTBOX_TYPES,
  ...CHAT_OUTBOX_TYPES,
};

export function isOutboxType(type: string): type is OutboxType {
  return type in OUTBOX_TYPES;
}
