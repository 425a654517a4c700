import type { OutboxTypeDefinitions } from '../outbox-type-definition.ts';

export type ScheduleOutboxInputs = object;

export const SCHEDULE_OUTBOX_TYPES: OutboxTypeDefinitions<ScheduleOutboxInputs> = {};
