import {
  buildConversationId,
  canExchangeMessages,
  listMessageFilePaths,
  messageInputSchema,
  readMarkerSchema,
} from '@fuel-fleet/domain/chat';
import { indexById } from '@fuel-fleet/domain/collections';
import type { UserRecord } from '@fuel-fleet/domain/users';
import type { TenantScope } from '../../database/database.ts';
import type { Caller } from '../../http/caller.ts';
import { ConflictError, ForbiddenError, parseInput, type HttpError } from '../../http/errors.ts';
import { addFileReferences, assertFilesOwned, claimFiles } from '../files/file-references.service.ts';
import { toRefusal, type PushContext, type PushedEdit, type WriteOutcome } from '../sync/record-writer.ts';
import { listUsers } from '../users/users.repository.ts';
import { notifyDisconnectedRecipients } from './chat-notifications.service.ts';
import { advanceReadMarker, upsertConversations } from './conversations.repository.ts';
import { insertMessages, listMessages, type NewMessage } from './messages.repository.ts';

function parseMessage({ caller, now }: PushContext, edit: PushedEdit): NewMessage {
  const { senderId = caller.userId } = edit.fields;
  if (edit.deleted || senderId !== caller.userId) {
    throw new ForbiddenError('A message cannot be deleted, or sent with the senderId of another user');
  }
  const sentAt = edit.isRestored && edit.editedAt < now ? edit.editedAt : now;
  return { ...parseInput(messageInputSchema, edit.fields), id: edit.id, senderId: caller.userId, sentAt };
}

function assertRecipientAllowed({ userId, role }: Caller, recipient: UserRecord | undefined): void {
  if (recipient === undefined || !canExchangeMessages({ id: userId, role }, recipient)) {
    throw new ForbiddenError(`recipientId is not a member whom role=${role} may message`);
  }
  if (!recipient.active) {
    throw new ConflictError('RECIPIENT_DEACTIVATED', `recipientId=${recipient.id} is deactivated`);
  }
}

/** Stores `messages` in order, and creates the conversations that do not exist yet. */
export async function saveMessages(scope: TenantScope, messages: NewMessage[]): Promise<void> {
  const photoReferences = messages.map((message) => ({ id: message.id, filePaths: listMessageFilePaths(message) }));
  await insertMessages(scope, messages);
  await upsertConversations(scope, messages);
  await addFileReferences(scope, 'message', photoReferences);
}

/** A repeated id is acknowledged and changes nothing. The number of queries does not depend on the message count. */
export async function applyMessageEdits(context: PushContext, edits: PushedEdit[]): Promise<WriteOutcome> {
  const { scope, caller, now } = context;
  const refusals = new Map<PushedEdit, HttpError>();
  const messagesByEdit = new Map<PushedEdit, NewMessage>();
  for (const edit of edits) {
    try {
      messagesByEdit.set(edit, parseMessage(context, edit));
    } catch (error) {
      refusals.set(edit, toRefusal(error));
    }
  }

  const messages = [...messagesByEdit.values()];
  const messageIds = messages.map((message) => message.id);
  const knownMessages = indexById<NewMessage>(await listMessages(scope, messageIds));
  const recipients = indexById(await listUsers(scope, listRecipientIds(messages)));
  const fileClaims = await claimFiles(scope, caller.userId, messages.flatMap(listMessageFilePaths), now);

  const newMessages: NewMessage[] = [];
  for (const [edit, message] of messagesByEdit) {
    try {
      const knownMessage = knownMessages.get(message.id);
      if (knownMessage === undefined) {
        assertRecipientAllowed(caller, recipients.get(message.recipientId));
        assertFilesOwned(listMessageFilePaths(message), fileClaims);
        knownMessages.set(message.id, message);
        newMessages.push(message);
      } else if (knownMessage.senderId !== caller.userId) {
        throw new ForbiddenError(`Message id=${message.id} belongs to another user`);
      }
    } catch (error) {
      refusals.set(edit, toRefusal(error));
    }
  }

  if (newMessages.length > 0) {
    await saveMessages(scope, newMessages);
    await notifyDisconnectedRecipients(scope, caller.userId, listRecipientIds(newMessages), now);
  }
  return { refusals };
}

function listRecipientIds(messages: NewMessage[]): string[] {
  return messages.map((message) => message.recipientId);
}

/** A marker for a conversation that a restore removed is acknowledged, since the user could not correct a refusal. */
export async function applyReadMarker({ scope, caller }: PushContext, edit: PushedEdit): Promise<void> {
  const marker = parseInput(readMarkerSchema, edit.fields);
  if (edit.deleted || edit.id !== buildConversationId(caller.userId, marker.contactId)) {
    throw new ForbiddenError(`Conversation id=${edit.id} accepts only the read markers of its participants`);
  }
  await advanceReadMarker(scope, caller.userId, marker);
}
