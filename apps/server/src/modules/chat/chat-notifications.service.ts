import type { Instant } from '@fuel-fleet/domain/calendar';
import { buildConversationId } from '@fuel-fleet/domain/chat';
import type { TenantScope } from '../../database/database.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { listConnectedUserIds } from '../sockets/socket-leases.repository.ts';

/** Sends one push to each of `recipientIds` who has no open socket on any server process. */
export async function notifyDisconnectedRecipients(
  scope: TenantScope,
  senderId: string,
  recipientIds: string[],
  now: Instant,
): Promise<void> {
  const connectedIds = await listConnectedUserIds(scope, recipientIds, now);
  for (const recipientId of new Set(recipientIds)) {
    if (!connectedIds.includes(recipientId)) {
      const id = buildConversationId(senderId, recipientId);
      await enqueuePush(scope, { event: 'message_received', id, userIds: [recipientId] });
    }
  }
}
