import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

/** Returns `date` and `timestamptz` columns as the ISO strings that the domain package uses. */
function createTypeParsers(): pg.TypeOverrides {
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(pg.types.builtins.DATE, (text: string) => text);
  typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text: string) => new Date(text).toISOString());
  return typeParsers;
}

export function createPool(connectionString: string, logger: FastifyBaseLogger): pg.Pool {
  const pool = new pg.Pool({ connectionString, types: createTypeParsers(), connectionTimeoutMillis: 15_000 });
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection failed');
  // Without listeners, a terminated connection is an unhandled 'error' event that ends the process.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
