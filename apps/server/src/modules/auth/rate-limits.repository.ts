import type { Instant } from '@fuel-fleet/domain/calendar';
import { sql } from 'kysely';
import type { SystemScope } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

export type RateLimitCounter = Tables['rateLimitCounters'];

/** Adds one attempt atomically. A missing or expired counter starts a new window that ends at `expiresAt`. */
export function incrementCounter(
  { transaction }: SystemScope,
  key: string,
  now: Instant,
  expiresAt: Instant,
): Promise<RateLimitCounter> {
  const isExpired = sql`rate_limit_counters.expires_at <= ${now}`;
  return transaction
    .insertInto('rateLimitCounters')
    .values({ key, attemptCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else rate_limit_counters.attempt_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limit_counters.expires_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Does nothing once a new window has replaced that of `counter`. */
export async function decrementCounter({ transaction }: SystemScope, counter: RateLimitCounter): Promise<void> {
  await transaction
    .updateTable('rateLimitCounters')
    .set((builder) => ({ attemptCount: builder('attemptCount', '-', 1) }))
    .where('key', '=', counter.key)
    .where('expiresAt', '=', counter.expiresAt)
    .execute();
}

export async function deleteExpiredCounters({ transaction }: SystemScope, now: Instant): Promise<void> {
  // Waiting for a locked row could deadlock with a request that is restarting several counters.
  const expiredKeys = transaction
    .selectFrom('rateLimitCounters')
    .select('key')
    .where('expiresAt', '<=', now)
    .forUpdate()
    .skipLocked();
  await transaction.deleteFrom('rateLimitCounters').where('key', 'in', expiredKeys).execute();
}
