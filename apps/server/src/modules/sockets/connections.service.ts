import { addMilliseconds, DAY_MS, MINUTE_MS } from '@fuel-fleet/domain/calendar';
import type { ServerSocketMessage } from '@fuel-fleet/domain/socket-messages';
import { MAX_PUSH_RECORDS } from '@fuel-fleet/domain/sync';
import type { WebSocket } from 'ws';
import type { TenantScope } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { notifyDisconnectedRecipients } from '../chat/chat-notifications.service.ts';
import { toInitialMessageRecord } from '../chat/chat-records.ts';
import { listConversations } from '../chat/conversations.repository.ts';
import { getLastReceivedSequence, listReceivedMessages, type StoredMessage } from '../chat/messages.repository.ts';
import {
  deleteExpiredSocketLeases,
  deleteSocketLease,
  extendSocketLeases,
  insertSocketLease,
} from './socket-leases.repository.ts';
import type { Connection } from './socket-registry.ts';

export const LEASE_RENEWAL_INTERVAL_MS = MINUTE_MS;
const LEASE_DURATION_MS = 1.5 * LEASE_RENEWAL_INTERVAL_MS;
/** RFC 6455: the connection ended without a close frame. */
const CLOSE_CODE_ABNORMAL = 1006;

export function sendSocketMessage(socket: WebSocket, message: ServerSocketMessage): void {
  socket.send(JSON.stringify(message));
}

function listUndeliveredMessages(
  scope: TenantScope,
  { caller, deliveredSequence }: Connection,
): Promise<StoredMessage[]> {
  return listReceivedMessages(scope, caller.userId, { afterSequence: deliveredSequence, limit: MAX_PUSH_RECORDS });
}

/** Takes a lease, from which every server process knows that the caller needs no push for a message. */
export function openConnection(
  { database, clock }: Dependencies,
  socket: WebSocket,
  caller: Caller,
): Promise<Connection> {
  return database.runUnlockedTenantTransaction(caller.orgId, async (scope) => ({
    socket,
    caller,
    leaseId: await insertSocketLease(scope, caller.userId, addMilliseconds(clock.getNow(), LEASE_DURATION_MS)),
    deliveredSequence: await getLastReceivedSequence(scope, caller.userId),
    lastDelivery: Promise.resolve(),
    unconfirmedConversationIds: new Set<string>(),
  }));
}

/**
 * Ends the lease, and sends the pushes that it wrongly withheld: for messages that the socket did not carry, or carried
 * after it had silently died. The organisation's lock orders this against a message that is being stored.
 */
export async function releaseConnection(
  { database, clock }: Dependencies,
  connection: Connection,
  closeCode: number,
): Promise<void> {
  await connection.lastDelivery;
  const { caller, leaseId, unconfirmedConversationIds } = connection;
  await database.runTenantTransaction(caller.orgId, async (scope) => {
    await deleteSocketLease(scope, leaseId);
    const undeliveredMessages = await listUndeliveredMessages(scope, connection);
    const conversations = await listConversations(scope, caller.userId, [
      ...undeliveredMessages.map((message) => message.conversationId),
      ...(closeCode === CLOSE_CODE_ABNORMAL ? unconfirmedConversationIds : []),
    ]);
    for (const { contactId } of conversations.filter((conversation) => conversation.unreadCount > 0)) {
      await notifyDisconnectedRecipients(scope, contactId, [caller.userId], clock.getNow());
    }
  });
}

/** Like the session check, this covers the sockets of all organisations at once. */
export async function renewLeases({ database, clock }: Dependencies, connections: Connection[]): Promise<void> {
  const now = clock.getNow();
  const leaseIds = connections.map((connection) => connection.leaseId);
  await database.runSystemTransaction(async (scope) => {
    await extendSocketLeases(scope, leaseIds, addMilliseconds(now, LEASE_DURATION_MS));
    // The delay lets a process that lost the database for a while renew its expired leases.
    await deleteExpiredSocketLeases(scope, addMilliseconds(now, -DAY_MS));
  });
}

async function sendNewMessages({ database }: Dependencies, connection: Connection): Promise<void> {
  const { socket, caller } = connection;
  const messages = await database.runTenantQuery(caller.orgId, (scope) => listUndeliveredMessages(scope, connection));
  if (messages.length === 0 || socket.readyState !== socket.OPEN) {
    return;
  }
  for (const message of messages) {
    connection.deliveredSequence = message.sequence;
    connection.unconfirmedConversationIds.add(message.conversationId);
  }
  sendSocketMessage(socket, { type: 'messages', records: messages.map(toInitialMessageRecord) });
}

/** Deliveries to one socket run one at a time, so that it carries each message once and in order. */
export function enqueueMessageDelivery(dependencies: Dependencies, connection: Connection): void {
  connection.lastDelivery = connection.lastDelivery
    .then(() => sendNewMessages(dependencies, connection))
    .catch((error: unknown) => dependencies.logger.warn({ err: error }, 'Message delivery failed'));
}
