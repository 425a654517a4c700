import { MINUTE_MS } from '@fuel-fleet/domain/calendar';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/app-type.ts';
import { SocketRegistry } from './socket-registry.ts';
import { acceptSocket, closeEndedSessions, dispatchServerEvent } from './sockets.service.ts';

export function registerSocketRoutes(app: App, dependencies: Dependencies): void {
  const { database, logger } = dependencies;
  const registry = new SocketRegistry();
  const logError = (error: unknown): void => logger.warn({ err: error }, 'Socket event failed');

  // Covers a session that expired, or whose `sessions_ended` event was lost.
  const sessionCheckTimer = setInterval(() => {
    closeEndedSessions(dependencies, registry.listConnections()).catch(logError);
  }, MINUTE_MS).unref();

  app.addHook('onReady', async () => {
    await database.events.startListening((event) => {
      dispatchServerEvent(dependencies, registry, event).catch(logError);
    });
  });
  app.addHook('onClose', async () => {
    clearInterval(sessionCheckTimer);
    await database.events.stopListening();
  });

  // The socket's first message authenticates it.
  app.get('/chat', { websocket: true, config: { access: 'public' } }, (socket) => {
    acceptSocket(dependencies, registry, socket);
  });
}
