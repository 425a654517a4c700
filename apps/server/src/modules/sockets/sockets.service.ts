import {
  clientSocketMessageSchema,
  SOCKET_CLOSE_INVALID_MESSAGE,
  SOCKET_CLOSE_UNAUTHENTICATED,
  SOCKET_HEARTBEAT_INTERVAL_MS,
} from '@fuel-fleet/domain/socket-messages';
import type { WebSocket } from 'ws';
import type { ServerEvent } from '../../database/event-bus.ts';
import type { Dependencies } from '../../dependencies.ts';
import { UnauthorizedError } from '../../http/errors.ts';
import { listValidSessionIds } from '../auth/sessions.repository.ts';
import { authenticateAccessToken } from '../auth/sessions.service.ts';
import { enqueueMessageDelivery, openConnection, releaseConnection, sendSocketMessage } from './connections.service.ts';
import type { Connection, SocketRegistry } from './socket-registry.ts';

const IDLE_TIMEOUT_MS = 3 * SOCKET_HEARTBEAT_INTERVAL_MS;

/** Resolves once the socket has closed and its connection is released. */
export async function serveSocket(
  dependencies: Dependencies,
  registry: SocketRegistry,
  socket: WebSocket,
): Promise<void> {
  let connection: Connection | undefined;
  // Only an authenticated ping restarts this timer.
  const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);

  async function handleMessage(data: Buffer): Promise<void> {
    const message = clientSocketMessageSchema.parse(JSON.parse(data.toString()));
    if (message.type === 'authenticate' && connection === undefined && socket.readyState === socket.OPEN) {
      const { caller } = await authenticateAccessToken(dependencies, message.accessToken);
      connection = await openConnection(dependencies, socket, caller);
      registry.addConnection(connection);
      sendSocketMessage(socket, { type: 'ready' });
    } else if (message.type === 'ping' && connection !== undefined) {
      idleTimer.refresh();
      connection.unconfirmedConversationIds.clear();
      sendSocketMessage(socket, { type: 'pong' });
    }
  }

  // Messages are handled one at a time, so that a socket cannot open two connections.
  let lastHandler = Promise.resolve();
  socket.on('message', (data: Buffer) => {
    lastHandler = lastHandler
      .then(() => handleMessage(data))
      .catch((error: unknown) => {
        socket.close(error instanceof UnauthorizedError ? SOCKET_CLOSE_UNAUTHENTICATED : SOCKET_CLOSE_INVALID_MESSAGE);
      });
  });

  const closeCode = await new Promise<number>((resolve) => socket.once('close', resolve));
  await lastHandler;
  clearTimeout(idleTimer);
  if (connection !== undefined) {
    registry.removeConnection(connection);
    await releaseConnection(dependencies, connection, closeCode);
  }
}

export async function closeEndedSessions({ database, clock }: Dependencies, connections: Connection[]): Promise<void> {
  if (connections.length === 0) {
    return;
  }
  const sessionIds = connections.map(({ caller }) => caller.sessionId);
  const validIds = new Set(
    await database.runSystemQuery((scope) => listValidSessionIds(scope, sessionIds, clock.getNow())),
  );
  for (const { socket, caller } of connections) {
    if (!validIds.has(caller.sessionId)) {
      socket.close(SOCKET_CLOSE_UNAUTHENTICATED);
    }
  }
}

function sendInvalidations(connections: Connection[]): void {
  for (const { socket } of connections) {
    sendSocketMessage(socket, { type: 'invalidate' });
  }
}

/** Chat uses no other kind of channel. */
function isUserChannel(channel: string): boolean {
  return channel.startsWith('user::');
}

export async function dispatchServerEvent(
  dependencies: Dependencies,
  registry: SocketRegistry,
  event: ServerEvent,
): Promise<void> {
  switch (event.kind) {
    case 'changes':
      sendInvalidations(registry.listSubscribers(event.channels));
      for (const connection of registry.listSubscribers(event.channels.filter(isUserChannel))) {
        enqueueMessageDelivery(dependencies, connection);
      }
      break;
    case 'sessions_ended':
      await closeEndedSessions(dependencies, registry.listSubscribers([`user::${event.userId}`]));
      break;
    case 'listener_reconnected':
      sendInvalidations(registry.listConnections());
      break;
  }
}
