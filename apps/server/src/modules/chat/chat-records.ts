import { listMessageFilePaths, type ConversationRecord, type MessageRecord } from '@fuel-fleet/domain/chat';
import { indexById } from '@fuel-fleet/domain/collections';
import { getFileId } from '@fuel-fleet/domain/files';
import type { TenantScope } from '../../database/database.ts';
import { findMissingFileIds } from '../files/file-references.service.ts';
import type { StoredConversation } from './conversations.repository.ts';
import { listMessages, type StoredMessage } from './messages.repository.ts';

function listFileIds(message: StoredMessage): string[] {
  return listMessageFilePaths(message).map(getFileId);
}

/** The earliest state that a message can have, in which its photo is missing. No pull returns an older one. */
export function toInitialMessageRecord(message: StoredMessage): MessageRecord {
  return { ...message, missingFileIds: listFileIds(message) };
}

export async function buildMessageRecords(scope: TenantScope, messages: StoredMessage[]): Promise<MessageRecord[]> {
  const missingIds = await findMissingFileIds(scope, messages.flatMap(listMessageFilePaths));
  return messages.map((message) => ({
    ...message,
    missingFileIds: listFileIds(message).filter((fileId) => missingIds.has(fileId)),
  }));
}

export async function buildConversationRecords(
  scope: TenantScope,
  conversations: StoredConversation[],
): Promise<ConversationRecord[]> {
  const lastMessageIds = conversations.map((conversation) => conversation.lastMessageId);
  const lastMessages = indexById(await buildMessageRecords(scope, await listMessages(scope, lastMessageIds)));
  return conversations.flatMap(({ lastMessageId, ...conversation }) => {
    const lastMessage = lastMessages.get(lastMessageId);
    return lastMessage === undefined ? [] : { ...conversation, lastMessage };
  });
}
