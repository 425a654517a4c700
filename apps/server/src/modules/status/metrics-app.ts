import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/app-type.ts';
import { fetchJobCounts } from './status.service.ts';

function registerHttpMetrics(registry: Registry, app: App): void {
  const requestDurations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern',
    labelNames: ['method', 'route', 'status_code'],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'unmatched';
    requestDurations.labels(request.method, route, String(reply.statusCode)).observe(reply.elapsedTime / 1000);
    done();
  });

  new Gauge({
    name: 'fuel_fleet_open_sockets',
    help: 'Open WebSocket connections of this process',
    registers: [registry],
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
}

function registerJobMetrics(registry: Registry, dependencies: Dependencies): void {
  new Gauge({
    name: 'fuel_fleet_jobs',
    help: 'Background jobs of all processes that are not running, by state. Absent while the database is unreachable',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      try {
        for (const [state, jobCount] of Object.entries(await fetchJobCounts(dependencies))) {
          this.set({ state }, jobCount);
        }
      } catch (error) {
        this.reset();
        dependencies.logger.warn({ err: error }, 'Could not count jobs');
      }
    },
  });
}

/** Measures `app`, which must not be listening yet, and returns a second server for `GET /metrics`. */
export function buildMetricsApp(app: App, dependencies: Dependencies): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerHttpMetrics(registry, app);
  registerJobMetrics(registry, dependencies);

  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
