import { listMessageFilePaths, type MessageInput, type ReadMarker } from '@fuel-fleet/domain/chat';
import type { OutboxTypeDefinitions } from '../outbox-type-definition.ts';

export interface ChatOutboxInputs {
  message: MessageInput;
  conversation: ReadMarker;
}

export const CHAT_OUTBOX_TYPES: OutboxTypeDefinitions<ChatOutboxInputs> = {
  message: {
    listFilePaths: listMessageFilePaths,
    findAuthoredInput: ({ senderId, recipientId, text, photoPath, loadLink }, userId) =>
      senderId === userId ? { recipientId, text, photoPath, loadLink } : undefined,
  },
  conversation: {
    listFilePaths: () => [],
    // A restored server assigns sequences again, so an old marker could cover messages that the user has not read.
    findAuthoredInput: () => undefined,
  },
};
