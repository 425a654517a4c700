import { z } from 'zod';
import type { Instant } from './calendar.ts';
import { allowBlank, createTextSchema, idSchema } from './fields.ts';
import { filePathSchema } from './files.ts';
import { bolNumberSchema } from './loads.ts';
import type { UserRecord } from './users.ts';

export const MAX_MESSAGE_LENGTH = 2000;

/** A link grants no access to its load, which need not have reached the server yet. */
const loadLinkSchema = z.object({ id: idSchema, bolNumber: bolNumberSchema });
export type LoadLink = z.infer<typeof loadLinkSchema>;

export const messageInputSchema = z
  .object({
    recipientId: idSchema,
    text: allowBlank(createTextSchema(MAX_MESSAGE_LENGTH)),
    photoPath: filePathSchema.nullable().default(null),
    loadLink: loadLinkSchema.nullable().default(null),
  })
  .refine((input) => input.text !== null || input.photoPath !== null || input.loadLink !== null, {
    path: ['text'],
    error: 'REQUIRED',
  });
export type MessageInput = z.infer<typeof messageInputSchema>;

/** The only edit that a participant can make to a `conversation`. */
export const readMarkerSchema = z.object({ contactId: idSchema, readSequence: z.int().nonnegative() });
export type ReadMarker = z.infer<typeof readMarkerSchema>;

/** Only `missingFileIds` changes after a message is stored. */
export interface MessageRecord extends MessageInput {
  type: 'message';
  id: string;
  conversationId: string;
  senderId: string;
  /** The server's order, across all conversations. It has gaps. */
  sequence: number;
  sentAt: Instant;
  /** Equals `sentAt`. A phone pushes this field back after a server restore. */
  updatedAt: Instant;
  missingFileIds: string[];
}

/** One participant's view of a conversation. The contact is the other participant. */
export interface ConversationRecord extends ReadMarker {
  type: 'conversation';
  id: string;
  contactReadSequence: number;
  unreadCount: number;
  lastMessage: MessageRecord;
}

export type ChatSyncRecord = MessageRecord | ConversationRecord;

const UUID_MIDPOINT_INDEX = 18;

/** Joins one half of each random user id into a UUID, so that both phones know the id while offline. */
export function buildConversationId(userId: string, contactId: string): string {
  const [lowerId, higherId] = userId < contactId ? [userId, contactId] : [contactId, userId];
  return lowerId.slice(0, UUID_MIDPOINT_INDEX) + higherId.slice(UUID_MIDPOINT_INDEX);
}

/** A conversation is between a broker and one other member. */
export function canExchangeMessages(
  first: Pick<UserRecord, 'id' | 'role'>,
  second: Pick<UserRecord, 'id' | 'role'>,
): boolean {
  return first.id !== second.id && (first.role === 'broker' || second.role === 'broker');
}

export function listMessageFilePaths({ photoPath }: Pick<MessageInput, 'photoPath'>): string[] {
  return photoPath === null ? [] : [photoPath];
}
