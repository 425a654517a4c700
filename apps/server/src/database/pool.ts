import type { Instant } from '@fuel-fleet/domain/calendar';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { parse as parseArray } from 'postgres-array';

export const POOL_SIZE = 10;
export const CONNECTION_TIMEOUT_MS = 15_000;

const TEXT_ARRAY_TYPE_ID = 1009;
const UUID_ARRAY_TYPE_ID = 2951;

/** Rearranges a UTC value such as "2027-01-08 11:42:00.5+00" as text, which is much faster than `Date`. */
function parseTimestamp(text: string): Instant {
  if (!text.endsWith('+00')) {
    return new Date(text).toISOString();
  }
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Returns `date` and `timestamptz` columns as the ISO strings that the domain package uses. */
function createTypeParsers(): pg.TypeOverrides {
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(pg.types.builtins.DATE, (text: string) => text);
  typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
  // pg bundles an older version of this parser, which is several times slower.
  typeParsers.setTypeParser(TEXT_ARRAY_TYPE_ID, parseArray);
  typeParsers.setTypeParser(UUID_ARRAY_TYPE_ID, parseArray);
  return typeParsers;
}

export function createPool(connectionString: string, logger: FastifyBaseLogger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types: createTypeParsers(),
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection failed');
  // Without listeners, a terminated connection is an unhandled 'error' event that ends the process.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
