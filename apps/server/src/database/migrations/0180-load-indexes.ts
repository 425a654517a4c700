import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Each index slows every push, and loads_search_station serves this one's query.
    drop index loads_submitted_by_route;

    -- Counts one driver's pending loads without reading those of the whole fleet.
    drop index loads_pending_pay_week;
    create index loads_pending_pay_week on loads (org_id, driver_id, pay_week_start)
      where status = 'submitted' and not is_deleted;
  `.execute(database);
}
