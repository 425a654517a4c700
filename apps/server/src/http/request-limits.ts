import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@fuel-fleet/domain/calendar';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from './app-type.ts';
import { HttpError } from './errors.ts';

// A first sync, a photo backlog or a script stays far below these. They stop a client that is stuck in a loop.
const DEFAULT_USER_REQUESTS_PER_MINUTE = 30_000;
const DEFAULT_IP_REQUESTS_PER_MINUTE = 90_000;

type RateLimiter = ReturnType<App['createRateLimit']>;

async function countRequest(limiter: RateLimiter, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const usage = await limiter(request);
  if (!usage.isAllowed && usage.isExceeded) {
    reply.header('retry-after', usage.ttlInSeconds);
    throw new HttpError(429, 'TOO_MANY_ATTEMPTS', `Exceeded max=${usage.max} requests a minute`);
  }
}

/** Register before access control, so that refused requests count too and cost no database query. */
export async function registerIpRequestLimit(app: App, max = DEFAULT_IP_REQUESTS_PER_MINUTE): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE_MS });
  const limiter = app.createRateLimit({ max });
  app.addHook('onRequest', (request, reply) => countRequest(limiter, request, reply));
}

/** Register after `registerIpRequestLimit` and access control. */
export function registerUserRequestLimit(app: App, max = DEFAULT_USER_REQUESTS_PER_MINUTE): void {
  const limiter = app.createRateLimit({ max, keyGenerator: (request) => request.caller.userId });
  app.addHook('onRequest', async (request, reply) => {
    const { access = 'public' } = request.routeOptions.config;
    if (access !== 'public') {
      await countRequest(limiter, request, reply);
    }
  });
}
