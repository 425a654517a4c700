import { buildConversationId, type MessageInput, type ReadMarker } from '@fuel-fleet/domain/chat';
import { v4 as generateUuid } from 'uuid';
import type { SyncContext } from '../sync/sync-context.ts';

export function enqueueMessage({ outbox }: SyncContext, input: MessageInput): Promise<void> {
  return outbox.saveRecord('message', generateUuid(), input);
}

export function enqueueReadMarker({ outbox, userId }: SyncContext, marker: ReadMarker): Promise<void> {
  return outbox.saveRecord('conversation', buildConversationId(userId, marker.contactId), marker);
}
