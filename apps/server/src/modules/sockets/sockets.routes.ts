import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/app-type.ts';
import { LEASE_RENEWAL_INTERVAL_MS, renewLeases } from './connections.service.ts';
import { SocketRegistry } from './socket-registry.ts';
import { closeEndedSessions, dispatchServerEvent, serveSocket } from './sockets.service.ts';

export function registerSocketRoutes(app: App, dependencies: Dependencies): void {
  const { database, logger } = dependencies;
  const registry = new SocketRegistry();
  const socketTasks = new Set<Promise<void>>();
  const logError = (error: unknown): void => logger.warn({ err: error }, 'Socket event failed');

  const maintenanceTimer = setInterval(() => {
    // Covers a session that expired, or whose `sessions_ended` event was lost.
    closeEndedSessions(dependencies, registry.listConnections()).catch(logError);
    renewLeases(dependencies, registry.listConnections()).catch(logError);
  }, LEASE_RENEWAL_INTERVAL_MS).unref();

  app.addHook('onReady', async () => {
    await database.events.startListening((event) => {
      dispatchServerEvent(dependencies, registry, event).catch(logError);
    });
  });
  app.addHook('onClose', async () => {
    clearInterval(maintenanceTimer);
    await database.events.stopListening();
    // The sockets are closing, and each needs the database to end its lease.
    await Promise.all(socketTasks);
  });

  // The socket's first message authenticates it.
  app.get('/chat', { websocket: true, config: { access: 'public' } }, (socket) => {
    const task = serveSocket(dependencies, registry, socket)
      .catch(logError)
      .finally(() => socketTasks.delete(task));
    socketTasks.add(task);
  });
}
