import { sql } from 'kysely';
import type { SystemScope } from '../database/database.ts';

/** Delays a job, and replaces the waiting job with the same `key`. Only the last of a series runs. */
export interface JobDebounce {
  key: string;
  delayMs: number;
}

/** The job runs only if the transaction commits. */
export async function enqueueJob(
  { transaction }: SystemScope,
  name: string,
  payload: object,
  debounce?: JobDebounce,
): Promise<void> {
  const { key = null, delayMs = 0 } = debounce ?? {};
  await sql`select enqueue_job(${name}, ${JSON.stringify(payload)}, ${key}, ${delayMs})`.execute(transaction);
}
