import {
  clientSocketMessageSchema,
  SOCKET_CLOSE_INVALID_MESSAGE,
  SOCKET_CLOSE_UNAUTHENTICATED,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  type ServerSocketMessage,
} from '@fuel-fleet/domain/socket-messages';
import type { WebSocket } from 'ws';
import type { ServerEvent } from '../../database/event-bus.ts';
import type { Dependencies } from '../../dependencies.ts';
import { UnauthorizedError } from '../../http/errors.ts';
import { listValidSessionIds } from '../auth/sessions.repository.ts';
import { authenticateAccessToken } from '../auth/sessions.service.ts';
import type { Connection, SocketRegistry } from './socket-registry.ts';

const IDLE_TIMEOUT_MS = 3 * SOCKET_HEARTBEAT_INTERVAL_MS;

function sendMessage(socket: WebSocket, message: ServerSocketMessage): void {
  socket.send(JSON.stringify(message));
}

export function acceptSocket(dependencies: Dependencies, registry: SocketRegistry, socket: WebSocket): void {
  let connection: Connection | undefined;
  // Only an authenticated ping restarts this timer.
  const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);

  async function handleMessage(data: Buffer): Promise<void> {
    const message = clientSocketMessageSchema.parse(JSON.parse(data.toString()));
    if (message.type === 'authenticate') {
      const { caller } = await authenticateAccessToken(dependencies, message.accessToken);
      if (connection === undefined && socket.readyState === socket.OPEN) {
        connection = { socket, caller };
        registry.addConnection(connection);
        sendMessage(socket, { type: 'ready' });
      }
    } else if (connection !== undefined) {
      idleTimer.refresh();
      sendMessage(socket, { type: 'pong' });
    }
  }

  socket.on('message', (data: Buffer) => {
    handleMessage(data).catch((error: unknown) => {
      socket.close(error instanceof UnauthorizedError ? SOCKET_CLOSE_UNAUTHENTICATED : SOCKET_CLOSE_INVALID_MESSAGE);
    });
  });
  socket.on('close', () => {
    clearTimeout(idleTimer);
    if (connection !== undefined) {
      registry.removeConnection(connection);
    }
  });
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
    sendMessage(socket, { type: 'invalidate' });
  }
}

export async function dispatchServerEvent(
  dependencies: Dependencies,
  registry: SocketRegistry,
  event: ServerEvent,
): Promise<void> {
  switch (event.kind) {
    case 'changes':
      sendInvalidations(registry.listSubscribers(event.channels));
      break;
    case 'sessions_ended':
      await closeEndedSessions(dependencies, registry.listSubscribers([`user::${event.userId}`]));
      break;
    case 'listener_reconnected':
      sendInvalidations(registry.listConnections());
      break;
  }
}
