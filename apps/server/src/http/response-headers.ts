import { SERVER_TIME_HEADER } from '@fuel-fleet/domain/http';
import type { FastifyReply } from 'fastify';
import type { Clock } from '../services/clock.ts';

/** The app treats a response without the server's time as a network failure. The request id is the log's `reqId`. */
export function setStandardHeaders(reply: FastifyReply, clock: Clock): FastifyReply {
  return reply.headers({
    [SERVER_TIME_HEADER]: clock.getNow(),
    'x-request-id': reply.request.id,
    'cache-control': 'no-store',
  });
}
