import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Not a column of users: a change to that table takes the organisation lock and makes phones pull.
    create table member_syncs (
      org_id uuid not null,
      user_id uuid not null,
      synced_at timestamptz not null,
      primary key (org_id, user_id),
      foreign key (org_id, user_id) references users (org_id, id) on delete cascade
    );
    call isolate_tenant_table('member_syncs');

    create index loads_submitted_by_route on loads (org_id, station_id, terminal_id, local_date)
      where status = 'submitted';
  `.execute(database);
}
