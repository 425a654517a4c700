import type { ChatSyncRecord } from '@fuel-fleet/domain/chat';
import { MEMBERS } from '../../http/access-rules.ts';
import type { RecordReaders } from '../sync/record-reader.ts';
import { createRecordWriter, type RecordWriter } from '../sync/record-writer.ts';
import { buildConversationRecords, buildMessageRecords } from './chat-records.ts';
import { applyMessageEdits, applyReadMarker } from './chat.service.ts';
import { listConversations } from './conversations.repository.ts';
import { listMessages } from './messages.repository.ts';

export const CHAT_READERS: RecordReaders<ChatSyncRecord['type']> = {
  message: {
    roles: MEMBERS.roles,
    async listVisibleRecords(scope, ids, { userId }) {
      const messages = await listMessages(scope, ids);
      const ownMessages = messages.filter(({ senderId, recipientId }) => senderId === userId || recipientId === userId);
      return buildMessageRecords(scope, ownMessages);
    },
  },
  conversation: {
    roles: MEMBERS.roles,
    async listVisibleRecords(scope, ids, { userId }) {
      return buildConversationRecords(scope, await listConversations(scope, userId, ids));
    },
  },
};

export const CHAT_WRITERS: Record<ChatSyncRecord['type'], RecordWriter> = {
  message: { roles: MEMBERS.roles, applyEdits: applyMessageEdits },
  conversation: createRecordWriter(MEMBERS.roles, applyReadMarker),
};
