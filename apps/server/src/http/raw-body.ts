import type { FastifyRequest } from 'fastify';
import type { App } from './app-type.ts';

/** Registers routes that receive their body as bytes, whatever its Content-Type. */
export function registerRawBodyRoutes(app: App, registerRoutes: (rawBodyApp: App) => void): void {
  app.register((rawBodyApp: App, _options, done) => {
    rawBodyApp.removeAllContentTypeParsers();
    // Unlike a stream parser, `parseAs` enforces the route's `bodyLimit`.
    rawBodyApp.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, onParsed) => onParsed(null, body));
    registerRoutes(rawBodyApp);
    done();
  });
}

/** Fastify skips parsing when a request has no body. */
export function getRawBody(request: Pick<FastifyRequest, 'body'>): Buffer {
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}
