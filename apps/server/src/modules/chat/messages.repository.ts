import { buildConversationId, type MessageRecord } from '@fuel-fleet/domain/chat';
import type { Selectable } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables.ts';

export type StoredMessage = Omit<MessageRecord, 'missingFileIds'>;
export type NewMessage = Omit<StoredMessage, 'type' | 'conversationId' | 'sequence' | 'updatedAt'>;

function toStoredMessage({ orgId, ...row }: Selectable<Tables['messages']>): StoredMessage {
  return { type: 'message', ...row, sequence: Number(row.sequence), updatedAt: row.sentAt };
}

export async function listMessages({ transaction, orgId }: TenantScope, ids: string[]): Promise<StoredMessage[]> {
  const rows = await transaction
    .selectFrom('messages')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(matchAny('id', ids))
    .execute();
  return rows.map(toStoredMessage);
}

/** Lists oldest first. */
export async function listReceivedMessages(
  { transaction, orgId }: TenantScope,
  recipientId: string,
  page: { afterSequence: number; limit: number },
): Promise<StoredMessage[]> {
  const rows = await transaction
    .selectFrom('messages')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('recipientId', '=', recipientId)
    .where('sequence', '>', String(page.afterSequence))
    .orderBy('sequence')
    .limit(page.limit)
    .execute();
  return rows.map(toStoredMessage);
}

/** Returns 0 when `recipientId` has received no message. */
export async function getLastReceivedSequence(
  { transaction, orgId }: TenantScope,
  recipientId: string,
): Promise<number> {
  const row = await transaction
    .selectFrom('messages')
    .select('sequence')
    .where('orgId', '=', orgId)
    .where('recipientId', '=', recipientId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return Number(row?.sequence ?? 0);
}

/** Assigns sequences in the order of `messages`. */
export async function insertMessages({ transaction, orgId }: TenantScope, messages: NewMessage[]): Promise<void> {
  const rows = messages.map((message) => ({
    ...message,
    orgId,
    conversationId: buildConversationId(message.senderId, message.recipientId),
    loadLink: message.loadLink && JSON.stringify(message.loadLink),
  }));
  await transaction.insertInto('messages').values(rows).execute();
}
