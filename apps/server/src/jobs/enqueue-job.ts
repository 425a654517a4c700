import { sql } from 'kysely';
import type { SystemScope } from '../database/database.ts';

/** The job runs only if the transaction commits. */
export async function enqueueJob({ transaction }: SystemScope, name: string, payload: object): Promise<void> {
  await sql`select enqueue_job(${name}, ${JSON.stringify(payload)})`.execute(transaction);
}
