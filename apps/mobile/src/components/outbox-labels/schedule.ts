import type { ScheduleOutboxInputs } from '../../data/sync/outbox-types/schedule.ts';
import type { OutboxLabelBuilders } from './outbox-label.ts';

export const SCHEDULE_OUTBOX_LABELS: OutboxLabelBuilders<ScheduleOutboxInputs> = {};
