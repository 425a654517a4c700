import type { ChatOutboxInputs } from '../../data/sync/outbox-types/chat.ts';
import type { OutboxLabelBuilders } from './outbox-label.ts';

export const CHAT_OUTBOX_LABELS: OutboxLabelBuilders<ChatOutboxInputs> = {};
