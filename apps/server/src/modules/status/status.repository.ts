import { sql } from 'kysely';
import type { SystemScope } from '../../database/database.ts';

export interface JobCounts {
  due: number;
  retrying: number;
  failed: number;
}

export async function countJobs({ transaction }: SystemScope): Promise<JobCounts> {
  const { rows } = await sql<JobCounts>`
    select
      count(*) filter (where attempts = 0 and run_at <= now())::integer as due,
      count(*) filter (where attempts > 0 and attempts < max_attempts)::integer as retrying,
      count(*) filter (where attempts >= max_attempts)::integer as failed
    from graphile_worker.jobs where locked_at is null
  `.execute(transaction);
  return rows[0] ?? { due: 0, retrying: 0, failed: 0 };
}
