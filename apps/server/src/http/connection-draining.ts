import type { App } from './app-type.ts';

const SOCKET_CLOSE_TIMEOUT_MS = 2000;

/** Keeps connections from delaying `app.close()` after their requests have finished. */
export function registerConnectionDraining(app: App): void {
  let isClosing = false;

  app.addHook('preClose', (done) => {
    isClosing = true;
    // A phone that has lost its signal never answers the close frame.
    const terminateSockets = (): void => app.websocketServer.clients.forEach((socket) => socket.terminate());
    setTimeout(terminateSockets, SOCKET_CLOSE_TIMEOUT_MS).unref();
    done();
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}
