import { buildConversationId, type ConversationRecord, type ReadMarker } from '@fuel-fleet/domain/chat';
import { sql } from 'kysely';
import type { TenantScope } from '../../database/database.ts';
import { matchAny } from '../../database/expressions.ts';
import type { NewMessage } from './messages.repository.ts';

export type StoredConversation = Omit<ConversationRecord, 'lastMessage'> & { lastMessageId: string };

/** Lists `userId`'s view of those `ids` in which they take part. The count reads unread index entries only. */
export async function listConversations(
  { transaction, orgId }: TenantScope,
  userId: string,
  ids: string[],
): Promise<StoredConversation[]> {
  const rows = await transaction
    .selectFrom('conversations')
    .select(['id', 'contactId', 'lastMessageId', 'readSequence', 'contactReadSequence'])
    .select((builder) =>
      builder
        .selectFrom('messages')
        .select(builder.fn.countAll().as('count'))
        .where('messages.orgId', '=', orgId)
        .whereRef('senderId', '=', 'contactId')
        .where('recipientId', '=', userId)
        .whereRef('sequence', '>', 'readSequence')
        .as('unreadCount'),
    )
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .where(matchAny('id', ids))
    .execute();
  return rows.map((row) => ({
    type: 'conversation',
    ...row,
    readSequence: Number(row.readSequence),
    contactReadSequence: Number(row.contactReadSequence),
    unreadCount: Number(row.unreadCount),
  }));
}

/** Creates or updates both participants' rows. `messages` are oldest first. */
export async function upsertConversations({ transaction, orgId }: TenantScope, messages: NewMessage[]): Promise<void> {
  const lastMessages = new Map(
    messages.map((message) => [buildConversationId(message.senderId, message.recipientId), message]),
  );
  const rows = [...lastMessages].flatMap(([id, { id: lastMessageId, senderId, recipientId }]) => [
    { orgId, id, lastMessageId, userId: senderId, contactId: recipientId },
    { orgId, id, lastMessageId, userId: recipientId, contactId: senderId },
  ]);
  await transaction
    .insertInto('conversations')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'userId', 'id'])
        .doUpdateSet((builder) => ({ lastMessageId: builder.ref('excluded.lastMessageId') })),
    )
    .execute();
}

/** Updates both participants' rows. The marker moves neither backwards nor past the last message. */
export async function advanceReadMarker(
  { transaction, orgId }: TenantScope,
  userId: string,
  { contactId, readSequence }: ReadMarker,
): Promise<void> {
  const id = buildConversationId(userId, contactId);
  await sql`
    with marker as (
      update conversations set read_sequence = least(${readSequence}, messages.sequence)
      from messages
      where conversations.org_id = ${orgId} and user_id = ${userId} and conversations.id = ${id}
        and messages.org_id = ${orgId} and messages.id = last_message_id
        and read_sequence < least(${readSequence}, messages.sequence)
      returning read_sequence
    )
    update conversations set contact_read_sequence = marker.read_sequence
    from marker
    where org_id = ${orgId} and user_id = ${contactId} and id = ${id}
  `.execute(transaction);
}
